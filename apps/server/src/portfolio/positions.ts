import {
  ASSET_CLASSES,
  type DayTrades,
  dec,
  type Decimal,
  instantAt,
  ONE,
  sumOf,
  ZERO,
} from '@sft/domain';
import type { PortfolioDeps } from './deps';

/** One asset over all of a user's books. */
export interface Position {
  asset: string;
  /** Less anything owed. */
  total: Decimal;
  inPlans: Decimal;
  /** These three are of the main book alone. */
  available: Decimal;
  held: Decimal;
  owed: Decimal;
  cost: Decimal;
  costThb: Decimal;
  today: DayTrades;
}

interface PositionRow extends Record<Exclude<keyof Position, 'today'>, string> {
  netQuantity: string;
  netValue: string;
  splits: { units: string; ratio: string }[] | null;
}

// One statement, so that a fill cannot land between reading the balances and reading the trades.
const POSITIONS = `
  with market_days as (
    select * from unnest($2::text[], $3::date[], $4::timestamptz[]) as market (asset_class, day, began_at)
  ), owned as (
    select asset, sum(available + held - owed) as total, sum(cost) as cost, sum(cost_thb) as cost_thb,
      sum(available + held - owed) filter (where book <> 'main') as in_plans,
      sum(available) filter (where book = 'main') as available,
      sum(held) filter (where book = 'main') as held,
      sum(owed) filter (where book = 'main') as owed
    from balances where user_id = $1 and available + held + owed > 0 group by asset
  ), traded as (
    select instrument_id::text as asset,
      sum(case side when 'buy' then quantity else -quantity end) as quantity,
      sum(case side when 'buy' then value else -value end) as value
    from fills join market_days using (asset_class)
    where user_id = $1 and filled_at >= $5 and trade_date >= day group by instrument_id
  ), split as (
    select asset, json_agg(json_build_object('units', units::text, 'ratio', ratio::text)) as splits
    from (
      select instrument_id as asset, ratio, sum(units) as units from adjustments
      where user_id = $1 and kind = 'split' and at >= $5 and at >= (
        select began_at from instruments join market_days using (asset_class)
        where instruments.id = instrument_id::uuid
      )
      group by instrument_id, reference, ratio
    ) as each_split group by asset
  )
  select asset, coalesce(total, 0) as total, coalesce(in_plans, 0) as "inPlans",
    coalesce(available, 0) as available, coalesce(held, 0) as held, coalesce(owed, 0) as owed,
    coalesce(cost, 0) as cost, coalesce(cost_thb, 0) as "costThb",
    coalesce(quantity, 0) as "netQuantity", coalesce(value, 0) as "netValue", splits
  from owned full join traded using (asset) left join split using (asset)`;

/** A split rebases the previous close, so the opening quantity is restated in new shares too. */
function tradesOf({ total, netQuantity, netValue, splits }: PositionRow): DayTrades {
  if (!splits) return { netQuantity, netValue };
  const oldShares = dec(total)
    .minus(netQuantity)
    .minus(sumOf(splits.map(({ units }) => units)));
  const ratio = splits.reduce((product, split) => product.times(split.ratio), ONE);
  return { netQuantity: dec(total).minus(oldShares.times(ratio)), netValue };
}

export const emptyPosition = (asset: string): Position => ({
  asset,
  total: ZERO,
  inPlans: ZERO,
  available: ZERO,
  held: ZERO,
  owed: ZERO,
  cost: ZERO,
  costThb: ZERO,
  today: { netQuantity: ZERO, netValue: ZERO },
});

/** Everything the user holds, and everything they sold on its market's current day. */
export async function readPositions(
  { database, catalog, quotes }: PortfolioDeps,
  userId: string,
): Promise<Position[]> {
  const markets = ASSET_CLASSES.map((assetClass) => {
    const day = quotes.marketOf(assetClass).tradingDate;
    return { day, beganAt: instantAt(day, 0, catalog.calendarOf(assetClass).zone) };
  });
  const rows = await database.query<PositionRow>(POSITIONS, [
    userId,
    ASSET_CLASSES,
    markets.map(({ day }) => day),
    markets.map(({ beganAt }) => beganAt.toISOString()),
    new Date(Math.min(...markets.map(({ beganAt }) => beganAt.getTime()))),
  ]);
  return rows.map((row) => ({
    asset: row.asset,
    total: dec(row.total),
    inPlans: dec(row.inPlans),
    available: dec(row.available),
    held: dec(row.held),
    owed: dec(row.owed),
    cost: dec(row.cost),
    costThb: dec(row.costThb),
    today: tradesOf(row),
  }));
}
