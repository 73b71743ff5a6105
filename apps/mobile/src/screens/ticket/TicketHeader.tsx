import type { Instrument } from '@sft/contract';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQuotePart } from '@/api/stream';
import { Change, formatUnitPrice } from '@/components/finance';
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

/** A longer price leaves no room beside it on a narrow phone. */
const ROOM_FOR_CHANGE = 9;

function HeaderPrice({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const quote = useQuotePart(instrument, ({ price, change, previousClose, stale }) => ({
    price,
    change,
    previousClose,
    stale,
  }));
  if (!quote) return null;
  const price = formatUnitPrice(quote.price, instrument.currency, instrument.assetClass);
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Figure size="note" tone={quote.stale ? 'ink-quiet' : 'ink'}>
        {price}
      </Figure>
      {quote.stale ? (
        <Text variant="fine" tone="caution">
          {t('terms.delayed')}
        </Text>
      ) : (
        price.length <= ROOM_FOR_CHANGE && (
          <Change value={quote.change} base={quote.previousClose} />
        )
      )}
    </View>
  );
}
