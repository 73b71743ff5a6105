import type { PlatformCommand } from '@sft/contract/protocols';
import type { AssetClass } from '@sft/domain';
import { columnsOf, type Session, type Tx } from '../database';
import type { OrderRow } from './schema';

export const MAX_CLAIM = 1000;

// Older orders go first, which also puts cancels ahead of a backlog of new orders.
// A limit hidden from the planner makes it walk the index, which forgets deleted rows. A bitmap scan
// would visit every row claimed since the last vacuum.
const CLAIM = `
  with claimed as (
    delete from outbox where ctid = any(array(
      select ctid from outbox
      where asset_class = $1 and ($3 or kind <> 'cancel')
        and exists (select from venue_leases where asset_class = $1 and epoch = $2)
      order by order_id, kind limit (select ${MAX_CLAIM}) for update skip locked
    ))
    returning order_id, kind, command
  )
  select command from claimed order by order_id, kind`;

/**
 * Takes commands out for good. From this commit on they may have left, and are never sent blindly
 * again. Cancels stay while the venue is down, as nothing would resend one for a finished order.
 */
export async function claimCommands(
  session: Session,
  assetClass: AssetClass,
  epoch: number,
  isVenueUp: boolean,
) {
  const params = [assetClass, epoch, isVenueUp];
  const rows = await session.query<{ command: PlatformCommand }>(CLAIM, params);
  return rows.map((row) => row.command);
}

const WITHDRAW = `
  delete from outbox
  where (asset_class, order_id) in (select * from unnest($1::text[], $2::uuid[])) and kind = 'place'
  returning order_id as id`;

/** Takes back those of the orders that have not been claimed, and gives their ids. */
export async function withdrawUnsent(tx: Tx, orders: OrderRow[]): Promise<Set<string>> {
  const unanswered = orders.filter(({ status }) => status === 'submitted');
  if (unanswered.length === 0) return new Set();
  const rows = await tx.query<{ id: string }>(
    WITHDRAW,
    columnsOf(unanswered, ['assetClass', 'id']),
  );
  return new Set(rows.map((row) => row.id));
}
