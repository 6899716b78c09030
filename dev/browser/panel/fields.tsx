interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** An empty field gives undefined. */
export function NumberField({ label, value, onChange }: FieldProps<number | undefined>) {
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        defaultValue={value}
        onChange={({ target }) => onChange(target.value === '' ? undefined : target.valueAsNumber)}
      />
    </label>
  );
}

export function AngleField({
  label,
  value,
  min,
  max,
  onChange,
}: FieldProps<number> & { min: number; max: number }) {
  return (
    <label>
      {label} {value}°
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
        style={{ justifySelf: 'start' }}
      />
    </label>
  );
}
