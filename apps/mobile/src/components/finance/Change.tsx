import { dec, formatPercent, percentOf, type Numeric } from '@sft/domain';
import { Figure, type FigureProps, type Tone } from '@/components/ui';

export function toneOfChange(change: Numeric): Tone {
  return dec(change).gt('0') ? 'gain' : dec(change).lt('0') ? 'loss' : 'ink-quiet';
}

/** "+1.27%", or undefined when there is nothing to compare with. */
export function formatChangePercent(change: Numeric, base: Numeric): string | undefined {
  const percent = percentOf(change, base);
  return percent ? formatPercent(percent, { signed: true }) : undefined;
}

interface ChangeProps extends Omit<FigureProps, 'children' | 'tone'> {
  value: Numeric;
  /** What it changed from. It adds the percentage. */
  base?: Numeric;
  /** The change as text, with its sign. Without it only the percentage shows. */
  amount?: string;
  stale?: boolean;
}

/** "+0.25 (+1.27%)" in the colour of its direction, or grey when the price is stale. */
export function Change({ value, base, amount, stale, size = 'note', ...figure }: ChangeProps) {
  const percent = base === undefined ? undefined : formatChangePercent(value, base);
  const text = amount && percent ? `${amount} (${percent})` : (amount ?? percent ?? '');
  return (
    <Figure size={size} tone={stale ? 'ink-quiet' : toneOfChange(value)} {...figure}>
      {text}
    </Figure>
  );
}
