import { dec, type Numeric } from '../decimal';
import { formatMoney } from '../format/number';
import { checkConsent, checkEligibility, type Investor } from '../investor/eligibility';
import { checkCash } from '../orders/check';
import { type Refusal, refusalOf } from '../refusal';

export const MIN_MONTHLY_AMOUNT = '100';

export interface PlanDraft {
  initialAmount: Numeric;
  monthlyAmount?: Numeric | null;
  acceptRisk?: boolean | null;
}

export interface PlanFacts {
  offer: { riskLevel: number; minAmount: Numeric; minMonthlyAmount: Numeric; available: boolean };
  /** `disclosureAcked` covers the class of every fund in the plan. */
  investor: Investor;
  /** Free THB in the main book. */
  cash: Numeric;
  now: Date;
}

function checkAtLeast(amount: Numeric | null | undefined, minimum: Numeric, field: string) {
  if (!amount || dec(amount).gte(minimum)) return null;
  return refusalOf('below_minimum', { minimum: formatMoney(minimum, 'THB') }, field);
}

/** As `checkOrder` is for the ticket: the start screen and the server both call it. */
export function checkPlan(
  draft: PlanDraft,
  { offer, investor, cash, now }: PlanFacts,
): Refusal | null {
  const product = { assetClass: 'fund', riskLevel: offer.riskLevel } as const;
  return (
    checkEligibility(investor, product, 'buy', now) ??
    (offer.available ? null : refusalOf('plan_unavailable')) ??
    checkAtLeast(draft.initialAmount, offer.minAmount, 'initialAmount') ??
    checkCash(dec(draft.initialAmount), cash, 'THB', 'initialAmount') ??
    checkAtLeast(draft.monthlyAmount, offer.minMonthlyAmount, 'monthlyAmount') ??
    checkConsent(investor, product, { side: 'buy', acceptRisk: draft.acceptRisk })
  );
}
