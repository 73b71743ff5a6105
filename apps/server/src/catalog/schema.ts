import type { Instrument, TaxType, TradingControl } from '@sft/contract';
import type { AssetClass } from '@sft/domain';
import {
  boolean,
  date,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** Rows are never deleted: orders and entries name them for good. */
export const instruments = pgTable('instruments', {
  id: uuid('id').primaryKey(),
  /** Lists show instruments in the order that they were first loaded. */
  position: integer('position').notNull().generatedAlwaysAsIdentity(),
  symbol: text('symbol').notNull(),
  name: text('name').notNull(),
  nameTh: text('name_th').notNull(),
  assetClass: text('asset_class').$type<AssetClass>().notNull(),
  currency: text('currency').$type<Instrument['currency']>().notNull(),
  riskLevel: integer('risk_level'),
  lotSize: integer('lot_size').notNull(),
  minAmount: numeric('min_amount'),
  feeRate: numeric('fee_rate'),
  sector: text('sector'),
  sectorTh: text('sector_th'),
  fundHouse: text('fund_house'),
  fundHouseTh: text('fund_house_th'),
  taxType: text('tax_type').$type<TaxType>(),
  cutOff: text('cut_off'),
  sellCutOff: text('sell_cut_off'),
  settlementDays: integer('settlement_days'),
  couponRate: numeric('coupon_rate'),
  couponsPerYear: integer('coupons_per_year'),
  maturity: date('maturity'),
  control: text('control').$type<TradingControl>().notNull().default('normal'),
  simulated: boolean('simulated').notNull(),
});

/** Closures that the operator has added to the built-in calendars. */
export const extraHolidays = pgTable(
  'extra_holidays',
  {
    assetClass: text('asset_class').$type<AssetClass>().notNull(),
    day: date('day').notNull(),
  },
  (table) => [primaryKey({ columns: [table.assetClass, table.day] })],
);
