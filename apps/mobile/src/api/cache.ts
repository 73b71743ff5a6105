// A query key begins with its subject, such as ['orders', 'list', filter], so that an event can
// refresh a whole subject without knowing the screens that read it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiFailure } from '@sft/client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { settings } from '@/settings';

const MAX_RETRIES = 2;

// A refusal would only be repeated, a timeout has taken long enough, and being offline has its own cure.
const isWorthRetrying = (error: Error) => error instanceof ApiFailure && error.status >= 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a screen with nothing saved should say so, not load for ever.
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < MAX_RETRIES && isWorthRetrying(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into `useInfiniteQuery`; pass `pageParam` on as the cursor. */
export const pagedQuery: {
  initialPageParam: string | undefined;
  getNextPageParam: (page: { nextCursor: string | null }) => string | undefined;
} = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor ?? undefined,
};

/** Fetches again whatever is on screen under these subjects, and marks the rest out of date. */
export async function refreshSubjects(...subjects: string[]): Promise<void> {
  await Promise.all(
    subjects.map(async (subject) => {
      // A first fetch that began before the change would be taken for a fresh one: let it end.
      const queries = queryClient.getQueryCache().findAll({ queryKey: [subject] });
      const firstFetches = queries.filter(({ state }) => state.data === undefined);
      await Promise.allSettled(firstFetches.flatMap((query) => query.promise ?? []));
      await queryClient.invalidateQueries({ queryKey: [subject] });
    }),
  );
}

export const MONEY_SUBJECTS = ['portfolio', 'orders', 'cash', 'plans'];

export const refreshMoney = (): Promise<void> => refreshSubjects(...MONEY_SUBJECTS);

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'saved-queries' });

/** Restores the queries marked `meta: { persist: true }`, and saves them from now on. */
export function persistCache(): [stop: () => void, restored: Promise<void>] {
  return persistQueryClient({
    queryClient,
    persister,
    buster: settings.version,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // A failed refetch must not erase the copy that the offline screen needs.
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
