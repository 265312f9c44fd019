import {useId, type ReactElement} from 'react';

interface OptionGroupProps<Value> {
  label: string;
  /** The value of each option, by its label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<const Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const groupId = useId();
  return (
    <div className="option-group" role="radiogroup" aria-labelledby={groupId}>
      <span id={groupId}>{label}</span>
      <div>
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={groupId}
              checked={optionValue === value}
              onChange={() => onChange(optionValue)}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
