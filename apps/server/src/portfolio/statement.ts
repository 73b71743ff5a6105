import {
  idSchema,
  instantSchema,
  type RouteRequest,
  type routes,
  type StatementLine,
} from '@sft/contract';
import { addDays, bangkokDay, type Day, dec, instantAt, payCurrencyOf } from '@sft/domain';
import { z } from 'zod';
import { pageFrom, readCursor } from '../http';
import { type adjustments, MAIN_BOOK } from '../ledger';
import type { fills } from '../orders';
import type { PortfolioDeps } from './deps';
import { instrumentFields } from './instrument-fields';

type StatementQuery = RouteRequest<typeof routes.listStatement>['query'];
type Fill = Omit<
  typeof fills.$inferSelect,
  'assetClass' | 'fillId' | 'orderVersion' | 'userId' | 'value' | 'rateThb' | 'tradeDate'
>;
type Adjustment = Omit<typeof adjustments.$inferSelect, 'userId' | 'reference' | 'cost' | 'ratio'>;

/** Within one instant, adjustments come first, by id, and then fills, by sequence. */
const positionSchema = z.tuple([instantSchema, z.union([idSchema, z.int()])]);

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const FILLS = `
  select sequence, order_id as "orderId", book, instrument_id as "instrumentId", side, quantity,
    currency, price, realised_gain as "realisedGain", accrued_interest as "accruedInterest", fee, cash,
    settles_on as "settlesOn", filled_at as "filledAt"
  from fills
  where user_id = $1 and filled_at >= $2 and filled_at < $3 and (filled_at, sequence) < ($4, $5)
  order by filled_at desc, sequence desc limit $6`;

const ADJUSTMENTS = `
  select id, at, kind, reason, book, instrument_id as "instrumentId", units, currency, cash
  from adjustments
  where user_id = $1 and at >= $2 and at < $3 and (at, id) < ($4, $5)
  order by at desc, id desc limit $6`;

const planIdOf = (book: string) => (book === MAIN_BOOK ? null : book);

function fillLine({ catalog }: PortfolioDeps, fill: Fill, today: Day): StatementLine {
  const cash = dec(fill.cash);
  const beforeFee = fill.side === 'buy' ? cash.minus(fill.fee) : cash.plus(fill.fee);
  return {
    kind: 'fill',
    id: String(fill.sequence),
    orderId: fill.orderId,
    planId: planIdOf(fill.book),
    ...instrumentFields(catalog.require(fill.instrumentId)),
    side: fill.side,
    quantity: fill.quantity,
    price: fill.price,
    cashCurrency: payCurrencyOf(fill.currency),
    value: beforeFee.minus(fill.accruedInterest).toFixed(2),
    accruedInterest: dec(fill.accruedInterest).toFixed(2),
    fee: dec(fill.fee).toFixed(2),
    cash: (fill.side === 'buy' ? cash.neg() : cash).toFixed(2),
    realisedGain: fill.realisedGain && dec(fill.realisedGain).round(2).toFixed(2),
    at: fill.filledAt.toISOString(),
    settlementDate: fill.settlesOn,
    settled: fill.settlesOn <= today,
  };
}

function adjustmentLine({ catalog }: PortfolioDeps, row: Adjustment): StatementLine {
  return {
    kind: 'adjustment',
    id: row.id,
    planId: planIdOf(row.book),
    adjustment: row.kind,
    reason: row.reason,
    instrumentId: row.instrumentId,
    symbol: row.instrumentId && catalog.require(row.instrumentId).symbol,
    units: row.units,
    cashCurrency: row.currency,
    cash: dec(row.cash).toFixed(2),
    at: row.at.toISOString(),
  };
}

export async function readStatement(deps: PortfolioDeps, userId: string, query: StatementQuery) {
  const from = query.from ? instantAt(query.from) : '-infinity';
  const until = query.to ? instantAt(addDays(query.to, 1)) : 'infinity';
  const [at, last] = readCursor(query.cursor, positionSchema) ?? ['infinity', 0];
  const read = <Row>(text: string, before: string | number) =>
    deps.database.query<Row>(text, [userId, from, until, at, before, query.limit + 1]);
  const [posted, filled] = await Promise.all([
    read<Adjustment>(ADJUSTMENTS, typeof last === 'string' ? last : LOWEST_ID),
    read<Fill>(FILLS, typeof last === 'number' ? last : Number.MAX_SAFE_INTEGER),
  ]);

  const today = bangkokDay(deps.clock.now());
  const lines = [
    ...posted.map((row) => adjustmentLine(deps, row)),
    ...filled.map((row) => fillLine(deps, row, today)),
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  const { rows, nextCursor } = pageFrom(lines, query.limit, (line) => [
    line.at,
    line.kind === 'fill' ? Number(line.id) : line.id,
  ]);
  return { items: rows, nextCursor };
}
