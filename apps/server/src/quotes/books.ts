import type { Book, Instrument, Trade } from '@sft/contract';
import type { PlatformAnswer, PlatformMessage } from '@sft/contract/protocols';
import type { AssetClass } from '@sft/domain';
import type { VenueLink } from '../venues';

const RECENT_TRADES = 20;

interface Watched {
  instrument: Instrument;
  watchers: number;
  /** Absent until the venue has sent the whole of it. */
  book?: Book;
}

interface BooksDeps {
  /** Throws when the class has no venue. */
  linkOf(assetClass: AssetClass): VenueLink;
  onChange(instrumentId: string): void;
}

function tradeOf({ tradeId, price, quantity, side, at }: PlatformMessage<'trade'>): Trade {
  return { id: tradeId, price, quantity, side, at: new Date(at).toISOString() };
}

function bookOf(instrumentId: string, answer: PlatformAnswer<'book'>): Book {
  const { bids, offers } = answer.depth;
  const { open, high, low, volume } = answer.statistics;
  const trades = answer.trades.slice(-RECENT_TRADES).reverse().map(tradeOf);
  return { instrumentId, bids, offers, trades, open, high, low, volume };
}

export type Books = ReturnType<typeof createBooks>;

/** Ladders, trades and statistics, streamed from the venue only while somebody is watching. */
export function createBooks({ linkOf, onChange }: BooksDeps) {
  const watched = new Map<string, Watched>();

  const watchedIn = (assetClass: AssetClass) =>
    [...watched.values()].filter(({ instrument }) => instrument.assetClass === assetClass);

  async function subscribe(entry: Watched) {
    const { id, assetClass, symbol } = entry.instrument;
    const link = linkOf(assetClass);
    await Promise.all([
      link.request('subscribe', { channel: 'book', symbols: [symbol] }),
      link.request('book', { symbol }, (answer) => {
        entry.book = bookOf(id, answer);
        onChange(id);
      }),
    ]);
  }

  async function unsubscribe({ assetClass, symbol }: Instrument) {
    await linkOf(assetClass).request('unsubscribe', { channel: 'book', symbols: [symbol] });
  }

  // A venue that is down has no subscriptions, and `resubscribe` follows its return.
  const ignoreFailure = (request: Promise<void>) => void request.catch(() => {});

  return {
    latest: (instrumentId: string) => watched.get(instrumentId)?.book,

    async fetch({ id, assetClass, symbol }: Instrument): Promise<Book> {
      const link = linkOf(assetClass);
      const live = link.isUp() ? watched.get(id)?.book : undefined;
      return live ?? bookOf(id, await link.request('book', { symbol }));
    },

    /** Returns the way to stop. */
    watch(instrument: Instrument): () => void {
      const entry = watched.get(instrument.id) ?? { instrument, watchers: 0 };
      watched.set(instrument.id, entry);
      if (++entry.watchers === 1) ignoreFailure(subscribe(entry));
      return () => {
        if (--entry.watchers > 0) return;
        watched.delete(instrument.id);
        ignoreFailure(unsubscribe(instrument));
      };
    },

    apply(instrumentId: string, event: PlatformMessage<'depth' | 'trade' | 'statistics'>): void {
      const book = watched.get(instrumentId)?.book;
      if (!book) return;
      if (event.type === 'depth') {
        Object.assign(book, { bids: event.bids, offers: event.offers });
      } else if (event.type === 'statistics') {
        const { open, high, low, volume } = event;
        Object.assign(book, { open, high, low, volume });
      } else if (!book.trades.some(({ id }) => id === event.tradeId)) {
        book.trades = [tradeOf(event), ...book.trades].slice(0, RECENT_TRADES);
      }
      onChange(instrumentId);
    },

    resubscribe(assetClass: AssetClass): void {
      for (const entry of watchedIn(assetClass)) ignoreFailure(subscribe(entry));
    },

    /** A frozen ladder would look like a live one. */
    clearLadders(assetClass: AssetClass): void {
      for (const { book, instrument } of watchedIn(assetClass)) {
        if (book) Object.assign(book, { bids: [], offers: [] });
        onChange(instrument.id);
      }
    },
  };
}
