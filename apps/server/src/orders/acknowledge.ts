import { idSchema } from '@sft/contract';
import { nextStatus, type AssetClass } from '@sft/domain';
import { columnsOf, type Session } from '../database';
import type { News } from './news';
import type { Report } from './schema';

/** An order that another transaction holds is passed over, and takes the ordinary way. */
const ACKNOWLEDGE = `
  with waiting as (
    select id, given.revision from unnest($1::uuid[], $2::int[]) as given (id, revision)
    join orders using (id)
    where asset_class = $3 and status = 'submitted' and orders.revision = 0 and not cancel_requested
    for no key update of orders skip locked
  )
  update orders
  set status = '${nextStatus('submitted', 'acknowledge')}', revision = waiting.revision,
    version = version + 1, updated_at = $4,
    history = history || jsonb_build_object('kind', 'accepted', 'at', $5::text, 'version', version + 1)
  from waiting where orders.id = waiting.id
  returning orders.id, user_id as "userId"`;

export const isPlainAcknowledgement = (news: News): news is Report =>
  news.type === 'order_update' &&
  news.status === 'open' &&
  news.filledQuantity === '0' &&
  news.amendId === null &&
  idSchema.safeParse(news.orderId).success;

/**
 * A short cut for the commonest news, with the result that `applyNews` would give. It moves no
 * money, so it need not wait for its users' locks, which intake holds most of the time.
 */
export function acknowledge(
  session: Session,
  assetClass: AssetClass,
  reports: Report[],
  now: Date,
) {
  const params = [
    ...columnsOf(reports, ['orderId', 'revision']),
    assetClass,
    now,
    now.toISOString(),
  ];
  return session.query<{ id: string; userId: string }>(ACKNOWLEDGE, params);
}
