import { z } from 'zod';
import { defineRoute } from '../route';
import {
  assetClassSchema,
  cashCurrencySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
} from '../values';

const instrumentFields = {
  instrumentId: idSchema,
  symbol: z.string(),
  name: z.string(),
  nameTh: z.string(),
  assetClass: assetClassSchema,
  /** Of every price, and of every sum whose name does not end in `Thb`. */
  currency: z.enum(['THB', 'USD', 'HKD']),
};

/** One row for each instrument, with the units of the user's plans counted in. */
export const holdingSchema = z.object({
  userId: idSchema,
  ...instrumentFields,
  quantity: decimalSchema,
  /** What the ticket can sell: not held by an order, and not a plan's. */
  available: decimalSchema,
  inPlans: decimalSchema,
  /** Weighted, without fees. */
  avgCost: decimalSchema,
  cost: decimalSchema,
  /** At the rate of each purchase. */
  costThb: decimalSchema,
  /** The last price known; for an instrument that never had one, the average cost. */
  price: decimalSchema,
  previousClose: decimalSchema,
  /** THB for one unit of `currency`. */
  fxRate: decimalSchema,
  /** The price or the rate is out of date. */
  stale: z.boolean(),
  marketValue: decimalSchema,
  marketValueThb: decimalSchema,
  dayChangeThb: decimalSchema,
  /** Unrealised. */
  gainThb: decimalSchema,
  gainPercent: decimalSchema.nullable(),
});

/** The main book's cash. Plans' cash is in `planCashThb`. */
export const cashAccountSchema = z.object({
  userId: idSchema,
  currency: cashCurrencySchema,
  available: decimalSchema,
  onHold: decimalSchema,
  owed: decimalSchema,
  /** Available and on hold, less what is owed. */
  valueThb: decimalSchema,
});

export const portfolioSchema = z.object({
  totalThb: decimalSchema,
  /** Includes what was sold today, which is no longer among the holdings. */
  dayChangeThb: decimalSchema,
  dayChangePercent: decimalSchema.nullable(),
  /** Unrealised, over all holdings. */
  gainThb: decimalSchema,
  gainPercent: decimalSchema.nullable(),
  /** By class, and the largest first within each. */
  holdings: z.array(holdingSchema),
  /** Always THB, then USD. */
  cash: z.array(cashAccountSchema),
  /** Given to plans and not yet invested. */
  planCashThb: decimalSchema,
  /** The classes held, then all cash as one slice. Empty slices are left out. */
  allocation: z.array(
    z.object({
      slice: z.enum([...assetClassSchema.options, 'cash']),
      valueThb: decimalSchema,
      percent: decimalSchema,
    }),
  ),
  stale: z.boolean(),
  asOf: instantSchema,
});

const fillLineSchema = z.object({
  kind: z.literal('fill'),
  id: z.string(),
  orderId: idSchema,
  planId: idSchema.nullable(),
  ...instrumentFields,
  side: z.enum(['buy', 'sell']),
  quantity: decimalSchema,
  price: decimalSchema,
  /** Of `value`, `accruedInterest`, `fee` and `cash`. */
  cashCurrency: cashCurrencySchema,
  value: decimalSchema,
  accruedInterest: decimalSchema,
  fee: decimalSchema,
  /** The change in cash: below zero for a buy. */
  cash: decimalSchema,
  /** Of a sale, before fees. */
  realisedGain: decimalSchema.nullable(),
  at: instantSchema,
  settlementDate: dateSchema,
  settled: z.boolean(),
});

/** What the operator posted: a dividend, a split or a correction. */
const adjustmentLineSchema = z.object({
  kind: z.literal('adjustment'),
  id: z.string(),
  planId: idSchema.nullable(),
  adjustment: z.enum([
    'cash',
    'units',
    'dividend',
    'coupon',
    'split',
    'maturity',
    'delisting',
    'odd_lot',
  ]),
  reason: z.string(),
  instrumentId: idSchema.nullable(),
  symbol: z.string().nullable(),
  /** Signed, as is `cash`. */
  units: decimalSchema,
  cashCurrency: cashCurrencySchema.nullable(),
  cash: decimalSchema,
  at: instantSchema,
});

export const statementLineSchema = z.discriminatedUnion('kind', [
  fillLineSchema,
  adjustmentLineSchema,
]);

export type Holding = z.infer<typeof holdingSchema>;
export type CashAccount = z.infer<typeof cashAccountSchema>;
export type Portfolio = z.infer<typeof portfolioSchema>;
export type StatementLine = z.infer<typeof statementLineSchema>;

export const portfolioRoutes = {
  getPortfolio: defineRoute({
    method: 'GET',
    path: '/portfolio',
    access: 'investor',
    summary: "Every holding and all cash, valued in THB, with the day's change",
    response: portfolioSchema,
  }),
  listStatement: defineRoute({
    method: 'GET',
    path: '/statement',
    access: 'investor',
    summary:
      'Fills with their fees, realised gains and settlement dates, and adjustments, newest first',
    query: pageQuerySchema.extend({
      /** Bangkok days, both included. */
      from: dateSchema.optional(),
      to: dateSchema.optional(),
    }),
    response: pageOf(statementLineSchema),
  }),
};
