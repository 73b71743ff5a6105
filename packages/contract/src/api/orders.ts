import { ORDER_STATUSES } from '@sft/domain';
import { z } from 'zod';
import { defineRoute } from '../route';
import {
  assetClassSchema,
  cashCurrencySchema,
  confirmationSchema,
  dateSchema,
  decimalSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
} from '../values';

/** A number as typed. The server reads it with the ticket's own parser. */
const typedNumber = z.union([z.string().max(64), z.number().transform(String)]);

const sideSchema = z.enum(['buy', 'sell']);
const typeSchema = z.enum(['market', 'limit', 'ato', 'atc', 'amount']);
const reasonSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});

export const orderSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Set when a plan placed it. Such an order cannot be cancelled or amended by hand. */
  planId: idSchema.nullable(),
  instrumentId: z.string(),
  symbol: z.string(),
  name: z.string(),
  nameTh: z.string().nullable(),
  assetClass: assetClassSchema,
  /** Of `limitPrice`, `avgPrice` and `amount`. */
  currency: z.enum(['THB', 'USD', 'HKD']),
  /** Of `fee`, `held`, `spent`, `released` and `proceeds`. */
  cashCurrency: cashCurrencySchema,
  side: sideSchema,
  type: typeSchema,
  quantity: decimalSchema.nullable(),
  amount: decimalSchema.nullable(),
  limitPrice: decimalSchema.nullable(),
  /** While the order is live, the fee if all of it fills; afterwards, the fee charged. */
  fee: decimalSchema,
  /** THB for one unit of `cashCurrency` when the order was placed. Null for THB. */
  fxRate: decimalSchema.nullable(),
  status: z.enum(ORDER_STATUSES),
  filledQty: decimalSchema,
  avgPrice: decimalSchema.nullable(),
  /** Why it was cancelled or rejected: a code of the refusal catalog. */
  reason: reasonSchema.nullable(),
  /** A rejected order's `reason`, in the user's language. */
  rejectReason: z.string().nullable(),
  /** Waiting for the next session, until `sendAt`. */
  queued: z.boolean(),
  sendAt: instantSchema.nullable(),
  /** On its way to the platform, and not yet answered. */
  pending: z.boolean(),
  cancelRequested: z.boolean(),
  /** A change that the platform has not yet answered. */
  pendingAmend: z.object({ quantity: decimalSchema, limitPrice: decimalSchema }).nullable(),
  /** Cash that a buy holds now. */
  held: decimalSchema,
  /** Cash that a buy has paid, with its fee. */
  spent: decimalSchema,
  /** Cash that a buy once held and has given back. */
  released: decimalSchema,
  /** Shares or units that a sale holds now. */
  heldQty: decimalSchema,
  /** Cash that a sale has raised, less its fee. */
  proceeds: decimalSchema,
  /** Funds: the day whose NAV prices the order. */
  navDate: dateSchema.nullable(),
  /** When the latest fill settles. */
  settlementDate: dateSchema.nullable(),
  /** Rises with every change. Keep the copy with the higher one. */
  version: z.number().int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const ORDER_EVENT_KINDS = [
  'placed',
  'queued',
  'sent',
  'accepted',
  'fill',
  'amend_requested',
  'amended',
  'amend_refused',
  'cancel_requested',
  'cancel_refused',
  'filled',
  'cancelled',
  'rejected',
] as const;

export const orderEventSchema = z.object({
  kind: z.enum(ORDER_EVENT_KINDS),
  at: instantSchema,
  /** Of a fill, or the new total of an amend. */
  quantity: decimalSchema.optional(),
  price: decimalSchema.optional(),
  /** A fill's part of the fee, and the cash that it moved with that fee. */
  fee: decimalSchema.optional(),
  cash: decimalSchema.optional(),
  settlementDate: dateSchema.optional(),
  reason: reasonSchema.optional(),
});

export const placeOrderSchema = z.object({
  instrumentId: z.string().max(64),
  side: sideSchema,
  type: typeSchema,
  /** Shares, coins, or a bond's units of par. */
  quantity: typedNumber.nullish(),
  /** Funds: the cash to invest or to raise. */
  amount: typedNumber.nullish(),
  /** Bonds: the face value, in place of `quantity`. */
  faceValue: typedNumber.nullish(),
  /** Sells every free share or unit, in place of `quantity` or `amount`. */
  sellAll: z.boolean().optional(),
  limitPrice: typedNumber.nullish(),
  /** The "I understand" for an instrument above the user's risk level. */
  acceptRisk: z.boolean().optional(),
  confirmation: confirmationSchema,
});

export const amendOrderSchema = z.object({
  /** The new total, including what has filled. Unchanged when left out. */
  quantity: typedNumber.nullish(),
  limitPrice: typedNumber.nullish(),
  confirmation: confirmationSchema,
});

export const orderFilterSchema = z.object({
  state: z.enum(['open', 'past']).optional(),
  side: sideSchema.optional(),
  class: assetClassSchema.optional(),
  instrumentId: z.string().max(64).optional(),
  planId: idSchema.optional(),
  /** Only orders that hold cash in this currency. */
  holding: cashCurrencySchema.optional(),
});

export type Order = z.infer<typeof orderSchema>;
export type OrderEvent = z.infer<typeof orderEventSchema>;
export type OrderFilter = z.infer<typeof orderFilterSchema>;
export type PlaceOrderBody = z.input<typeof placeOrderSchema>;
export type AmendOrderBody = z.input<typeof amendOrderSchema>;

export const ordersRoutes = {
  placeOrder: defineRoute({
    method: 'POST',
    path: '/orders',
    access: 'investor',
    summary: 'Place an order and hold its cash or shares',
    idempotent: true,
    body: placeOrderSchema,
    response: orderSchema,
  }),
  listOrders: defineRoute({
    method: 'GET',
    path: '/orders',
    access: 'investor',
    summary: 'Orders, newest first',
    query: pageQuerySchema.extend({ ...orderFilterSchema.shape, cursor: idSchema.optional() }),
    response: pageOf(orderSchema),
  }),
  getOrder: defineRoute({
    method: 'GET',
    path: '/orders/:id',
    access: 'investor',
    summary: 'One order',
    params: idParamsSchema,
    response: orderSchema,
  }),
  getOrderTimeline: defineRoute({
    method: 'GET',
    path: '/orders/:id/timeline',
    access: 'investor',
    summary: 'Every event and fill of an order, oldest first',
    params: idParamsSchema,
    response: z.object({ items: z.array(orderEventSchema) }),
  }),
  cancelOrder: defineRoute({
    method: 'POST',
    path: '/orders/:id/cancel',
    access: 'investor',
    summary: 'Ask to cancel. Safe to repeat; 409 `order_finished` once filled or rejected',
    params: idParamsSchema,
    response: orderSchema,
  }),
  cancelAllOrders: defineRoute({
    method: 'POST',
    path: '/orders/cancel-all',
    access: 'investor',
    summary: "Ask to cancel every live order that matches, except plans' orders",
    body: orderFilterSchema.pick({ side: true, class: true, instrumentId: true, holding: true }),
    response: z.object({ items: z.array(orderSchema) }),
  }),
  amendOrder: defineRoute({
    method: 'POST',
    path: '/orders/:id/amend',
    access: 'investor',
    summary: 'Change the price or total quantity of a limit order. Safe to repeat',
    params: idParamsSchema,
    body: amendOrderSchema,
    response: orderSchema,
  }),
};
