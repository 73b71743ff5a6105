import type { NotificationSubject, NotificationType } from '@sft/contract';
import type { Wording } from '@sft/messages';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid('id').primaryKey(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid('user_id').notNull(),
    type: text('type').$type<NotificationType>().notNull(),
    /** Both languages are kept, so the inbox follows a change of language. */
    title: jsonb('title').$type<Wording>().notNull(),
    body: jsonb('body').$type<Wording>().notNull(),
    subject: jsonb('subject').$type<NotificationSubject>().notNull(),
    read: boolean('read').notNull().default(false),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('notifications_inbox').on(table.userId, table.sequence),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not read`),
  ],
);

/** Every type is on until the user turns it off. */
export const mutedNotifications = pgTable(
  'muted_notifications',
  {
    userId: uuid('user_id').notNull(),
    type: text('type').$type<NotificationType>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);
