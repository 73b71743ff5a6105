import { STREAM_CLOSE } from '@sft/contract';
import { settings } from '@/settings';
import { useConnection } from '@/stores/connection';
import { currentToken, useSession } from '@/stores/session';
import { api } from '../client';
import { checkServer } from '../reachability';
import { applyEvents, catchUp } from './events';
import { clearMarketData, dropUnwatched, greyOldQuotes } from './market-data';
import { pollAccount, pollPrices } from './polling';
import { createStreamSocket } from './socket';
import { onSubscriptionsChange, watchedBooks, watchedQuotes } from './subscriptions';

const POLL_PRICES_MS = 3000;
const POLL_ACCOUNT_MS = 6000;
const KEEP_ALIVE_MS = 60_000;
const CHECK_AGE_MS = 1000;
/** A scrolling list changes what is on screen with every frame. */
const GATHER_SUBSCRIPTIONS_MS = 100;

function isInUse(): boolean {
  const { online, foreground } = useConnection.getState();
  return online && foreground;
}

const shouldPoll = () => isInUse() && !useConnection.getState().streaming;

/** Also renews an expired token, or ends the session, as any request does. */
const keepAlive = () => void api.heartbeat().catch(() => undefined);

function every(intervalMs: number, action: () => unknown): () => void {
  const timer = setInterval(action, intervalMs);
  return () => clearInterval(timer);
}

/** Keeps prices, orders and the session current, by stream or else by polling, until it is stopped. */
export function connectStream(): () => void {
  let gathering: ReturnType<typeof setTimeout> | undefined;

  const socket = createStreamSocket({
    apiUrl: settings.apiUrl,
    onOpen() {
      authenticate();
      subscribe();
    },
    onEvents: applyEvents,
    onDown(code) {
      useConnection.setState({ streaming: false });
      if (!useConnection.getState().foreground) return socket.stop();
      if (code === STREAM_CLOSE.unauthenticated) keepAlive();
      else void checkServer();
    },
  });

  function authenticate() {
    const token = currentToken();
    if (token) socket.send({ type: 'auth', token });
  }

  function subscribe() {
    socket.send({ type: 'subscribe', quotes: watchedQuotes.ids(), books: watchedBooks.ids() });
  }

  function followScreen() {
    gathering = undefined;
    dropUnwatched(watchedBooks.ids());
    subscribe();
    if (shouldPoll()) void pollPrices();
  }

  function disconnect() {
    socket.stop();
    useConnection.setState({ streaming: false });
  }

  const stops = [
    onSubscriptionsChange(() => (gathering ??= setTimeout(followScreen, GATHER_SUBSCRIPTIONS_MS))),
    useSession.subscribe(authenticate),
    useConnection.subscribe((now, before) => {
      if (now.online === before.online && now.foreground === before.foreground) return;
      if (!now.online) return disconnect();
      if (!now.foreground || !currentToken()) return;
      socket.start();
      catchUp();
    }),
    every(POLL_PRICES_MS, () => shouldPoll() && pollPrices()),
    every(POLL_ACCOUNT_MS, () => shouldPoll() && pollAccount()),
    every(KEEP_ALIVE_MS, () => isInUse() && keepAlive()),
    every(CHECK_AGE_MS, greyOldQuotes),
  ];
  if (isInUse()) socket.start();

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(gathering);
    disconnect();
    clearMarketData();
  };
}
