/** Inline, as on iOS, where nothing dismisses it. */
export function DatePicker({value, onChange}) {
  return (
    <input
      className="date-picker"
      type="date"
      aria-label="Calendar"
      value={value}
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
}
