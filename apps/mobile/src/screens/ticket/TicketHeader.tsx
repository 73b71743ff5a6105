import type { Instrument } from '@sft/contract';
import { formatUnitPrice, ZERO } from '@sft/domain';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePrice } from '@/api/stream';
import { formatChangePercent, toneOfChange } from '@/components/finance';
import { Figure, IconButton, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useGoBack } from '@/navigation/hooks';

export function TicketHeader({
  instrument,
  children,
}: {
  instrument: Instrument;
  children: ReactNode;
}) {
  const t = useT();
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 px-gutter py-2">
      <IconButton icon={XIcon} label={t('ui.close')} onPress={useGoBack()} />
      <View className="flex-1">
        <Text variant="row" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {instrument.symbol}
        </Text>
        <HeaderPrice instrument={instrument} />
      </View>
      {children}
    </View>
  );
}

function HeaderPrice({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const quote = usePrice(instrument);
  if (!quote) return null;
  const price = formatUnitPrice(quote.price, instrument.currency, instrument.assetClass);
  if (!quote.stale) {
    // Grey is kept for a delayed price.
    const tone = ZERO.eq(quote.change) ? 'ink' : toneOfChange(quote.change);
    return (
      <Figure fit size="note" tone={tone}>
        {`${price} ${formatChangePercent(quote.change, quote.previousClose) ?? ''}`}
      </Figure>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Figure size="note" tone="ink-quiet">
        {price}
      </Figure>
      <Text variant="fine" tone="caution">
        {t('terms.delayed')}
      </Text>
    </View>
  );
}
