import type { PlatformMessage } from '@sft/contract/protocols';
import {
  applyFill,
  cumulativeAmounts,
  dec,
  isLive,
  maxOf,
  minOf,
  nextStatus,
  roundMoney,
  ZERO,
} from '@sft/domain';
import { REASONS, reasonFromVenue } from './reasons';
import type { OrderRow, Reason, Report } from './schema';
import {
  beginStep,
  cancelAtVenue,
  finish,
  holdNeededBy,
  record,
  releaseSpareHold,
  type Step,
} from './step';

/** Something learnt about an order from its venue, or from failing to reach it. */
export type News =
  | PlatformMessage<'order_update' | 'fill' | 'request_refused'>
  /** The venue was asked at its time `at`. If it knew the order, its fills and report came first. */
  | { type: 'checked'; orderId: string; known: boolean; amendId?: string | null; at: number }
  /** The command provably never left. */
  | { type: 'never_sent'; orderId: string; amendId?: string };

/** These refusals of a cancel say only that other news is on its way. */
const CANCEL_STILL_WANTED = new Set(['unknown_order', 'order_finished']);

function acknowledge(step: Step) {
  if (step.order.status !== 'submitted') return;
  step.order.status = nextStatus(step.order.status, 'acknowledge');
  record(step, { kind: 'accepted' });
}

/** While an amend is unanswered either quantity may be the true one, so only the larger is sure. */
function isComplete({ amount, filledValue, filledQty, quantity, amend }: OrderRow): boolean {
  if (amount && dec(filledValue).gte(amount)) return true;
  return quantity !== null && maxOf(dec(quantity), dec(amend?.quantity ?? ZERO)).lte(filledQty);
}

function adoptAmend(step: Step) {
  const { order } = step;
  if (!order.amend) return;
  const { quantity, limitPrice } = order.amend;
  const unfilled = maxOf(dec(quantity).minus(order.filledQty), ZERO);
  const filledValue = unfilled.times(limitPrice).plus(order.filledValue);
  order.estimatedFee = cumulativeAmounts(order, { filledQty: quantity, filledValue }).fee.toFixed();
  order.quantity = quantity;
  order.limitPrice = limitPrice;
  if (order.side === 'buy') order.holdPrice = limitPrice;
  order.amend = null;
  record(step, { kind: 'amended', quantity, price: limitPrice });
  releaseSpareHold(step);
}

/**
 * A report counts shares and names no fill, so a fill at the new, lower price can stand in for a
 * lost one at the old. Only a status request, which lists every fill, settles that.
 */
function mayHideDearerFill({ amend, holdPrice }: OrderRow, report: Report): boolean {
  if (!amend || !holdPrice || report.status !== 'open' || report.amendId !== amend.amendId)
    return false;
  return dec(amend.limitPrice).lt(holdPrice) && dec(report.filledQuantity).gt(amend.filledBefore);
}

/** A report frees money, so it waits until every fill that it counts has taken its share. */
function heedReport(step: Step) {
  const { order } = step;
  const { report } = order;
  if (!report || dec(order.filledQty).lt(report.filledQuantity)) return;
  if (mayHideDearerFill(order, report)) return;
  order.report = null;
  if (report.amendId === order.amend?.amendId) adoptAmend(step);
  if (report.status === 'filled') finish(step, 'fill_all');
  if (report.status === 'cancelled') finish(step, 'cancel', reasonFromVenue(report.reason));
  if (report.status === 'rejected') finish(step, 'reject', reasonFromVenue(report.reason));
}

function onReport(step: Step, report: Report): Step | null {
  const { order } = step;
  if (report.revision <= order.revision) return null;
  order.revision = report.revision;
  if (report.status !== 'rejected') acknowledge(step);
  order.report = report;
  heedReport(step);
  return step;
}

