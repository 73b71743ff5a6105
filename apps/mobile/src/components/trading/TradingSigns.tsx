import type { Instrument } from '@sft/contract';
import { View } from 'react-native';
import { useQuotePart } from '@/api/stream';
import { Badge } from '@/components/ui';
import { useT } from '@/i18n';

const EXPLAINED = ['H', 'SP', 'P', 'NP', 'NR', 'XD', 'XR', 'XW', 'XA', 'XM', 'CA'] as const;

/** The exchange's signs on a stock, each with what it means. */
export function TradingSigns({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const signs = useQuotePart(instrument, (quote) => quote.signs) ?? [];
  const halted = useQuotePart(instrument, (quote) => quote.halted);
  if (signs.length === 0 && !halted) return null;
  const tone = halted ? 'loss' : 'caution';
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {signs.length === 0 && <Badge tone={tone} label={t('instrument.sign_H')} />}
      {signs.map((sign) => {
        const known = EXPLAINED.find((explained) => explained === sign);
        const label = known ? `${sign} · ${t(`instrument.sign_${known}`)}` : sign;
        return <Badge key={sign} tone={tone} label={label} />;
      })}
    </View>
  );
}
