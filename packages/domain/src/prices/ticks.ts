import type { AssetClass } from '../asset-class';
import { dec, type Decimal, maxOf, type Numeric } from '../decimal';
import type { Day } from '../time/day';

/** Rows in rising order, the first from 0. Each applies from its price up to the next row's. */
export type TickTable = readonly { from: Numeric; tick: Numeric }[];

function table(...rows: [from: string, tick: string][]): TickTable {
  return rows.map(([from, tick]) => ({ from: dec(from), tick: dec(tick) }));
}

const SET_BELOW_5 = table(['0', '0.01'], ['2', '0.02']);
const SET_FROM_100 = table(['100', '0.50'], ['200', '1'], ['400', '2']);
const SET_UNTIL_REFORM = [
  ...SET_BELOW_5,
  ...table(['5', '0.05'], ['10', '0.10'], ['25', '0.25']),
  ...SET_FROM_100,
];
const SET_SINCE_REFORM = [
  ...SET_BELOW_5,
  ...table(['10', '0.05'], ['25', '0.10'], ['50', '0.25']),
  ...SET_FROM_100,
];
const SET_REFORM_DAY = '2026-11-16';

const HUNDREDTHS = table(['0', '0.01']);
const NAV = table(['0', '0.0001']);

const TABLES: Record<AssetClass, TickTable> = {
  th_stock: SET_SINCE_REFORM,
  us_stock: table(['0', '0.0001'], ['1', '0.01']),
  hk_stock: table(
    ['0', '0.001'],
    ['0.25', '0.005'],
    ['0.5', '0.01'],
    ['20', '0.02'],
    ['50', '0.05'],
    ['100', '0.1'],
    ['200', '0.2'],
    ['500', '0.5'],
    ['1000', '1'],
    ['2000', '2'],
    ['5000', '5'],
  ),
  crypto: table(['0', '0.0001'], ['100', '0.01']),
  fund: NAV,
  tax_fund: NAV,
  offshore_fund: NAV,
  bond: HUNDREDTHS,
};

/** The fallback for when a venue's reference data gives no table. */
export function tickTableFor(assetClass: AssetClass, day: Day): TickTable {
  return assetClass === 'th_stock' && day < SET_REFORM_DAY ? SET_UNTIL_REFORM : TABLES[assetClass];
}

function lastTickWhere(ticks: TickTable, applies: (from: Numeric) => boolean): Decimal {
  let found = ticks[0];
  for (const row of ticks) {
    if (!applies(row.from)) break;
    found = row;
  }
  if (!found) throw new RangeError('A tick table needs at least one row');
  return dec(found.tick);
}

export function tickAt(ticks: TickTable, price: Numeric): Decimal {
  const value = dec(price);
  return lastTickWhere(ticks, (from) => value.gte(from));
}

export function isOnTick(ticks: TickTable, price: Numeric): boolean {
  return dec(price).mod(tickAt(ticks, price)).eq('0');
}

export function floorToTick(ticks: TickTable, price: Numeric): Decimal {
  const value = dec(price);
  return value.minus(value.mod(tickAt(ticks, value)));
}

export function ceilToTick(ticks: TickTable, price: Numeric): Decimal {
  const below = floorToTick(ticks, price);
  return below.eq(price) ? below : below.plus(tickAt(ticks, below));
}

/** The next valid price above. */
export function tickUp(ticks: TickTable, price: Numeric): Decimal {
  const below = floorToTick(ticks, price);
  return below.plus(tickAt(ticks, below));
}

/** The next valid price below, and never less than the smallest tick. */
export function tickDown(ticks: TickTable, price: Numeric): Decimal {
  const above = ceilToTick(ticks, price);
  const stepBelow = lastTickWhere(ticks, (from) => above.gt(from));
  return maxOf(above.minus(stepBelow), tickAt(ticks, '0'));
}

/** Moves `count` ticks, down when negative. */
export function stepPrice(ticks: TickTable, price: Numeric, count: number): Decimal {
  const step = count < 0 ? tickDown : tickUp;
  let stepped = dec(price);
  for (let done = 0; done < Math.abs(count); done++) stepped = step(ticks, stepped);
  return stepped;
}
