// The app's WebSocket. The app sends one JSON message per frame; the server sends a JSON array
// of events per frame.
import { z } from 'zod';
import { idSchema } from '../values';
import type { Notification } from './notifications';
import type { Order } from './orders';
import type { Book, MarketState, Quote } from './quotes';

export const STREAM_PATH = '/api/stream';
export const STREAM_HEARTBEAT_MS = 15_000;
export const MAX_STREAM_QUOTES = 300;
export const MAX_STREAM_BOOKS = 4;

/** Why the server closed the socket. */
export const STREAM_CLOSE = {
  badMessage: 4400,
  /** Refresh the token and connect again; if that fails, the session is over. */
  unauthenticated: 4401,
  /** Past a limit on connections, subscriptions or messages. */
  overLimit: 4429,
} as const;

export const streamRequestSchema = z.discriminatedUnion('type', [
  /** Must come first. Send it again after each token refresh. */
  z.object({ type: z.literal('auth'), token: z.string().max(2048) }),
  /** Replaces all subscriptions. The present state of each new one follows. */
  z.object({
    type: z.literal('subscribe'),
    quotes: z.array(idSchema),
    books: z.array(idSchema).default([]),
  }),
  /** Keeps the session alive. Send it only while the app is in the foreground. */
  z.object({ type: z.literal('heartbeat') }),
]);

export type StreamRequest = z.input<typeof streamRequestSchema>;

/** The part of a quote that moves with each trade. */
export type Tick = Pick<Quote, 'instrumentId' | 'price' | 'change' | 'asOf' | 'stale'>;

export type StreamEvent =
  /** Answers the first `auth`. A `market_state` for each asset class follows in the same frame. */
  | { type: 'ready'; now: string }
  /** Sent every STREAM_HEARTBEAT_MS, and when the server's clock jumps. */
  | { type: 'heartbeat'; now: string }
  /** Whole after `subscribe`, and whenever more than the tick has changed. */
  | { type: 'quote'; quote: Quote | Tick }
  | { type: 'book'; book: Book }
  | { type: 'market_state'; market: MarketState }
  /** Keep the order with the higher `version`. Its cash and holding may have changed too. */
  | { type: 'order_update'; order: Order }
  | { type: 'notification'; notification: Notification }
  /** Cash, holdings, transfers or the account's status changed: fetch them again. */
  | { type: 'account_changed' }
  /** Events may have been missed: fetch everything again. */
  | { type: 'resync' };
