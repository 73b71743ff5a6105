import type { PlanOffer } from '@sft/contract';
import { checkPlan, isAboveRiskLevel, parseAmount, type Refusal } from '@sft/domain';
import { useState } from 'react';
import { useMe } from '@/api/hooks/me';
import { serverNow } from '@/api/server-clock';

function readAmount(typed: string, field: string) {
  if (typed.trim() === '') return { amount: null, refusal: null };
  const parsed = parseAmount(typed);
  return parsed.ok
    ? { amount: parsed.value.toFixed(2), refusal: null }
    : { amount: null, refusal: { ...parsed.refusal, field } };
}

/** The start form, judged by the server's own rule. Disclosures are settled after the button. */
export function usePlanForm(offer: PlanOffer, cash: string) {
  const [initialText, setInitialText] = useState('');
  const [monthlyText, setMonthlyText] = useState('');
  const [acceptRisk, setAcceptRisk] = useState(false);
  const user = useMe().data;

  const initial = readAmount(initialText, 'initialAmount');
  const monthly = readAmount(monthlyText, 'monthlyAmount');
  const draft = { initialAmount: initial.amount ?? '0', monthlyAmount: monthly.amount, acceptRisk };
  const investor = user && {
    ...user,
    atsStatus: user.bankLink?.atsStatus ?? null,
    disclosureAcked: true,
  };
  const facts = investor ? { offer, investor, cash, now: serverNow() } : null;
  const refusal: Refusal | null =
    initial.refusal ?? monthly.refusal ?? (facts && checkPlan(draft, facts));

  return {
    initialText,
    setInitialText,
    monthlyText,
    setMonthlyText,
    setAcceptRisk,
    draft,
    refusal,
    isReady: facts !== null && refusal === null,
    /** The user's level, when the plan is above it. */
    exceededLevel:
      user?.riskLevel && isAboveRiskLevel(offer.riskLevel, user.riskLevel) ? user.riskLevel : null,
  };
}
