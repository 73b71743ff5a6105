import type { Currency } from '../asset-class';
import { dec, type Decimal, type Numeric, ONE, roundHalfUp, roundMoney } from '../decimal';

export interface FxRate {
  rateThb: Numeric;
  stale: boolean;
}

export type FxRates = Partial<Record<'USD' | 'HKD', FxRate | null>>;

/** Baht for one unit. A missing rate is null, never 1. */
export function thbRateOf(currency: Currency, rates: FxRates = {}): Decimal | null {
  if (currency === 'THB') return ONE;
  const rate = rates[currency];
  return rate ? dec(rate.rateThb) : null;
}

export function toThb(amount: Numeric, rateThb: Numeric): Decimal {
  return roundMoney(dec(amount).times(rateThb));
}

/**
 * The paying currency for one unit of the price currency. It moves real money, so a stale rate
 * gives null.
 */
export function payRateOf(currency: Currency, { USD, HKD }: FxRates = {}): Decimal | null {
  if (currency !== 'HKD') return ONE;
  if (!USD || !HKD || USD.stale || HKD.stale) return null;
  return roundHalfUp(dec(HKD.rateThb).div(USD.rateThb), 8);
}