/** A trade has happened whatever we believed of the order, so a fill is never turned away. */
function onFill(step: Step, fill: PlatformMessage<'fill'>): Step {
  const { order } = step;
  const { filledQty, filledValue, moved } = applyFill(order, order, {
    ...fill,
    amount: order.type === 'amount' ? fill.amount : null,
  });
  const value = roundMoney(filledValue).minus(roundMoney(order.filledValue));
  acknowledge(step);
  // The fill takes a version of its own, after the acknowledgement that it implies.
  order.version += 1;
  order.filledQty = filledQty.toFixed();
  order.filledValue = filledValue.toFixed();
  order.status = nextStatus(order.status, 'fill_part');

  const spare = maxOf(dec(order.held).minus(holdNeededBy(order)), ZERO);
  const fromHeld = minOf(spare, order.side === 'buy' ? moved.total : dec(fill.quantity));
  order.held = dec(order.held).minus(fromHeld).toFixed();
  step.moves.push({ kind: 'trade', fill, amounts: moved, value, fromHeld, version: order.version });
  releaseSpareHold(step);
  heedReport(step);
  return step;
}

function dropAmend(step: Step, amendId: string | undefined, reason: Reason): Step | null {
  const { amend, report } = step.order;
  if (!amend || amend.amendId !== amendId || report?.amendId === amendId) return null;
  step.order.amend = null;
  record(step, {
    kind: 'amend_refused',
    quantity: amend.quantity,
    price: amend.limitPrice,
    reason,
  });
  releaseSpareHold(step);
  return step;
}

function onRefusal(step: Step, refusal: PlatformMessage<'request_refused'>): Step | null {
  const reason = reasonFromVenue(refusal.reason);
  if (refusal.request === 'amend') return dropAmend(step, refusal.amendId, reason);
  if (refusal.request === 'place' || CANCEL_STILL_WANTED.has(refusal.reason)) return null;
  if (!step.order.cancelRequested) return null;
  step.order.cancelRequested = false;
  record(step, { kind: 'cancel_refused', reason });
  return step;
}

/** Until its send-by time an order may still be on its way. After it, the venue refuses it. */
const neverArrives = ({ sendBy }: OrderRow, { known, at }: { known: boolean; at: number }) =>
  !known && sendBy !== null && at > sendBy.getTime();

function giveUp(step: Step, reason: Reason): Step | null {
  if (step.order.status !== 'submitted') return null;
  finish(step, 'reject', reason);
  return step;
}

function endRecall(step: Step): Step | null {
  if (!step.order.cancelRequested) return null;
  step.order.cancelRequested = false;
  return step;
}

/** All that is left to learn of an order that has ended: late fills, and whether it still trades. */
function decideAfterEnd(step: Step, news: News): Step | null {
  const { order } = step;
  if (news.type === 'fill') return onFill(step, news);
  if (news.type === 'checked') return neverArrives(order, news) ? endRecall(step) : null;
  if (news.type !== 'order_update') return null;
  if (news.status !== 'open') return endRecall(step);
  if (news.revision <= order.revision || order.status === 'filled') return null;
  order.revision = news.revision;
  // We gave the order up and released its hold, so it must not go on trading.
  return cancelAtVenue(step);
}

function decide(step: Step, news: News): Step | null {
  if (!isLive(step.order.status)) return decideAfterEnd(step, news);
  const { amend } = step.order;
  switch (news.type) {
    case 'fill':
      return onFill(step, news);
    case 'order_update':
      return onReport(step, news);
    case 'request_refused':
      return onRefusal(step, news);
    case 'never_sent':
      return news.amendId
        ? dropAmend(step, news.amendId, REASONS.unreachable)
        : giveUp(step, REASONS.unreachable);
    case 'checked':
      if (!news.known) {
        return neverArrives(step.order, news) ? giveUp(step, REASONS.notReceived) : null;
      }
      if (amend && news.amendId === amend.amendId) {
        adoptAmend(step);
        heedReport(step);
        return step;
      }
      return amend && news.at > amend.sendBy
        ? dropAmend(step, amend.amendId, REASONS.notReceived)
        : null;
  }
}

/** What the news makes of the order; null when nothing. The caller leaves out repeated fills. */
export function applyNews(order: OrderRow, news: News, now: Date): Step | null {
  const step = decide(beginStep(order, now), news);
  if (!step || !isLive(step.order.status) || !isComplete(step.order)) return step;
  // Fills beyond the old quantity show that the venue took the amend.
  if (dec(step.order.filledQty).gt(step.order.quantity ?? ZERO)) adoptAmend(step);
  finish(step, 'fill_all');
  return step;
}
