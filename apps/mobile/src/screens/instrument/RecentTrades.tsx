import type { Instrument, Trade } from '@sft/contract';
import { formatPrice, formatQuantity, formatTime } from '@sft/domain';
import { countOf } from '@sft/messages';
import { memo } from 'react';
import { View } from 'react-native';
import { useBookPart } from '@/api/stream';
import { Figure, Section, Text } from '@/components/ui';
import { useT } from '@/i18n';

const SHOWN_TRADES = 8;

const tones = { buy: 'gain', sell: 'loss', auction: 'ink-soft' } as const;

export function RecentTrades({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const count = useBookPart(instrument, ({ trades }) => Math.min(trades.length, SHOWN_TRADES));
  if (count === undefined) return null;
  return (
    <Section title={t('instrument.recentTrades')}>
      {count === 0 ? (
        <Text tone="ink-quiet">{t('instrument.noTrades')}</Text>
      ) : (
        <View testID="recent-trades">
          <View className="flex-row pb-1">
            {COLUMNS.map(({ name, className }) => (
              <Text key={name} variant="fine" tone="ink-quiet" className={className}>
                {t(`instrument.${name}`)}
              </Text>
            ))}
          </View>
          {Array.from({ length: count }, (_, index) => (
            <TradeRow key={index} instrument={instrument} index={index} />
          ))}
        </View>
      )}
    </Section>
  );
}

const COLUMNS = [
  { name: 'time', className: 'min-w-[26%] shrink-0 pr-2' },
  { name: 'side', className: 'shrink-0' },
  { name: 'volume', className: 'flex-1 text-right' },
  { name: 'price', className: 'min-w-[28%] shrink-0 pl-2 text-right' },
] as const;
const [TIME, SIDE, VOLUME, PRICE] = COLUMNS;

const TradeRow = memo(function TradeRow(props: { instrument: Instrument; index: number }) {
  const { instrument, index } = props;
  const t = useT();
  const trade: Trade | undefined = useBookPart(instrument, ({ trades }) => trades[index]);
  if (!trade) return null;
  const side = trade.side ?? 'auction';
  return (
    <View accessible className="flex-row items-center border-t border-rule py-1.5">
      <Figure size="note" tone="ink-quiet" className={TIME.className}>
        {formatTime(trade.at, { seconds: true })}
      </Figure>
      <Text variant="label" tone={tones[side]} className={SIDE.className}>
        {t(side === 'auction' ? 'instrument.auction' : `orders.${side}`)}
      </Text>
      <Figure size="note" tone="ink-soft" className={VOLUME.className}>
        {formatQuantity(countOf(instrument, trade.quantity))}
      </Figure>
      <Figure size="note" className={PRICE.className}>
        {formatPrice(trade.price)}
      </Figure>
    </View>
  );
});
