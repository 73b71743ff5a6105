import { clsx } from 'clsx';
import type { ReactNode } from 'react';

export const TONES = {
  neutral: 'bg-rule text-ink-soft',
  gain: 'bg-gain-wash text-gain',
  loss: 'bg-loss-wash text-loss',
  caution: 'bg-caution-wash text-caution',
  link: 'bg-link-wash text-link',
};

export type Tone = keyof typeof TONES;

export function Badge({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }) {
  return (
    <span
      className={clsx(
        'w-fit shrink-0 rounded-pill px-2.5 py-0.5 font-body-medium text-fine',
        TONES[tone],
      )}
    >
      {children}
    </span>
  );
}
