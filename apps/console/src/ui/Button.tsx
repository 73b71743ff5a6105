import { CircleNotchIcon, type Icon } from '@phosphor-icons/react';
import { clsx } from 'clsx';
import type { ComponentProps } from 'react';

const VARIANTS = {
  primary: 'bg-action text-on-action',
  secondary: 'bg-well text-ink',
  caution: 'bg-loss-wash text-loss',
  danger: 'bg-loss text-page',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  busy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Glyph,
  busy,
  disabled,
  className,
  children,
  ...rest
}: ButtonProps) {
  return (
    <button
      type="button"
      disabled={disabled || busy}
      aria-busy={busy}
      className={clsx(
        'inline-flex min-h-tap min-w-tap shrink-0 items-center justify-center gap-2 rounded-pill font-body-medium enabled:hover:brightness-95 enabled:active:scale-[0.97] disabled:opacity-50 motion-safe:transition-transform',
        children !== undefined && 'px-5',
        VARIANTS[variant],
        className,
      )}
      {...rest}
    >
      {busy ? (
        <CircleNotchIcon aria-hidden size={18} className="motion-safe:animate-spin" />
      ) : (
        Glyph && <Glyph aria-hidden size={18} weight="bold" />
      )}
      {children}
    </button>
  );
}
