import { STREAM_CLOSE, STREAM_HEARTBEAT_MS, type StreamEvent } from '@sft/contract';
import { ASSET_CLASSES } from '@sft/domain';
import type { Auth } from '../auth';
import type { Catalog } from '../catalog';
import type { Feature } from '../foundation';
import type { Quotes } from '../quotes';
import { type AccountEventDeps, relayAccountEvents } from './account-events';
import { createClients } from './clients';
import { type Connection, openConnection, TRY_AGAIN_LATER } from './connection';
import { createMarketData } from './market-data';
import { outletOf } from './outlet';

const DEFAULT_MAX_CONNECTIONS = 20_000;
/** The business clock has been moved when it differs from real time's progress by this much. */
const CLOCK_JUMP_MS = 5_000;

export interface StreamDeps extends AccountEventDeps {
  settings: { maxStreamConnections?: number };
  auth: Auth;
  catalog: Catalog;
  quotes: Quotes;
}

export function createStream(deps: StreamDeps): Feature {
  const { auth, quotes, events, clock, settings } = deps;
  const maxConnections = settings.maxStreamConnections ?? DEFAULT_MAX_CONNECTIONS;
  const connections = new Set<Connection>();
  const clients = createClients();
  const marketData = createMarketData(deps);
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let clockLeadMs = clock.now().getTime() - Date.now();

  const greeting = (): StreamEvent[] => [
    { type: 'ready', now: clock.now().toISOString() },
    ...ASSET_CLASSES.map((assetClass) => ({
      type: 'market_state' as const,
      market: quotes.marketOf(assetClass),
    })),
  ];

  function sendHeartbeat() {
    const now = clock.now();
    clockLeadMs = now.getTime() - Date.now();
    clients.tellAll({ type: 'heartbeat', now: now.toISOString() });
  }

  relayAccountEvents(deps, clients);
  quotes.changes.on('market', (market) => clients.tellAll({ type: 'market_state', market }));
  events.onGap(() => {
    clients.tellAll({ type: 'resync' });
    for (const connection of connections) connection.checkSession();
  });

  return {
    readings: [
      { name: 'stream_connections', help: "Apps' open sockets", read: () => connections.size },
    ],

    routes({ fastify }) {
      const connectionDeps = { clients, marketData, greeting, authenticate: auth.authenticate };
      fastify.get('/stream', { websocket: true, schema: { hide: true } }, (socket, request) => {
        if (connections.size >= maxConnections) {
          return socket.close(STREAM_CLOSE.overLimit, 'connections');
        }
        const connection = openConnection(socket, outletOf(socket, request.socket), connectionDeps);
        connections.add(connection);
        socket.on('close', () => connections.delete(connection));
      });
    },

    start() {
      marketData.start();
      heartbeatTimer = setInterval(() => {
        sendHeartbeat();
        for (const connection of connections) connection.beat();
      }, STREAM_HEARTBEAT_MS);
    },
    async runDue(now) {
      if (Math.abs(now.getTime() - Date.now() - clockLeadMs) > CLOCK_JUMP_MS) sendHeartbeat();
    },
    async idle() {
      await Promise.all([...connections].map((connection) => connection.idle()));
      marketData.flushAll();
    },
    stop() {
      marketData.stop();
      clearInterval(heartbeatTimer);
      for (const { socket } of connections) socket.close(TRY_AGAIN_LATER);
    },
  };
}
