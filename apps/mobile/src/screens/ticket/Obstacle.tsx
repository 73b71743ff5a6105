import {
  affordableLimitPrice,
  formatUnitPrice,
  isGateRefusal,
  orderWarnings,
  payCurrencyOf,
  type OrderDraft,
  type Refusal,
} from '@sft/domain';
import { View } from 'react-native';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { GateBanner } from '@/components/finance';
import { Banner, Chip, FieldError, type Action } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { useLive, type SteadyFacts } from './facts';
import { obstacleOf, type TicketForm } from './use-ticket-form';

/** What stops the order whatever is typed: the gate, suitability, a halt. */
export function StandingObstacle({ refusal }: { refusal: Refusal | null }) {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const block = useMoneyGate('trade');
  if (block) return <GateBanner block={block} />;
  if (!refusal || isGateRefusal(refusal)) return null;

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
  const { draft, facts } = form;
  const { currency } = facts.instrument;
  const { obstacle, limit } = useLive(facts, (live) => ({
    obstacle: obstacleOf(draft, live),
    limit: affordableLimitPrice(draft, live)?.toString(),
  }));
  if (!obstacle) return null;

  function wayToCash(): Action {
    if (limit) {
      const price = formatUnitPrice(limit, currency);
      return { label: t('ticket.useLimit', { price }), onPress: () => form.limitAt(limit) };
    }
    return payCurrencyOf(currency) === 'USD'
      ? { label: t('ticket.convert'), onPress: () => navigation.navigate('Convert') }
      : {
          label: t('ticket.deposit'),
          onPress: () => navigation.navigate('Transfer', { direction: 'deposit' }),
        };
  }

  // The row beneath says what is free, in its unit, so a shortage's own wording would repeat it.
  const isShort = obstacle.code === 'insufficient_cash';
  const message = isShort
    ? t('ticket.shortOfCash', obstacle.params)
    : obstacle.code === 'insufficient_units'
      ? t('ticket.shortOfUnits')
      : failureText(obstacle);
  return (
    <View className="min-h-tap flex-row items-center gap-2">
      <View className="flex-1">
        <FieldError message={message} />
      </View>
      {isShort && <Chip className="max-w-[50%]" {...wayToCash()} />}
    </View>
  );
}

/** What is worth a second look, though it does not stop the order. */
export function Warnings({ draft, facts }: { draft: OrderDraft; facts: SteadyFacts }) {
  const failureText = useFailureText();
  return useLive(facts, (live) => orderWarnings(draft, live)).map((warning) => (
    <Banner key={warning.code} tone="caution" message={failureText(warning)} />
  ));
}
