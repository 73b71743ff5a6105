import type { Order } from '@sft/contract';
import { orderText } from '@sft/messages';
import { useState } from 'react';
import { View } from 'react-native';
import { useCancelOrder } from '@/api/hooks/orders';
import { Button, ConfirmSheet, FailureBanner } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import { useIsOnline } from '@/stores/connection';
import { canAmend, canCancel, ticketToRetry } from './order-state';

export function OrderActions({ order }: { order: Order }) {
  const t = useT();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const online = useIsOnline();
  const cancel = useCancelOrder();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const retry = ticketToRetry(order);
  const request = { variant: 'secondary', className: 'flex-1', disabled: !online } as const;

  return (
    <View className="flex-row gap-2">
      {retry && (
        <Button
          {...request}
          label={t('orders.placeAgain')}
          onPress={() => navigation.replace('Ticket', retry)}
        />
      )}
      {canAmend(order) && (
        <Button
          {...request}
          label={t('orders.amend')}
          onPress={() => navigation.navigate('Amend', { orderId: order.id })}
        />
      )}
      {canCancel(order) ? (
        <Button
          {...request}
          label={t('orders.cancel')}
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
        message={t('orders.cancelMessage', { order: orderText(t, order, order) })}
        confirmLabel={t('orders.cancelConfirm')}
        cancelLabel={t('orders.keepOrder')}
        busy={cancel.isPending}
        onConfirm={() => cancel.mutate(order.id, { onSuccess: close })}
      >
        <FailureBanner error={cancel.error} />
      </ConfirmSheet>
    </View>
  );
}
