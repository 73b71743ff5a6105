import { EventEmitter } from 'node:events';
import { type Book, type Instrument, type MarketState, type Quote, routes } from '@sft/contract';
import { ASSET_CLASSES, type AssetClass } from '@sft/domain';
import type { Catalog } from '../catalog';
import type { Tx } from '../database';
import { defineTopic } from '../events';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import { VenueFailure, type Venues } from '../venues';
import { createBooks } from './books';
import { createCandles } from './candles';
import { type Feed, openFeed } from './feed';
import { createMarkets } from './markets';
import { createPrices } from './prices';
import { quoteFrom } from './quote';
import { readSavedPrices, type SavedPrice, savePrices } from './saved-prices';

export type { SavedPrice } from './saved-prices';

const SAVE_EVERY_MS = 15_000;

export interface QuoteEvents {
  /** Every price that a venue sends, before any conflation. */
  tick: [instrumentId: string, price: string];
  /** More than a tick has changed the instrument's quote. */
  quote: [instrumentId: string];
  book: [instrumentId: string];
  market: [state: MarketState];
}

export interface QuotesDeps extends Foundation {
  catalog: Catalog;
  venues: Venues;
}

/** Market data as this node knows it. Every look-up is synchronous and from memory. */
export interface Quotes extends Feature {
  /** The last price with its reference data; absent only when there has never been one. */
  get(instrumentId: string): Quote | undefined;
  marketOf(assetClass: AssetClass): MarketState;
  /** Keeps the instrument's book live in `bookOf` until the returned function is called. */
  watchBook(instrument: Instrument): () => void;
  bookOf(instrumentId: string): Book | undefined;
  changes: Pick<EventEmitter<QuoteEvents>, 'on' | 'off'>;
  savedPrices(): Promise<SavedPrice[]>;
  /** Prices from the operator, such as NAVs. They stand in until a venue sends its own. */
  importPrices(tx: Tx, prices: SavedPrice[]): Promise<void>;
}

const pricesImported = defineTopic<true>('prices');

async function fromVenue<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (!(error instanceof VenueFailure)) throw error;
    throw error.code === 'unknown_symbol'
      ? new ApiError(404, 'no_market_data')
      : new ApiError(503, 'market_data_unavailable');
  }
}

export function createQuotes(deps: QuotesDeps): Quotes {
  const { catalog, venues, database, events, clock, log } = deps;
  const changes = new EventEmitter<QuoteEvents>();
  const feeds = new Map<AssetClass, Feed>();
  let savedAtMs = 0;

  function linkOf(assetClass: AssetClass) {
    const feed = feeds.get(assetClass);
    if (!feed) throw new VenueFailure('not_sent');
    return feed.link;
  }

  const prices = createPrices({
    onTick: (instrumentId, price) => changes.emit('tick', instrumentId, price),
    onChange: (instrumentId) => changes.emit('quote', instrumentId),
  });
  const books = createBooks({ linkOf, onChange: (id) => changes.emit('book', id) });
  const candlesOf = createCandles({ catalog, clock, linkOf });
  const markets = createMarkets(deps, (state) => {
    changes.emit('market', state);
    // Whether a price is stale depends on its market's phase.
    for (const id of prices.instrumentIds()) {
      if (catalog.get(id)?.assetClass === state.assetClass) changes.emit('quote', id);
    }
  });

  function get(instrumentId: string, now = clock.now()) {
    const instrument = catalog.get(instrumentId);
    const price = prices.get(instrumentId);
    if (!instrument || !price) return undefined;
    const reference = prices.referenceOf(instrumentId);
    const market = markets.get(instrument.assetClass, now);
    return quoteFrom({ instrument, price, reference, market }, now);
  }

  const marketOf = (assetClass: AssetClass) => markets.get(assetClass).state;
  const load = async () => prices.restore(await readSavedPrices(database));
  const save = () => prices.saveWith((changed) => savePrices(database, changed));
  const idle = async () => void (await Promise.all([...feeds.values()].map((feed) => feed.idle())));

  events.subscribe(pricesImported, load);
  events.onGap(load);
  // The prices of instruments that have just been added were passed over until now.
  catalog.onChange(() => feeds.forEach((feed) => feed.sync()));

  return {
    get: (instrumentId) => get(instrumentId),
    marketOf,
    watchBook: books.watch,
    bookOf: books.latest,
    changes,
    savedPrices: () => readSavedPrices(database),
    async importPrices(tx, imported) {
      if (imported.length === 0) return;
      await savePrices(tx, imported);
      events.publish(tx, pricesImported, [true]);
    },

    load,
    idle,
    async start() {
      for (const assetClass of ASSET_CLASSES.filter(venues.isConfigured)) {
        feeds.set(assetClass, openFeed(assetClass, { ...deps, prices, markets, books }));
      }
      await idle();
    },
    async runDue(now) {
      markets.announceChanges();
      feeds.forEach((feed) => feed.retrySync());
      if (now.getTime() - savedAtMs < SAVE_EVERY_MS) return;
      savedAtMs = now.getTime();
      await save();
    },
    async stop() {
      feeds.forEach((feed) => feed.link.close());
      feeds.clear();
      await save().catch((err: unknown) => log.error({ err }, 'could not save the last prices'));
    },

    routes(api) {
      api.serve(routes.listQuotes, ({ query }) => {
        const now = clock.now();
        return { items: query.ids.flatMap((id) => get(id, now) ?? []), now: now.toISOString() };
      });
      api.serve(routes.listMarkets, () => ({
        items: ASSET_CLASSES.map(marketOf),
        now: clock.now().toISOString(),
      }));
      api.serve(routes.getBook, ({ params }) =>
        fromVenue(() => books.fetch(catalog.require(params.id))),
      );
      api.serve(routes.listCandles, async ({ params, query }) => ({
        items: await fromVenue(() => candlesOf(catalog.require(params.id), query.range)),
      }));
    },
  };
}
