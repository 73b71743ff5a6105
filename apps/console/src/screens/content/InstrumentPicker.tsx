import { PlusIcon, XIcon } from '@phosphor-icons/react';
import { INSIGHT_LIMITS, type InsightKind, type LinkedInstrument } from '@sft/contract';
import { useState } from 'react';
import { useLinkableInstruments } from '../../api/content';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Loaded } from '../../ui/Loaded';
import { InstrumentName } from './InstrumentName';
import { useSettled } from './use-settled';

interface InstrumentPickerProps {
  kind: InsightKind;
  linked: LinkedInstrument[];
  error: string | undefined;
  onChange: (linked: LinkedInstrument[]) => void;
}

export function InstrumentPicker({ kind, linked, error, onChange }: InstrumentPickerProps) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const matches = useLinkableInstruments(search, kind);
  const full = linked.length >= INSIGHT_LIMITS.instruments;

  function offer(found: LinkedInstrument[]) {
    const others = found.filter(({ id }) => !linked.some((one) => one.id === id));
    if (others.length === 0)
      return (
        <p role="status" className="text-note text-ink-quiet">
          {t('console.noMatches')}
        </p>
      );
    return (
      <ul aria-label={t('console.matches')} className="rounded-panel border border-rule p-1">
        {others.map((instrument) => (
          <li key={instrument.id}>
            <button
              type="button"
              onClick={() => {
                onChange([...linked, instrument]);
                setTyped('');
              }}
              className="flex w-full items-center gap-item rounded-field px-3 py-2 text-left hover:bg-well"
            >
              <InstrumentName instrument={instrument} />
              <PlusIcon aria-hidden size={18} className="shrink-0" />
            </button>
          </li>
        ))}
      </ul>
    );
  }

  return (
    <div className="flex flex-col gap-3">
      <Field
        type="search"
        autoComplete="off"
        label={t(`console.link_${kind}`)}
        placeholder={t('console.searchInstruments')}
        hint={
          full
            ? t('console.linksFull', { max: INSIGHT_LIMITS.instruments })
            : t(`console.linkHint_${kind}`)
        }
        value={typed}
        error={error}
        onChange={setTyped}
      />
      {typed && search && !full && <Loaded query={matches}>{({ items }) => offer(items)}</Loaded>}
      {linked.length > 0 && (
        <ul aria-label={t('console.linked')} className="flex flex-col gap-2">
          {linked.map((instrument) => (
            <li
              key={instrument.id}
              className="flex items-center gap-item rounded-panel bg-well py-2 pl-4 pr-2"
            >
              <InstrumentName instrument={instrument} />
              <Button
                icon={XIcon}
                aria-label={t('console.unlink', { symbol: instrument.symbol })}
                onClick={() => onChange(linked.filter(({ id }) => id !== instrument.id))}
              />
            </li>
          ))}
        </ul>
      )}
    </div>
  );
}
