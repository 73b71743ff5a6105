import { checkConsent } from '@sft/domain';
import { orderText, termsText } from '@sft/messages';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { refreshSubjects } from '@/api/cache';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { placeOrder } from '@/api/hooks/orders';
import { ConfirmationSheet, useMoneyRequest } from '@/components/confirmation';
import { DisclosureSheet } from '@/components/disclosure';
import { GateBanner, instrumentName } from '@/components/finance';
import { SIDE_LOOKS, TradingSigns } from '@/components/trading';
import { Button, Checkbox, FailureBanner, Header, Screen, Text, useBackKey } from '@/components/ui';
import { useFailureText, useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { useLive } from './facts';
import { Warnings } from './Obstacle';
import { orderBody } from './order-body';
import { ReviewFigures } from './ReviewFigures';
import { obstacleOf, type TicketForm } from './use-ticket-form';

/** Confirm appears where Review was, and a face check needs no touch: a double tap must not reach it. */
const ARM_AFTER_MS = 400;

function useArmed(): boolean {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARM_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
}

export function TicketReview({ form, onBack }: { form: TicketForm; onBack: () => void }) {
  const t = useT();
  const language = useLanguage();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const block = useMoneyGate('trade');
  const armed = useArmed();
  const [disclosing, setDisclosing] = useState(false);
  const request = useMoneyRequest({
    kind: 'order',
    send: ({ confirmation, key }) => placeOrder(orderBody(form, confirmation), key),
    onDone: ({ id }) => navigation.replace('OrderStatus', { orderId: id }),
  });
  const goBack = () => request.busy || onBack();
  useBackKey(true, goBack);

  // The server refused what these facts allowed, so they are out of date.
  useEffect(() => {
    if (request.error) {
      void refreshSubjects('me', 'disclosures', 'portfolio', 'cash', 'instruments');
    }
  }, [request.error]);

  const { facts, draft } = form;
  const { instrument, investor } = facts;
  // The order's own hold can arrive before its reply, and would look like a lack of cash.
  const isSending = request.busy || request.sheet.open;
  const obstacle = useLive(facts, (live) => (isSending ? null : obstacleOf(draft, live)));
  const consent = checkConsent(investor, instrument, { ...draft, acceptRisk: false });
  const riskNotice = consent?.code === 'risk_ack_required' ? consent : null;
  const name = instrumentName(instrument, language);
  const look = SIDE_LOOKS[draft.side];

  return (
    <Screen
      dark
      testID="ticket-review"
      header={<Header title={t('ticket.reviewTitle')} onBack={goBack} />}
      footer={
        <>
          {block ? (
            <GateBanner block={block} />
          ) : (
            <FailureBanner error={request.error ?? obstacle} />
          )}
          {riskNotice && (
            <View className="rounded-panel bg-caution-wash px-4 pt-3">
              <Text variant="note" tone="ink-soft">
                {failureText(riskNotice)}
              </Text>
              <Checkbox
                label={t('ticket.understand')}
                checked={draft.acceptRisk === true}
                onChange={form.setAcceptRisk}
              />
            </View>
          )}
          <View className="flex-row gap-2">
            <Button
              label={t('ui.edit')}
              variant="secondary"
              className="flex-1"
              disabled={request.busy}
              onPress={onBack}
            />
            <Button
              label={t(`ticket.confirm_${draft.side}`)}
              variant={look.button}
              className="flex-[2]"
              busy={request.busy}
              disabled={!armed || !!block || !!obstacle || (!!riskNotice && !draft.acceptRisk)}
              onPress={investor.disclosureAcked ? request.start : () => setDisclosing(true)}
            />
          </View>
        </>
      }
    >
      <View>
        <Text variant="title" tone={look.ink}>
          {`${t(`orders.${draft.side}`)} ${instrument.symbol}`}
        </Text>
        <Text variant="section">{termsText(t, instrument, draft)}</Text>
        {name !== instrument.symbol && (
          <Text variant="note" tone="ink-quiet">
            {name}
          </Text>
        )}
      </View>
      <TradingSigns instrument={instrument} />
      <Warnings draft={draft} facts={facts} />
      <ReviewFigures draft={draft} facts={facts} />
      <DisclosureSheet
        topics={[instrument.assetClass]}
        open={disclosing}
        onClose={() => setDisclosing(false)}
        onAccepted={request.start}
      />
      <ConfirmationSheet request={request} summary={orderText(t, instrument, draft)} />
    </Screen>
  );
}
