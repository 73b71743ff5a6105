import type { OrderEvent } from '@sft/contract';
import type { PlatformCommand, PlatformMessage } from '@sft/contract/protocols';
import type { AssetClass, Currency, OrderStatus, OrderType, Refusal, Side } from '@sft/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database';

export type Reason = Pick<Refusal, 'code' | 'params'>;
/** `filledBefore` is the quantity that was booked when the amend was asked for. */
export type PendingAmend = PlatformMessage<'amend'> & { filledBefore: string };
export type Report = PlatformMessage<'order_update'>;
/** `version` is the order's, and puts events and fills in one sequence. */
export type HistoryEntry = OrderEvent & { version: number };

// No index reads a column that an acknowledgement or a partial fill changes, so neither touches one.
export const orders = pgTable(
  'orders',
  {
    /** A UUIDv7, so ids are in the order of placing. */
    id: uuid('id').primaryKey(),
    userId: uuid('user_id').notNull(),
    /** `MAIN_BOOK`, or a plan's id. */
    book: text('book').notNull(),
    instrumentId: uuid('instrument_id').notNull(),
    assetClass: text('asset_class').$type<AssetClass>().notNull(),
    /** Of prices. Cash moves in `payCurrencyOf` it. */
    currency: text('currency').$type<Currency>().notNull(),
    side: text('side').$type<Side>().notNull(),
    type: text('type').$type<OrderType>().notNull(),
    limitPrice: numeric('limit_price'),

    // With `side`, the domain's `OrderTerms` and `FillProgress`.
    quantity: numeric('quantity'),
    amount: numeric('amount'),
    holdPrice: numeric('hold_price'),
    feeRate: numeric('fee_rate').notNull(),
    payRate: numeric('pay_rate').notNull(),
    accruedPerUnit: numeric('accrued_per_unit').notNull(),
    filledQty: numeric('filled_qty').notNull(),
    filledValue: numeric('filled_value').notNull(),

    status: text('status').$type<OrderStatus>().notNull(),
    reason: jsonb('reason').$type<Reason>(),
    /** Cash for a buy, units for a sale. */
    held: numeric('held').notNull(),
    released: numeric('released').notNull(),
    estimatedFee: numeric('estimated_fee').notNull(),
    /** Baht for one unit of the paying currency. */
    fxRate: numeric('fx_rate'),
    navDate: date('nav_date'),
    settlesOn: date('settles_on'),

    /** Set only while the order is queued. */
    sendAt: instant('send_at'),
    /** Set once the order is in the outbox. The venue refuses it after this. */
    sendBy: instant('send_by'),
    /** Outlives an order that we ended alone, until its venue is known not to trade it. */
    cancelRequested: boolean('cancel_requested').notNull(),
    amend: jsonb('amend').$type<PendingAmend>(),
    /** Of the venue's newest report; 0 until there is one. */
    revision: integer('revision').notNull(),
    /** That report, while it counts fills that are not booked yet. */
    report: jsonb('report').$type<Report>(),

    /** The timeline, apart from the placing and the fills. */
    history: jsonb('history').$type<HistoryEntry[]>().notNull(),
    version: integer('version').notNull(),
    createdAt: instant('created_at').notNull(),
    updatedAt: instant('updated_at').notNull(),
    /** Null while the order is live. */
    closedAt: instant('closed_at'),
  },
  (table) => [
    index('orders_by_user').on(table.userId, table.id),
    index('orders_live')
      .on(table.userId, table.id)
      .where(sql`closed_at is null`),
    index('orders_queued')
      .on(table.sendAt, table.id)
      .where(sql`send_at is not null`),
    index('orders_recalled')
      .on(table.assetClass)
      .where(sql`cancel_requested and closed_at is not null`),
  ],
);

export const fills = pgTable(
  'fills',
  {
    assetClass: text('asset_class').$type<AssetClass>().notNull(),
    /** The venue's. */
    fillId: text('fill_id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    orderId: uuid('order_id').notNull(),
    orderVersion: integer('order_version').notNull(),
    userId: uuid('user_id').notNull(),
    book: text('book').notNull(),
    instrumentId: uuid('instrument_id').notNull(),
    side: text('side').$type<Side>().notNull(),
    quantity: numeric('quantity').notNull(),

    // In the instrument's currency, before fees.
    currency: text('currency').$type<Currency>().notNull(),
    price: numeric('price').notNull(),
    value: numeric('value').notNull(),
    /** A sale's value less the average cost of what it sold. */
    realisedGain: numeric('realised_gain'),

    // In the paying currency. `cash` is all that was paid or received, and is never negative.
    accruedInterest: numeric('accrued_interest').notNull(),
    fee: numeric('fee').notNull(),
    cash: numeric('cash').notNull(),
    /** Baht for one unit of the paying currency, when the fill was booked. */
    rateThb: numeric('rate_thb').notNull(),

    /** On the market's own calendar. */
    tradeDate: date('trade_date').notNull(),
    settlesOn: date('settles_on').notNull(),
    filledAt: instant('filled_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.fillId] }),
    index('fills_by_user').on(table.userId, table.filledAt, table.sequence),
  ],
);

/** Commands that have not left. Claiming deletes the row, so a row here proves that it never left. */
export const outbox = pgTable(
  'outbox',
  {
    assetClass: text('asset_class').$type<AssetClass>().notNull(),
    orderId: uuid('order_id').notNull(),
    kind: text('kind').$type<PlatformCommand['type']>().notNull(),
    command: json('command').$type<PlatformCommand>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.assetClass, table.orderId, table.kind] })],
);

export const venueLeases = pgTable('venue_leases', {
  assetClass: text('asset_class').$type<AssetClass>().primaryKey(),
  holder: uuid('holder').notNull(),
  epoch: bigint('epoch', { mode: 'number' }).notNull(),
  /** By the database's clock: the one that all nodes share. It is not business time. */
  expiresAt: instant('expires_at').notNull(),
  /** Every fill that the venue made before this is booked. */
  fillsBookedUntil: instant('fills_booked_until').notNull(),
});

export type OrderRow = Omit<typeof orders.$inferSelect, 'history'>;
export type FillRow = Omit<typeof fills.$inferSelect, 'sequence'>;
