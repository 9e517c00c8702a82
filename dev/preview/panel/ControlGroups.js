function Control({control, onSelect}) {
  const {label, optionLabels, selectedIndex} = control;
  return (
    <label className="control">
      {label}
      {optionLabels ? (
        <select
          value={selectedIndex}
          onChange={({target}) => onSelect(control, target.selectedIndex)}>
          {optionLabels.map((optionLabel, index) => (
            <option key={optionLabel} value={index}>
              {optionLabel}
            </option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          role="switch"
          checked={selectedIndex === 1}
          onChange={({target}) => onSelect(control, Number(target.checked))}
        />
      )}
    </label>
  );
}

export function ControlGroups({controls, onSelect}) {
  const groups = [...new Set(controls.map(({group}) => group))];
  return groups.map(group => (
    <section key={group}>
      <h2>{group}</h2>
      {controls
        .filter(control => control.group === group)
        .map(control => (
          <Control key={control.label} control={control} onSelect={onSelect} />
        ))}
    </section>
  ));
}
