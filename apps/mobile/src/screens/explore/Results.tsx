import type { Instrument } from '@sft/contract';
import { formatQuantity, type AssetClass } from '@sft/domain';
import { useInstrumentSearch } from '@/api/hooks/instruments';
import { instrumentName, InstrumentRow } from '@/components/finance';
import { EmptyState, PagedList } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { hasFilters, type Filters } from './filters';
import { ListCaption } from './ListCaption';

interface ResultsProps {
  classes: readonly AssetClass[];
  text: string;
  filters: Filters;
  onClearFilters: () => void;
  onSearchEverything: () => void;
  onClearText: () => void;
}

export function Results(props: ResultsProps) {
  const { classes, text, filters } = props;
  const { house, riskLevel, taxSaving } = filters;
  const t = useT();
  const language = useLanguage();
  const query = useInstrumentSearch(classes, text, {
    fundHouse: house?.name,
    riskLevel,
    taxSaving,
  });
  const total = query.data?.pages[0]?.total;

  const caption = [
    total !== undefined &&
      t(total === 1 ? 'explore.oneResult' : 'explore.results', {
        count: formatQuantity(String(total)),
      }),
    house && instrumentName(house, language),
    riskLevel && t('terms.risk', { level: riskLevel }),
    taxSaving && t('explore.taxSaving'),
  ];
  const clearFilters = hasFilters(filters)
    ? { label: t('explore.clearFilters'), onPress: props.onClearFilters }
    : undefined;
  const widen =
    classes.length > 0
      ? { label: t('explore.searchEverything'), onPress: props.onSearchEverything }
      : { label: t('ui.clearSearch'), onPress: props.onClearText };

  function subtitleOf(instrument: Instrument) {
    const name = instrumentName(instrument, language);
    // Among every product, the name alone does not say what kind of thing this is.
    return classes.length > 0 ? name : `${t(`terms.class_${instrument.assetClass}`)} · ${name}`;
  }

  return (
    <PagedList
      inTabs
      query={query}
      keyOf={({ id }) => id}
      renderItem={(instrument) => (
        <InstrumentRow instrument={instrument} subtitle={subtitleOf(instrument)} />
      )}
      header={
        total !== 0 && (
          <ListCaption text={caption.filter(Boolean).join(' · ')} action={clearFilters} />
        )
      }
      empty={
        <EmptyState
          drawing="search"
          title={text ? t('explore.noMatchFor', { text }) : t('explore.noMatch')}
          message={t(text || clearFilters ? 'explore.noMatchHint' : 'explore.noneOffered')}
          action={clearFilters ?? (text ? widen : undefined)}
        />
      }
    />
  );
}
