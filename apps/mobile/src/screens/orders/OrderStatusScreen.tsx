import { useOrder } from '@/api/hooks/orders';
import { ConnectionBanner } from '@/components/finance';
import { Button, Header, Loaded, Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { useOpenTab, useParams } from '@/navigation/hooks';
import { OrderActions } from './OrderActions';
import { OrderCash, OrderDetails } from './OrderFigures';
import { OrderTimeline } from './OrderTimeline';
import { StatusHeadline } from './StatusHeadline';

export function OrderStatusScreen() {
  const t = useT();
  const openTab = useOpenTab();
  const query = useOrder(useParams<'OrderStatus'>().orderId);
  return (
    <Screen
      testID="order-status"
      header={
        <Header
          title={t('orders.statusTitle')}
          actions={
            <Button
              label={t('orders.allOrders')}
              variant="text"
              size="small"
              className="-mr-4"
              onPress={() => openTab('Orders')}
            />
          }
        />
      }
      footer={query.data && <OrderActions order={query.data} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(order) => (
          <>
            <ConnectionBanner />
            <StatusHeadline order={order} />
            <OrderCash order={order} />
            <OrderTimeline key={order.id} order={order} />
            <OrderDetails order={order} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
