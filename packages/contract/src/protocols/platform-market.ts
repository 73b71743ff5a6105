import { z } from 'zod';

/** A non-negative decimal in plain notation. Numbers never travel as JSON floats. */
export const wireDecimal = z.string().regex(/^\d{1,18}(\.\d{1,18})?$/);
export const wirePositive = wireDecimal.regex(/[1-9]/);
/** Milliseconds since 1970 on the platform's clock. */
export const wireTime = z.number().int().nonnegative();
export const wireSymbol = z.string().min(1).max(64);
/** Chosen by the client, and returned as `replyTo` in the one answer. */
export const wireRequestId = z.number().int().nonnegative();

export const platformPhases = ['pre_open', 'open', 'intermission', 'pre_close', 'closed'] as const;

export const platformCandleIntervals = ['5m', '30m', '1h', '1d'] as const;
export type PlatformCandleInterval = (typeof platformCandleIntervals)[number];

const marketState = z.object({
  type: z.literal('market_state'),
  phase: z.enum(platformPhases),
  /** The market's own calendar day. */
  tradingDate: z.iso.date(),
  at: wireTime,
});

const quote = z.object({
  type: z.literal('quote'),
  symbol: wireSymbol,
  price: wirePositive,
  previousClose: wirePositive,
  /** Never goes back for one symbol; of two equal times the later message wins. */
  at: wireTime,
});

/** Every price sent so far still stands at `at`, so a quiet stock costs no message of its own. */
const pricesConfirmed = z.object({ type: z.literal('prices_confirmed'), at: wireTime });

const reference = z.object({
  type: z.literal('reference'),
  symbol: wireSymbol,
  /** The board lot. It is 1, and no limit, where fractions trade. */
  lotSize: wirePositive,
  ceiling: wirePositive.nullable(),
  floor: wirePositive.nullable(),
  /** Replaces the venue's tick table for this instrument. */
  tickSize: wirePositive.nullable(),
  /** The exchange's trading signs, such as H, SP and XD. */
  signs: z.array(z.string().max(8)).max(16),
  halted: z.boolean(),
});

const depthLevel = z.object({ price: wirePositive, quantity: wirePositive });

/** The whole ladder, best price first; it replaces the one before. */
const depth = z.object({
  type: z.literal('depth'),
  symbol: wireSymbol,
  bids: z.array(depthLevel).max(10),
  offers: z.array(depthLevel).max(10),
  at: wireTime,
});

const trade = z.object({
  type: z.literal('trade'),
  symbol: wireSymbol,
  tradeId: z.string().max(64),
  price: wirePositive,
  quantity: wirePositive,
  /** The side that crossed the spread; null in an auction. */
  side: z.enum(['buy', 'sell']).nullable(),
  at: wireTime,
});

const statistics = z.object({
  type: z.literal('statistics'),
  symbol: wireSymbol,
  /** Null until the day's first trade. */
  open: wirePositive.nullable(),
  high: wirePositive.nullable(),
  low: wirePositive.nullable(),
  volume: wireDecimal,
  at: wireTime,
});

const candle = z.object({
  /** When the candle starts. */
  at: wireTime,
  open: wirePositive,
  high: wirePositive,
  low: wirePositive,
  close: wirePositive,
  volume: wireDecimal,
});

/** `tick` applies from the price `from` up to the next step's. */
const tickStep = z.object({ from: wireDecimal, tick: wirePositive });

export const marketRequests = [
  /**
   * `quotes` streams quote, reference and prices_confirmed for the whole venue.
   * `book` streams depth, trade and statistics for `symbols`, and sends their present state first.
   */
  z.object({
    type: z.literal('subscribe'),
    id: wireRequestId,
    channel: z.enum(['quotes', 'book']),
    symbols: z.array(wireSymbol).max(1000).optional(),
  }),
  z.object({
    type: z.literal('unsubscribe'),
    id: wireRequestId,
    channel: z.enum(['quotes', 'book']),
    symbols: z.array(wireSymbol).max(1000).optional(),
  }),
  /** The whole venue unless `symbols` is given. */
  z.object({
    type: z.literal('snapshot'),
    id: wireRequestId,
    symbols: z.array(wireSymbol).max(1000).optional(),
  }),
  z.object({ type: z.literal('book'), id: wireRequestId, symbol: wireSymbol }),
  /** The latest `limit` candles. */
  z.object({
    type: z.literal('candles'),
    id: wireRequestId,
    symbol: wireSymbol,
    interval: z.enum(platformCandleIntervals),
    limit: z.number().int().min(1).max(1000),
  }),
] as const;

export const marketAnswers = [
  z.object({ type: z.literal('subscription'), replyTo: wireRequestId }),
  z.object({
    type: z.literal('snapshot_result'),
    replyTo: wireRequestId,
    market: marketState,
    /** Empty where the venue has no price grid. */
    ticks: z.array(tickStep),
    references: z.array(reference),
    quotes: z.array(quote),
  }),
  z.object({
    type: z.literal('book_result'),
    replyTo: wireRequestId,
    depth,
    statistics,
    /** Oldest first. */
    trades: z.array(trade),
  }),
  /** Oldest first; the last candle may still be forming. */
  z.object({ type: z.literal('candles_result'), replyTo: wireRequestId, candles: z.array(candle) }),
] as const;

export const marketEvents = [
  quote,
  pricesConfirmed,
  marketState,
  reference,
  depth,
  trade,
  statistics,
] as const;

export type PlatformTickStep = z.infer<typeof tickStep>;
