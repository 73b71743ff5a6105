import type { CashCurrency, Transfer } from '@sft/contract';
import { sql } from 'drizzle-orm';
import { index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

export const transfers = pgTable(
  'transfers',
  {
    /** A UUIDv7, and the bank's id for it too. */
    id: uuid('id').primaryKey(),
    userId: uuid('user_id').notNull(),
    direction: text('direction').$type<Transfer['direction']>().notNull(),
    /** A live withdrawal or conversion holds exactly this. */
    amount: numeric('amount').notNull(),
    currency: text('currency').$type<CashCurrency>().notNull(),
    status: text('status').$type<Transfer['status']>().notNull(),
    failureReason: text('failure_reason').$type<Transfer['failureReason']>(),
    /** The bank's mandate, or for a conversion its quote. */
    bankRef: text('bank_ref').notNull(),
    proceeds: numeric('proceeds'),
    rateThb: numeric('rate_thb'),
    /** When to ask the bank again. Null once the bank has had its last word, which `resolve` is not. */
    dueAt: instant('due_at'),
    createdAt: instant('created_at').notNull(),
    finishedAt: instant('finished_at'),
  },
  (table) => [
    index('transfers_by_user').on(table.userId, table.id),
    index('transfers_live')
      .on(table.userId)
      .where(sql`due_at is not null`),
    index('transfers_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);

/** A quote is deleted when it is used, so it converts once. */
export const conversionQuotes = pgTable(
  'conversion_quotes',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id').notNull(),
    bankRef: text('bank_ref').notNull(),
    amount: numeric('amount').notNull(),
    currency: text('currency').$type<CashCurrency>().notNull(),
    proceeds: numeric('proceeds').notNull(),
    rateThb: numeric('rate_thb').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index('conversion_quotes_by_expiry').on(table.expiresAt)],
);

export type TransferRow = typeof transfers.$inferSelect;
