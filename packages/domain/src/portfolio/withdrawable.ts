import type { CashCurrency } from '../asset-class';
import { dec, type Decimal, maxOf, type Numeric, sumOf, ZERO } from '../decimal';
import { formatDate, type Language } from '../format/date';
import { formatMoney } from '../format/number';
import { checkCash } from '../orders/check';
import { type Refusal, refusalOf } from '../refusal';
import type { Day } from '../time/day';

interface SettlingCash {
  currency: CashCurrency;
  available: Numeric;
  withdrawable: Numeric;
  /** Sale proceeds that have not settled, earliest first. */
  unsettled: readonly { date: Day; amount: Numeric }[];
}

/** Sale proceeds can buy at once, but can leave or change currency only when they have settled. */
export function withdrawableCash(available: Numeric, unsettledProceeds: Numeric): Decimal {
  return maxOf(dec(available).minus(unsettledProceeds), ZERO);
}

/** Refuses an amount that cannot leave today, naming the first day on which it could. */
export function checkWithdrawable(
  balance: SettlingCash,
  amount: Decimal,
  language: Language,
): Refusal | null {
  const { currency, available, withdrawable, unsettled } = balance;
  const short = checkCash(amount, available, currency, 'amount');
  if (short || amount.lte(withdrawable)) return short;

  const stillUnsettledAfter = (index: number) =>
    sumOf(unsettled.slice(index + 1).map((day) => day.amount));
  const { date } = unsettled.find((_, index) =>
    amount.lte(dec(available).minus(stillUnsettledAfter(index))),
  )!;
  const params = {
    withdrawable: formatMoney(withdrawable, currency),
    date: formatDate(date, language),
    settlementDate: date,
  };
  return refusalOf('unsettled_cash', params, 'amount');
}
