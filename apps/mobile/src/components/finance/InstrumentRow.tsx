import type { Instrument } from '@sft/contract';
import type { ReactNode } from 'react';
import { primeInstrument } from '@/api/hooks/instruments';
import { Avatar, ListRow } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { instrumentName } from './instrument-text';
import { LivePrice } from './LivePrice';

interface InstrumentRowProps {
  instrument: Instrument;
  /** Takes the place of the name. */
  subtitle?: string;
  /** Takes the place of the live price. */
  trailing?: ReactNode;
}

export function InstrumentRow({ instrument, subtitle, trailing }: InstrumentRowProps) {
  const navigation = useAppNavigation();
  const language = useLanguage();
  return (
    <ListRow
      clamp
      leading={<Avatar text={instrument.symbol} />}
      title={instrument.symbol}
      subtitle={subtitle ?? instrumentName(instrument, language)}
      trailing={trailing ?? <LivePrice instrument={instrument} />}
      onPress={() => {
        primeInstrument(instrument);
        navigation.navigate('Instrument', { instrumentId: instrument.id });
      }}
    />
  );
}
