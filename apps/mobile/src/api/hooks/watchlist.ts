import type { Instrument } from '@sft/contract';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache';
import { api } from '../client';

const watchlistQuery = queryOptions({
  queryKey: ['watchlist'],
  queryFn: async ({ signal }) =>
    (await api.getWatchlist({ signal })).items.map((item) => item.instrument),
  meta: { persist: true },
});
const { queryKey } = watchlistQuery;

export const useWatchlist = () => useQuery(watchlistQuery);

export function useIsWatched(instrumentId: string): boolean {
  return useWatchlist().data?.some(({ id }) => id === instrumentId) ?? false;
}

/** Shows a change at once, sends changes in turn, and ends on the server's own list. */
function useWatchlistChange<Change>(
  send: (change: Change) => Promise<unknown>,
  preview: (list: Instrument[], change: Change) => Instrument[],
) {
  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'watchlist' },
    mutationFn: send,
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      const before = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, preview(before ?? [], change));
      return before;
    },
    onError: (_error, _change, before) => queryClient.setQueryData(queryKey, before ?? []),
    onSettled() {
      const isLast = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLast) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useSetWatched() {
  return useWatchlistChange<{ instrument: Instrument; watched: boolean }>(
    ({ instrument, watched }) =>
      (watched ? api.addToWatchlist : api.removeFromWatchlist)({
        params: { instrumentId: instrument.id },
      }),
    (list, { instrument, watched }) => [
      ...list.filter(({ id }) => id !== instrument.id),
      ...(watched ? [instrument] : []),
    ],
  );
}

export function useReorderWatchlist() {
  return useWatchlistChange<Instrument[]>(
    (list) => api.reorderWatchlist({ body: { instrumentIds: list.map(({ id }) => id) } }),
    (_list, reordered) => reordered,
  );
}
