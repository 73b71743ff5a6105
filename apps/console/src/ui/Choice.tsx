import { useId } from 'react';

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
  disabled,
}: ChoiceProps<Value>) {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className="flex rounded-pill bg-well">
      {options.map((option) => (
        <label
          key={option.value}
          className="relative flex min-h-tap grow items-center justify-center rounded-pill px-3 text-center font-body-medium text-note text-ink-soft outline-2 outline-offset-2 outline-link has-[:checked]:bg-action has-[:checked]:text-on-action has-[:focus-visible]:outline"
        >
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            disabled={disabled}
            onChange={() => onChange(option.value)}
            className="absolute inset-0 size-full opacity-0 enabled:cursor-pointer"
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
