import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TONES, type Tone } from './Badge';

export function Notice({
  tone,
  action,
  children,
}: {
  tone: Tone;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <div
      role={tone === 'loss' ? 'alert' : 'status'}
      className={clsx(
        'flex flex-wrap items-center justify-between gap-item rounded-panel px-4 py-3',
        TONES[tone],
      )}
    >
      <div className="min-w-0 break-words">{children}</div>
      {action}
    </div>
  );
}
