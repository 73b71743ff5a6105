import { inBothLanguages, translate } from '@sft/messages';
import type { Tx } from '../database';
import type { Notifications } from '../notifications';
import type { InsightRow } from './schema';

const READERS_PER_STATEMENT = 2000;

const EVERYONE = 'select id from users where deletion_requested_at is null';

// Repeating the index's own condition lets PostgreSQL use it.
const FOLLOWERS = `${EVERYONE} and id in (
  select user_id from balances
  where asset = any($1::text[]) and asset not in ('THB', 'USD') and available + held > 0
  union select user_id from watchlist_items where instrument_id = any($1::text[]::uuid[])
)`;

/** Tells those who hold or watch the piece's instruments, or everyone when it links none. */
export async function announce(tx: Tx, notifications: Notifications, piece: InsightRow) {
  const readers = await (piece.instrumentIds.length > 0
    ? tx.query<{ id: string }>(FOLLOWERS, [piece.instrumentIds])
    : tx.query<{ id: string }>(EVERYONE));
  const notice = {
    type: 'insight',
    title: inBothLanguages((language) => translate(language, `insights.notice_${piece.kind}`)),
    body: piece.title,
    subject: { kind: 'article', id: piece.id },
  } as const;
  for (let start = 0; start < readers.length; start += READERS_PER_STATEMENT) {
    const batch = readers.slice(start, start + READERS_PER_STATEMENT);
    await notifications.add(
      tx,
      batch.map(({ id }) => ({ ...notice, userId: id })),
    );
  }
}
