import type { CashCurrency, Transfer } from '@sft/contract';
import type { Day } from '@sft/domain';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { pagedQuery } from '../cache';
import { api } from '../client';

const POLL_MS = 5000;

export const isWaiting = ({ status }: Transfer) =>
  status === 'requested' || status === 'processing';

export const { createTransfer, createConversion } = api;

export const useCash = () =>
  useQuery({
    queryKey: ['cash', 'balances'],
    queryFn: ({ signal }) => api.getCash({ signal }),
    meta: { persist: true },
  });

export const useTransfers = () =>
  useInfiniteQuery({
    queryKey: ['cash', 'transfers'],
    queryFn: ({ pageParam, signal }) => api.listTransfers({ query: { cursor: pageParam }, signal }),
    ...pagedQuery,
  });

/** The stream announces the outcome; polling covers a stream that is down. */
export const useTransfer = (id: string) =>
  useQuery({
    queryKey: ['cash', 'transfer', id],
    queryFn: ({ signal }) => api.getTransfer({ params: { id }, signal }),
    refetchInterval: ({ state }) => (state.data && isWaiting(state.data) ? POLL_MS : false),
  });

export const useConversionQuote = () =>
  useMutation({
    mutationFn: (body: { currency: CashCurrency; amount: string }) => api.quoteConversion({ body }),
  });

export const useStatement = (days: { from?: Day; to?: Day }) =>
  useInfiniteQuery({
    queryKey: ['cash', 'statement', days],
    queryFn: ({ pageParam, signal }) =>
      api.listStatement({ query: { ...days, cursor: pageParam }, signal }),
    ...pagedQuery,
  });
