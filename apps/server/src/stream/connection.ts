import {
  MAX_STREAM_BOOKS,
  MAX_STREAM_QUOTES,
  STREAM_CLOSE,
  type StreamEvent,
  streamRequestSchema,
} from '@sft/contract';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { InvestorPrincipal } from '../http';
import type { Client, Clients } from './clients';
import type { MarketData, Subscription } from './market-data';
import { encode, type Outlet } from './outlet';

export const MAX_MESSAGES_PER_BEAT = 300;
export const MAX_CONNECTIONS_PER_USER = 10;
const SIGN_IN_WITHIN_MS = 10_000;
/** The WebSocket standard's code for "try again later". */
export const TRY_AGAIN_LATER = 1013;

export interface ConnectionDeps {
  clients: Clients;
  marketData: MarketData;
  authenticate(token: string): Promise<InvestorPrincipal | null>;
  greeting(): StreamEvent[];
}

export type Connection = ReturnType<typeof openConnection>;

function readRequest(text: string) {
  try {
    return streamRequestSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One socket's conversation, from its first message to its close. */
export function openConnection(socket: WebSocket, send: Outlet, deps: ConnectionDeps) {
  const { clients, marketData, authenticate, greeting } = deps;
  let signedIn: { client: Client; subscription: Subscription } | undefined;
  let handled = Promise.resolve();
  let messagesThisBeat = 0;
  let answeredPing = true;
  const signInTimer = setTimeout(() => socket.terminate(), SIGN_IN_WITHIN_MS);

  const isOpen = () => socket.readyState === socket.OPEN;

  function admit(principal: InvestorPrincipal, token: string) {
    if (clients.of(principal.userId).length >= MAX_CONNECTIONS_PER_USER) {
      return socket.close(STREAM_CLOSE.overLimit, 'connections');
    }
    clearTimeout(signInTimer);
    const client = { socket, send, principal, token };
    clients.add(client);
    signedIn = { client, subscription: marketData.subscribe(send) };
    send(greeting().map(encode));
  }

  async function signIn(token: string) {
    const principal = await authenticate(token);
    if (!isOpen()) return;
    if (!principal || (signedIn && signedIn.client.principal.userId !== principal.userId)) {
      return socket.close(STREAM_CLOSE.unauthenticated);
    }
    if (signedIn) Object.assign(signedIn.client, { principal, token });
    else admit(principal, token);
  }

  async function handle(request: z.output<typeof streamRequestSchema>) {
    if (!isOpen()) return;
    if (request.type === 'auth') return signIn(request.token);
    if (!signedIn) return socket.close(STREAM_CLOSE.unauthenticated);
    // Checking the token is what counts as activity on its session.
    if (request.type === 'heartbeat') return signIn(signedIn.client.token);
    if (request.quotes.length > MAX_STREAM_QUOTES || request.books.length > MAX_STREAM_BOOKS) {
      return socket.close(STREAM_CLOSE.overLimit, 'subscriptions');
    }
    signedIn.subscription.follow(request.quotes, request.books);
  }

  /** In order, since a `subscribe` may arrive while its `auth` is still being checked. */
  function enqueue(request: z.output<typeof streamRequestSchema>) {
    handled = handled.then(() => handle(request)).catch(() => socket.close(TRY_AGAIN_LATER));
  }

  socket.on('message', (data) => {
    if (++messagesThisBeat > MAX_MESSAGES_PER_BEAT) {
      return socket.close(STREAM_CLOSE.overLimit, 'messages');
    }
    const request = readRequest(String(data));
    if (request) enqueue(request);
    else socket.close(STREAM_CLOSE.badMessage);
  });
  socket.on('pong', () => (answeredPing = true));
  socket.on('close', () => {
    clearTimeout(signInTimer);
    signedIn?.subscription.end();
    if (signedIn) clients.remove(signedIn.client);
  });

  return {
    socket,
    idle: () => handled,
    checkSession(): void {
      if (signedIn) enqueue({ type: 'heartbeat' });
    },
    /** Ends a connection whose phone has gone without a word. */
    beat(): void {
      messagesThisBeat = 0;
      if (!answeredPing) return socket.terminate();
      answeredPing = false;
      socket.ping();
    },
  };
}
