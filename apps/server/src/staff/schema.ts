import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

export const staffMembers = pgTable('staff_members', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  name: text('name').notNull(),
  passwordHash: text('password_hash').notNull(),
  sealedTotpSecret: text('sealed_totp_secret').notNull(),
  /** The period of the last code accepted: a code works once. */
  lastTotpStep: integer('last_totp_step').notNull().default(0),
  disabledAt: instant('disabled_at'),
  createdAt: instant('created_at').notNull(),
});

export const staffSessions = pgTable('staff_sessions', {
  id: uuid('id').primaryKey(),
  staffId: uuid('staff_id')
    .notNull()
    .references(() => staffMembers.id),
  tokenDigest: text('token_digest').notNull().unique(),
  createdAt: instant('created_at').notNull(),
  lastSeenAt: instant('last_seen_at').notNull(),
});

/** Append only: what staff did in the console and operators on the command line. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant('at').notNull(),
    staffId: uuid('staff_id'),
    operator: text('operator'),
    action: text('action').notNull(),
    subject: text('subject'),
    detail: jsonb('detail').$type<Record<string, unknown>>(),
  },
  (table) => [index('staff_actions_by_subject').on(table.subject, table.id)],
);
