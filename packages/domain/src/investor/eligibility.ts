import type { Side } from '../orders/class-rules';
import type { InstrumentTerms } from '../orders/instrument-terms';
import { type Refusal, refusalOf } from '../refusal';
import { CRYPTO_MIN_RISK_LEVEL, isAboveRiskLevel, isRiskScoreExpired } from './suitability';

export interface AccountStanding {
  kycStatus: 'draft' | 'pending' | 'approved' | 'rejected';
  /** Null until a bank account is linked. */
  atsStatus: 'requested' | 'active' | 'failed' | null;
  suspended?: boolean;
}

export interface Investor extends AccountStanding {
  riskLevel: number | null;
  riskScoredAt: Date | string | null;
  /** Whether the current disclosure of the instrument's class has been acknowledged. */
  disclosureAcked: boolean;
  /** Whether a late fill left cash or shares owed. */
  owes?: boolean;
}

type RatedProduct = Pick<InstrumentTerms, 'assetClass' | 'riskLevel'>;

const GATE_CODES = new Set([
  'kyc_required',
  'kyc_pending',
  'kyc_rejected',
  'bank_link_required',
  'account_suspended',
]);

/** These are a 403, and the app shows its banner. Every other refusal of a rule is a 422. */
export function isGateRefusal({ code }: Pick<Refusal, 'code'>): boolean {
  return GATE_CODES.has(code);
}

/** The ticket lets these through to its review step, where the investor settles them. */
export function isConsentRefusal({ code }: Pick<Refusal, 'code'>): boolean {
  return code === 'risk_ack_required' || code === 'disclosure_required';
}

/** No trade, transfer or plan gets past this. */
export function checkGate({ kycStatus, atsStatus, suspended }: AccountStanding): Refusal | null {
  if (suspended) return refusalOf('account_suspended');
  if (kycStatus === 'draft') return refusalOf('kyc_required');
  if (kycStatus === 'pending') return refusalOf('kyc_pending');
  if (kycStatus === 'rejected') return refusalOf('kyc_rejected');
  return atsStatus === 'active' ? null : refusalOf('bank_link_required');
}

/** What stops this investor whatever they type. Sales are spared, so that nobody is trapped. */
export function checkEligibility(
  investor: Investor,
  product: RatedProduct,
  side: Side,
  now: Date,
): Refusal | null {
  const gate = checkGate(investor);
  if (gate) return gate;
  const { riskLevel, riskScoredAt } = investor;
  if (riskLevel === null || !riskScoredAt || isRiskScoreExpired(riskScoredAt, now)) {
    return refusalOf('risk_profile_expired');
  }
  if (side === 'sell') return null;
  if (investor.owes) return refusalOf('balance_owed');
  if (product.assetClass === 'crypto' && riskLevel < CRYPTO_MIN_RISK_LEVEL) {
    return refusalOf('crypto_not_suitable', { level: riskLevel, required: CRYPTO_MIN_RISK_LEVEL });
  }
  return null;
}

/** What the investor must still agree to. */
export function checkConsent(
  investor: Pick<Investor, 'riskLevel' | 'disclosureAcked'>,
  product: RatedProduct,
  { side, acceptRisk }: { side: Side; acceptRisk?: boolean | null },
): Refusal | null {
  if (side === 'buy' && !acceptRisk && isAboveRiskLevel(product.riskLevel, investor.riskLevel)) {
    const params = { productLevel: product.riskLevel ?? 0, level: investor.riskLevel ?? 0 };
    return refusalOf('risk_ack_required', params, 'acceptRisk');
  }
  if (investor.disclosureAcked) return null;
  return refusalOf('disclosure_required', { assetClass: product.assetClass });
}
