import { dec, type Decimal, maxOf, type Numeric, roundMoney, ZERO } from '../decimal';
import type { Side } from './class-rules';

/** The rates that are fixed on an order when it is placed. */
export interface OrderPricing {
  side: Side;
  /** A fraction of the value, tax included. */
  feeRate: Numeric;
  /** The paying currency for one unit of the price currency: 1, except in Hong Kong. */
  payRate: Numeric;
  /** A bond's accrued interest; otherwise 0. */
  accruedPerUnit: Numeric;
}

/** Everything from which an order's hold follows. Store it with the order. */
export interface OrderTerms extends OrderPricing {
  /** For a fund sale by amount, the units held for it. Null only in a fund purchase. */
  quantity: Numeric | null;
  amount: Numeric | null;
  /** The worst price that a buy by quantity can pay. Otherwise null. */
  holdPrice: Numeric | null;
}

export interface FillProgress {
  filledQty: Numeric;
  /** The sum of the fills' values, unrounded, in the price currency. */
  filledValue: Numeric;
}

export const NOTHING_FILLED: FillProgress = { filledQty: ZERO, filledValue: ZERO };

/** In the paying currency. */
export interface TradeAmounts {
  value: Decimal;
  accruedInterest: Decimal;
  fee: Decimal;
  /** What a buyer pays, or a seller receives. */
  total: Decimal;
}

/** Each part is rounded once, on the order's running total, so splitting it into fills costs nothing. */
export function cumulativeAmounts(pricing: OrderPricing, progress: FillProgress): TradeAmounts {
  const value = roundMoney(dec(progress.filledValue).times(pricing.payRate));
  const accruedInterest = roundMoney(
    dec(pricing.accruedPerUnit).times(progress.filledQty).times(pricing.payRate),
  );
  const fee = roundMoney(value.times(pricing.feeRate));
  const beforeFee = value.plus(accruedInterest);
  const total = pricing.side === 'buy' ? beforeFee.plus(fee) : beforeFee.minus(fee);
  return { value, accruedInterest, fee, total };
}

export interface Trade {
  quantity: Numeric;
  price: Numeric;
  /** The cash of a fund trade, which units cut at four places cannot give. */
  amount?: Numeric | null;
}

function withTrade(progress: FillProgress, { quantity, price, amount }: Trade) {
  return {
    filledQty: dec(progress.filledQty).plus(quantity),
    filledValue: dec(progress.filledValue).plus(amount ?? dec(quantity).times(price)),
  };
}

/** The order's progress after a fill, and what that fill moves: the rise in each running total. */
export function applyFill(
  pricing: OrderPricing,
  progress: FillProgress,
  fill: Trade,
): { filledQty: Decimal; filledValue: Decimal; moved: TradeAmounts } {
  const next = withTrade(progress, fill);
  const before = cumulativeAmounts(pricing, progress);
  const after = cumulativeAmounts(pricing, next);
  return {
    ...next,
    moved: {
      value: after.value.minus(before.value),
      accruedInterest: after.accruedInterest.minus(before.accruedInterest),
      fee: after.fee.minus(before.fee),
      total: after.total.minus(before.total),
    },
  };
}

/** A new total quantity and limit. */
export interface Amendment {
  quantity: Numeric;
  limitPrice: Numeric;
}

/**
 * What a live order must hold: cash for a buy, units for a sale. While an amend is unanswered
 * either version can fill, so it holds the larger quantity at the higher price.
 */
export function remainingHold(
  terms: OrderTerms,
  progress: FillProgress = NOTHING_FILLED,
  pendingAmend?: Amendment | null,
): Decimal {
  const quantity = maxOf(dec(terms.quantity ?? ZERO), dec(pendingAmend?.quantity ?? ZERO));
  const unfilled = maxOf(quantity.minus(progress.filledQty), ZERO);
  if (terms.side === 'sell') return unfilled;

  const price = maxOf(dec(terms.holdPrice ?? ZERO), dec(pendingAmend?.limitPrice ?? ZERO));
  const unspent = terms.amount && maxOf(dec(terms.amount).minus(progress.filledValue), ZERO);
  const ifAllFills = withTrade(progress, { quantity: unfilled, price, amount: unspent });
  const { total } = cumulativeAmounts(terms, ifAllFills);
  return progress === NOTHING_FILLED
    ? total
    : total.minus(cumulativeAmounts(terms, progress).total);
}
