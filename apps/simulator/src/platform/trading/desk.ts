import {
  MAX_FILLS_PER_PAGE,
  type PlatformCommand,
  type PlatformMessage,
  type PlatformReason,
} from '@sft/contract/protocols';
import { dec } from '@sft/domain';
import type { Board } from '../market/board';
import type { PlatformOrder } from './order';
import { checkOrder } from './order-checks';

export type TradingEvent = PlatformMessage<'order_update' | 'fill' | 'request_refused'>;
type Fill = PlatformMessage<'fill'>;

/** Whatever makes orders trade. The desk tells it which ones are working. */
export interface OrderListener {
  entered(order: PlatformOrder): void;
  amended(order: PlatformOrder, keepsPlace: boolean): void;
  ended(order: PlatformOrder): void;
}

interface DeskOptions {
  board: Board;
  now(): number;
  saved: Iterable<PlatformOrder>;
  save(order: PlatformOrder, fill?: Fill): void;
  emit(event: TradingEvent): void;
  listener(): OrderListener;
}

export type Desk = ReturnType<typeof createDesk>;

/** Keeps every order that a venue has seen, and is the only thing that changes one. */
export function createDesk({ board, now, saved, save, emit, listener }: DeskOptions) {
  const orders = new Map([...saved].map((order) => [order.place.orderId, order]));
  const working = new Set([...orders.values()].filter(({ update }) => update.status === 'open'));
  const fillsByTime = [...orders.values()]
    .flatMap(({ fills }) => fills)
    .sort((a, b) => a.at - b.at);

  function revise(order: PlatformOrder, change: Partial<PlatformOrder['update']>, fill?: Fill) {
    order.update = { ...order.update, ...change, revision: order.update.revision + 1, at: now() };
    save(order, fill);
    if (fill) emit(fill);
    emit(order.update);
    if (order.update.status !== 'open' && working.delete(order)) listener().ended(order);
  }

  function refuse(command: PlatformCommand, reason: PlatformReason) {
    const amendId = command.type === 'amend' ? command.amendId : undefined;
    emit({
      type: 'request_refused',
      request: command.type,
      orderId: command.orderId,
      amendId,
      reason,
    });
  }

  function place(command: PlatformMessage<'place'>, objection: PlatformReason | null) {
    if (orders.has(command.orderId)) return refuse(command, 'duplicate_order');
    const reason = objection ?? checkOrder(board, command);
    const order: PlatformOrder = {
      place: command,
      update: {
        type: 'order_update',
        orderId: command.orderId,
        revision: 1,
        status: reason ? 'rejected' : 'open',
        quantity: command.quantity ?? null,
        limitPrice: command.limitPrice ?? null,
        filledQuantity: '0',
        amendId: null,
        reason,
        at: now(),
      },
      fills: [],
      expiresAt: board.kind.expiresAtClose ? board.today().closesAt : null,
    };
    orders.set(command.orderId, order);
    save(order);
    emit(order.update);
    if (reason) return;
    working.add(order);
    listener().entered(order);
  }

  function cancel(order: PlatformOrder, reason: string) {
    if (working.has(order)) revise(order, { status: 'cancelled', reason });
    else emit(order.update);
  }

  function checkAmend(order: PlatformOrder, { quantity, limitPrice }: PlatformMessage<'amend'>) {
    if (!working.has(order)) return 'order_finished';
    if (order.place.orderType !== 'limit') return 'invalid_order';
    if (dec(quantity).lte(order.update.filledQuantity)) return 'below_filled';
    return checkOrder(board, { ...order.place, quantity, limitPrice });
  }

  function amend(order: PlatformOrder, command: PlatformMessage<'amend'>) {
    const reason = checkAmend(order, command);
    if (reason) return refuse(command, reason);
    const { amendId, quantity, limitPrice } = command;
    const before = order.update;
    const keepsPlace =
      dec(limitPrice).eq(before.limitPrice ?? '0') && dec(quantity).lte(before.quantity ?? '0');
    revise(order, { amendId, quantity, limitPrice });
    listener().amended(order, keepsPlace);
  }

  return {
    orders,
    working,
    cancel,

    /** `objection` turns the command down whatever its merits. */
    handle(command: PlatformCommand, arrivedAt: number, objection: PlatformReason | null) {
      const late = command.type !== 'cancel' && arrivedAt > command.sendBy;
      const reason = late ? 'late' : objection;
      if (command.type === 'place') return place(command, reason);
      const order = orders.get(command.orderId);
      if (!order) refuse(command, 'unknown_order');
      else if (command.type === 'amend' && command.amendId === order.update.amendId)
        emit(order.update);
      else if (reason) refuse(command, reason);
      else if (command.type === 'amend') amend(order, command);
      else cancel(order, 'requested');
    },

    /** Takes any fill, as a script may overfill an order or fill a finished one. */
    fill(order: PlatformOrder, terms: Pick<Fill, 'quantity' | 'price' | 'amount'>, id?: string) {
      const { orderId, orderType } = order.place;
      const fillId = id ?? `${orderId.slice(-48)}-${order.fills.length + 1}`;
      const repeated = order.fills.find((fill) => fill.fillId === fillId);
      if (repeated) return emit(repeated);

      const fill: Fill = { type: 'fill', fillId, orderId, ...terms, at: now() };
      order.fills.push(fill);
      fillsByTime.push(fill);
      const filled = dec(order.update.filledQuantity).plus(fill.quantity);
      const complete = orderType === 'amount' || filled.gte(order.update.quantity ?? '0');
      const status = complete && working.has(order) ? 'filled' : order.update.status;
      revise(order, { status, filledQuantity: filled.toString() }, fill);
    },

    expire() {
      for (const order of working) {
        if (order.expiresAt !== null && order.expiresAt <= now()) cancel(order, 'expired');
      }
    },

    status(orderIds: string[]) {
      const known = orderIds.flatMap((id) => orders.get(id) ?? []);
      return {
        at: now(),
        orders: known.map(({ update, fills }) => ({ update, fills })),
        unknown: orderIds.filter((id) => !orders.has(id)),
      };
    },

    fillsSince(since: number, page?: string) {
      const from = Number(page) || fillsByTime.findLastIndex((fill) => fill.at < since) + 1;
      const to = from + MAX_FILLS_PER_PAGE;
      const nextPage = to < fillsByTime.length ? String(to) : null;
      return { at: now(), fills: fillsByTime.slice(from, to), nextPage };
    },
  };
}
