import { idSchema } from '@sft/contract';
import type { PlatformCommand } from '@sft/contract/protocols';
import type { AssetClass } from '@sft/domain';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Session, Tx } from '../database';
import { fills, orders, outbox, type FillRow, type HistoryEntry, type OrderRow } from './schema';

type Columns = Record<string, PgColumn>;

const listOf = (columns: Columns, write: (key: string, column: PgColumn) => string) =>
  Object.entries(columns)
    .map(([key, column]) => write(key, column))
    .join(', ');

/** Inserts every row of a JSON array, whose keys are those of the table's definition. */
const insertFromJson = (table: string, columns: Columns, parameter: string) => `
  insert into ${table} (${listOf(columns, (_key, { name }) => name)})
  select * from json_to_recordset(${parameter}::json)
    as given (${listOf(columns, (key, column) => `"${key}" ${column.getSQLType()}`)})`;

const { history, ...orderColumns } = getTableColumns(orders);
const { sequence: _sequence, ...fillColumns } = getTableColumns(fills);

export const ORDER_COLUMNS = listOf(orderColumns, (key, { name }) => `${name} as "${key}"`);

const SAVE = `
  with
    booked as (${insertFromJson('fills', fillColumns, '$2')}),
    queued as (
      ${insertFromJson('outbox', getTableColumns(outbox), '$3')}
      on conflict (asset_class, order_id, kind) do update set command = excluded.command
    )
  ${insertFromJson('orders', { ...orderColumns, history }, '$1')}
  on conflict (id) do update
  set ${listOf(orderColumns, (_key, { name }) => `${name} = excluded.${name}`)},
    history = orders.history || excluded.history`;

export interface OutboxRow {
  assetClass: AssetClass;
  orderId: string;
  kind: PlatformCommand['type'];
  command: PlatformCommand;
}

export interface Writes {
  /** Each with only the history that is new. */
  orders: (OrderRow & { history: HistoryEntry[] })[];
  fills: FillRow[];
  outbox: OutboxRow[];
}

export function write(tx: Tx, writes: Writes) {
  const rows = [writes.orders, writes.fills, writes.outbox];
  tx.send(
    SAVE,
    rows.map((list) => JSON.stringify(list)),
  );
}

const BY_IDS = `select ${ORDER_COLUMNS} from orders where id = any($1::uuid[]) order by id`;
const LIVE_OF_USER = `
  select ${ORDER_COLUMNS} from orders where user_id = $1 and closed_at is null order by id`;

export const readOrders = (session: Session, ids: Iterable<string>) =>
  session.query<OrderRow>(BY_IDS, [[...ids]]);

/** For orders that are about to change. An acknowledgement takes no user's lock, only the row's. */
export const lockOrders = (tx: Tx, ids: Iterable<string>) =>
  tx.query<OrderRow>(`${BY_IDS} for no key update`, [[...ids]]);

export const readLiveOrders = (session: Session, userId: string) =>
  session.query<OrderRow>(LIVE_OF_USER, [userId]);

type FillName = Pick<FillRow, 'orderId' | 'fillId'>;

/** A venue's fill id is unique only within its order. */
export const keyOfFill = ({ orderId, fillId }: FillName) => `${orderId}/${fillId}`;

/** The keys of the booked fills of the orders that these fills name. */
export async function readBookedFills(session: Session, named: FillName[]) {
  const orderIds = named
    .map(({ orderId }) => orderId)
    .filter((id) => idSchema.safeParse(id).success);
  if (orderIds.length === 0) return new Set<string>();
  const rows = await session.query<FillName>(
    `select order_id as "orderId", fill_id as "fillId" from fills
     where order_id = any($1::uuid[]) and fill_id = any($2::text[])`,
    [orderIds, named.map(({ fillId }) => fillId)],
  );
  return new Set(rows.map(keyOfFill));
}
