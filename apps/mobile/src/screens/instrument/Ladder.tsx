import type { DepthLevel, Instrument } from '@sft/contract';
import { formatPrice, formatQuantity, isStockClass, ZERO, type Side } from '@sft/domain';
import { countOf, quantityText } from '@sft/messages';
import { clsx } from 'clsx';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useHolding } from '@/api/hooks/instrument-detail';
import { useBookPart, useQuotePart } from '@/api/stream';
import { Figure, Section, Tap, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { useIsOnline } from '@/stores/connection';

const FEW_LEVELS = 5;
const ALL_LEVELS = 10;

type BookSide = 'bids' | 'offers';

export function Ladder({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const [depth, setDepth] = useState(FEW_LEVELS);
  const isEmpty = useBookPart(instrument, ({ bids, offers }) => bids.length + offers.length === 0);
  const canSell = ZERO.lt(useHolding(instrument.id)?.available ?? ZERO);
  const otherDepth = depth === FEW_LEVELS ? ALL_LEVELS : FEW_LEVELS;

  if (isEmpty) {
    return (
      <Section title={t('instrument.ladder')}>
        <Text tone="ink-quiet">{t('instrument.ladderEmpty')}</Text>
      </Section>
    );
  }
  return (
    <Section
      title={t('instrument.ladder')}
      action={{
        label: t('instrument.showLevels', { count: otherDepth }),
        onPress: () => setDepth(otherDepth),
      }}
    >
      <View className="flex-row gap-1" testID="ladder">
        {(['bids', 'offers'] as const).map((bookSide) => (
          <View key={bookSide} className="flex-1">
            <View className={clsx(rowClass(bookSide), 'pb-1')}>
              <Text variant="fine" tone="ink-quiet">
                {t(`instrument.${bookSide}`)}
              </Text>
              {!isStacked(instrument) && (
                <Text variant="fine" tone="ink-quiet">
                  {t('instrument.volume')}
                </Text>
              )}
            </View>
            {Array.from({ length: depth }, (_, index) => (
              <Rung
                key={index}
                instrument={instrument}
                bookSide={bookSide}
                index={index}
                depth={depth}
                // A holder sells to a bid; anyone else can only join it.
                side={bookSide === 'bids' && canSell ? 'sell' : 'buy'}
              />
            ))}
          </View>
        ))}
      </View>
    </Section>
  );
}

/** A coin's or a bond's figures are too long to stand side by side. */
const isStacked = ({ assetClass }: Instrument) => !isStockClass(assetClass);

/** Prices meet in the middle, with the volumes outside them. */
const rowClass = (bookSide: BookSide) =>
  clsx('items-center justify-between px-2', bookSide === 'bids' ? 'flex-row-reverse' : 'flex-row');

function barPercent({ quantity }: DepthLevel, shown: readonly DepthLevel[]): number {
  const largest = Math.max(...shown.map((level) => Number(level.quantity)));
  return Math.ceil((Number(quantity) / largest) * 100);
}

interface RungProps {
  instrument: Instrument;
  bookSide: BookSide;
  index: number;
  depth: number;
  side: Side;
}

const Rung = memo(function Rung({ instrument, bookSide, index, depth, side }: RungProps) {
  const t = useT();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const stale = useQuotePart(instrument, (quote) => quote.stale);
  const level = useBookPart(instrument, (book) => {
    const own = book[bookSide][index];
    const shown = [...book.bids.slice(0, depth), ...book.offers.slice(0, depth)];
    return own && { ...own, percent: barPercent(own, shown) };
  });

  if (!level) {
    return (
      <View aria-hidden className={clsx('min-h-tap', rowClass(bookSide))}>
        <Figure tone="ink-quiet">–</Figure>
      </View>
    );
  }
  const { price, quantity, percent } = level;
  const stacked = isStacked(instrument);
  const isBid = bookSide === 'bids';

  return (
    <Tap
      aria-label={t(`instrument.rung_${bookSide}`, {
        price: formatPrice(price),
        size: quantityText(t, instrument, quantity),
        side: t(`orders.${side}`),
      })}
      disabled={!online}
      className={clsx('flex-wrap content-center gap-x-2', rowClass(bookSide))}
      onPress={() => navigation.navigate('Ticket', { instrumentId: instrument.id, side, price })}
    >
      <View
        className={clsx(
          'absolute inset-y-0.5 rounded-[6px]',
          isBid ? 'right-0 bg-gain-wash' : 'left-0 bg-loss-wash',
        )}
        style={{ width: `${percent}%` }}
      />
      <Figure
        size={stacked ? 'note' : 'row'}
        tone={stale ? 'ink-quiet' : isBid ? 'gain' : 'loss'}
        className={clsx(stacked && 'w-full', isBid && 'text-right')}
      >
        {formatPrice(price)}
      </Figure>
      <Figure
        size="note"
        className={clsx(stacked && '-mt-1')}
        tone={stale ? 'ink-quiet' : 'ink-soft'}
      >
        {formatQuantity(countOf(instrument, quantity))}
      </Figure>
    </Tap>
  );
});
