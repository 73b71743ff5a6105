import type { ScreenRow, StockScreen } from '@sft/contract';
import { formatDateTime, formatNumber, formatPercent } from '@sft/domain';
import { useStockScreen } from '@/api/hooks/instruments';
import { instrumentName, InstrumentRow } from '@/components/finance';
import { EmptyState, List, Loaded } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { ListCaption } from './ListCaption';

export function ScreenedStocks({ screen }: { screen: StockScreen }) {
  const t = useT();
  const language = useLanguage();
  const query = useStockScreen(screen);

  // The movers are ranked by the change that each row shows anyway.
  function subtitleOf({ instrument, value }: ScreenRow) {
    const name = instrumentName(instrument, language);
    if (screen === 'low_pe') return t('explore.pe', { value: formatNumber(value), name });
    if (screen === 'high_dividend')
      return t('explore.yield', { value: formatPercent(value), name });
    return name;
  }

  return (
    <List
      inTabs
      items={query.data?.items ?? []}
      keyOf={({ instrument }) => instrument.id}
      renderItem={(row) => <InstrumentRow instrument={row.instrument} subtitle={subtitleOf(row)} />}
      onRefresh={query.refetch}
      header={
        query.data && (
          <ListCaption
            text={t('explore.rankedAt', { time: formatDateTime(query.data.asOf, language) })}
          />
        )
      }
      empty={
        <Loaded query={query}>
          {() => <EmptyState drawing="search" title={t('explore.screenEmpty')} />}
        </Loaded>
      }
    />
  );
}
