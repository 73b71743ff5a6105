import { z } from 'zod';
import type { Board } from './market/board';
import { quantityWorth } from './market/instrument';
import { ScriptError } from './script-error';
import type { Sessions } from './sessions';
import type { Desk, TradingEvent } from './trading/desk';
import { cashFor } from './trading/fund-terms';
import type { createMisbehaviour } from './trading/misbehaviour';
import type { PlatformOrder } from './trading/order';

const positive = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,18}(\.\d{1,18})?$/, 'Expected a decimal above zero');

export const quoteControl = z.object({
  symbol: z.string(),
  price: positive,
  /** Moves the ceiling and floor. */
  previousClose: positive.optional(),
});

export const fillControl = z.object({
  orderId: z.string(),
  quantity: positive,
  price: positive,
  /** The same id again sends the same fill again. */
  fillId: z.string().min(1).max(64).optional(),
  /** Which of the two messages are lost on the way. The fill happens all the same. */
  lose: z.array(z.enum(['fill', 'order_update'])).optional(),
});

/** A cancel that nobody asked for. */
export const cancelControl = z.object({ orderId: z.string(), reason: z.string().optional() });

/** H, SP and P halt the stock. An empty list lifts all signs. */
export const signsControl = z.object({
  symbol: z.string(),
  signs: z.array(z.string().max(8)).max(16),
});

interface ControlParts {
  board: Board;
  desk: Desk;
  sessions: Sessions;
  misbehaviour: ReturnType<typeof createMisbehaviour>;
  act(action: () => void): void;
}

/** What a script can make one venue do, and what it can ask of it. */
export function createControls({ board, desk, sessions, misbehaviour, act }: ControlParts) {
  function instrumentOf(symbol: string) {
    const instrument = board.instruments.get(symbol);
    if (!instrument) throw new ScriptError('unknown_symbol', symbol);
    return instrument;
  }

  function orderOf(orderId: string) {
    const order = desk.orders.get(orderId);
    if (!order) throw new ScriptError('unknown_order', orderId);
    return order;
  }

  return {
    quoteOf: (symbol: string): { price: string; previousClose: string } | undefined =>
      board.instruments.get(symbol),
    order: (orderId: string): Readonly<PlatformOrder> | undefined => desk.orders.get(orderId),
    /** The platform's own books, in order of arrival. */
    orders: (): Readonly<PlatformOrder>[] => [...desk.orders.values()],

    quote: ({ symbol, price, previousClose }: z.infer<typeof quoteControl>) =>
      act(() => {
        const instrument = instrumentOf(symbol);
        if (previousClose) board.scriptPreviousClose(instrument, previousClose);
        const side = Number(price) < Number(instrument.price) ? 'sell' : 'buy';
        const quantity = quantityWorth(instrument, board.kind.orderValue / 10).toString();
        board.print(instrument, price, quantity, side);
      }),

    fill: ({ orderId, quantity, price, fillId, lose = [] }: z.infer<typeof fillControl>) =>
      act(() => {
        const order = orderOf(orderId);
        const byAmount = order.place.orderType === 'amount';
        const amount = byAmount ? cashFor(order.place, quantity, price) : undefined;
        const isLost = (event: TradingEvent) => lose.some((type) => type === event.type);
        misbehaviour.losing(isLost, () => desk.fill(order, { quantity, price, amount }, fillId));
      }),

    cancel: ({ orderId, reason = 'by_platform' }: z.infer<typeof cancelControl>) =>
      act(() => desk.cancel(orderOf(orderId), reason)),

    setSigns: ({ symbol, signs }: z.infer<typeof signsControl>) =>
      act(() => board.setSigns(instrumentOf(symbol), signs)),

    /** Sends anything at all to every session, valid or not, and changes nothing here. */
    emit: (...messages: unknown[]) =>
      act(() => {
        for (const message of messages) sessions.sendWhere(() => true, message);
      }),
  };
}
