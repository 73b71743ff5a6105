// The trading platform's WebSocket protocol, one endpoint per asset class. A frame is a JSON
// array of messages, handled in order. docs/platform-protocol.md is the full description.
import { z } from 'zod';
import {
  marketAnswers,
  marketEvents,
  marketRequests,
  wireRequestId,
  wireTime,
} from './platform-market';
import {
  tradingAnswers,
  tradingCommands,
  tradingEvents,
  tradingRequests,
} from './platform-trading';

export { platformCandleIntervals, platformPhases } from './platform-market';
export type { PlatformCandleInterval, PlatformTickStep } from './platform-market';
export {
  MAX_FILLS_PER_PAGE,
  MAX_ORDERS_PER_STATUS_REQUEST,
  platformReasons,
} from './platform-trading';
export type { PlatformReason } from './platform-trading';

export const PLATFORM_PROTOCOL_VERSION = 1;
export const MAX_MESSAGES_PER_FRAME = 1000;
export const MAX_FRAME_BYTES = 16 * 1024 * 1024;

/** Must come first. Any number of market data sessions may be open, but one trading session. */
const logon = z.object({
  type: z.literal('logon'),
  id: wireRequestId,
  version: z.number().int(),
  token: z.string().max(512),
  role: z.enum(['market_data', 'trading']),
  /** Trading only. Lower than the highest seen is refused; otherwise it ends the session before. */
  epoch: z.number().int().nonnegative().optional(),
});

/** Its `pong` follows everything that earlier messages and events caused. */
const ping = z.object({ type: z.literal('ping'), id: wireRequestId });

const sessionAnswers = [
  z.object({ type: z.literal('logged_on'), replyTo: wireRequestId, at: wireTime }),
  z.object({ type: z.literal('pong'), replyTo: wireRequestId, at: wireTime }),
] as const;

/** The platform closes the socket after this. */
const loggedOut = z.object({
  type: z.literal('logged_out'),
  reason: z.enum(['bad_token', 'bad_version', 'stale_epoch', 'replaced', 'not_logged_on']),
  /** With `stale_epoch`: the highest seen, which a database restored from a backup must pass. */
  epoch: z.number().int().nonnegative().optional(),
});

/** A message that could not be read or served. The session goes on. */
const error = z.object({
  type: z.literal('error'),
  replyTo: wireRequestId.optional(),
  code: z.enum(['malformed', 'wrong_role', 'unknown_symbol', 'busy']),
});

export const toPlatformSchema = z.discriminatedUnion('type', [
  logon,
  ping,
  ...marketRequests,
  ...tradingRequests,
  ...tradingCommands,
]);

export const fromPlatformSchema = z.discriminatedUnion('type', [
  ...marketEvents,
  ...tradingEvents,
  ...sessionAnswers,
  ...marketAnswers,
  ...tradingAnswers,
  loggedOut,
  error,
]);

export type ToPlatform = z.infer<typeof toPlatformSchema>;
export type FromPlatform = z.infer<typeof fromPlatformSchema>;

/** One message of either direction, by its type: `PlatformMessage<'fill'>`. */
export type PlatformMessage<Type extends (ToPlatform | FromPlatform)['type']> = Extract<
  ToPlatform | FromPlatform,
  { type: Type }
>;

/** Place, cancel and amend. They are answered by events that name the order. */
export type PlatformCommand = z.infer<(typeof tradingCommands)[number]>;
/** What the platform sends of its own accord. */
export type PlatformEvent = z.infer<(typeof marketEvents | typeof tradingEvents)[number]>;

export const platformAnswerTypes = {
  logon: 'logged_on',
  ping: 'pong',
  subscribe: 'subscription',
  unsubscribe: 'subscription',
  snapshot: 'snapshot_result',
  book: 'book_result',
  candles: 'candles_result',
  order_status: 'order_status_result',
  fills: 'fills_result',
} as const;

export type PlatformRequestType = keyof typeof platformAnswerTypes;
export type PlatformRequestFields<Type extends PlatformRequestType> = Omit<
  PlatformMessage<Type>,
  'type' | 'id'
>;
export type PlatformAnswer<Type extends PlatformRequestType> = PlatformMessage<
  (typeof platformAnswerTypes)[Type]
>;

export function isPlatformAnswer<Type extends PlatformRequestType>(
  request: Type,
  message: FromPlatform,
): message is PlatformAnswer<Type> {
  return message.type === platformAnswerTypes[request];
}

/** The unchecked items of a frame, or null when it is not a JSON array. */
export function readPlatformFrame(frame: string): unknown[] | null {
  try {
    const items: unknown = JSON.parse(frame);
    return Array.isArray(items) ? items : null;
  } catch {
    return null;
  }
}
