import type { Order } from '@sft/contract';
import { formatMoney, isLive, orderWarnings, ZERO } from '@sft/domain';
import { View } from 'react-native';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { amendOrder, useOrder } from '@/api/hooks/orders';
import { ConfirmationSheet, useConfirmation } from '@/components/confirmation';
import { quantityText, termsText } from '@/components/trading';
import { Banner, Button, FieldError, Screen, Text } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import { useGoBack, useParams } from '@/navigation/hooks';
import { checkAmendOf } from './amendment';
import { BestPrices } from './BestPrices';
import { priceToText, quantityToText, sizeOf, typedValue } from './entry';
import { EntryFields, EntryKeypad } from './EntryFields';
import { StandingObstacle } from './Obstacle';
import { SumLine } from './SumLine';
import { TicketHeader } from './TicketHeader';
import { useEntryFields } from './use-entry-fields';
import type { TicketFacts } from './use-order-facts';
import { Waiting, WithFacts } from './WithFacts';

export function AmendScreen() {
  const query = useOrder(useParams<'Amend'>().orderId);
  const order = query.data;
  if (!order) return <Waiting query={query} />;
  return (
    <WithFacts key={order.id} instrumentId={order.instrumentId}>
      {(facts) => <Amend order={order} facts={facts} />}
    </WithFacts>
  );
}

function Amend({ order, facts }: { order: Order; facts: TicketFacts }) {
  const t = useT();
  const failureText = useFailureText();
  const block = useMoneyGate('trade');
  const fields = useEntryFields(facts, {
    size: quantityToText(order.quantity ?? ZERO, facts),
    price: priceToText(order.limitPrice ?? ZERO),
    active: 'price',
  });
  const { quantity } = sizeOf(fields.size.text, facts);
  const limitPrice = typedValue(fields.price.text);
  const change = { quantity: quantity ?? ZERO, limitPrice: limitPrice ?? ZERO };
  const request = useConfirmation({
    send: (confirmation) =>
      amendOrder(order.id, {
        quantity: change.quantity.toString(),
        limitPrice: change.limitPrice.toString(),
        confirmation,
      }),
    onDone: useGoBack(),
  });

  const check = quantity && limitPrice ? checkAmendOf(order, change, facts) : null;
  const refusal = isLive(order.status)
    ? (check?.refusal ?? null)
    : { code: 'order_finished', params: {} };
  const shown = request.busy || refusal?.code === 'amend_unchanged' ? null : refusal;
  const { side, cashCurrency } = order;
  const isBuy = side === 'buy';
  const changed = { ...change, side, type: 'limit' } as const;

  return (
    <Screen
      dark
      testID="amend"
      header={
        <TicketHeader instrument={facts.instrument}>
          <Text variant="row">{t(`ticket.amend_${side}`)}</Text>
        </TicketHeader>
      }
      footer={
        <>
          <EntryKeypad
            facts={facts}
            fields={fields}
            disabled={request.busy || request.sheet.open}
          />
          <Button
            label={t('ticket.confirmAmend')}
            busy={request.busy}
            disabled={!!block || !check || !!refusal}
            onPress={request.start}
          />
        </>
      }
    >
      <View className="grow gap-2">
        <StandingObstacle refusal={shown} />
        {request.error && <Banner tone="loss" message={failureText(request.error)} />}
        <EntryFields
          hasPrice
          facts={facts}
          fields={fields}
          refusal={shown}
          sizeName={t('ticket.newTotal')}
        />
        <FieldError message={shown?.field && failureText(shown)} />
        <BestPrices
          instrument={facts.instrument}
          onPick={(price) => fields.price.set(priceToText(price))}
        />
        {!refusal &&
          orderWarnings(changed, facts).map((warning) => (
            <Banner key={warning.code} tone="caution" message={failureText(warning)} />
          ))}
        <Text variant="fine" tone="ink-quiet">
          {t('ticket.aboutAmend')}
        </Text>
        <View className="mt-auto gap-0.5">
          <SumLine
            words
            id="current"
            label={t('ticket.currentOrder')}
            value={termsText(t, order, order)}
          />
          <SumLine
            words
            id="filled"
            label={t('orders.filled')}
            value={quantityText(t, order, order.filledQty)}
          />
          <SumLine
            id="available"
            words={!isBuy}
            label={t(`ticket.available_${side}`)}
            value={
              isBuy
                ? formatMoney(facts.balances.cash, cashCurrency)
                : quantityText(t, order, facts.balances.units)
            }
          />
          {isBuy && (
            <SumLine
              strong
              id="extraHold"
              label={t('ticket.extraHold')}
              value={formatMoney(check?.extraHold ?? ZERO, cashCurrency)}
            />
          )}
        </View>
      </View>
      <ConfirmationSheet
        request={request}
        summary={t('ticket.amendSummary', {
          symbol: order.symbol,
          terms: termsText(t, order, changed),
        })}
      />
    </Screen>
  );
}
