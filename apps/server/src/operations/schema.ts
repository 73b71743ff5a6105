import { pgTable, text } from 'drizzle-orm/pg-core';

/** The references that have been posted, so that none is posted twice. */
export const corrections = pgTable('corrections', {
  reference: text('reference').primaryKey(),
  fingerprint: text('fingerprint').notNull(),
});
