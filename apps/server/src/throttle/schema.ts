import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database';

export const throttles = pgTable(
  'throttles',
  {
    key: text('key').primaryKey(),
    attempts: integer('attempts').notNull(),
    resetsAt: instant('resets_at').notNull(),
  },
  (table) => [index('throttles_by_reset').on(table.resetsAt)],
);
