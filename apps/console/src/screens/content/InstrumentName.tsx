import type { Language, LinkedInstrument } from '@sft/contract';
import { useLanguage } from '../../i18n';

export function InstrumentName({
  instrument,
  language,
}: {
  instrument: LinkedInstrument;
  language?: Language;
}) {
  const ownLanguage = useLanguage();
  const { symbol, name, nameTh } = instrument;
  return (
    <span className="block min-w-0 grow">
      <span className="block font-body-medium">{symbol}</span>
      <span className="block truncate text-note text-ink-quiet">
        {((language ?? ownLanguage) === 'th' && nameTh) || name}
      </span>
    </span>
  );
}
