import type { Catalog } from '../catalog';
import type { Quotes } from '../quotes';
import { type Channel, type Channels, createChannels } from './channels';
import type { Outlet } from './outlet';

/** As seldom as keeps a price under 150 ms old on arrival: the cost is per frame, not per quote. */
const FLUSH_EVERY_MS = 120;
/** Clients take turns, so that no flush keeps the event loop from an order for long. */
const TURNS = 12;
const TURN_MS = FLUSH_EVERY_MS / TURNS;

interface Subscriber {
  send: Outlet;
  quotes: Channel[];
  books: Channel[];
  flushedAt: number;
}

export interface Subscription {
  /** Replaces what the client follows, and sends the present state of what is new. */
  follow(quoteIds: string[], bookIds: string[]): void;
  end(): void;
}

export type MarketData = ReturnType<typeof createMarketData>;

/** Conflated quotes and books: each client gets the latest of whatever changed, once per flush. */
export function createMarketData({ quotes, catalog }: { quotes: Quotes; catalog: Catalog }) {
  const counter = { step: 0 };
  const quoteChannels = createChannels(
    {
      eventOf(id) {
        const quote = quotes.get(id);
        return quote && { type: 'quote', quote };
      },
    },
    counter,
  );
  const bookChannels = createChannels(
    {
      open: (id) => quotes.watchBook(catalog.require(id)),
      eventOf(id) {
        const book = quotes.bookOf(id);
        return book && { type: 'book', book };
      },
    },
    counter,
  );
  quotes.changes.on('quote', quoteChannels.markChanged);
  quotes.changes.on('book', bookChannels.markChanged);

  const turns = Array.from({ length: TURNS }, () => new Set<Subscriber>());
  let joined = 0;
  let timer: NodeJS.Timeout | undefined;

  function collect(channels: Channel[], changedAfter: number, events: Buffer[]) {
    for (const channel of channels) {
      if (channel.changedAt <= changedAfter) continue;
      const bytes = channel.bytes();
      if (bytes.length > 0) events.push(bytes);
    }
  }

  function flush(subscriber: Subscriber) {
    if (subscriber.flushedAt === counter.step) return;
    const events: Buffer[] = [];
    collect(subscriber.quotes, subscriber.flushedAt, events);
    collect(subscriber.books, subscriber.flushedAt, events);
    subscriber.flushedAt = counter.step;
    subscriber.send(events);
  }

  /** Joins before it leaves, so that a channel in both lists stays open. */
  function replace(channels: Channels, held: Channel[], ids: string[], events: Buffer[]) {
    const before = new Map(held.map((channel) => [channel.id, channel]));
    const wanted = new Set(ids.filter((id) => catalog.get(id)));
    const added = [...wanted].filter((id) => !before.has(id)).map(channels.join);
    for (const { id } of held) if (!wanted.has(id)) channels.leave(id);
    collect(added, -1, events);
    return [...held.filter(({ id }) => wanted.has(id)), ...added];
  }

  return {
    subscribe(send: Outlet): Subscription {
      const subscriber: Subscriber = { send, quotes: [], books: [], flushedAt: counter.step };
      const turn = turns[joined++ % TURNS];
      turn?.add(subscriber);

      function follow(quoteIds: string[], bookIds: string[]) {
        flush(subscriber);
        const events: Buffer[] = [];
        subscriber.quotes = replace(quoteChannels, subscriber.quotes, quoteIds, events);
        subscriber.books = replace(bookChannels, subscriber.books, bookIds, events);
        send(events);
      }

      return {
        follow,
        end() {
          turn?.delete(subscriber);
          follow([], []);
        },
      };
    },

    flushAll(): void {
      for (const turn of turns) turn.forEach(flush);
    },

    start(): void {
      // Timers run late, so turns are counted from the time and a missed one is made up.
      const currentTurn = () => Math.floor(performance.now() / TURN_MS);
      let done = currentTurn();
      timer = setInterval(() => {
        const due = currentTurn();
        done = Math.max(done, due - TURNS);
        while (done < due) turns[++done % TURNS]?.forEach(flush);
      }, TURN_MS);
    },

    stop: () => clearInterval(timer),
  };
}
