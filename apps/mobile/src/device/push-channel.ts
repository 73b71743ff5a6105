import type { Notification } from '@sft/contract';
import { useConnection } from '@/stores/connection';
import { isSessionChecked } from '@/stores/session';
import type { PushChannel, PushMessage, Tray } from './interfaces';
import { tray } from './tray';

type Source = (listener: (notification: Notification) => void) => () => void;

/** A tap that wakes the app stays with the system until the session has been checked, or begun anew. */
const watchTapsInForeground: Tray['watchTaps'] = (listener) => {
  let stopWatching: (() => void) | undefined;
  function follow() {
    if (isSessionChecked()) return void (stopWatching ??= tray.watchTaps(listener));
    stopWatching?.();
    stopWatching = undefined;
  }
  follow();
  const unsubscribe = useConnection.subscribe(follow);
  return () => {
    unsubscribe();
    stopWatching?.();
  };
};

/** Push without a vendor: what the running app hears from the backend is raised as a local notification. */
export function createLocalPushChannel(listen: Source, channelName: string): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  const deliver = (message: PushMessage) => handlers.forEach((handler) => handler(message));
  let stops: (() => void)[] = [];

  async function receive(notification: Notification) {
    const shown = await tray.show(notification).catch(() => false);
    deliver({ kind: 'received', notification, shown });
  }

  return {
    register() {
      stops = [
        listen((notification) => void receive(notification)),
        watchTapsInForeground((tap) => deliver({ kind: 'opened', ...tap })),
      ];
      return tray.prepare(channelName);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    unregister() {
      stops.splice(0).forEach((stop) => stop());
      return Promise.resolve();
    },
  };
}
