import type { InsightKind } from '@sft/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { pagedQuery } from '../cache';
import { api } from '../client';

export const useInsights = (kind?: InsightKind) =>
  useInfiniteQuery({
    queryKey: ['content', 'list', kind],
    queryFn: ({ pageParam, signal }) =>
      api.listInsights({ query: { kind, cursor: pageParam }, signal }),
    ...pagedQuery,
  });

export const useInsight = (id: string) =>
  useQuery({
    queryKey: ['content', 'piece', id],
    queryFn: ({ signal }) => api.getInsight({ params: { id }, signal }),
  });
