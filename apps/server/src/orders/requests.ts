// What an investor's own requests make of an order. The rules have been checked by now.
import type { Instrument } from '@sft/contract';
import {
  dec,
  type Amendment,
  type Decimal,
  type OrderDraft,
  type OrderEstimate,
} from '@sft/domain';
import { REASONS } from './reasons';
import type { OrderRow, Reason } from './schema';
import { beginStep, cancelAtVenue, finish, record, setHold, type Step } from './step';

/** Long enough for the venue lease to move to another node. */
export const SEND_WITHIN_MS = 30_000;

const termsOf = ({ terms, fee, fxRate, navDate }: OrderEstimate) => ({
  quantity: terms.quantity?.toFixed() ?? null,
  amount: terms.amount?.toFixed() ?? null,
  holdPrice: terms.holdPrice?.toFixed() ?? null,
  feeRate: terms.feeRate.toFixed(),
  payRate: terms.payRate.toFixed(),
  accruedPerUnit: terms.accruedPerUnit.toFixed(),
  estimatedFee: fee.toFixed(),
  fxRate: fxRate?.toFixed() ?? null,
  navDate,
});

function queueOrSend(step: Step, instrument: Instrument, estimate: OrderEstimate) {
  const { order } = step;
  setHold(step, estimate.hold);
  order.sendAt = estimate.queuedUntil;
  if (order.sendAt) return;
  order.sendBy = new Date(order.updatedAt.getTime() + SEND_WITHIN_MS);
  step.commands.push({
    type: 'place',
    orderId: order.id,
    account: order.userId,
    symbol: instrument.symbol,
    side: order.side,
    orderType: order.type,
    quantity: order.quantity ?? undefined,
    amount: order.amount ?? undefined,
    limitPrice: order.limitPrice ?? estimate.protectionPrice?.toFixed(),
    navDate: order.navDate ?? undefined,
    sendBy: order.sendBy.getTime(),
  });
}

export interface NewOrder {
  id: string;
  userId: string;
  book: string;
  instrument: Instrument;
  draft: OrderDraft;
  estimate: OrderEstimate;
}

export function place(
  { id, userId, book, instrument, draft, estimate }: NewOrder,
  now: Date,
): Step {
  const order: OrderRow = {
    id,
    userId,
    book,
    instrumentId: instrument.id,
    assetClass: instrument.assetClass,
    currency: instrument.currency,
    side: draft.side,
    type: draft.type,
    limitPrice: draft.limitPrice ? dec(draft.limitPrice).toFixed() : null,
    filledQty: '0',
    filledValue: '0',
    status: 'submitted',
    reason: null,
    held: '0',
    released: '0',
    settlesOn: null,
    sendAt: null,
    sendBy: null,
    cancelRequested: false,
    amend: null,
    revision: 0,
    report: null,
    version: 1,
    createdAt: now,
    updatedAt: now,
    closedAt: null,
    ...termsOf(estimate),
  };
  const step: Step = { order, moves: [], history: [], commands: [] };
  queueOrSend(step, instrument, estimate);
  if (order.sendAt) record(step, { kind: 'queued' });
  return step;
}

/** Its session passed while no node was running, or was called off. */
export const requeue = (order: OrderRow, sendAt: Date, now: Date): Step =>
  beginStep({ ...order, sendAt }, now);

/** A queued order goes out on today's terms. */
export function leaveQueue(
  order: OrderRow,
  instrument: Instrument,
  estimate: OrderEstimate,
  now: Date,
): Step {
  const step = beginStep({ ...order, ...termsOf(estimate) }, now);
  queueOrSend(step, instrument, estimate);
  record(step, { kind: 'sent' });
  return step;
}

/** Ends an order on our own word, which is safe only when the venue does not have it. */
export function close(order: OrderRow, how: 'cancel' | 'reject', reason: Reason, now: Date): Step {
  const step = beginStep(order, now);
  finish(step, how, reason);
  return step;
}

export function requestCancel(order: OrderRow, neverLeft: boolean, now: Date): Step {
  if (neverLeft) return close(order, 'cancel', REASONS.requested, now);
  const step = beginStep(order, now);
  record(step, { kind: 'cancel_requested' });
  return cancelAtVenue(step);
}

export function requestAmend(order: OrderRow, wanted: Amendment, hold: Decimal, now: Date): Step {
  const step = beginStep(order, now);
  const amend = {
    type: 'amend' as const,
    orderId: order.id,
    amendId: `${order.id}.${step.order.version}`,
    quantity: dec(wanted.quantity).toFixed(),
    limitPrice: dec(wanted.limitPrice).toFixed(),
    sendBy: now.getTime() + SEND_WITHIN_MS,
  };
  step.order.amend = { ...amend, filledBefore: order.filledQty };
  step.commands.push(amend);
  record(step, { kind: 'amend_requested', quantity: amend.quantity, price: amend.limitPrice });
  setHold(step, hold);
  return step;
}
