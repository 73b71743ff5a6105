import type { KeyKind } from '@sft/contract';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const requestKeys = pgTable(
  'request_keys',
  {
    userId: uuid('user_id').notNull(),
    key: text('key').notNull(),
    /** These three are null for a voided key. */
    kind: text('kind').$type<KeyKind>(),
    madeId: uuid('made_id'),
    fingerprint: text('fingerprint'),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
