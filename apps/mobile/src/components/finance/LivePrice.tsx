import type { Instrument } from '@sft/contract';
import { formatUnitPrice } from '@sft/domain';
import { View } from 'react-native';
import { usePrice } from '@/api/stream';
import { Figure, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { Change } from './Change';

type Priced = Pick<Instrument, 'id' | 'assetClass' | 'currency'>;

/** A row's price over its change. A tick draws this again, and not the row around it. */
export function LivePrice({ instrument }: { instrument: Priced }) {
  const t = useT();
  const quote = usePrice(instrument);
  if (!quote) return <Figure tone="ink-quiet">–</Figure>;
  return (
    <View className="items-end">
      <Figure tone={quote.stale ? 'ink-quiet' : 'ink'}>
        {formatUnitPrice(quote.price, instrument.currency, instrument.assetClass)}
      </Figure>
      <View className="flex-row items-center gap-1.5">
        {quote.stale && (
          <Text variant="fine" tone="ink-quiet">
            {t('terms.delayed')}
          </Text>
        )}
        <Change value={quote.change} base={quote.previousClose} stale={quote.stale} />
      </View>
    </View>
  );
}
