import type { PlatformAnswer, PlatformEvent, PlatformMessage } from '@sft/contract/protocols';
import { type AssetClass, MINUTE_MS } from '@sft/domain';
import type { Catalog } from '../catalog';
import type { Foundation } from '../foundation';
import type { Venues } from '../venues';
import type { Books } from './books';
import type { Markets } from './markets';
import type { Prices } from './prices';

interface FeedDeps extends Pick<Foundation, 'clock' | 'log'> {
  catalog: Catalog;
  venues: Venues;
  prices: Prices;
  markets: Markets;
  books: Books;
}

export type Feed = ReturnType<typeof openFeed>;

/** Keeps this node's prices, books and market phase in step with one venue. */
export function openFeed(assetClass: AssetClass, deps: FeedDeps) {
  const { catalog, venues, prices, markets, books, clock, log } = deps;
  /** What this connection has priced: only these can the venue's confirmations vouch for. */
  const priced = new Set<string>();
  let needsSnapshot = true;
  let synced = Promise.resolve();

  const link = venues.open(assetClass, {
    role: 'market_data',
    onEvent,
    onUp() {
      sync();
      books.resubscribe(assetClass);
    },
    onDown() {
      priced.clear();
      books.clearLadders(assetClass);
      markets.disconnect(assetClass);
    },
  });

  function idOf(symbol: string) {
    const instrument = catalog.find(assetClass, symbol);
    return instrument?.assetClass === assetClass ? instrument.id : undefined;
  }

  /** One quote stamped far in the future must not make every later one look out of order. */
  const believable = (atMs: number) => Math.min(atMs, clock.now().getTime() + MINUTE_MS);

  function onQuote({ symbol, price, previousClose, at }: PlatformMessage<'quote'>) {
    const id = idOf(symbol);
    if (!id) return;
    priced.add(id);
    prices.tick(id, price, previousClose, believable(at));
  }

  function onEvent(event: PlatformEvent) {
    switch (event.type) {
      case 'quote':
        return onQuote(event);
      case 'prices_confirmed':
        return prices.confirm(priced, believable(event.at));
      case 'market_state':
        return markets.report(assetClass, event);
      case 'reference': {
        const id = idOf(event.symbol);
        return id && prices.setReference(id, event);
      }
      case 'depth':
      case 'trade':
      case 'statistics': {
        const id = idOf(event.symbol);
        return id && books.apply(id, event);
      }
    }
  }

  function applySnapshot({ market, ticks, references, quotes }: PlatformAnswer<'snapshot'>) {
    references.forEach(onEvent);
    quotes.forEach(onQuote);
    prices.confirm(priced, believable(market.at));
    markets.report(assetClass, market, ticks);
  }

  function sync() {
    needsSnapshot = false;
    synced = Promise.all([
      link.request('subscribe', { channel: 'quotes' }),
      link.request('snapshot', {}, applySnapshot),
    ]).then(
      () => {},
      (err: unknown) => {
        needsSnapshot = true;
        if (link.isUp()) log.warn({ err, venue: assetClass }, 'could not get prices');
      },
    );
  }

  return {
    link,
    sync,
    retrySync() {
      if (needsSnapshot && link.isUp()) sync();
    },
    /** Resolves once all that the venue has sent has been applied, or it is known to be down. */
    async idle() {
      await link.ping();
      await synced;
    },
  };
}
