import { bangkokDay } from '@sft/domain';
import { useState } from 'react';
import { useStatement } from '@/api/hooks/cash';
import { serverNow } from '@/api/server-clock';
import { BalanceToggle } from '@/components/finance';
import { ChipRow, EmptyState, Header, PagedList, Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { useOpenTab } from '@/navigation/hooks';
import { daysOf, PERIODS, type Period } from './statement-periods';
import { StatementRow } from './StatementRow';

export function StatementScreen() {
  const t = useT();
  const openTab = useOpenTab();
  const [period, setPeriod] = useState<Period>('all');
  const query = useStatement(daysOf(period, bangkokDay(serverNow())));
  return (
    <Screen
      scroll={false}
      header={<Header title={t('cash.statement')} actions={<BalanceToggle />} />}
    >
      <ChipRow
        label={t('cash.period')}
        options={PERIODS.map((value) => ({ value, label: t(`cash.period_${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <PagedList
        key={period}
        query={query}
        keyOf={({ kind, id }) => kind + id}
        renderItem={(line, previous) => <StatementRow line={line} previousAt={previous?.at} />}
        empty={
          period === 'all' ? (
            <EmptyState
              drawing="orders"
              title={t('cash.noStatement')}
              message={t('cash.noStatementHint')}
              action={{ label: t('cash.explore'), onPress: () => openTab('Explore') }}
            />
          ) : (
            <EmptyState
              drawing="search"
              title={t('cash.noneInPeriod')}
              action={{ label: t('cash.showAll'), onPress: () => setPeriod('all') }}
            />
          )
        }
      />
    </Screen>
  );
}
