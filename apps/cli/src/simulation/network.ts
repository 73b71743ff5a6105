import { readPlatformFrame } from '@sft/contract/protocols';
import type { Settings } from '@sft/server';
import type { Venue } from '@sft/simulator';
import type { Dice } from './dice';

type Transport = NonNullable<Settings['venues']['transport']>;
type Handlers = Parameters<Transport['connect']>[1];

/** A closed connection is the last thing that its line carries. */
type Arrival = { message: unknown } | { garbled: string } | 'open' | 'closed';

interface Line {
  handlers: Handlers;
  peer: ReturnType<Venue['accept']>;
  toVenue: string[];
  toServer: Arrival[];
  isTrading: boolean;
}

const isOrderEvent = (arrival: Arrival) =>
  typeof arrival === 'object' && 'message' in arrival && 'orderId' in Object(arrival.message);

/** Sockets and socket timers in memory. Nothing arrives, and no timer fires, until it is told to. */
export function createNetwork(venue: Venue, dice: Dice, tamper: (frame: string) => string) {
  const lines = new Set<Line>();
  const timers = new Set<{ atMs: number; task(): void }>();
  let nowMs = 0;

  function hangUp(line: Line) {
    if (lines.delete(line)) line.peer.closed();
  }

  const transport: Transport = {
    connect(_url, handlers) {
      const toServer: Arrival[] = ['open'];
      const peer = venue.accept({
        send: (frame) =>
          toServer.push(...(readPlatformFrame(frame) ?? []).map((message) => ({ message }))),
        close: () => toServer.push('closed'),
      });
      const line: Line = { handlers, peer, toServer, toVenue: [], isTrading: false };
      lines.add(line);
      return {
        send(frame) {
          line.isTrading ||= frame.includes('"trading"');
          line.toVenue.push(frame);
        },
        bufferedBytes: () => 0,
        close: () => hangUp(line),
      };
    },
    after(delayMs, task) {
      const timer = { atMs: nowMs + delayMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  function cut(line: Line) {
    hangUp(line);
    line.handlers.onClose('cut');
  }

  function deliverToServer(line: Line) {
    const arrival = line.toServer.shift();
    if (arrival === 'open') line.handlers.onOpen();
    else if (arrival === 'closed') cut(line);
    else if (arrival && 'garbled' in arrival) line.handlers.onFrame(arrival.garbled);
    else if (arrival) line.handlers.onFrame(tamper(JSON.stringify([arrival.message])));
  }

  /** Does something to one order event that is on its way to the server. */
  function disturb(change: (arrivals: Arrival[], index: number, event: Arrival) => void) {
    const line = [...lines].find(({ isTrading }) => isTrading);
    const event = dice.pick(line?.toServer.filter(isOrderEvent) ?? []);
    if (line && event) change(line.toServer, line.toServer.indexOf(event), event);
  }

  return {
    transport,
    /** Each thing that could arrive next. */
    deliveries: () =>
      [...lines].flatMap((line) => [
        ...line.toVenue.slice(0, 1).map((frame) => () => {
          line.toVenue.shift();
          line.peer.receive(frame);
        }),
        ...line.toServer.slice(0, 1).map(() => () => deliverToServer(line)),
      ]),
    passTime(ms: number) {
      nowMs += ms;
      for (const timer of [...timers])
        if (timer.atMs <= nowMs && timers.delete(timer)) timer.task();
    },
    cutOne() {
      const line = dice.pick([...lines]);
      if (line) cut(line);
    },
    /** The server has died, and what was on its way in either direction with it. */
    abandon: () => [...lines].forEach(hangUp),
    delayEvent: () => disturb((arrivals, index) => arrivals.push(...arrivals.splice(index, 1))),
    repeatEvent: () => disturb((arrivals, _index, event) => arrivals.push(event)),
    garbleEvent: () =>
      disturb(
        (arrivals, index) =>
          (arrivals[index] = { garbled: dice.oneOf('[{"type":', '[{"type":"fill"}]') }),
      ),
  };
}
