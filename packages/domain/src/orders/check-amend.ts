import { payCurrencyOf } from '../asset-class';
import { dec, type Decimal, type Numeric, ZERO } from '../decimal';
import { formatQuantity } from '../format/number';
import { type Refusal, refusalOf } from '../refusal';
import { type Amendment, type FillProgress, type OrderTerms, remainingHold } from './amounts';
import { checkCash, checkMinimum, checkUnits } from './check';
import { checkLimitPrice, checkQuantity, checkTradable } from './check-draft';
import type { TradeFacts } from './draft';

/** A live limit order. */
export interface AmendableOrder extends OrderTerms, FillProgress {
  limitPrice: Numeric | null;
}

export interface AmendCheck {
  refusal: Refusal | null;
  /** What the order holds until the venue answers, and how much more that is than now. */
  hold: Decimal;
  extraHold: Decimal;
}

function checkChange(order: AmendableOrder, amend: Amendment, facts: TradeFacts): Refusal | null {
  const quantity = dec(amend.quantity);
  const keepsQuantity = quantity.eq(order.quantity ?? ZERO);
  const refusal =
    checkTradable(order.side, facts) ??
    (keepsQuantity ? null : checkQuantity(order.side, quantity, facts)) ??
    checkLimitPrice(amend.limitPrice, facts);
  if (refusal) return refusal;
  if (quantity.lte(order.filledQty)) {
    return refusalOf('amend_below_filled', { filled: formatQuantity(order.filledQty) }, 'quantity');
  }
  if (!keepsQuantity) return checkMinimum(quantity.times(amend.limitPrice), facts, 'quantity');
  return dec(amend.limitPrice).eq(order.limitPrice ?? ZERO) ? refusalOf('amend_unchanged') : null;
}

/** `facts.balances` is what is free now, without what the order already holds. */
export function checkAmend(order: AmendableOrder, amend: Amendment, facts: TradeFacts): AmendCheck {
  const hold = remainingHold(order, order, amend);
  const extraHold = hold.minus(remainingHold(order, order));
  const { cash, units } = facts.balances;
  const checkExtra = () =>
    order.side === 'buy'
      ? checkCash(extraHold, cash, payCurrencyOf(facts.instrument.currency), 'quantity')
      : checkUnits(extraHold, units, 'quantity');
  const refusal = checkChange(order, amend, facts) ?? (extraHold.gt(ZERO) ? checkExtra() : null);
  return { refusal, hold, extraHold };
}
