import { clsx } from 'clsx';
import { useId, type ComponentProps, type HTMLAttributes } from 'react';

type InputTraits = Pick<ComponentProps<'input'>, 'type' | 'autoComplete' | 'placeholder'>;

interface FieldProps extends InputTraits, Omit<HTMLAttributes<HTMLElement>, 'onChange'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  hint?: string;
  /** Makes it a text area of this many lines. */
  rows?: number;
}

export function Field({ label, onChange, error, hint, className, ...rest }: FieldProps) {
  const id = useId();
  const Control = rest.rows ? 'textarea' : 'input';
  const note = error ?? hint;
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="font-body-medium text-note">
        {label}
      </label>
      <Control
        id={id}
        onChange={(event) => onChange(event.target.value)}
        aria-invalid={error !== undefined}
        aria-describedby={note ? `${id}-note` : undefined}
        className={clsx(
          'w-full rounded-field border bg-page px-4 py-3 placeholder:text-ink-quiet',
          error ? 'border-loss' : 'border-edge',
          className,
        )}
        {...rest}
      />
      {note && (
        <p
          id={`${id}-note`}
          role={error ? 'alert' : undefined}
          className={clsx('text-note', error ? 'text-loss' : 'text-ink-quiet')}
        >
          {note}
        </p>
      )}
    </div>
  );
}
