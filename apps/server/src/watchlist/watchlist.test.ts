import { randomUUID } from 'node:crypto';
import { startStandin, type Standin } from '@sft/cli/testing';
import { MAX_WATCHLIST_ITEMS, type WatchlistItem } from '@sft/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());

const symbolsOf = ({ items }: { items: WatchlistItem[] }) =>
  items.map(({ instrument }) => instrument.symbol);
const item = (symbol: string) => ({ params: { instrumentId: standin.idOf(symbol) } });

test('an investor adds, reorders and removes, on their own list only', async () => {
  const [{ api }, other] = [await standin.newInvestor(), await standin.newInvestor()];
  for (const symbol of ['PTT', 'BTC', 'AAPL', 'PTT']) await api.addToWatchlist(item(symbol));
  expect(symbolsOf(await api.getWatchlist())).toEqual(['PTT', 'BTC', 'AAPL']);
  const body = { instrumentIds: ['AAPL', 'KBANK', 'PTT'].map(standin.idOf) };
  expect(symbolsOf(await api.reorderWatchlist({ body }))).toEqual(['AAPL', 'PTT', 'BTC']);
  expect(symbolsOf(await other.api.removeFromWatchlist(item('AAPL')))).toEqual([]);
  expect(symbolsOf(await api.removeFromWatchlist(item('PTT')))).toEqual(['AAPL', 'BTC']);
});

test('simultaneous additions lose nothing and stop at the limit', async () => {
  const { api, userId } = await standin.newInvestor();
  const filler = Array.from({ length: MAX_WATCHLIST_ITEMS - 3 }, () => randomUUID());
  await standin.backend.watchlist.add(userId, filler);
  const symbols = ['PTT', 'BTC', 'AAPL', 'AOT', 'ETH'];
  const codes = await Promise.all(
    symbols.map((symbol) =>
      api.addToWatchlist(item(symbol)).then(
        () => 'added',
        ({ code }) => code,
      ),
    ),
  );
  expect(codes.sort()).toEqual(['added', 'added', 'added', 'watchlist_full', 'watchlist_full']);
  expect((await api.getWatchlist()).items).toHaveLength(3);
});
