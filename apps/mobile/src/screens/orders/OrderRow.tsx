import type { Order } from '@sft/contract';
import { bangkokDay, formatDate, formatMoney, formatTime, formatWeekdayTime } from '@sft/domain';
import { fillText, termsText } from '@sft/messages';
import { memo } from 'react';
import { View } from 'react-native';
import { storeOrder } from '@/api/order-cache';
import { SIDE_LOOKS } from '@/components/trading';
import { Badge, Figure, Tap, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { stateOf, toneOfState } from './order-state';

interface OrderRowProps {
  order: Order;
  /** When the row above was placed. A new day gets a heading. */
  previousAt?: string;
  /** Shows the cash that it holds, in place of its time. */
  showHold?: boolean;
}

const dayOf = (at: string) => bangkokDay(new Date(at));

export const OrderRow = memo(function OrderRow({ order, previousAt, showHold }: OrderRowProps) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const state = stateOf(order);
  const { side, createdAt, sendAt } = order;

  const notes = [
    order.planId && t('orders.byPlan'),
    state === 'queued' &&
      sendAt &&
      t('orders.sendsAt', { time: formatWeekdayTime(sendAt, language) }),
    fillText(t, order),
  ].filter(Boolean);

  return (
    <View>
      {(!previousAt || dayOf(previousAt) !== dayOf(createdAt)) && (
        <Text variant="label" tone="ink-quiet" role="heading" className="pt-4">
          {formatDate(createdAt, language)}
        </Text>
      )}
      <Tap
        testID="order-row"
        className="gap-0.5 border-b border-rule py-3"
        onPress={() => {
          storeOrder(order);
          navigation.navigate('OrderStatus', { orderId: order.id });
        }}
      >
        <View className="flex-row items-center gap-2">
          <Text variant="row" tone={SIDE_LOOKS[side].ink}>
            {t(`orders.${side}`)}
          </Text>
          <Text variant="row" numberOfLines={1} className="flex-1">
            {order.symbol}
          </Text>
          <Badge label={t(`orders.state_${state}`)} tone={toneOfState(state)} />
        </View>
        <View className="flex-row gap-2">
          <Text variant="note" tone="ink-soft" className="flex-1">
            {termsText(t, order, order)}
          </Text>
          <Figure size="note" tone={showHold ? 'ink' : 'ink-quiet'}>
            {showHold ? formatMoney(order.held, order.cashCurrency) : formatTime(createdAt)}
          </Figure>
        </View>
        {notes.length > 0 && (
          <Text variant="note" tone="ink-quiet">
            {notes.join(' · ')}
          </Text>
        )}
      </Tap>
    </View>
  );
});
