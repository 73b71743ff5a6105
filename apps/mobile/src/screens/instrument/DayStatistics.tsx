import type { Instrument } from '@sft/contract';
import { CLASS_RULES, formatPrice, formatQuantity } from '@sft/domain';
import type { MessageKey } from '@sft/messages';
import { memo } from 'react';
import { View } from 'react-native';
import { useBookPart, useQuotePart } from '@/api/stream';
import { countOf } from '@/components/trading';
import { Figure, Panel, Section, Text } from '@/components/ui';
import { useT } from '@/i18n';

const priceText = (price: string | null | undefined) => (price ? formatPrice(price) : undefined);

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
  return (
    <Section title={t('instrument.today')}>
      <Panel className="flex-row flex-wrap gap-y-item" testID="statistics">
        <Statistic name="instrument.open" value={priceText(day?.open)} />
        <Statistic name="instrument.previousClose" value={priceText(limits?.previousClose)} />
        <Statistic name="instrument.high" value={priceText(day?.high)} />
        <Statistic name="instrument.low" value={priceText(day?.low)} />
        {CLASS_RULES[instrument.assetClass].hasPriceBand && (
          <>
            <Statistic name="instrument.ceiling" value={priceText(limits?.ceiling)} />
            <Statistic name="instrument.floor" value={priceText(limits?.floor)} />
          </>
        )}
        <Statistic
          name="instrument.volume"
          value={day && formatQuantity(countOf(instrument, day.volume))}
        />
      </Panel>
    </Section>
  );
}

const Statistic = memo(function Statistic(props: { name: MessageKey; value?: string }) {
  const t = useT();
  return (
    <View accessible className="w-1/2">
      <Text variant="fine" tone="ink-quiet">
        {t(props.name)}
      </Text>
      <Figure>{props.value ?? '–'}</Figure>
    </View>
  );
});
