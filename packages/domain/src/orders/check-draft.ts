import { dec, type Numeric, ZERO } from '../decimal';
import { formatPrice, formatQuantity } from '../format/number';
import { checkNumber, type NumberRules } from '../input/number';
import { isOnTick, tickAt, tickDown, tickUp } from '../prices/ticks';
import { type Refusal, refusalOf } from '../refusal';
import { faceValueOf } from './bonds';
import { CLASS_RULES, isTypeOffered, type Side } from './class-rules';
import type { OrderDraft, TradeFacts } from './draft';
import { bandOf, ticksOf } from './price-limits';

const STOPPING_SIGNS = new Set(['H', 'SP', 'P']);

type Typed = Numeric | null | undefined;

function checkField(field: string, value: Typed, rules?: NumberRules): Refusal | null {
  if (value === null || value === undefined) return refusalOf('required', {}, field);
  const refusal = checkNumber(dec(value), rules);
  return refusal && { ...refusal, field };
}

function checkAbsent(field: string, value: Typed): Refusal | null {
  return value ? refusalOf('not_for_order_type', {}, field) : null;
}

/** Whether the instrument can be traded on this side at all. */
export function checkTradable(
  side: Side,
  { instrument, market }: Pick<TradeFacts, 'instrument' | 'market'>,
): Refusal | null {
  if (instrument.available === false) return refusalOf('product_unavailable');
  if (instrument.control === 'off') return refusalOf('instrument_off');
  if (market.halted || market.signs?.some((sign) => STOPPING_SIGNS.has(sign))) {
    return refusalOf('trading_halted');
  }
  if (side === 'sell') return null;
  if (instrument.control === 'sell_only') return refusalOf('instrument_sell_only');
  return instrument.riskLevel === null ? refusalOf('instrument_unrated') : null;
}

export function checkQuantity(side: Side, typed: Typed, facts: TradeFacts): Refusal | null {
  const { assetClass, lotSize } = facts.instrument;
  const { quantityDecimals, entry } = CLASS_RULES[assetClass];
  const refusal = checkField('quantity', typed, { maxDecimals: quantityDecimals || undefined });
  if (refusal || !typed || quantityDecimals > 0) return refusal;

  const quantity = dec(typed);
  if (quantity.mod(lotSize).eq(ZERO)) return null;
  // A split can leave less than a lot, which must not be stuck for ever.
  if (side === 'sell' && quantity.lt(lotSize) && quantity.eq(facts.balances.units)) return null;
  if (entry === 'face_value') {
    return refusalOf(
      'face_value_step',
      { step: formatQuantity(faceValueOf(dec(lotSize))) },
      'quantity',
    );
  }
  return lotSize === 1
    ? refusalOf('whole_number_required', {}, 'quantity')
    : refusalOf('lot_size', { lot: formatQuantity(dec(lotSize)) }, 'quantity');
}

export function checkLimitPrice(typed: Typed, facts: TradeFacts): Refusal | null {
  const refusal = checkField('limitPrice', typed);
  if (refusal || !typed) return refusal;

  const price = dec(typed);
  const ticks = ticksOf(facts);
  if (!isOnTick(ticks, price)) {
    const params = {
      below: formatPrice(tickDown(ticks, price)),
      above: formatPrice(tickUp(ticks, price)),
      tick: formatPrice(tickAt(ticks, price)),
    };
    return refusalOf('tick_size', params, 'limitPrice');
  }
  const band = bandOf(facts);
  if (!band || (price.gte(band.floor) && price.lte(band.ceiling))) return null;
  const params = { floor: formatPrice(band.floor), ceiling: formatPrice(band.ceiling) };
  return refusalOf('price_band', params, 'limitPrice');
}

function checkSize(
  { side, type, quantity, amount }: OrderDraft,
  facts: TradeFacts,
): Refusal | null {
  const isByAmount = type === 'amount' && (side === 'buy' || !quantity);
  return isByAmount
    ? (checkField('amount', amount, { maxDecimals: 2 }) ?? checkAbsent('quantity', quantity))
    : (checkQuantity(side, quantity, facts) ?? checkAbsent('amount', amount));
}

/** What is wrong with the order as written, before any sum is worked out. */
export function checkDraft(draft: OrderDraft, facts: TradeFacts): Refusal | null {
  const { assetClass } = facts.instrument;
  if (!isTypeOffered(assetClass, draft.type, facts.market.phase)) {
    const isEverOffered = draft.type in CLASS_RULES[assetClass].phasesByType;
    return refusalOf(isEverOffered ? 'order_type_not_now' : 'order_type_invalid', {}, 'type');
  }
  return (
    checkSize(draft, facts) ??
    (draft.type === 'limit'
      ? checkLimitPrice(draft.limitPrice, facts)
      : checkAbsent('limitPrice', draft.limitPrice))
  );
}
