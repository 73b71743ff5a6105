import { dec, type Decimal, type Numeric, roundHalfUp, ZERO } from '../decimal';
import { addMonths, type Day, dayParts, daysBetween } from '../time/day';
import type { InstrumentTerms } from './instrument-terms';

/** Bonds are counted in units of this par and priced per unit, so value is quantity × price. */
export const BOND_PAR = dec(1000);

const DAYS_PER_YEAR = 365;
const DEFAULT_COUPONS_PER_YEAR = 2;

export function faceValueOf(units: Numeric): Decimal {
  return BOND_PAR.times(units);
}

export function bondUnitsOf(faceValue: Numeric): Decimal {
  return dec(faceValue).div(BOND_PAR);
}

/** Coupons fall at even intervals, counted back from maturity. */
function lastCouponDay(maturity: Day, couponsPerYear: number, on: Day): Day {
  const intervalMonths = Math.round(12 / couponsPerYear);
  const end = dayParts(maturity);
  const now = dayParts(on);
  const monthsLeft = (end.year - now.year) * 12 + end.month - now.month;
  const monthsBack = Math.ceil(monthsLeft / intervalMonths) * intervalMonths;
  const candidate = addMonths(maturity, -monthsBack);
  return candidate <= on ? candidate : addMonths(maturity, -monthsBack - intervalMonths);
}

/** Interest earned on one unit since its last coupon, actual/365, which the buyer pays the seller. */
export function accruedInterestPerUnit(
  bond: Pick<InstrumentTerms, 'couponRate' | 'couponsPerYear' | 'maturity'>,
  settlementDate: Day,
): Decimal {
  const couponsPerYear = bond.couponsPerYear ?? DEFAULT_COUPONS_PER_YEAR;
  if (!bond.couponRate || !bond.maturity || couponsPerYear === 0) return ZERO;
  const since = lastCouponDay(bond.maturity, couponsPerYear, settlementDate);
  const days = daysBetween(since, settlementDate);
  return roundHalfUp(BOND_PAR.times(bond.couponRate).times(days).div(DAYS_PER_YEAR), 6);
}
