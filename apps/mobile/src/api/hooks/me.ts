import type { User } from '@sft/contract';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache';
import { api } from '../client';

const meKey = ['me'];

// The stream says when the account changes.
queryClient.setQueryDefaults(meKey, {
  meta: { persist: true },
  gcTime: Infinity,
  staleTime: 30_000,
});

export function useMe() {
  return useQuery({ queryKey: meKey, queryFn: ({ signal }) => api.getMe({ signal }) });
}

/** For the routes that answer with the changed user. */
export function storeMe(user: User): void {
  queryClient.setQueryData(meKey, user);
}
