import type { Order } from '@sft/contract';
import { formatMoney, ZERO } from '@sft/domain';
import { quantityText, termsText } from '@sft/messages';
import { View } from 'react-native';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { amendOrder, useOrder } from '@/api/hooks/orders';
import { ConfirmationSheet, useConfirmation } from '@/components/confirmation';
import { Button, FailureBanner, FieldError, Screen, Text } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import { useGoBack, useParams } from '@/navigation/hooks';
import { checkAmendOf } from './amendment';
import { BestPrices } from './BestPrices';
import { priceToText, quantityToText, sizeOf, typedValue } from './entry';
import { EntryFields, EntryKeypad } from './EntryFields';
import { availableLine } from './estimate-lines';
import { useLive, type SteadyFacts } from './facts';
import { StandingObstacle, Warnings } from './Obstacle';
import { SumLine, Totals } from './SumLine';
import { TicketHeader } from './TicketHeader';
import { fieldAtFault, useEntryFields } from './use-entry-fields';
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

function Amend({ order, facts }: { order: Order; facts: SteadyFacts }) {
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

  const { refusal, extraHold } = useLive(facts, (live) =>
    checkAmendOf(order, quantity && limitPrice ? change : null, live),
  );
  const isQuiet = refusal?.code === 'amend_unchanged' || refusal?.code === 'required';
  const shown = request.busy || isQuiet ? null : refusal;
  const atFault = fieldAtFault(shown);
  const { side, cashCurrency } = order;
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
          {side === 'buy' && (
            <Totals
              lines={[
                {
                  id: 'extraHold',
                  label: t('ticket.extraHold'),
                  value: formatMoney(extraHold, cashCurrency),
                  strong: true,
                },
              ]}
            />
          )}
          <EntryKeypad
            facts={facts}
            fields={fields}
            disabled={request.busy || request.sheet.open}
          />
          <Button
            label={t('ticket.confirmAmend')}
            busy={request.busy}
            disabled={!!block || !!refusal}
            onPress={request.start}
          />
        </>
      }
    >
      <View className="grow gap-2">
        <StandingObstacle refusal={atFault ? null : shown} />
        <FailureBanner error={request.error} />
        <EntryFields
          hasPrice
          facts={facts}
          fields={fields}
          atFault={atFault}
          sizeName={t('ticket.newTotal')}
        />
        <FieldError message={atFault && failureText(shown)} />
        <BestPrices
          instrument={facts.instrument}
          onPick={(price) => fields.price.set(priceToText(price))}
        />
        {!refusal && <Warnings draft={changed} facts={facts} />}
        <Text variant="fine" tone="ink-quiet">
          {t('ticket.aboutAmend')}
        </Text>
        <View className="-mb-3 mt-auto">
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
          <SumLine {...availableLine(side, facts, t)} />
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
