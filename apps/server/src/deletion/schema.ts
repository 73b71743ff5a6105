import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

/** The next thing to erase for a closed account. The row goes when nothing is left. */
export const erasures = pgTable(
  'erasures',
  {
    userId: uuid('user_id').primaryKey(),
    stage: text('stage').$type<'personal' | 'retained'>().notNull(),
    dueAt: instant('due_at').notNull(),
  },
  (table) => [index('erasures_due').on(table.dueAt)],
);
