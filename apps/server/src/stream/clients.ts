import type { StreamEvent } from '@sft/contract';
import type { WebSocket } from 'ws';
import type { InvestorPrincipal } from '../http';
import { type Bytes, encode, type Outlet } from './outlet';

export interface Client {
  socket: WebSocket;
  send: Outlet;
  principal: InvestorPrincipal;
  token: string;
}

export type Clients = ReturnType<typeof createClients>;

/** The signed-in sockets of this node, by user. */
export function createClients() {
  const byUser = new Map<string, Client[]>();
  const of = (userId: string): readonly Client[] => byUser.get(userId) ?? [];

  return {
    of,
    all: () => [...byUser.values()].flat(),
    has: (userId: string) => byUser.has(userId),

    add(client: Client): void {
      byUser.set(client.principal.userId, [...of(client.principal.userId), client]);
    },

    remove(client: Client): void {
      const { userId } = client.principal;
      const others = of(userId).filter((other) => other !== client);
      if (others.length > 0) byUser.set(userId, others);
      else byUser.delete(userId);
    },

    /** Each user's events go out at once, in order, in one frame. */
    tell(events: readonly (readonly [userId: string, event: StreamEvent])[]): void {
      const frames = new Map<string, Bytes[]>();
      for (const [userId, event] of events) {
        if (!byUser.has(userId)) continue;
        const frame = frames.get(userId) ?? [];
        frames.set(userId, frame);
        frame.push(encode(event));
      }
      for (const [userId, frame] of frames) {
        for (const { send } of of(userId)) send(frame);
      }
    },

    tellAll(event: StreamEvent): void {
      const frame = [encode(event)];
      for (const clients of byUser.values()) {
        for (const { send } of clients) send(frame);
      }
    },
  };
}
