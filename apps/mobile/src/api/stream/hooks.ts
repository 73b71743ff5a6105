import type { Book, MarketState, Quote } from '@sft/contract';
import type { AssetClass } from '@sft/domain';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOnScreen } from '@/shell/use-on-screen';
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
  return useMarketData(
    useShallow(({ quotes }) => {
      const quote = instrument && quotes[instrument.id];
      return quote && select(quote);
    }),
  );
}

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

export function useMarketState(assetClass: AssetClass | undefined): MarketState | undefined {
  return useMarketData(({ markets }) => assetClass && markets[assetClass]);
}
