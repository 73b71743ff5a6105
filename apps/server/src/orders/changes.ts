import { isFinal, type AssetClass } from '@sft/domain';
import type { Tx } from '../database';
import { defineTopic } from '../events';
import type { Books } from '../ledger';
import { heldAccountOf } from './accounts';
import type { OrdersDeps } from './deps';
import { noticeOf } from './notice';
import { postTrade } from './posting';
import type { FillRow, HistoryEntry, OrderRow } from './schema';
import type { Step } from './step';
import { write, type OutboxRow } from './store';

export const orderChanged = defineTopic<{ userId: string; id: string }>('order');
export const commandsQueued = defineTopic<AssetClass>('outbox');

interface Changed {
  order: OrderRow;
  history: HistoryEntry[];
  hasTraded: boolean;
}

/** Carries out steps inside one `ledger.transact`. It is the only writer of orders and fills. */
export function openChanges(deps: OrdersDeps, books: Books, tx: Tx) {
  const { catalog, events, notifications } = deps;
  const changed = new Map<string, Changed>();
  const fills: FillRow[] = [];
  const commands = new Map<string, OutboxRow>();

  function post({ order, moves }: Step) {
    for (const move of moves) {
      if (move.kind === 'trade') {
        const fill = postTrade(deps, books, order, move);
        order.settlesOn = fill.settlesOn;
        fills.push(fill);
      } else {
        books[move.kind](heldAccountOf(order), move.amount, { kind: 'order', id: order.id });
      }
    }
  }

  /** One for each order that traded or ended, however many steps that took. */
  function notices() {
    return [...changed.values()].flatMap(({ order, history, hasTraded }) => {
      const hasEnded = isFinal(order.status) && history.some(({ kind }) => kind === order.status);
      if (!hasEnded && !hasTraded) return [];
      return noticeOf(order, catalog.require(order.instrumentId).symbol, hasEnded);
    });
  }

  return {
    /** Moves the money at once, so that the next decision sees it. The accounts must be loaded. */
    take(step: Step): OrderRow {
      const { order } = step;
      const before = changed.get(order.id);
      // Steps decided in a row are copies made before the earlier ones were posted.
      order.settlesOn = before?.order.settlesOn ?? order.settlesOn;
      post(step);
      changed.set(order.id, {
        order,
        history: before ? [...before.history, ...step.history] : step.history,
        hasTraded: before?.hasTraded || step.moves.some((move) => move.kind === 'trade'),
      });
      for (const command of step.commands) {
        const row = {
          assetClass: order.assetClass,
          orderId: order.id,
          kind: command.type,
          command,
        };
        commands.set(order.id + command.type, row);
      }
      return order;
    },

    async save() {
      if (changed.size === 0) return;
      const orders = [...changed.values()].map(({ order, history }) => ({ history, ...order }));
      const outbox = [...commands.values()];
      write(tx, { orders, fills, outbox });
      await notifications.add(tx, notices());
      events.publish(tx, commandsQueued, [...new Set(outbox.map((row) => row.assetClass))]);
      events.publish(
        tx,
        orderChanged,
        orders.map(({ userId, id }) => ({ userId, id })),
      );
    },
  };
}
