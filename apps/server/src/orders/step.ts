import type { OrderEvent } from '@sft/contract';
import type { PlatformCommand, PlatformMessage } from '@sft/contract/protocols';
import {
  dec,
  isLive,
  minOf,
  nextStatus,
  remainingHold,
  ZERO,
  type Decimal,
  type TradeAmounts,
} from '@sft/domain';
import type { HistoryEntry, OrderRow, Reason } from './schema';

export interface TradeMove {
  kind: 'trade';
  fill: PlatformMessage<'fill'>;
  /** In the paying currency. */
  amounts: TradeAmounts;
  /** In the instrument's currency. */
  value: Decimal;
  /** How much of the order's hold it uses up. */
  fromHeld: Decimal;
  version: number;
}

/** Holds and releases are of cash for a buy, and of units for a sale. */
export type Move = { kind: 'hold' | 'release'; amount: Decimal } | TradeMove;

/** One decision about one order, as plain data: what it becomes, and all that follows from that. */
export interface Step {
  order: OrderRow;
  moves: Move[];
  history: HistoryEntry[];
  commands: PlatformCommand[];
}

/** The functions that take a step change it in place. It has its own copy of the order. */
export const beginStep = (order: OrderRow, now: Date): Step => ({
  order: { ...order, version: order.version + 1, updatedAt: now },
  moves: [],
  history: [],
  commands: [],
});

export function record({ order, history }: Step, event: Omit<OrderEvent, 'at'>) {
  history.push({ ...event, at: order.updatedAt.toISOString(), version: order.version });
}

export function holdNeededBy(order: OrderRow): Decimal {
  return isLive(order.status) ? remainingHold(order, order, order.amend) : ZERO;
}

/** The caller has checked that any rise is available. */
export function setHold({ order, moves }: Step, held: Decimal) {
  const rise = held.minus(order.held);
  order.held = held.toFixed();
  if (rise.gt(ZERO)) moves.push({ kind: 'hold', amount: rise });
  if (rise.gte(ZERO)) return;
  moves.push({ kind: 'release', amount: rise.neg() });
  order.released = dec(order.released).minus(rise).toFixed();
}

export function releaseSpareHold(step: Step) {
  setHold(step, minOf(dec(step.order.held), holdNeededBy(step.order)));
}

/** The cancel stays wanted, and reconciling repeats it, until the venue has answered. */
export function cancelAtVenue(step: Step): Step {
  step.order.cancelRequested = true;
  step.commands.push({ type: 'cancel', orderId: step.order.id });
  return step;
}

export function finish(step: Step, event: 'fill_all' | 'cancel' | 'reject', reason?: Reason) {
  const { order } = step;
  const status = nextStatus(order.status, event);
  order.status = status;
  order.reason = reason ? { code: reason.code, params: reason.params } : null;
  order.closedAt = order.updatedAt;
  order.cancelRequested = false;
  order.sendAt = order.amend = order.report = null;
  const kind = status === 'filled' || status === 'rejected' ? status : 'cancelled';
  record(step, { kind, reason: order.reason ?? undefined });
  setHold(step, ZERO);
}
