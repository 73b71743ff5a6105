import { affordableLimitPrice, isGateRefusal, payCurrencyOf, type Refusal } from '@sft/domain';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { formatUnitPrice, GateBanner } from '@/components/finance';
import { Banner, FieldError, type Action } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import type { TicketForm } from './use-ticket-form';

/** What stops the order whatever is typed: the gate, suitability, a halt. */
export function StandingObstacle({ refusal }: { refusal: Refusal | null }) {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const block = useMoneyGate('trade');
  if (block) return <GateBanner block={block} />;
  if (!refusal || refusal.field || isGateRefusal(refusal)) return null;

  const retake = { label: t('ticket.retake'), onPress: () => navigation.navigate('RiskRetake') };
  const ways: Partial<Record<string, Action>> = {
    risk_profile_expired: retake,
    crypto_not_suitable: {
      label: t('ticket.seeRiskProfile'),
      onPress: () => navigation.navigate('Profile'),
    },
    balance_owed: { label: t('ticket.seeCash'), onPress: () => navigation.navigate('Cash') },
  };
  return (
    <Banner
      testID="ticket-blocked"
      tone="loss"
      message={failureText(refusal)}
      action={ways[refusal.code]}
    />
  );
}

/** What is wrong with a typed value, with the way out when cash is short. */
export function FieldObstacle({ form }: { form: TicketForm }) {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const { obstacle, draft, facts } = form;
  if (!obstacle?.field || obstacle.code === 'required') return null;
  if (obstacle.code !== 'insufficient_cash') return <FieldError message={failureText(obstacle)} />;

  const { currency } = facts.instrument;
  const limit = affordableLimitPrice(draft, facts);
  const action: Action = limit
    ? {
        label: t('ticket.useLimit', { price: formatUnitPrice(limit, currency) }),
        onPress: () => form.limitAt(limit),
      }
    : payCurrencyOf(currency) === 'USD'
      ? { label: t('ticket.convert'), onPress: () => navigation.navigate('Convert') }
      : {
          label: t('ticket.deposit'),
          onPress: () => navigation.navigate('Transfer', { direction: 'deposit' }),
        };
  return <Banner tone="loss" message={failureText(obstacle)} action={action} />;
}
