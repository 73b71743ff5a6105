import { dec, type Decimal, maxOf, type Numeric, sumOf, truncate, ZERO } from '../decimal';
import { feeRateOf, type InstrumentTerms, minimumOrderOf } from '../orders/instrument-terms';
import { largestAmount } from '../orders/sizing';

export const DRIFT_LIMIT_POINTS = 5;

/** A plan keeps only baht, and must be free to sell, which rules out tax-saving funds. */
export function isPlanFund({
  assetClass,
  currency,
}: Pick<InstrumentTerms, 'assetClass' | 'currency'>): boolean {
  return currency === 'THB' && (assetClass === 'fund' || assetClass === 'offshore_fund');
}

export interface PlanTarget {
  /** Relative to the other funds' weights, so that three equal funds need no 33.33. */
  weight: Numeric;
  instrument: Pick<InstrumentTerms, 'assetClass' | 'feeRate' | 'minAmount'>;
}

export interface PlanFund extends PlanTarget {
  /** What the plan holds of it, in THB. */
  value: Decimal;
}

const totalWeight = (funds: readonly PlanTarget[]) => sumOf(funds.map(({ weight }) => weight));
const totalValue = (funds: readonly PlanFund[]) => sumOf(funds.map(({ value }) => value));

/** The largest gap, in percentage points, between a fund's share of what is invested and its target. */
export function driftOf(funds: readonly PlanFund[]): Decimal {
  const invested = totalValue(funds);
  if (invested.eq(ZERO)) return ZERO;
  const weights = totalWeight(funds);
  // One division, so that a drift of exactly five points is not rounded to just over.
  const gaps = funds.map(({ value, weight }) => value.times(weights).minus(invested.times(weight)));
  const widest = gaps.reduce((wider, gap) => maxOf(wider, gap.abs()), ZERO);
  return widest.times(100).div(invested.times(weights));
}

export function needsRebalance(funds: readonly PlanFund[]): boolean {
  return driftOf(funds).gt(DRIFT_LIMIT_POINTS);
}

/** How far each fund is under its target, or over it when negative, once `cash` is invested. */
function shortfalls<Fund extends PlanFund>(funds: readonly Fund[], cash: Numeric) {
  const total = totalValue(funds).plus(cash);
  const weights = totalWeight(funds);
  return funds.map((fund) => ({
    fund,
    shortfall: total.times(fund.weight).div(weights).minus(fund.value),
  }));
}

/** What to sell before buying. A null amount means all of a fund that the model has dropped. */
export function planSales<Fund extends PlanFund>(
  funds: readonly Fund[],
  cash: Numeric,
): { fund: Fund; amount: Decimal | null }[] {
  return shortfalls(funds, cash)
    .map(({ fund, shortfall }) => ({
      fund,
      amount: ZERO.eq(fund.weight) ? null : truncate(shortfall.neg(), 2),
    }))
    .filter(({ fund, amount }) =>
      amount ? amount.gte(minimumOrderOf(fund.instrument)) : fund.value.gt(ZERO),
    );
}

/**
 * Shares out `cash`, fees included, among the funds that are under their targets. A share below its
 * fund's minimum stays in cash for a later month.
 */
export function planPurchases<Fund extends PlanFund>(
  funds: readonly Fund[],
  cash: Numeric,
): { fund: Fund; amount: Decimal }[] {
  const short = shortfalls(funds, cash).filter(({ shortfall }) => shortfall.gt(ZERO));
  const totalShortfall = sumOf(short.map(({ shortfall }) => shortfall));
  let cashLeft = dec(cash);
  return short
    .map(({ fund, shortfall }, index) => {
      const isLast = index === short.length - 1;
      const budget = isLast ? cashLeft : truncate(shortfall.times(cash).div(totalShortfall), 2);
      cashLeft = cashLeft.minus(budget);
      return { fund, amount: largestAmount(budget, feeRateOf(fund.instrument)) };
    })
    .filter(({ fund, amount }) => amount.gte(minimumOrderOf(fund.instrument)));
}

/** The least initial amount, in whole baht, that reaches every fund's minimum and pays its fee. */
export function planMinimum(targets: readonly PlanTarget[]): Decimal {
  const weights = totalWeight(targets);
  const least = targets
    .map(({ weight, instrument }) => {
      const minimum = minimumOrderOf(instrument);
      const withFee = minimum.plus(minimum.times(feeRateOf(instrument)).round(2));
      return withFee.times(weights).div(weight);
    })
    .reduce(maxOf, ZERO);
  const wholeBaht = truncate(least, 0);
  return wholeBaht.eq(least) ? wholeBaht : wholeBaht.plus(1);
}
