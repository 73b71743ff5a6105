import type { CashAccount, Holding, Portfolio } from '@sft/contract';
import {
  ASSET_CLASSES,
  averageCost,
  CASH_CURRENCIES,
  type CashCurrency,
  type Currency,
  type Decimal,
  ONE,
  percentOf,
  sumOf,
  toThb,
  valueHolding,
  ZERO,
} from '@sft/domain';
import { ApiError } from '../http';
import type { PortfolioDeps } from './deps';
import { instrumentFields } from './instrument-fields';
import { emptyPosition, type Position, readPositions } from './positions';

const isCash = ({ asset }: Position) => CASH_CURRENCIES.some((currency) => currency === asset);

/** The last rate, however old. With none at all there is no honest total to give. */
function rateOf({ rates }: PortfolioDeps, currency: Currency) {
  const rate = currency === 'THB' ? { rateThb: ONE, stale: false } : rates.latest(currency);
  if (!rate) throw new ApiError(503, 'fx_rate_unavailable');
  return rate;
}

function valuePosition(deps: PortfolioDeps, position: Position) {
  const instrument = deps.catalog.require(position.asset);
  const quote = deps.quotes.get(position.asset);
  const { rateThb, stale: isRateStale } = rateOf(deps, instrument.currency);
  const { total: quantity, cost, today } = position;
  const avgCost = averageCost({ quantity, cost }).toFixed();
  const { price = avgCost, previousClose = avgCost } = quote ?? {};
  const value = valueHolding({ quantity, price, previousClose, rateThb, today });
  return {
    position,
    instrument,
    avgCost,
    price,
    previousClose,
    rateThb,
    stale: isRateStale || (quote?.stale ?? true),
    ...value,
    dayChangeThb: quote ? value.dayChangeThb : ZERO,
    gainThb: value.marketValueThb.minus(position.costThb),
  };
}

type Valued = ReturnType<typeof valuePosition>;

function presentHolding(userId: string, { position, ...valued }: Valued): Holding {
  return {
    userId,
    ...instrumentFields(valued.instrument),
    quantity: position.total.toFixed(),
    available: position.available.toFixed(),
    inPlans: position.inPlans.toFixed(),
    avgCost: valued.avgCost,
    cost: position.cost.toFixed(2),
    costThb: position.costThb.toFixed(2),
    price: valued.price,
    previousClose: valued.previousClose,
    fxRate: valued.rateThb.toFixed(),
    stale: valued.stale,
    marketValue: valued.marketValue.toFixed(2),
    marketValueThb: valued.marketValueThb.toFixed(2),
    dayChangeThb: valued.dayChangeThb.toFixed(2),
    gainThb: valued.gainThb.toFixed(2),
    gainPercent: percentOf(valued.gainThb, position.costThb)?.toFixed(2) ?? null,
  };
}

function valueCash(
  deps: PortfolioDeps,
  userId: string,
  currency: CashCurrency,
  position: Position,
) {
  const inMainBook = position.total.minus(position.inPlans);
  const isEmpty = inMainBook.eq(ZERO) && position.inPlans.eq(ZERO);
  const { rateThb, stale } = rateOf(deps, isEmpty ? 'THB' : currency);
  const account: CashAccount = {
    userId,
    currency,
    available: position.available.toFixed(2),
    onHold: position.held.toFixed(2),
    owed: position.owed.toFixed(2),
    valueThb: toThb(inMainBook, rateThb).toFixed(2),
  };
  return { account, stale, inPlansThb: toThb(position.inPlans, rateThb) };
}

function allocationOf(held: Valued[], cashThb: Decimal): Portfolio['allocation'] {
  const slices = [
    ...ASSET_CLASSES.map((slice) => ({
      slice,
      value: sumOf(
        held
          .filter(({ instrument }) => instrument.assetClass === slice)
          .map((row) => row.marketValueThb),
      ),
    })),
    { slice: 'cash' as const, value: cashThb },
  ].filter(({ value }) => value.gt(ZERO));
  const whole = sumOf(slices.map(({ value }) => value));
  return slices.map(({ slice, value }) => ({
    slice,
    valueThb: value.toFixed(2),
    percent: (percentOf(value, whole) ?? ZERO).toFixed(2),
  }));
}

const byClassThenSize = (a: Valued, b: Valued) =>
  ASSET_CLASSES.indexOf(a.instrument.assetClass) - ASSET_CLASSES.indexOf(b.instrument.assetClass) ||
  b.marketValueThb.cmp(a.marketValueThb) ||
  (a.instrument.symbol < b.instrument.symbol ? -1 : 1);

export async function readPortfolio(deps: PortfolioDeps, userId: string): Promise<Portfolio> {
  const positions = await readPositions(deps, userId);
  const valued = positions.filter((row) => !isCash(row)).map((row) => valuePosition(deps, row));
  const held = valued.filter(({ position }) => !position.total.eq(ZERO)).sort(byClassThenSize);
  const cash = CASH_CURRENCIES.map((currency) => {
    const position = positions.find(({ asset }) => asset === currency) ?? emptyPosition(currency);
    return valueCash(deps, userId, currency, position);
  });

  const planCashThb = sumOf(cash.map(({ inPlansThb }) => inPlansThb));
  const cashThb = planCashThb.plus(sumOf(cash.map(({ account }) => account.valueThb)));
  const totalThb = cashThb.plus(sumOf(held.map((row) => row.marketValueThb)));
  const dayChangeThb = sumOf(valued.map((row) => row.dayChangeThb));
  const beforeChange = totalThb.minus(dayChangeThb);
  const gainThb = sumOf(held.map((row) => row.gainThb));
  const costThb = sumOf(held.map(({ position }) => position.costThb));
  return {
    totalThb: totalThb.toFixed(2),
    dayChangeThb: dayChangeThb.toFixed(2),
    dayChangePercent: beforeChange.gt(ZERO)
      ? (percentOf(dayChangeThb, beforeChange)?.toFixed(2) ?? null)
      : null,
    gainThb: gainThb.toFixed(2),
    gainPercent: percentOf(gainThb, costThb)?.toFixed(2) ?? null,
    holdings: held.map((row) => presentHolding(userId, row)),
    cash: cash.map(({ account }) => account),
    planCashThb: planCashThb.toFixed(2),
    allocation: allocationOf(held, cashThb),
    stale: [...held, ...cash].some(({ stale }) => stale),
    asOf: deps.clock.now().toISOString(),
  };
}
