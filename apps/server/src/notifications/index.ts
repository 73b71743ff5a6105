import {
  NOTIFICATION_TYPES,
  routes,
  type Language,
  type Notification,
  type NotificationSettings,
  type NotificationSubject,
  type NotificationType,
} from '@sft/contract';
import type { Wording } from '@sft/messages';
import { and, eq, inArray, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Session, Tx } from '../database';
import { defineTopic } from '../events';
import type { Feature, Foundation } from '../foundation';
import { pageFrom, readCursor } from '../http';
import { mutedNotifications, notifications } from './schema';

export { mutedNotifications, notifications } from './schema';

export const notificationAdded = defineTopic<{ userId: string; id: string }>('notification');

export interface NewNotification {
  userId: string;
  type: NotificationType;
  /** See `inBothLanguages` in the message catalog. */
  title: Wording;
  body: Wording;
  subject: NotificationSubject;
}

type Stored = typeof notifications.$inferSelect;

export interface Notifications extends Feature {
  /** Writes them in their cause's transaction, leaving out types that the user has turned off. */
  add(tx: Tx, items: NewNotification[]): Promise<void>;
  read(ids: string[], languageOf: (userId: string) => Language): Promise<Notification[]>;
  erase(tx: Tx, userId: string): Promise<void>;
}

const ADD = `
  insert into notifications (id, user_id, type, title, body, subject, created_at)
  select gen_random_uuid(), "userId", type, title, body, subject, $2
  from rows from (jsonb_to_recordset($1::jsonb) as ("userId" uuid, type text, title jsonb, body jsonb, subject jsonb))
    with ordinality as item
  where not exists (
    select from muted_notifications where user_id = item."userId" and type = item.type
  )
  order by ordinality
  returning user_id as "userId", id`;

const INBOX = `
  select id, sequence, user_id as "userId", type, title, body, subject, read, created_at as "createdAt"
  from notifications where user_id = $1 and sequence < $2 order by sequence desc limit $3`;

const UNREAD = `
  select count(*) as unread
  from (select from notifications where user_id = $1 and not read limit 100) as some_unread`;

const present = (row: Stored, language: Language): Notification => ({
  id: row.id,
  userId: row.userId,
  type: row.type,
  title: row.title[language],
  body: row.body[language],
  subject: row.subject,
  read: row.read,
  createdAt: row.createdAt.toISOString(),
});

async function settingsOf(session: Session, userId: string): Promise<NotificationSettings> {
  const muted = await session.query<{ type: NotificationType }>(
    'select type from muted_notifications where user_id = $1',
    [userId],
  );
  const on = (type: NotificationType) => !muted.some((row) => row.type === type);
  return {
    alert: on('alert'),
    fill: on('fill'),
    insight: on('insight'),
    rebalance: on('rebalance'),
  };
}

export function createNotifications({ database, clock, events }: Foundation): Notifications {
  return {
    async add(tx, items) {
      if (items.length === 0) return;
      const params = [JSON.stringify(items), clock.now()];
      events.publish(tx, notificationAdded, await tx.query(ADD, params));
    },
    async read(ids, languageOf) {
      const rows = await database.orm
        .select()
        .from(notifications)
        .where(inArray(notifications.id, ids))
        .orderBy(notifications.sequence);
      return rows.map((row) => present(row, languageOf(row.userId)));
    },
    async erase(tx, userId) {
      await tx.orm.delete(notifications).where(eq(notifications.userId, userId));
      await tx.orm.delete(mutedNotifications).where(eq(mutedNotifications.userId, userId));
    },
    routes(api) {
      api.serve(routes.listNotifications, async ({ userId, query, language }) => {
        const before = readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
        const [found, [count]] = await Promise.all([
          database.query<Stored>(INBOX, [userId, before, query.limit + 1]),
          database.query<{ unread: number }>(UNREAD, [userId]),
        ]);
        const { rows, nextCursor } = pageFrom(found, query.limit, (row) => row.sequence);
        return { items: rows.map((row) => present(row, language)), nextCursor, ...count! };
      });

      api.serve(routes.markNotificationsRead, async ({ userId, body: { ids } }) => {
        const chosen = ids && inArray(notifications.id, ids);
        await database.orm
          .update(notifications)
          .set({ read: true })
          .where(and(eq(notifications.userId, userId), not(notifications.read), chosen));
        return { ok: true as const };
      });

      api.serve(routes.getNotificationSettings, ({ userId }) => settingsOf(database, userId));

      api.serve(routes.updateNotificationSettings, ({ userId, body }) =>
        database.transaction(async (tx) => {
          for (const type of NOTIFICATION_TYPES.filter((name) => name in body)) {
            await tx.query(
              body[type]
                ? 'delete from muted_notifications where user_id = $1 and type = $2'
                : 'insert into muted_notifications values ($1, $2) on conflict do nothing',
              [userId, type],
            );
          }
          return settingsOf(tx, userId);
        }),
      );
    },
  };
}
