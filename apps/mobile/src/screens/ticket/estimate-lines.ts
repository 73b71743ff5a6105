import {
  CLASS_RULES,
  expectedSettlementDate,
  formatDate,
  formatMoney,
  formatQuantity,
  formatUnitPrice,
  formatWeekdayTime,
  isFundClass,
  payCurrencyOf,
  thbRateOf,
  type Numeric,
  type OrderDraft,
  type OrderEstimate,
  type Side,
} from '@sft/domain';
import { quantityText, rateText, type Language } from '@sft/messages';
import type { Translate } from '@/i18n';
import type { SteadyFacts, TicketFacts } from './facts';

export interface Line {
  id: string;
  label: string;
  value: string;
  /** The value holds words, which the mono has no letters for. */
  words?: boolean;
  strong?: boolean;
}

export interface Wording {
  draft: OrderDraft;
  facts: TicketFacts;
  t: Translate;
  language: Language;
}

const present = (lines: (Line | false | null)[]) => lines.filter((line) => !!line);
const inBaht = (amount: Numeric) => `≈ ${formatMoney(amount, 'THB')}`;

/** The parts of the total, in the order in which they add up. */
export function costLines(estimate: OrderEstimate, { draft, facts, t, language }: Wording): Line[] {
  const { assetClass, currency } = facts.instrument;
  const { payCurrency, navDate } = estimate;
  const money = (
    id: 'value' | 'accruedInterest' | 'commission' | 'regulatoryFee',
    sign = 1,
  ): Line => ({
    id,
    label: t(`ticket.${id}`),
    value: formatMoney(estimate[id].times(sign), payCurrency),
  });
  const feeSign = draft.side === 'sell' ? -1 : 1;
  const isFund = isFundClass(assetClass);
  return present([
    navDate !== null && {
      id: 'navDate',
      label: t('ticket.navDate'),
      value: formatDate(navDate, language),
      words: true,
    },
    isFund && {
      id: 'units',
      label: t('ticket.units'),
      value: `≈ ${formatQuantity(estimate.units)}`,
    },
    currency !== payCurrency && {
      id: 'grossValue',
      label: t('ticket.valueIn', { currency }),
      value: formatMoney(estimate.grossValue, currency),
    },
    money('value'),
    assetClass === 'bond' && money('accruedInterest'),
    { ...money('commission', feeSign), label: t(isFund ? 'orders.fee' : 'ticket.commission') },
    CLASS_RULES[assetClass].feeLine === 'regulatory' && money('regulatoryFee', feeSign),
  ]);
}

/** Above the keypad: when it goes out, and its costs, with a foreign value in baht as well. */
export function entryLines(estimate: OrderEstimate | null, wording: Wording): Line[] {
  const { draft, facts, t, language } = wording;
  if (!estimate) {
    const { minAmount, currency } = facts.instrument;
    return minAmount && draft.type === 'amount'
      ? [{ id: 'minimum', label: t('instrument.minimum'), value: formatMoney(minAmount, currency) }]
      : [];
  }
  const { queuedUntil, fxRate } = estimate;
  const valueThb = fxRate && {
    id: 'valueThb',
    label: t('ticket.valueThb', { rate: formatUnitPrice(fxRate, 'THB') }),
    value: inBaht(estimate.valueThb),
  };
  return present([
    queuedUntil && {
      id: 'queued',
      label: t('orders.state_queued'),
      value: formatWeekdayTime(queuedUntil, language),
      words: true,
    },
    ...costLines(estimate, wording).flatMap((line) =>
      line.id === 'value' ? [line, valueThb] : [line],
    ),
  ]);
}

/** A buy with no limit holds more than it is likely to cost. */
export const holdsExtra = ({ terms, hold, total }: OrderEstimate): boolean =>
  terms.side === 'buy' && !hold.eq(total);

export function totalLines(estimate: OrderEstimate | null, side: Side, t: Translate): Line[] {
  const total = { id: 'total', label: t(`ticket.total_${side}`), strong: true };
  if (!estimate) return [{ ...total, value: '–' }];
  const money = (amount: Numeric) => formatMoney(amount, estimate.payCurrency);
  return present([
    { ...total, value: money(estimate.total) },
    holdsExtra(estimate) && { id: 'hold', label: t('ticket.hold'), value: money(estimate.hold) },
  ]);
}

/** For the review: the order's type, a foreign total in baht with its rates, and the settlement. */
export function termLines(estimate: OrderEstimate, { draft, facts, t, language }: Wording): Line[] {
  const currencies = new Set([facts.instrument.currency, estimate.payCurrency]);
  const rates = [...currencies].map((currency) => {
    const rate = currency !== 'THB' && thbRateOf(currency, facts.market.rates);
    return rate && { id: currency, label: t('orders.rate'), value: rateText(currency, rate) };
  });
  return present([
    { id: 'type', label: t('orders.type'), value: t(`orders.type_${draft.type}`), words: true },
    estimate.fxRate && {
      id: 'totalThb',
      label: t('ticket.totalThb'),
      value: inBaht(estimate.totalThb),
    },
    ...rates,
    {
      id: 'settlementDate',
      label: t('ticket.settlementDate'),
      value: formatDate(expectedSettlementDate(estimate, facts), language),
      words: true,
    },
  ]);
}

/** The cash free to buy with, or the units free to sell. */
export function availableLine(side: Side, facts: SteadyFacts, t: Translate): Line {
  const { instrument, balances } = facts;
  const line = { id: 'available', label: t(`ticket.available_${side}`) };
  return side === 'buy'
    ? { ...line, value: formatMoney(balances.cash, payCurrencyOf(instrument.currency)) }
    : { ...line, value: quantityText(t, instrument, balances.units), words: true };
}
