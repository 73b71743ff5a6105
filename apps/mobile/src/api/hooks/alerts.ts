import type { AlertRequest } from '@sft/contract';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { pagedQuery, refreshSubjects } from '../cache';
import { api } from '../client';

const refreshAlerts = () => refreshSubjects('alerts');

export function useAlerts(instrumentId?: string) {
  return useInfiniteQuery({
    ...pagedQuery,
    queryKey: ['alerts', instrumentId ?? 'all'],
    queryFn: ({ pageParam, signal }) =>
      api.listAlerts({ query: { instrumentId, cursor: pageParam }, signal }),
  });
}

export function useCreateAlert() {
  return useMutation({
    mutationFn: (body: AlertRequest) => api.createAlert({ body }),
    onSuccess: refreshAlerts,
  });
}

export function useRemoveAlert() {
  return useMutation({
    mutationFn: (id: string) => api.deleteAlert({ params: { id } }),
    onSuccess: refreshAlerts,
  });
}
