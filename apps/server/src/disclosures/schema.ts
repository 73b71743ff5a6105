import type { DisclosureTopic } from '@sft/contract';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

/** Acknowledgements of earlier versions stay, as the record of what the user was told. */
export const disclosureAcks = pgTable(
  'disclosure_acks',
  {
    userId: uuid('user_id').notNull(),
    topic: text('topic').$type<DisclosureTopic>().notNull(),
    version: text('version').notNull(),
    ackedAt: instant('acked_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.topic, table.version] })],
);
