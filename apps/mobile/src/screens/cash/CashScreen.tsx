import type { CashCurrency } from '@sft/contract';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useState } from 'react';
import { View } from 'react-native';
import { refreshSubjects } from '@/api/cache';
import { useCash, useTransfers } from '@/api/hooks/cash';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { BalanceToggle, ConnectionBanner, GateBanner } from '@/components/finance';
import {
  Button,
  EmptyState,
  Header,
  ListRow,
  Loaded,
  PagedList,
  Screen,
  Section,
  Skeleton,
} from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { Balances } from './Balances';
import { TransferRow } from './TransferRow';

function Overview() {
  const t = useT();
  const navigation = useAppNavigation();
  const block = useMoneyGate('transfer');
  const cash = useCash();
  const [currency, setCurrency] = useState<CashCurrency>('THB');
  const action = { size: 'small', className: 'grow', disabled: block !== null } as const;
  return (
    <View className="gap-item pt-2">
      {block === 'offline' ? (
        <ConnectionBanner asOf={cash.data && new Date(cash.dataUpdatedAt)} />
      ) : (
        <GateBanner block={block} />
      )}
      <Loaded query={cash} skeleton={<Skeleton className="h-64" />}>
        {(balances) => (
          <Balances balances={balances} currency={currency} onCurrency={setCurrency} />
        )}
      </Loaded>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...action}
          label={t('cash.deposit')}
          onPress={() => navigation.navigate('Transfer', { direction: 'deposit', currency })}
        />
        <Button
          {...action}
          variant="secondary"
          label={t('cash.withdraw')}
          onPress={() => navigation.navigate('Transfer', { direction: 'withdraw', currency })}
        />
        <Button
          {...action}
          variant="secondary"
          label={t('cash.convert')}
          onPress={() => navigation.navigate('Convert', { currency })}
        />
      </View>
      <ListRow
        icon={ReceiptIcon}
        title={t('cash.statement')}
        subtitle={t('cash.statementHint')}
        onPress={() => navigation.navigate('Statement')}
      />
      <Section title={t('cash.history')} className="-mb-3" />
    </View>
  );
}

export function CashScreen() {
  const t = useT();
  return (
    <Screen scroll={false} header={<Header title={t('cash.title')} actions={<BalanceToggle />} />}>
      <PagedList
        query={useTransfers()}
        header={<Overview />}
        keyOf={({ id }) => id}
        renderItem={(transfer, previous) => (
          <TransferRow transfer={transfer} previousAt={previous?.createdAt} />
        )}
        onRefresh={() => refreshSubjects('cash')}
        empty={
          <EmptyState
            drawing="cash"
            title={t('cash.noHistory')}
            message={t('cash.noHistoryHint')}
          />
        }
      />
    </Screen>
  );
}
