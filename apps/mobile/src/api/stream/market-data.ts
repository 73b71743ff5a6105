import type { Book, MarketState, Quote, Tick } from '@sft/contract';
import { isQuoteStale, type AssetClass } from '@sft/domain';
import { create } from 'zustand';
import { serverNow } from '../server-clock';
import { watchedQuotes } from './subscriptions';

interface MarketData {
  quotes: Partial<Record<string, Quote>>;
  books: Partial<Record<string, Book>>;
  markets: Partial<Record<AssetClass, MarketState>>;
}

/** Prices that left the screen are kept up to this many, so that going back shows them at once. */
const MAX_KEPT_QUOTES = 500;

const nothing = (): MarketData => ({ quotes: {}, books: {}, markets: {} });

/** Ticks bypass the query cache: each figure selects its own quote, and only it is drawn again. */
export const useMarketData = create(nothing);

export const clearMarketData = (): void => useMarketData.setState(nothing());

function hasGoneStale(quote: Quote): boolean {
  const assetClass = watchedQuotes.classOf(quote.instrumentId);
  const phase = assetClass && useMarketData.getState().markets[assetClass]?.phase;
  if (!assetClass || !phase) return false;
  return isQuoteStale({ asOf: quote.asOf, assetClass, phase }, serverNow());
}

export function storeQuotes(incoming: readonly (Quote | Tick)[]): void {
  if (incoming.length === 0) return;
  const quotes = { ...useMarketData.getState().quotes };
  for (const quote of incoming) {
    const known = quotes[quote.instrumentId];
    // A slow poll can arrive after the stream is back.
    if (known && Date.parse(known.asOf) > Date.parse(quote.asOf)) continue;
    quotes[quote.instrumentId] = 'previousClose' in quote ? quote : known && { ...known, ...quote };
  }
  useMarketData.setState({ quotes });
}

export function storeBook(book: Book): void {
  useMarketData.setState(({ books }) => ({ books: { ...books, [book.instrumentId]: book } }));
}

export function storeMarket(market: MarketState): void {
  useMarketData.setState(({ markets }) => ({
    markets: { ...markets, [market.assetClass]: market },
  }));
}

/** A frozen feed sends nothing to say so, so age is checked by the clock. */
export function greyOldQuotes(): void {
  const quotes = Object.values(useMarketData.getState().quotes).flatMap((quote) => quote ?? []);
  const aged = quotes.filter((quote) => !quote.stale && hasGoneStale(quote));
  storeQuotes(aged.map((quote) => ({ ...quote, stale: true })));
}

/** Drops what is no longer kept up to date and would mislead, or has piled up. */
export function dropUnwatched(watchedBookIds: readonly string[]): void {
  const { quotes, books } = useMarketData.getState();
  const only = <Value>(all: Partial<Record<string, Value>>, ids: readonly string[]) =>
    Object.fromEntries(ids.map((id) => [id, all[id]]));
  useMarketData.setState({
    books: only(books, watchedBookIds),
    quotes:
      Object.keys(quotes).length > MAX_KEPT_QUOTES ? only(quotes, watchedQuotes.ids()) : quotes,
  });
}
