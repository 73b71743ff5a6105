import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache';
import { api } from '../client';

const portfolioQuery = queryOptions({
  queryKey: ['portfolio'],
  queryFn: ({ signal }) => api.getPortfolio({ signal }),
  meta: { persist: true },
  gcTime: Infinity,
  // The stream says when cash or holdings change.
  staleTime: 5000,
});

export function usePortfolio(options: { refetchInterval?: number | false } = {}) {
  return useQuery({ ...portfolioQuery, ...options });
}

export const savedPortfolio = () => queryClient.getQueryData(portfolioQuery.queryKey);
