import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database';
import type { CauseKind, Pocket } from './accounts';

export const balances = pgTable(
  'balances',
  {
    userId: uuid('user_id').notNull(),
    book: text('book').notNull(),
    asset: text('asset').notNull(),
    available: numeric('available').notNull(),
    held: numeric('held').notNull(),
    /** Positive here; the entries of the `owed` pocket sum to its negative. */
    owed: numeric('owed').notNull(),
    /** Of a holding: the total paid for it, without fees, in its own currency and in baht. */
    cost: numeric('cost').notNull(),
    costThb: numeric('cost_thb').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.book, table.asset] }),
    check('balances_not_negative', sql`available >= 0 and held >= 0 and owed >= 0`),
    index('balances_by_instrument')
      .on(table.asset, table.userId)
      .where(sql`asset not in ('THB', 'USD')`),
  ],
);

/** Append only. Each movement is two entries, and a house entry names the user it faces. */
export const entries = pgTable(
  'entries',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant('at').notNull(),
    userId: uuid('user_id').notNull(),
    book: text('book').notNull(),
    asset: text('asset').notNull(),
    pocket: text('pocket').$type<Pocket>().notNull(),
    amount: numeric('amount').notNull(),
    causeKind: text('cause_kind').$type<CauseKind>().notNull(),
    causeId: text('cause_id').notNull(),
    settlesOn: date('settles_on'),
  },
  (table) => [
    index('entries_unsettled')
      .on(table.userId, table.settlesOn)
      .where(sql`settles_on is not null and cause_kind <> 'buy'`),
  ],
);

export type AdjustmentKind =
  'cash' | 'units' | 'dividend' | 'coupon' | 'split' | 'maturity' | 'delisting' | 'odd_lot';

/** What an operator's correction did to one book. Its entries name `id` as their cause. */
export const adjustments = pgTable(
  'adjustments',
  {
    id: uuid('id').primaryKey(),
    at: instant('at').notNull(),
    reference: text('reference').notNull(),
    kind: text('kind').$type<AdjustmentKind>().notNull(),
    reason: text('reason').notNull(),
    userId: uuid('user_id').notNull(),
    book: text('book').notNull(),
    instrumentId: text('instrument_id'),
    /** Signed, as are `cash` and `cost`. */
    units: numeric('units').notNull(),
    /** The change to the holding's total cost, in its own currency. A split makes none. */
    cost: numeric('cost').notNull(),
    currency: text('currency').$type<'THB' | 'USD'>(),
    cash: numeric('cash').notNull(),
    /** Of a split: new units for each old one. */
    ratio: numeric('ratio'),
  },
  (table) => [index('adjustments_by_user').on(table.userId, table.at)],
);
