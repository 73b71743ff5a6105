import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

export const watchlistItems = pgTable(
  'watchlist_items',
  {
    userId: uuid('user_id').notNull(),
    instrumentId: uuid('instrument_id').notNull(),
    position: integer('position').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.instrumentId] }),
    index('watchlist_items_watchers').on(table.instrumentId),
  ],
);
