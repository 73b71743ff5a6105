import { queryClient } from '../cache';
import { api } from '../client';
import { checkServer } from '../reachability';
import { setServerTime } from '../server-clock';
import { LIVE_SUBJECTS } from './events';
import { storeBook, storeMarket, storeQuotes } from './market-data';
import { watchedBooks, watchedQuotes } from './subscriptions';

async function pollMarkets() {
  const { items, now } = await api.listMarkets();
  setServerTime(now);
  items.forEach(storeMarket);
}

async function pollQuotes() {
  const ids = watchedQuotes.ids().join(',');
  if (ids) storeQuotes((await api.listQuotes({ query: { ids } })).items);
}

const pollBook = async (id: string) => storeBook(await api.getBook({ params: { id } }));

let polling = false;

/** Fetches the prices that the stream would have sent. */
export async function pollPrices(): Promise<void> {
  if (polling) return;
  polling = true;
  const results = await Promise.allSettled([
    pollMarkets(),
    pollQuotes(),
    ...watchedBooks.ids().map(pollBook),
  ]);
  polling = false;
  if (results.some(({ status }) => status === 'rejected')) await checkServer();
}

/** Leaves running fetches alone, so that a slow server still gets to answer. */
export function pollAccount(): Promise<void> {
  return queryClient.invalidateQueries(
    { predicate: ({ queryKey }) => LIVE_SUBJECTS.some((subject) => subject === queryKey[0]) },
    { cancelRefetch: false },
  );
}
