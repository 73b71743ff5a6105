import type { Order } from '@sft/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useCancelOrder, useOrder } from '@/api/hooks/orders';
import { ConnectionBanner } from '@/components/finance';
import { termsText } from '@/components/trading';
import { Banner, Button, ConfirmSheet, Header, Loaded, Screen } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import { useAppNavigation, useGoBack, useOpenTab, useParams } from '@/navigation/hooks';
import { useIsOnline } from '@/stores/connection';
import { canAmend, canCancel } from './order-state';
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

function OrderActions({ order }: { order: Order }) {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const online = useIsOnline();
  const cancel = useCancelOrder();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <View className="flex-row gap-2">
      {canAmend(order) && (
        <Button
          label={t('orders.amend')}
          variant="secondary"
          className="flex-1"
          disabled={!online}
          onPress={() => navigation.navigate('Amend', { orderId: order.id })}
        />
      )}
      {canCancel(order) ? (
        <Button
          label={t('orders.cancel')}
          variant="secondary"
          className="flex-1"
          disabled={!online}
          onPress={() => {
            cancel.reset();
            setAsking(true);
          }}
        />
      ) : (
        <Button label={t('ui.done')} className="flex-1" onPress={goBack} />
      )}
      <ConfirmSheet
        danger
        open={asking && canCancel(order)}
        onClose={close}
        title={t('orders.cancelTitle')}
        message={t('orders.cancelMessage', {
          order: `${t(`orders.${order.side}`)} ${order.symbol} ${termsText(t, order, order)}`,
        })}
        confirmLabel={t('orders.cancelConfirm')}
        cancelLabel={t('orders.keepOrder')}
        busy={cancel.isPending}
        onConfirm={() => cancel.mutate(order.id, { onSuccess: close })}
      >
        {cancel.error && <Banner tone="loss" message={failureText(cancel.error)} />}
      </ConfirmSheet>
    </View>
  );
}
