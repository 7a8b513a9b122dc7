export function Section({ title, children }) {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** @param actions Maps each button's label to its handler. */
export function ButtonRow({ actions }) {
  return (
    <div className="panel-buttons">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} type="button" onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function Checkbox({ label, isChecked, onChange }) {
  return (
    <label className="panel-field">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select({ label, value, options, onChange }) {
  return (
    <label className="panel-field">
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {!options.includes(value) && <option>{value}</option>}
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
