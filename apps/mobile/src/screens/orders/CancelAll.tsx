import type { OrderFilter } from '@sft/contract';
import { useState } from 'react';
import { useCancelAllOrders, useOrders } from '@/api/hooks/orders';
import { Button, ConfirmSheet, FailureBanner, showToast } from '@/components/ui';
import { useT } from '@/i18n';
import { useIsOnline } from '@/stores/connection';
import { canCancel } from './order-state';

/** Shows only while some order that matches the filter can be cancelled. */
export function CancelAll({ filter }: { filter: Pick<OrderFilter, 'side' | 'class' | 'holding'> }) {
  const t = useT();
  const online = useIsOnline();
  const [asking, setAsking] = useState(false);
  const cancelAll = useCancelAllOrders();
  const live = useOrders({ ...filter, state: 'open' });
  const hasAny = live.hasNextPage || live.data?.pages.some((page) => page.items.some(canCancel));
  const isNarrowed = Object.values(filter).some(Boolean);

  const confirm = () =>
    cancelAll.mutate(filter, {
      onSuccess(orders) {
        setAsking(false);
        showToast(t('orders.cancelAllSent', { count: orders.length }), 'success');
      },
    });

  return (
    <>
      {hasAny && (
        <Button
          label={t('orders.cancelAll')}
          variant="text"
          size="small"
          className="-mr-4"
          disabled={!online}
          onPress={() => {
            cancelAll.reset();
            setAsking(true);
          }}
        />
      )}
      <ConfirmSheet
        danger
        open={asking}
        onClose={() => setAsking(false)}
        title={t('orders.cancelAllTitle')}
        message={t(isNarrowed ? 'orders.cancelMatchingMessage' : 'orders.cancelAllMessage')}
        confirmLabel={t('orders.cancelAllConfirm')}
        cancelLabel={t('orders.keepOrders')}
        busy={cancelAll.isPending}
        onConfirm={confirm}
      >
        <FailureBanner error={cancelAll.error} />
      </ConfirmSheet>
    </>
  );
}
