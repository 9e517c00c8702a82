export function FileInput({label, onPick, ...inputProps}) {
  return (
    <label className="file-input">
      {label}
      <input
        {...inputProps}
        type="file"
        onChange={event => onPick([...event.target.files])}
      />
    </label>
  );
}
