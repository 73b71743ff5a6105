import type { Order, OrderEvent } from '@sft/contract';
import { bangkokDay, formatDayMonth, formatMoney, formatTime } from '@sft/domain';
import { termsText } from '@sft/messages';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useOrderTimeline } from '@/api/hooks/orders';
import { Figure, Loaded, Section, SkeletonRows, Text } from '@/components/ui';
import { useFailureText, useLanguage, useT } from '@/i18n';

const DOTS: Partial<Record<OrderEvent['kind'], string>> = {
  fill: 'bg-gain',
  filled: 'bg-gain',
  rejected: 'bg-loss',
  amend_refused: 'bg-caution',
  cancel_refused: 'bg-caution',
};

export function OrderTimeline({ order }: { order: Order }) {
  const t = useT();
  const query = useOrderTimeline(order);
  return (
    <Section title={t('orders.timeline')}>
      <Loaded query={query} skeleton={<SkeletonRows count={2} />}>
        {(events) => (
          <View testID="timeline">
            {events.map((event, index) => (
              <Entry
                key={index}
                order={order}
                event={event}
                previous={events[index - 1]}
                isLast={index === events.length - 1}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Section>
  );
}

interface EntryProps {
  order: Order;
  event: OrderEvent;
  previous?: OrderEvent;
  isLast: boolean;
}

function Entry({ order, event, previous, isLast }: EntryProps) {
  const t = useT();
  const language = useLanguage();
  const failureText = useFailureText();
  const { kind, at, quantity, price, cash, fee, reason } = event;
  const money = (amount: string) => formatMoney(amount, order.cashCurrency);
  const isNewDay = !previous || bangkokDay(new Date(previous.at)) !== bangkokDay(new Date(at));

  const lines = [
    quantity && price && termsText(t, order, { type: 'limit', quantity, limitPrice: price }),
    cash && fee && t(`orders.fillCash_${order.side}`, { cash: money(cash), fee: money(fee) }),
    reason && failureText(reason),
  ].filter(Boolean);

  return (
    <View accessible className="flex-row gap-item">
      <View className="items-center pt-2">
        <View className={clsx('h-2.5 w-2.5 rounded-pill', DOTS[kind] ?? 'bg-edge')} />
        {!isLast && <View className="-mb-1 mt-1 w-px flex-1 bg-edge/40" />}
      </View>
      <View className="flex-1 pb-4">
        <View className="flex-row items-center gap-1.5">
          <Text variant="row" className="flex-1">
            {t(`orders.event_${kind}`)}
          </Text>
          {isNewDay && (
            <Text variant="note" tone="ink-quiet">
              {formatDayMonth(at, language)}
            </Text>
          )}
          <Figure size="note" tone="ink-quiet">
            {formatTime(at, { seconds: true })}
          </Figure>
        </View>
        {lines.map((line) => (
          <Text key={line} variant="note" tone="ink-quiet">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}
