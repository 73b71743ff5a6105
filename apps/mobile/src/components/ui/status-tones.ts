import type { Tone } from './Text';

export const statusTones = {
  neutral: { fill: 'bg-well', ink: 'ink-soft' },
  gain: { fill: 'bg-gain-wash', ink: 'gain' },
  loss: { fill: 'bg-loss-wash', ink: 'loss' },
  caution: { fill: 'bg-caution-wash', ink: 'caution' },
  link: { fill: 'bg-link-wash', ink: 'link' },
} satisfies Record<string, { fill: string; ink: Tone }>;

export type StatusTone = keyof typeof statusTones;
