import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database, Tx } from '../database';

/** PostgreSQL refuses a notification of 8,000 bytes or more. */
const MAX_MESSAGE_BYTES = 7_900;

export interface Topic<Payload> {
  name: string;
  /** Carries the payload's type; never set. */
  payload?: Payload;
}

/** Payloads are small plain JSON, such as ids: a subscriber reads the rest from the database. */
export const defineTopic = <Payload>(name: string): Topic<Payload> => ({ name });

type Handler<Payload> = (payloads: Payload[]) => void | Promise<void>;

export interface Events {
  /** Reaches subscribers on every node, this one first, if and when `tx` commits. */
  publish<Payload>(tx: Tx, topic: Topic<Payload>, payloads: Payload[]): void;
  subscribe<Payload>(topic: Topic<Payload>, handler: Handler<Payload>): void;
  /** Other nodes' events may have been missed: drop caches and read again. */
  onGap(handler: () => void | Promise<void>): void;
  start(): Promise<void>;
  /** Resolves when every handler that has begun has ended. */
  idle(): Promise<void>;
}

export function createEvents(database: Database, log: Logger): Events {
  const node = randomUUID();
  const handlers = new Map<string, Handler<never>[]>();
  const gapHandlers: (() => void | Promise<void>)[] = [];
  const running = new Set<Promise<void>>();

  function run(topic: string, handler: () => void | Promise<void>) {
    const run = (async () => handler())()
      .catch((err: unknown) => log.error({ err, topic }, 'event handler failed'))
      .finally(() => running.delete(run));
    running.add(run);
  }

  function deliver(topic: string, payloads: unknown[]) {
    for (const handler of handlers.get(topic) ?? []) run(topic, () => handler(payloads as never[]));
  }

  function broadcast(tx: Tx, topic: string, payloads: unknown[]) {
    const message = node + JSON.stringify([topic, payloads]);
    if (Buffer.byteLength(message) <= MAX_MESSAGE_BYTES) return tx.broadcast(message);
    if (payloads.length === 1) throw new Error(`An event of ${topic} is too large to send`);
    broadcast(tx, topic, payloads.slice(0, payloads.length >> 1));
    broadcast(tx, topic, payloads.slice(payloads.length >> 1));
  }

  return {
    publish(tx, { name }, payloads) {
      if (payloads.length === 0) return;
      broadcast(tx, name, payloads);
      tx.afterCommit(() => deliver(name, payloads));
    },
    subscribe({ name }, handler) {
      handlers.set(name, [...(handlers.get(name) ?? []), handler]);
    },
    onGap: (handler) => void gapHandlers.push(handler),
    start: () =>
      database.listen({
        onMessage(message) {
          if (message.startsWith(node)) return;
          deliver(...(JSON.parse(message.slice(node.length)) as [string, unknown[]]));
        },
        onGap: () => gapHandlers.forEach((handler) => run('gap', handler)),
      }),
    async idle() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
