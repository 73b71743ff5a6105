import type { Instrument } from '@sft/contract';
import { type Decimal, type PlanFund, roundMoney, sumOf, ZERO } from '@sft/domain';
import { type Account, type Balance, EMPTY_BALANCE } from '../ledger';
import type { PlansDeps } from './deps';
import type { PlanRow } from './schema';

export interface HeldFund extends PlanFund {
  instrument: Instrument;
  units: Decimal;
}

/** What is in a plan's book, valued at the last NAVs. */
export interface Contents {
  /** Its targets, then any fund that the model has dropped, with a weight of zero. */
  funds: HeldFund[];
  /** Free, or held by its orders. */
  cash: Decimal;
  value: Decimal;
  /** After fees, and not counting what was paid in or out. */
  gain: Decimal;
  /** Every live order holds something, so this needs no look at the orders. */
  hasLiveOrders: boolean;
}

const totalOf = ({ available, held, owed }: Balance) => available.plus(held).minus(owed);

/** `balances` may include the user's other books. */
export function contentsOf(
  { catalog, quotes }: PlansDeps,
  plan: PlanRow,
  balances: (Account & Balance)[],
): Contents {
  const own = new Map(
    balances.filter(({ book }) => book === plan.id).map((row) => [row.asset, row]),
  );
  const weights = new Map(plan.weights.map(({ instrumentId, weight }) => [instrumentId, weight]));
  const funds = [...new Set([...weights.keys(), ...own.keys()])]
    .filter((asset) => asset !== 'THB' && asset !== 'USD')
    .map((id) => {
      const balance = own.get(id) ?? EMPTY_BALANCE;
      const units = totalOf(balance);
      const nav = quotes.get(id)?.price;
      const value = roundMoney(nav ? units.times(nav) : balance.cost);
      return { instrument: catalog.require(id), weight: weights.get(id) ?? ZERO, units, value };
    });
  const cash = totalOf(own.get('THB') ?? EMPTY_BALANCE);
  const value = cash.plus(sumOf(funds.map((fund) => fund.value)));
  return {
    funds,
    cash,
    value,
    gain: value.plus(plan.returned).minus(plan.contributed),
    hasLiveOrders: [...own.values()].some(({ held }) => held.gt(ZERO)),
  };
}
