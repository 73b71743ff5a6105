import { z } from 'zod';
import { defineRoute } from '../route';
import {
  assetClassSchema,
  dateSchema,
  decimalSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from '../values';
import { idListSchema } from './catalog';

export const CHART_RANGES = ['1D', '1W', '1M', '1Y'] as const;

export const quoteSchema = z.object({
  instrumentId: idSchema,
  price: decimalSchema,
  /** The price less the previous close. */
  change: decimalSchema,
  previousClose: decimalSchema,
  /** When the venue last confirmed the price. */
  asOf: instantSchema,
  stale: z.boolean(),
  ceiling: decimalSchema.nullable(),
  floor: decimalSchema.nullable(),
  /** The exchange's trading signs, such as H, SP and XD. */
  signs: z.array(z.string()),
  halted: z.boolean(),
  /** The venue's own lot and tick for this instrument, where it has sent them. */
  lotSize: decimalSchema.nullable(),
  tickSize: decimalSchema.nullable(),
});

const depthLevelSchema = z.object({ price: decimalSchema, quantity: decimalSchema });

const tradeSchema = z.object({
  id: z.string(),
  price: decimalSchema,
  quantity: decimalSchema,
  /** The side that crossed the spread; null in an auction. */
  side: z.enum(['buy', 'sell']).nullable(),
  at: instantSchema,
});

export const bookSchema = z.object({
  instrumentId: idSchema,
  /** Up to ten levels, best price first. */
  bids: z.array(depthLevelSchema),
  offers: z.array(depthLevelSchema),
  /** Newest first. */
  trades: z.array(tradeSchema),
  /** Null until the day's first trade. */
  open: decimalSchema.nullable(),
  high: decimalSchema.nullable(),
  low: decimalSchema.nullable(),
  volume: decimalSchema,
});

export const candleSchema = z.object({
  /** When the candle starts. */
  at: instantSchema,
  open: decimalSchema,
  high: decimalSchema,
  low: decimalSchema,
  close: decimalSchema,
  volume: decimalSchema,
});

export const marketStateSchema = z.object({
  assetClass: assetClassSchema,
  phase: z.enum(['pre_open', 'open', 'intermission', 'pre_close', 'closed']),
  /** The market's own calendar day. */
  tradingDate: dateSchema,
  /** When continuous trading next starts; null while it is on. */
  nextOpen: instantSchema.nullable(),
  /** False when the operator has connected no venue for the class. */
  available: z.boolean(),
  /** Whether the venue's prices are arriving now. */
  connected: z.boolean(),
  /** True for the sandbox's Thai market, which has one long session every day. */
  alwaysOpen: z.boolean(),
  /** Closures that the operator has added to the built-in calendar. */
  extraHolidays: z.array(dateSchema),
  /** The venue's price grid: `tick` applies from the price `from` up. Empty when it has sent none. */
  ticks: z.array(z.object({ from: decimalSchema, tick: decimalSchema })),
});

export type Quote = z.infer<typeof quoteSchema>;
export type Book = z.infer<typeof bookSchema>;
export type DepthLevel = z.infer<typeof depthLevelSchema>;
export type Trade = z.infer<typeof tradeSchema>;
export type Candle = z.infer<typeof candleSchema>;
export type ChartRange = (typeof CHART_RANGES)[number];
export type MarketState = z.infer<typeof marketStateSchema>;

export const quotesRoutes = {
  listQuotes: defineRoute({
    method: 'GET',
    path: '/quotes',
    access: 'investor',
    summary: 'The latest prices of up to 200 instruments. One that has no price is left out',
    query: z.object({ ids: idListSchema }),
    response: z.object({ items: z.array(quoteSchema), now: instantSchema }),
  }),
  getBook: defineRoute({
    method: 'GET',
    path: '/instruments/:id/book',
    access: 'investor',
    summary: "The bid and offer ladder, recent trades and the day's statistics",
    params: idParamsSchema,
    response: bookSchema,
  }),
  listCandles: defineRoute({
    method: 'GET',
    path: '/instruments/:id/candles',
    access: 'investor',
    summary: 'Price history, oldest first',
    params: idParamsSchema,
    query: z.object({ range: z.enum(CHART_RANGES).default('1D') }),
    response: z.object({ items: z.array(candleSchema) }),
  }),
  listMarkets: defineRoute({
    method: 'GET',
    path: '/markets',
    access: 'investor',
    summary: "Each asset class's market phase, with the server's clock",
    response: z.object({ items: z.array(marketStateSchema), now: instantSchema }),
  }),
};
