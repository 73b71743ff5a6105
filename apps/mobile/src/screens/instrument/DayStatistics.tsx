import type { Instrument } from '@sft/contract';
import { CLASS_RULES, formatPrice, formatQuantity } from '@sft/domain';
import { countOf, type MessageKey } from '@sft/messages';
import { memo } from 'react';
import { View } from 'react-native';
import { useBookPart, useQuotePart } from '@/api/stream';
import { Figure, Panel, Section, Text } from '@/components/ui';
import { useT } from '@/i18n';

export function DayStatistics({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const day = useBookPart(instrument, ({ open, high, low, volume }) => ({
    open,
    high,
    low,
    volume,
  }));
  const limits = useQuotePart(instrument, ({ previousClose, ceiling, floor }) => ({
    previousClose,
    ceiling,
    floor,
  }));
  const prices = { ...day, ...limits };
  const band = CLASS_RULES[instrument.assetClass].hasPriceBand
    ? (['ceiling', 'floor'] as const)
    : [];
  // A coin's price runs to millions.
  const width = instrument.assetClass === 'crypto' ? 'w-1/2' : 'w-1/3';
  return (
    <Section title={t('instrument.today')}>
      <Panel className="flex-row flex-wrap gap-y-item" testID="statistics">
        {(['open', 'high', 'low', 'previousClose', ...band] as const).map((name) => (
          <Statistic
            key={name}
            name={`instrument.${name}`}
            value={prices[name] && formatPrice(prices[name])}
            width={width}
          />
        ))}
        <Statistic
          name="instrument.volume"
          value={day && formatQuantity(countOf(instrument, day.volume))}
          width="grow"
        />
      </Panel>
    </Section>
  );
}

interface StatisticProps {
  name: MessageKey;
  value: string | null | undefined;
  width: string;
}

const Statistic = memo(function Statistic({ name, value, width }: StatisticProps) {
  const t = useT();
  return (
    <View accessible className={`justify-between ${width}`}>
      <Text variant="fine" tone="ink-quiet">
        {t(name)}
      </Text>
      <Figure>{value ?? '–'}</Figure>
    </View>
  );
});
