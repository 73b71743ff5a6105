import type { Catalog } from '../catalog';
import type { Quotes } from '../quotes';
import { type Channel, type Channels, createBoard } from './channels';
import type { Outlet } from './outlet';

/** As seldom as keeps a price under 150 ms old on arrival: the cost is per frame, not per quote. */
const FLUSH_EVERY_MS = 135;
/** Clients take turns, so that no flush keeps the event loop from an order for long. */
const TURNS = 15;
const TURN_MS = FLUSH_EVERY_MS / TURNS;

interface Subscriber {
  send: Outlet;
  channels: Channel[];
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
  const board = createBoard();
  const quoteChannels = board.channelsFrom({
    eventOf(id) {
      const quote = quotes.get(id);
      return quote && { type: 'quote', quote };
    },
  });
  const tickChannels = board.channelsFrom({
    eventOf(instrumentId) {
      const quote = quotes.get(instrumentId);
      if (!quote) return undefined;
      const { price, change, asOf, stale } = quote;
      return { type: 'quote', quote: { instrumentId, price, change, asOf, stale } };
    },
  });
  const bookChannels = board.channelsFrom({
    open: (id) => quotes.watchBook(catalog.require(id)),
    eventOf(id) {
      const book = quotes.bookOf(id);
      return book && { type: 'book', book };
    },
  });
  quotes.changes.on('tick', tickChannels.markChanged);
  quotes.changes.on('quote', (id) => {
    quoteChannels.markChanged(id);
    tickChannels.markChanged(id);
  });
  quotes.changes.on('book', bookChannels.markChanged);

  const turns = Array.from({ length: TURNS }, () => new Set<Subscriber>());
  let joined = 0;
  let timer: NodeJS.Timeout | undefined;

  function flush(subscriber: Subscriber) {
    const { channels, flushedAt } = subscriber;
    subscriber.flushedAt = board.step();
    if (subscriber.flushedAt !== flushedAt) subscriber.send(board.changesOf(channels, flushedAt));
  }

  /** Makes `held` the channels of these ids, and gives those that are new. */
  function replace(channels: Channels, held: Map<string, Channel>, ids: string[]): Channel[] {
    const wanted = new Set(ids.filter((id) => catalog.get(id)));
    for (const id of held.keys()) if (!wanted.has(id) && held.delete(id)) channels.leave(id);
    return [...wanted]
      .filter((id) => !held.has(id))
      .map((id) => {
        const channel = channels.join(id);
        held.set(id, channel);
        return channel;
      });
  }

  return {
    subscribe(send: Outlet): Subscription {
      const subscriber: Subscriber = { send, channels: [], flushedAt: board.step() };
      const [heldQuotes, heldTicks, heldBooks] = [new Map(), new Map(), new Map()];
      const turn = turns[joined++ % TURNS];
      turn?.add(subscriber);

      function follow(quoteIds: string[], bookIds: string[]) {
        flush(subscriber);
        const added = [
          ...replace(quoteChannels, heldQuotes, quoteIds),
          ...replace(bookChannels, heldBooks, bookIds),
        ];
        replace(tickChannels, heldTicks, quoteIds);
        // A tick follows its whole quote, whose price may be older.
        subscriber.channels = [heldQuotes, heldTicks, heldBooks].flatMap((held) => [
          ...held.values(),
        ]);
        send(board.changesOf(added, -1));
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
