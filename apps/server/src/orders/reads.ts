import { idSchema, type OrderEvent, type OrderFilter } from '@sft/contract';
import { MAX } from 'uuid';
import type { Session } from '../database';
import { ApiError } from '../http';
import { money } from './present';
import type { FillRow, HistoryEntry, OrderRow } from './schema';
import { ORDER_COLUMNS, readOrders } from './store';

/** Another user's order is as absent as one that never was. */
export async function readOwnOrder(session: Session, userId: string, id: string) {
  const [order] = await readOrders(session, [id]);
  if (order?.userId !== userId) throw new ApiError(404, 'not_found');
  return order;
}

const listing = (state: string) => `
  select ${ORDER_COLUMNS} from orders
  where user_id = $1 and id < $2 and ${state}
    and ($4::text is null or side = $4)
    and ($5::text is null or asset_class = $5)
    and ($6::uuid is null or instrument_id = $6)
    and ($7::text is null or book = $7)
    and ($8::text is null or (side = 'buy' and held > 0 and (currency = 'THB') = ($8 = 'THB')))
  order by id desc limit $3`;

// A statement each, so that the plan for open orders can use their own small index.
const LISTINGS = {
  any: listing('true'),
  open: listing('closed_at is null'),
  past: listing('closed_at is not null'),
};

export async function listOrders(
  session: Session,
  userId: string,
  query: OrderFilter & { cursor?: string; limit: number },
): Promise<{ rows: OrderRow[]; nextCursor: string | null }> {
  const { cursor = MAX, limit, side, instrumentId, planId, holding } = query;
  if (instrumentId && !idSchema.safeParse(instrumentId).success)
    return { rows: [], nextCursor: null };
  const filters = [side, query.class, instrumentId, planId, holding].map((value) => value || null);
  const statement = LISTINGS[query.state ?? (holding ? 'open' : 'any')];
  const rows = await session.query<OrderRow>(statement, [userId, cursor, limit + 1, ...filters]);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextCursor: last?.id ?? null };
}

type Fill = Pick<
  FillRow,
  'quantity' | 'price' | 'fee' | 'cash' | 'settlesOn' | 'filledAt' | 'orderVersion'
>;

const FILLS = `
  select quantity, price, fee, cash, settles_on as "settlesOn", filled_at as "filledAt",
    order_version as "orderVersion"
  from fills where order_id = $1`;

export async function readTimeline(
  session: Session,
  userId: string,
  id: string,
): Promise<OrderEvent[]> {
  const [order] = await session.query<{ createdAt: Date; history: HistoryEntry[] }>(
    'select created_at as "createdAt", history from orders where id = $1 and user_id = $2',
    [id, userId],
  );
  if (!order) throw new ApiError(404, 'not_found');
  const fills = (await session.query<Fill>(FILLS, [id])).map((fill): HistoryEntry => ({
    kind: 'fill',
    at: fill.filledAt.toISOString(),
    quantity: fill.quantity,
    price: fill.price,
    fee: money(fill.fee),
    cash: money(fill.cash),
    settlementDate: fill.settlesOn,
    version: fill.orderVersion,
  }));
  // The sort is stable, so a fill stays ahead of what it caused.
  const events = [...fills, ...order.history].sort((a, b) => a.version - b.version);
  return [{ kind: 'placed', at: order.createdAt.toISOString() }, ...events];
}
