import type { Instrument } from '@sft/contract';
import { formatPrice } from '@sft/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useBookPart, useQuotePart } from '@/api/stream';
import { Figure, statusTones, Tap, Text } from '@/components/ui';
import { useT } from '@/i18n';

interface BestPricesProps {
  instrument: Instrument;
  onPick: (price: string) => void;
}

/** The top of the ladder. Tapping a price makes it the limit. */
export function BestPrices({ instrument, onPick }: BestPricesProps) {
  const t = useT();
  const best = useBookPart(instrument, ({ bids, offers }) => ({
    bids: bids[0]?.price,
    offers: offers[0]?.price,
  }));
  const stale = useQuotePart(instrument, (quote) => quote.stale);
  if (!best?.bids && !best?.offers) return null;
  return (
    <View className="flex-row gap-2">
      {(['bids', 'offers'] as const).map((side) => {
        const price = best[side];
        const { fill, ink } = statusTones[stale ? 'neutral' : side === 'bids' ? 'gain' : 'loss'];
        return (
          <Tap
            key={side}
            testID={`best-${side}`}
            className="flex-1 justify-center"
            disabled={!price}
            onPress={() => price && onPick(price)}
          >
            <View
              className={clsx(
                'min-h-9 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-pill px-1',
                fill,
              )}
            >
              <Text variant="fine" tone="ink-soft">
                {t(`instrument.${side}`)}
              </Text>
              <Figure size="note" tone={ink}>
                {price ? formatPrice(price) : '–'}
              </Figure>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
