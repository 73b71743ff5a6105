import { formatMoney, sumOf, ZERO } from '@sft/domain';
import { View } from 'react-native';
import { useOrdersHolding } from '@/api/hooks/orders';
import { usePortfolio } from '@/api/hooks/portfolio';
import { DetailRow, EmptyState, Figure, Header, PagedList, Screen, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useOpenTab, useParams } from '@/navigation/hooks';
import { CancelAll } from './CancelAll';
import { OrderRow } from './OrderRow';

export function HeldOrdersScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const currency = useParams<'HeldOrders'>().currency === 'USD' ? 'USD' : 'THB';
  const query = useOrdersHolding(currency);
  const portfolio = usePortfolio();
  const onHold = portfolio.data?.cash.find((cash) => cash.currency === currency)?.onHold;

  const orders = query.data?.pages.flatMap((page) => page.items);
  const isComplete = orders && !query.hasNextPage && !query.isFetching && !portfolio.isFetching;
  const byWithdrawals =
    onHold && isComplete
      ? sumOf(orders.map(({ held }) => held))
          .neg()
          .plus(onHold)
      : ZERO;

  return (
    <Screen
      scroll={false}
      testID="held-orders"
      header={
        <Header
          title={t('orders.heldTitle')}
          actions={<CancelAll filter={{ holding: currency }} />}
        />
      }
    >
      <PagedList
        query={query}
        keyOf={(order) => order.id}
        renderItem={(order, previous) => (
          <OrderRow showHold order={order} previousAt={previous?.createdAt} />
        )}
        header={
          <View className="gap-1 pt-2">
            <Figure fit size="price" testID="on-hold">
              {onHold ? formatMoney(onHold, currency) : '–'}
            </Figure>
            <Text variant="note" tone="ink-quiet">
              {t('orders.heldWhy')}
            </Text>
            {byWithdrawals.gt(ZERO) && (
              <DetailRow
                figure
                label={t('orders.heldByWithdrawals')}
                value={formatMoney(byWithdrawals, currency)}
                onPress={() => navigation.navigate('Cash', undefined, { pop: true })}
              />
            )}
          </View>
        }
        empty={
          <EmptyState
            drawing="orders"
            title={t('orders.heldEmpty')}
            action={{ label: t('orders.allOrders'), onPress: () => openTab('Orders') }}
          />
        }
      />
    </Screen>
  );
}
