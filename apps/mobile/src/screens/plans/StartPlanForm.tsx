import type { PlanOffer } from '@sft/contract';
import {
  bangkokDay,
  dec,
  DRIFT_LIMIT_POINTS,
  formatDate,
  formatMoney,
  isGateRefusal,
  nextPlanDate,
  type Refusal,
} from '@sft/domain';
import { useEffect, useState } from 'react';
import { useOwedDisclosures } from '@/api/hooks/disclosures';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { startPlan } from '@/api/hooks/plans';
import { serverNow } from '@/api/server-clock';
import { ConfirmationSheet, useMoneyRequest } from '@/components/confirmation';
import { DisclosureSheet } from '@/components/disclosure';
import { GateBanner } from '@/components/finance';
import {
  Banner,
  Button,
  Checkbox,
  FailureBanner,
  Field,
  Header,
  LeaveGuard,
  Screen,
  Text,
} from '@/components/ui';
import { useFailureText, useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { OfferFunds } from './OfferFunds';
import { usePlanForm } from './use-plan-form';

/** What no field can put right. The account gate has its own banner. */
function Obstacle({ refusal }: { refusal: Refusal | null }) {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  if (!refusal || refusal.field || isGateRefusal(refusal)) return null;
  const retake = { label: t('plans.retake'), onPress: () => navigation.navigate('RiskRetake') };
  const action = refusal.code === 'risk_profile_expired' ? retake : undefined;
  return <Banner tone="caution" message={failureText(refusal)} action={action} />;
}

interface StartPlanFormProps {
  offer: PlanOffer;
  /** Free baht. */
  cash: string;
  choice: { modelId?: string; themeId?: string };
}

export function StartPlanForm({ offer, cash, choice }: StartPlanFormProps) {
  const t = useT();
  const language = useLanguage();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const block = useMoneyGate('trade');
  const form = usePlanForm(offer, cash);
  const { draft, refusal, exceededLevel } = form;
  const topics = [...new Set(offer.funds.map(({ assetClass }) => assetClass))];
  const owedDisclosures = useOwedDisclosures(topics);
  const [isReading, setReading] = useState(false);
  const [planId, setPlanId] = useState<string>();
  const request = useMoneyRequest({
    kind: 'plan',
    send: ({ confirmation, key }) => startPlan({ ...choice, ...draft, confirmation }, key),
    onDone: ({ id }) => setPlanId(id),
  });
  // After a render, so that the guard against leaving is off.
  useEffect(() => {
    if (planId) navigation.replace('PlanDetail', { planId });
  }, [navigation, planId]);

  const needsCash = dec(cash).lt(offer.minAmount) || refusal?.code === 'insufficient_cash';
  const name = offer.name[language];
  const today = bangkokDay(serverNow());
  const errorOf = (field: string, typed: string) =>
    typed && refusal?.field === field ? failureText(refusal) : null;
  const summary = t(draft.monthlyAmount ? 'plans.startMonthlySummary' : 'plans.startSummary', {
    name,
    amount: formatMoney(draft.initialAmount, 'THB'),
    monthly: formatMoney(draft.monthlyAmount ?? '0', 'THB'),
  });

  return (
    <Screen
      header={
        <Header
          leading="close"
          title={name}
          subtitle={t('plans.riskLevel', { level: offer.riskLevel })}
        />
      }
      footer={
        <>
          <FailureBanner error={request.error} />
          {exceededLevel && (
            <Checkbox
              label={t('plans.understand', { planLevel: offer.riskLevel, level: exceededLevel })}
              checked={draft.acceptRisk}
              onChange={form.setAcceptRisk}
            />
          )}
          <Button
            label={t('plans.start')}
            disabled={block !== null || !form.isReady}
            busy={request.busy || planId !== undefined}
            onPress={owedDisclosures.length > 0 ? () => setReading(true) : request.start}
          />
        </>
      }
    >
      <GateBanner block={block} />
      <Obstacle refusal={refusal} />
      <Field
        label={t('plans.initialAmount')}
        inputMode="decimal"
        suffix={t('plans.baht')}
        value={form.initialText}
        onChangeText={form.setInitialText}
        error={errorOf('initialAmount', form.initialText)}
        hint={t('plans.initialHint', {
          minimum: formatMoney(offer.minAmount, 'THB'),
          available: formatMoney(cash, 'THB'),
        })}
      />
      {needsCash && !block && (
        <Button
          label={t('plans.deposit')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Transfer', { direction: 'deposit' })}
        />
      )}
      <Field
        label={t('plans.monthlyOptional')}
        inputMode="decimal"
        suffix={t('plans.baht')}
        value={form.monthlyText}
        onChangeText={form.setMonthlyText}
        error={errorOf('monthlyAmount', form.monthlyText)}
        hint={t('plans.monthlyHint', { date: formatDate(nextPlanDate(today, today), language) })}
      />
      <OfferFunds funds={offer.funds} />
      <Text variant="note" tone="ink-quiet">
        {t('plans.howItWorks', { points: DRIFT_LIMIT_POINTS })}
      </Text>
      <DisclosureSheet
        topics={topics}
        open={isReading}
        onClose={() => setReading(false)}
        onAccepted={request.start}
      />
      <LeaveGuard when={!planId && form.initialText !== ''} />
      <ConfirmationSheet request={request} summary={summary} />
    </Screen>
  );
}
