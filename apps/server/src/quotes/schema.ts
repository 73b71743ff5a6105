import { numeric, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

/** What values holdings while a venue cannot be reached, and the NAVs that the operator imports. */
export const lastPrices = pgTable('last_prices', {
  instrumentId: uuid('instrument_id').primaryKey(),
  price: numeric('price').notNull(),
  previousClose: numeric('previous_close').notNull(),
  asOf: instant('as_of').notNull(),
});
