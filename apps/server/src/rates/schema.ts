import { numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database';

/** The last rate heard, so that a restart while the bank is down can still value holdings. */
export const exchangeRates = pgTable('exchange_rates', {
  currency: text('currency').$type<'USD' | 'HKD'>().primaryKey(),
  rateThb: numeric('rate_thb').notNull(),
  asOf: instant('as_of').notNull(),
});
