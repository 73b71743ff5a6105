import { FunnelSimpleIcon } from 'phosphor-react-native/src/icons/FunnelSimple';
import { useState } from 'react';
import { View } from 'react-native';
import { useOrders } from '@/api/hooks/orders';
import { ConnectionBanner } from '@/components/finance';
import { EmptyState, IconButton, PagedList, Screen, Segmented, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useOpenTab } from '@/navigation/hooks';
import { TabHeader } from '@/navigation/TabHeader';
import { CancelAll } from './CancelAll';
import { OrderFilterSheet, type Narrowing } from './OrderFilterSheet';
import { OrderRow } from './OrderRow';

const VIEWS = ['all', 'open', 'past'] as const;

export function OrdersScreen() {
  const t = useT();
  const openTab = useOpenTab();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [filtering, setFiltering] = useState(false);
  const query = useOrders({ ...narrowing, state: view === 'all' ? undefined : view });

  const narrowedTo = [
    narrowing.side && t(`orders.${narrowing.side}`),
    narrowing.class && t(`terms.class_${narrowing.class}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const live = useOrders({ ...narrowing, state: 'open' });
  const liveCount = live.data?.pages.flatMap((page) => page.items).length ?? 0;
  const caption =
    narrowedTo ||
    (view !== 'past' &&
      liveCount > 0 &&
      t('orders.openCount', { count: `${liveCount}${live.hasNextPage ? '+' : ''}` }));

  return (
    <Screen scroll={false} testID="orders" header={<TabHeader title={t('orders.title')} />}>
      <View className="gap-2 px-gutter pt-2">
        <ConnectionBanner />
        <View className="flex-row items-center gap-2">
          <Segmented
            className="flex-1"
            label={t('orders.title')}
            options={VIEWS.map((value) => ({ value, label: t(`orders.show_${value}`) }))}
            value={view}
            onChange={setView}
          />
          <IconButton
            icon={FunnelSimpleIcon}
            label={t('orders.filter')}
            variant={narrowedTo ? 'dark' : 'well'}
            onPress={() => setFiltering(true)}
          />
        </View>
        <View className="flex-row items-center justify-end gap-2">
          {caption ? (
            <Text variant="label" tone="ink-soft" className="flex-1">
              {caption}
            </Text>
          ) : null}
          {view !== 'past' && <CancelAll filter={narrowing} />}
        </View>
      </View>
      <PagedList
        inTabs
        query={query}
        keyOf={(order) => order.id}
        renderItem={(order, previous) => (
          <OrderRow order={order} previousAt={previous?.createdAt} />
        )}
        empty={
          narrowedTo ? (
            <EmptyState
              drawing="search"
              title={t('orders.noMatch')}
              action={{ label: t('orders.clearFilter'), onPress: () => setNarrowing({}) }}
            />
          ) : (
            <EmptyState
              drawing="orders"
              title={t(`orders.empty_${view}`)}
              message={t('orders.emptyMessage')}
              action={{ label: t('orders.explore'), onPress: () => openTab('Explore') }}
            />
          )
        }
      />
      <OrderFilterSheet
        open={filtering}
        onClose={() => setFiltering(false)}
        value={narrowing}
        onChange={setNarrowing}
      />
    </Screen>
  );
}
