import { type CashCurrency, isFundClass, payCurrencyOf } from '../asset-class';
import { dec, type Decimal, minOf, ZERO } from '../decimal';
import type { Day } from '../time/day';
import { localTime } from '../time/zone';
import { cumulativeAmounts, type OrderTerms, remainingHold, type TradeAmounts } from './amounts';
import { accruedInterestPerUnit } from './bonds';
import { CLASS_RULES } from './class-rules';
import type { OrderDraft, TradeFacts } from './draft';
import { fundUnitsFor } from './funds';
import { payRateOf, thbRateOf, toThb } from './fx';
import { feeRateOf } from './instrument-terms';
import { holdPriceOf, protectionPriceOf } from './price-limits';
import { cutOffOf, navDateFor, queuedUntil, settlementDateFor } from './timing';

interface ExactTerms extends OrderTerms {
  feeRate: Decimal;
  payRate: Decimal;
  accruedPerUnit: Decimal;
  quantity: Decimal | null;
  amount: Decimal | null;
  holdPrice: Decimal | null;
}

/** What an order should come to. Sums of money are in `payCurrency` unless named otherwise. */
export interface OrderEstimate extends TradeAmounts {
  terms: ExactTerms;
  payCurrency: CashCurrency;
  /** The quantity, or a fund's likely units at the last NAV. */
  units: Decimal;
  /** The value in the instrument's own currency, unrounded. */
  grossValue: Decimal;
  /** `fee` is on exactly one of these two lines. */
  commission: Decimal;
  regulatoryFee: Decimal;
  /** Cash for a buy, units for a sale. */
  hold: Decimal;
  /** The worst price to send with a market order outside Thailand. */
  protectionPrice: Decimal | null;
  /** Baht for one unit of `payCurrency`; null for baht. It and the sums in baht are indicative. */
  fxRate: Decimal | null;
  valueThb: Decimal;
  totalThb: Decimal;
  /** Null when the order goes out now. */
  queuedUntil: Date | null;
  navDate: Day | null;
}

/** The day on which the order should settle, if it trades as soon as it can. */
export function expectedSettlementDate(
  timing: Pick<OrderEstimate, 'navDate' | 'queuedUntil'>,
  { instrument, market, now }: Omit<TradeFacts, 'balances'>,
): Day {
  const tradeDay = timing.navDate ?? localTime(timing.queuedUntil ?? now, market.calendar.zone).day;
  return settlementDateFor(instrument, market.calendar, tradeDay);
}

function sizeOf(draft: OrderDraft, { market, balances }: TradeFacts) {
  const price = (draft.type === 'limit' ? draft.limitPrice : null) ?? market.price;
  if (!price || dec(price).lte(ZERO)) return null;
  if (!draft.amount) {
    if (!draft.quantity) return null;
    const quantity = dec(draft.quantity);
    return { quantity, amount: null, units: quantity, grossValue: quantity.times(price) };
  }
  const amount = dec(draft.amount);
  const units = fundUnitsFor(amount, price);
  if (draft.side === 'buy') return { quantity: null, amount, units, grossValue: amount };
  // The NAV is not known yet, so the sale holds every free unit and is capped at them.
  const free = dec(balances.units);
  const grossValue = minOf(amount, free.times(price));
  return { quantity: free, amount, units: minOf(units, free), grossValue };
}

/** Null when a size, a price or an exchange rate is missing. It judges nothing: see `checkOrder`. */
export function estimateOrder(draft: OrderDraft, facts: TradeFacts): OrderEstimate | null {
  const { instrument, market, now } = facts;
  const { assetClass } = instrument;
  const payCurrency = payCurrencyOf(instrument.currency);
  const payRate = payRateOf(instrument.currency, market.rates);
  const rateThb = thbRateOf(payCurrency, market.rates);
  const size = sizeOf(draft, facts);
  if (!size || !payRate || !rateThb) return null;

  const needsHoldPrice = draft.side === 'buy' && !size.amount;
  const holdPrice = needsHoldPrice ? holdPriceOf(draft, facts) : null;
  if (needsHoldPrice && !holdPrice) return null;

  const timing = {
    queuedUntil: queuedUntil({ assetClass, type: draft.type }, market, now),
    navDate: isFundClass(assetClass)
      ? navDateFor(market.calendar, cutOffOf(instrument, draft.side), now)
      : null,
  };
  const terms: ExactTerms = {
    side: draft.side,
    quantity: size.quantity,
    amount: size.amount,
    holdPrice,
    feeRate: feeRateOf(instrument),
    payRate,
    accruedPerUnit:
      assetClass === 'bond'
        ? accruedInterestPerUnit(instrument, expectedSettlementDate(timing, facts))
        : ZERO,
  };
  const { value, accruedInterest, fee, total } = cumulativeAmounts(terms, {
    filledQty: size.units,
    filledValue: size.grossValue,
  });
  const isRegulatory = CLASS_RULES[assetClass].feeLine === 'regulatory';
  const isBaht = payCurrency === 'THB';
  return {
    terms,
    payCurrency,
    units: size.units,
    grossValue: size.grossValue,
    value,
    accruedInterest,
    fee,
    commission: isRegulatory ? ZERO : fee,
    regulatoryFee: isRegulatory ? fee : ZERO,
    total,
    hold: draft.side === 'buy' && draft.type === 'limit' ? total : remainingHold(terms),
    protectionPrice: protectionPriceOf(draft, facts),
    fxRate: isBaht ? null : rateThb,
    valueThb: isBaht ? value : toThb(value, rateThb),
    totalThb: isBaht ? total : toThb(total, rateThb),
    queuedUntil: timing.queuedUntil,
    navDate: timing.navDate,
  };
}
