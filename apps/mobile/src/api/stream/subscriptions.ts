import { MAX_STREAM_BOOKS } from '@sft/contract';
import type { AssetClass } from '@sft/domain';

export interface Watched {
  id: string;
  assetClass: AssetClass;
}

/** What one poll can ask for; the stream allows more. */
const MAX_QUOTES = 200;

const listeners = new Set<() => void>();
const announce = () => listeners.forEach((listener) => listener());

export function onSubscriptionsChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Counts the figures on screen that want each instrument. Past the limit, the latest win. */
function createWatchList(limit: number) {
  const wanted = new Map<string, { assetClass: AssetClass; watchers: number }>();
  return {
    ids: () => [...wanted.keys()].slice(-limit),
    classOf: (id: string) => wanted.get(id)?.assetClass,
    add({ id, assetClass }: Watched): () => void {
      const entry = wanted.get(id) ?? { assetClass, watchers: 0 };
      wanted.set(id, entry);
      if (++entry.watchers === 1) announce();
      return () => {
        if (--entry.watchers > 0) return;
        wanted.delete(id);
        announce();
      };
    },
  };
}

export const watchedQuotes = createWatchList(MAX_QUOTES);
export const watchedBooks = createWatchList(MAX_STREAM_BOOKS);
