import type { Book, MarketState, Quote } from '@sft/contract';
import type { AssetClass } from '@sft/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOnScreen } from '@/shell/use-on-screen';
import { useIsOnline } from '@/stores/connection';
import { useMarketData } from './market-data';
import { watchedBooks, watchedQuotes, type Watched } from './subscriptions';

function useWatch(list: typeof watchedQuotes, instrument: Watched | undefined): void {
  const focused = useOnScreen();
  const { id, assetClass } = instrument ?? {};
  useEffect(() => {
    if (focused && id && assetClass) return list.add({ id, assetClass });
  }, [list, focused, id, assetClass]);
}

/** Some fields of the live quote. Call it in the smallest component: a change draws that again. */
export function useQuotePart<Part>(
  instrument: Watched | undefined,
  select: (quote: Quote) => Part,
): Part | undefined {
  useWatch(watchedQuotes, instrument);
  const online = useIsOnline();
  return useMarketData(
    useShallow(({ quotes }) => {
      const quote = instrument && quotes[instrument.id];
      // Offline, a price is known to be behind well before it is 60 s old.
      return quote && select(online ? quote : { ...quote, stale: true });
    }),
  );
}

/** The last price, and how far it has moved today. */
export const usePrice = (instrument: Watched) =>
  useQuotePart(instrument, ({ price, change, previousClose, stale }) => ({
    price,
    change,
    previousClose,
    stale,
  }));

/** The live quotes of a list, in its order. The list must keep its identity between renders. */
export function useQuotes(instruments: readonly Watched[]): (Quote | undefined)[] {
  const focused = useOnScreen();
  useEffect(() => {
    if (!focused) return;
    const releases = instruments.map((instrument) => watchedQuotes.add(instrument));
    return () => releases.forEach((release) => release());
  }, [focused, instruments]);
  return useMarketData(useShallow(({ quotes }) => instruments.map(({ id }) => quotes[id])));
}

/** Some part of the ladder, trades and day's statistics, compared one level deep. */
export function useBookPart<Part>(
  instrument: Watched | undefined,
  select: (book: Book) => Part,
): Part | undefined {
  useWatch(watchedBooks, instrument);
  return useMarketData(
    useShallow(({ books }) => {
      const book = instrument && books[instrument.id];
      return book && select(book);
    }),
  );
}

/** The latest prices, for a handler or for `useDerived`. Reading them subscribes to nothing. */
export function peekPrices(instrumentId: string): { quote?: Quote; book?: Book } {
  const { quotes, books } = useMarketData.getState();
  return { quote: quotes[instrumentId], book: books[instrumentId] };
}

/** Works a result out at each tick, and draws again only if it differs. It must be plain JSON. */
export function useDerived<Result>(instrument: Watched, derive: () => Result): Result {
  useWatch(watchedQuotes, instrument);
  useWatch(watchedBooks, instrument);
  const last = useRef<Result>(undefined);
  return useMarketData(() => (last.current = replaceEqualDeep(last.current, derive())));
}

export function useMarketState(assetClass: AssetClass | undefined): MarketState | undefined {
  return useMarketData(({ markets }) => assetClass && markets[assetClass]);
}
