import { z } from 'zod';
import { wireDecimal, wirePositive, wireRequestId, wireSymbol, wireTime } from './platform-market';

const wireId = z.string().min(1).max(64);

export const MAX_ORDERS_PER_STATUS_REQUEST = 500;
export const MAX_FILLS_PER_PAGE = 1000;

/** The reasons that the simulator gives. A platform may give others, so the wire takes any text. */
export const platformReasons = [
  // Why an order was rejected, or a request refused.
  'late',
  'refused',
  'invalid_order',
  'unknown_symbol',
  'market_closed',
  'wrong_phase',
  'halted',
  'lot_size',
  'tick_size',
  'price_band',
  'duplicate_order',
  'unknown_order',
  'order_finished',
  'below_filled',
  // Why an order was cancelled.
  'requested',
  'expired',
  'unfilled_remainder',
  'by_platform',
] as const;
export type PlatformReason = (typeof platformReasons)[number];
const reason = z.string().max(200);

const place = z.object({
  type: z.literal('place'),
  /** Ours. The platform never takes the same id twice. */
  orderId: wireId,
  /** The customer's account reference. */
  account: wireId,
  symbol: wireSymbol,
  side: z.enum(['buy', 'sell']),
  orderType: z.enum(['limit', 'market', 'ato', 'atc', 'amount']),
  /**
   * Required, except in an `amount` order. There, on a sale, it is the most units to redeem,
   * and alone it redeems exactly that many.
   */
  quantity: wirePositive.optional(),
  /** `amount` orders only: the cash to invest or to raise, without our fee. */
  amount: wirePositive.optional(),
  /** Required in a limit order. In a market order, the worst price that may trade. */
  limitPrice: wirePositive.optional(),
  /** `amount` orders only: the day whose NAV the customer was promised. */
  navDate: z.iso.date().optional(),
  /** An order that arrives later is rejected as `late`. */
  sendBy: wireTime,
});

/** Safe to repeat: a finished order answers with its last `order_update`. */
const cancel = z.object({ type: z.literal('cancel'), orderId: wireId });

/** For limit orders. Safe to repeat under the same `amendId`. */
const amend = z.object({
  type: z.literal('amend'),
  orderId: wireId,
  amendId: wireId,
  /** The new total, including what has filled. */
  quantity: wirePositive,
  limitPrice: wirePositive,
  sendBy: wireTime,
});

/** The order's whole state. It can arrive before or after the fills that it counts. */
const orderUpdate = z.object({
  type: z.literal('order_update'),
  orderId: wireId,
  /** Rises with each change to the order, so an older update can be told from a newer one. */
  revision: z.number().int().positive(),
  /** A partly filled order is `open`. */
  status: z.enum(['open', 'filled', 'cancelled', 'rejected']),
  quantity: wirePositive.nullable(),
  limitPrice: wirePositive.nullable(),
  filledQuantity: wireDecimal,
  /** The last amend that took effect. */
  amendId: wireId.nullable(),
  /** Set when cancelled or rejected. */
  reason: reason.nullable(),
  at: wireTime,
});

const fill = z.object({
  type: z.literal('fill'),
  /** Unique within the order. The same fill may be sent more than once. */
  fillId: wireId,
  orderId: wireId,
  quantity: wirePositive,
  /** Per unit: the NAV for a fund, the clean price of one unit of par for a bond. */
  price: wirePositive,
  /** `amount` orders only: the cash that moved, which units cut at four places cannot give. */
  amount: wireDecimal.optional(),
  at: wireTime,
});

/** The request changed nothing, and says nothing of the order's state. */
const requestRefused = z.object({
  type: z.literal('request_refused'),
  request: z.enum(['place', 'cancel', 'amend']),
  orderId: wireId,
  amendId: wireId.optional(),
  reason,
});

export const tradingCommands = [place, cancel, amend] as const;

export const tradingRequests = [
  z.object({
    type: z.literal('order_status'),
    id: wireRequestId,
    orderIds: z.array(wireId).max(MAX_ORDERS_PER_STATUS_REQUEST),
  }),
  /** Every fill at or after `since`, on any order: how fills on finished orders come to light. */
  z.object({
    type: z.literal('fills'),
    id: wireRequestId,
    since: wireTime,
    /** The `nextPage` of the answer before. */
    page: wireId.optional(),
  }),
] as const;

export const tradingAnswers = [
  z.object({
    type: z.literal('order_status_result'),
    replyTo: wireRequestId,
    /** An order unknown, or an amend not applied, at a time past its `sendBy` never will be. */
    at: wireTime,
    /** Each known order with all its fills. */
    orders: z.array(z.object({ update: orderUpdate, fills: z.array(fill) })),
    unknown: z.array(wireId),
  }),
  z.object({
    type: z.literal('fills_result'),
    replyTo: wireRequestId,
    /** After the last page, a safe `since` for the next request. */
    at: wireTime,
    fills: z.array(fill).max(MAX_FILLS_PER_PAGE),
    nextPage: wireId.nullable(),
  }),
] as const;

export const tradingEvents = [orderUpdate, fill, requestRefused] as const;
