import type { Notification, StreamEvent } from '@sft/contract';
import { useConnection } from '@/stores/connection';
import { MONEY_SUBJECTS, refreshSubjects } from '../cache';
import { storeOrder } from '../order-cache';
import { setServerTime } from '../server-clock';
import { storeBook, storeMarket, storeQuotes } from './market-data';

/** A burst of fills causes one refetch. */
const GATHER_MS = 150;

const ACCOUNT_SUBJECTS = [...MONEY_SUBJECTS, 'me', 'kyc'];
const INBOX_SUBJECTS = ['notifications', 'alerts'];
export const LIVE_SUBJECTS = [...ACCOUNT_SUBJECTS, ...INBOX_SUBJECTS];

const notificationListeners = new Set<(notification: Notification) => void>();

export function onNotification(listener: (notification: Notification) => void): () => void {
  notificationListeners.add(listener);
  return () => void notificationListeners.delete(listener);
}

const outdated = new Set<string>();

function refreshSoon(subjects: readonly string[]): void {
  if (outdated.size === 0) setTimeout(refreshOutdated, GATHER_MS);
  subjects.forEach((subject) => outdated.add(subject));
}

function refreshOutdated(): void {
  // A request from the background would keep the session alive. The app catches up on its return.
  if (useConnection.getState().foreground) void refreshSubjects(...outdated);
  outdated.clear();
}

export const catchUp = (): void => refreshSoon(LIVE_SUBJECTS);

function apply(event: StreamEvent): void {
  switch (event.type) {
    case 'ready':
      setServerTime(event.now);
      useConnection.setState({ streaming: true });
      return catchUp();
    case 'heartbeat':
      return setServerTime(event.now);
    case 'book':
      return storeBook(event.book);
    case 'market_state':
      return storeMarket(event.market);
    case 'order_update':
      storeOrder(event.order);
      return refreshSoon(MONEY_SUBJECTS);
    case 'notification':
      notificationListeners.forEach((listener) => listener(event.notification));
      return refreshSoon([...INBOX_SUBJECTS, 'content']);
    case 'account_changed':
      return refreshSoon(ACCOUNT_SUBJECTS);
    case 'resync':
      return catchUp();
  }
}

/** Applies one frame. Its quotes change the store together. */
export function applyEvents(events: readonly StreamEvent[]): void {
  events.forEach(apply);
  storeQuotes(events.flatMap((event) => (event.type === 'quote' ? event.quote : [])));
}
