import { type CashCurrency, payCurrencyOf } from '../asset-class';
import { type Decimal, type Numeric, ZERO } from '../decimal';
import { formatMoney, formatQuantity } from '../format/number';
import { checkConsent, checkEligibility, type Investor } from '../investor/eligibility';
import { type Refusal, refusalOf } from '../refusal';
import { checkDraft, checkTradable } from './check-draft';
import type { OrderDraft, TradeFacts } from './draft';
import { estimateOrder, expectedSettlementDate, type OrderEstimate } from './estimate';
import { payRateOf, thbRateOf } from './fx';
import { minimumOrderOf } from './instrument-terms';

export interface OrderFacts extends TradeFacts {
  investor: Investor;
}

/** A refused order still carries its estimate whenever one can be made, for the ticket to show. */
export type OrderCheck =
  | { ok: true; refusal: null; estimate: OrderEstimate }
  | { ok: false; refusal: Refusal; estimate: OrderEstimate | null };

export function checkCash(
  needed: Decimal,
  available: Numeric,
  currency: CashCurrency,
  field: string,
): Refusal | null {
  if (needed.lte(available)) return null;
  const params = {
    currency,
    needed: formatMoney(needed, currency),
    available: formatMoney(available, currency),
  };
  return refusalOf('insufficient_cash', params, field);
}

export function checkUnits(needed: Decimal, available: Numeric, field: string): Refusal | null {
  if (needed.lte(available) && ZERO.lt(available)) return null;
  return refusalOf('insufficient_units', { available: formatQuantity(available) }, field);
}

export function checkMinimum(
  grossValue: Decimal,
  { instrument }: Pick<TradeFacts, 'instrument'>,
  field: string,
): Refusal | null {
  const minimum = minimumOrderOf(instrument);
  if (grossValue.gte(minimum)) return null;
  return refusalOf('below_minimum', { minimum: formatMoney(minimum, instrument.currency) }, field);
}

function checkEstimate(estimate: OrderEstimate, facts: TradeFacts): Refusal | null {
  const { instrument, balances } = facts;
  const { side, amount } = estimate.terms;
  const field = amount ? 'amount' : 'quantity';
  if (instrument.maturity && instrument.maturity <= expectedSettlementDate(estimate, facts)) {
    return refusalOf('bond_matured');
  }
  if (side === 'buy') {
    return (
      checkMinimum(estimate.grossValue, facts, field) ??
      checkCash(estimate.hold, balances.cash, estimate.payCurrency, field)
    );
  }
  const sellsEverything = estimate.units.eq(balances.units);
  return (
    checkUnits(estimate.hold, balances.units, field) ??
    (sellsEverything ? null : checkMinimum(estimate.grossValue, facts, field))
  );
}

function whyNoEstimate({ instrument, market }: TradeFacts): Refusal {
  const hasRates =
    payRateOf(instrument.currency, market.rates) &&
    thbRateOf(payCurrencyOf(instrument.currency), market.rates);
  return refusalOf(hasRates ? 'price_unavailable' : 'fx_rate_unavailable');
}

/** The order's own rules, whoever places it: for a queued order that is due, or a plan's. */
export function checkTrade(draft: OrderDraft, facts: TradeFacts): OrderCheck {
  const estimate = estimateOrder(draft, facts);
  const refusal = checkTradable(draft.side, facts) ?? checkDraft(draft, facts);
  if (refusal || !estimate)
    return { ok: false, refusal: refusal ?? whyNoEstimate(facts), estimate };
  const shortfall = checkEstimate(estimate, facts);
  return shortfall
    ? { ok: false, refusal: shortfall, estimate }
    : { ok: true, refusal: null, estimate };
}

/**
 * The one check behind both the ticket and the server, so that their refusals cannot differ.
 * Consents come last: a refusal for one means that nothing else stands in the way.
 */
export function checkOrder(draft: OrderDraft, facts: OrderFacts): OrderCheck {
  const { investor, instrument, now } = facts;
  const trade = checkTrade(draft, facts);
  const refusal =
    checkEligibility(investor, instrument, draft.side, now) ??
    trade.refusal ??
    checkConsent(investor, instrument, draft);
  return refusal ? { ok: false, refusal, estimate: trade.estimate } : trade;
}
