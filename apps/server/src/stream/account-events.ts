import { STREAM_CLOSE } from '@sft/contract';
import { accountChanged, type Auth, sessionEnded } from '../auth';
import type { Foundation } from '../foundation';
import { notificationAdded, type Notifications } from '../notifications';
import { orderChanged, type Orders } from '../orders';
import type { Clients } from './clients';

export interface AccountEventDeps extends Foundation {
  auth: Pick<Auth, 'languagesOf'>;
  notifications: Notifications;
  orders: Pick<Orders, 'read'>;
}

/** Passes what happens to a user's account, on any node, to that user's sockets on this one. */
export function relayAccountEvents(deps: AccountEventDeps, clients: Clients): void {
  const { events, database, auth, notifications, orders } = deps;

  /** Reads only for users who are connected here. If the read fails, they are told to catch up. */
  function relay<Item extends { userId: string }>(tell: (items: Item[]) => Promise<void>) {
    return async (items: Item[]) => {
      const wanted = items.filter(({ userId }) => clients.has(userId));
      if (wanted.length === 0) return;
      await tell(wanted).catch((error: unknown) => {
        const userIds = new Set(wanted.map(({ userId }) => userId));
        clients.tell([...userIds].map((userId) => [userId, { type: 'resync' }]));
        throw error;
      });
    };
  }

  async function languagesOf(items: { userId: string }[]) {
    const languages = await auth.languagesOf(database, new Set(items.map(({ userId }) => userId)));
    return (userId: string) => languages.get(userId) ?? 'th';
  }

  events.subscribe(
    orderChanged,
    relay(async (changed) => {
      const found = await orders.read(
        changed.map(({ id }) => id),
        await languagesOf(changed),
      );
      clients.tell(found.map((order) => [order.userId, { type: 'order_update', order }]));
    }),
  );

  events.subscribe(
    notificationAdded,
    relay(async (added) => {
      const found = await notifications.read(
        added.map(({ id }) => id),
        await languagesOf(added),
      );
      clients.tell(
        found.map((notification) => [notification.userId, { type: 'notification', notification }]),
      );
    }),
  );

  events.subscribe(accountChanged, (userIds) =>
    clients.tell([...new Set(userIds)].map((userId) => [userId, { type: 'account_changed' }])),
  );

  events.subscribe(sessionEnded, (sessionIds) => {
    const ended = new Set(sessionIds);
    for (const { socket, principal } of clients.all()) {
      if (ended.has(principal.sessionId)) socket.close(STREAM_CLOSE.unauthenticated);
    }
  });
}
