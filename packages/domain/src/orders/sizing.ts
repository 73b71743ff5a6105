import { dec, type Decimal, maxOf, type Numeric, ONE, truncate, ZERO } from '../decimal';
import { cumulativeAmounts } from './amounts';
import type { OrderDraft, TradeFacts } from './draft';
import { estimateOrder } from './estimate';
import { quantityStep } from './instrument-terms';

const SATANG = dec('0.01');

function floorTo(value: Decimal, step: Decimal): Decimal {
  return value.minus(value.mod(step));
}

/** The largest multiple of `step` that fits, by bisection: rounding rules out a formula. */
function largestFitting(
  step: Decimal,
  tooMuch: Decimal,
  fits: (size: Decimal) => boolean,
): Decimal {
  let low = ZERO;
  let high = truncate(tooMuch.div(step), 0).plus(ONE);
  while (high.minus(low).gt(ONE)) {
    const middle = truncate(low.plus(high).times('0.5'), 0);
    if (fits(middle.times(step))) low = middle;
    else high = middle;
  }
  return low.times(step);
}

/** The most that `cash` puts into a fund once the fee is paid on top. */
export function largestAmount(cash: Numeric, feeRate: Numeric): Decimal {
  const pricing = { side: 'buy', feeRate, payRate: ONE, accruedPerUnit: ZERO } as const;
  return largestFitting(SATANG, maxOf(dec(cash), ZERO), (filledValue) =>
    cumulativeAmounts(pricing, { filledQty: ZERO, filledValue }).total.lte(cash),
  );
}

/**
 * The largest order that `share` of the free cash or units allows, fee included: an amount for a
 * fund purchase, and otherwise a quantity. Zero when nothing fits or no price is known.
 */
export function mostThatFits(
  draft: Pick<OrderDraft, 'side' | 'type' | 'limitPrice'>,
  facts: TradeFacts,
  share: Numeric = ONE,
): Decimal {
  const step = quantityStep(facts.instrument);
  if (draft.side === 'sell') {
    const units = dec(facts.balances.units);
    return units.lt(step) && ONE.eq(share) ? units : floorTo(units.times(share), step);
  }

  const cash = truncate(dec(facts.balances.cash).times(share), 2);
  const { side, type, limitPrice } = draft;
  const sample = type === 'amount' ? { amount: ONE } : { quantity: step };
  const terms = estimateOrder({ side, type, limitPrice, ...sample }, facts)?.terms;
  if (!terms) return ZERO;
  const { holdPrice } = terms;
  if (!holdPrice) return largestAmount(cash, terms.feeRate);
  const tooMuch = cash.plus(SATANG).div(holdPrice.times(terms.payRate));
  return largestFitting(step, tooMuch, (filledQty) =>
    cumulativeAmounts(terms, { filledQty, filledValue: filledQty.times(holdPrice) }).total.lte(
      cash,
    ),
  );
}

/** The next valid quantity up or down, by a lot or by `step`, and never below one step. */
export function stepQuantity(quantity: Numeric, step: Numeric, direction: 1 | -1): Decimal {
  const below = floorTo(dec(quantity), dec(step));
  if (direction === 1) return below.plus(step);
  return maxOf(below.eq(quantity) ? below.minus(step) : below, dec(step));
}
