import {
  CLASS_RULES,
  formatDate,
  formatMoney,
  formatQuantity,
  isFundClass,
  thbRateOf,
  ZERO,
  type Numeric,
  type OrderDraft,
  type OrderEstimate,
} from '@sft/domain';
import type { Language } from '@sft/messages';
import { formatUnitPrice } from '@/components/finance';
import type { Translate } from '@/i18n';
import type { TicketFacts } from './use-order-facts';

export interface Line {
  id: string;
  label: string;
  value: string;
  /** The value holds words, which the mono has no letters for. */
  words?: boolean;
}

interface Estimated {
  draft: OrderDraft;
  estimate: OrderEstimate;
  facts: TicketFacts;
  t: Translate;
  language: Language;
}

const present = (lines: (Line | false | null)[]) => lines.filter((line) => !!line);

/** The parts of the total, in the order in which they add up. */
export function costLines({ draft, estimate, facts, t, language }: Estimated): Line[] {
  const { assetClass, currency } = facts.instrument;
  const { payCurrency, fxRate, navDate } = estimate;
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
    fxRate && {
      id: 'valueThb',
      label: t('ticket.valueThb', { rate: formatUnitPrice(fxRate, 'THB') }),
      value: inBaht(estimate.valueThb),
    },
    assetClass === 'bond' && money('accruedInterest'),
    money('commission', feeSign),
    CLASS_RULES[assetClass].feeLine === 'regulatory' && money('regulatoryFee', feeSign),
  ]);
}

const inBaht = (amount: Numeric) => `≈ ${formatMoney(amount, 'THB')}`;

export function totalLine({
  draft,
  estimate,
  facts,
  t,
}: Omit<Estimated, 'estimate' | 'language'> & { estimate: OrderEstimate | null }): Line {
  return {
    id: 'total',
    label: t(`ticket.total_${draft.side}`),
    value: estimate
      ? formatMoney(estimate.total, estimate.payCurrency)
      : formatMoney(ZERO, facts.instrument.currency),
  };
}

/** A buy with no limit holds more than it is likely to cost. */
export function holdLine({ draft, estimate, t }: Omit<Estimated, 'language'>): Line | null {
  if (draft.side !== 'buy' || estimate.hold.eq(estimate.total)) return null;
  return {
    id: 'hold',
    label: t('ticket.hold'),
    value: formatMoney(estimate.hold, estimate.payCurrency),
  };
}

/** For the review of a foreign order: its total in baht, and the rates behind it. */
export function exchangeLines({ estimate, facts, t }: Estimated): Line[] {
  if (!estimate.fxRate) return [];
  const rates = [...new Set([facts.instrument.currency, estimate.payCurrency])].map((currency) => {
    const rate = thbRateOf(currency, facts.market.rates);
    return (
      rate && {
        id: currency,
        label: t('orders.rate'),
        value: `1 ${currency} = ${formatUnitPrice(rate, 'THB')}`,
      }
    );
  });
  return present([
    { id: 'totalThb', label: t('ticket.totalThb'), value: inBaht(estimate.totalThb) },
    ...rates,
  ]);
}
