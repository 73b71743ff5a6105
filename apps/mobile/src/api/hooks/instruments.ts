import type { Instrument, StockScreen } from '@sft/contract';
import type { AssetClass } from '@sft/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pagedQuery, queryClient } from '../cache';
import { api } from '../client';

const FRESH_MS = 60_000;

const instrumentKey = (id: string) => ['instruments', 'one', id];

export function useInstrument(id: string) {
  return useQuery({
    queryKey: instrumentKey(id),
    queryFn: ({ signal }) => api.getInstrument({ params: { id }, signal }),
  });
}

/** Lets the detail open at once, even offline, from a row that has the instrument already. */
export function primeInstrument(instrument: Instrument): void {
  queryClient.setQueryData(instrumentKey(instrument.id), instrument, { updatedAt: 0 });
}

const MAX_SAVED_INSTRUMENTS = 100;

/** The instruments behind the holdings, saved so that their details open offline. */
export function useHeldInstruments(instrumentIds: readonly string[]): Instrument[] {
  const ids = instrumentIds.slice(0, MAX_SAVED_INSTRUMENTS).sort().join(',');
  // The key leaves out the ids, so that one list is saved and not one for each past portfolio.
  const { data, refetch } = useQuery({
    queryKey: ['instruments', 'held'],
    queryFn: ({ signal }) =>
      api.listInstruments({ query: { ids, limit: MAX_SAVED_INSTRUMENTS }, signal }),
    enabled: false,
    meta: { persist: true },
  });
  useEffect(() => {
    if (ids) void refetch();
  }, [ids, refetch]);
  return data?.items ?? [];
}

export interface InstrumentFilters {
  fundHouse?: string;
  riskLevel?: number;
  taxSaving?: boolean;
}

const classParam = (classes: readonly AssetClass[]) => classes.join(',') || undefined;

/** With no classes, it searches them all. */
export function useInstrumentSearch(
  classes: readonly AssetClass[],
  text: string,
  filters: InstrumentFilters,
) {
  const query = { class: classParam(classes), q: text || undefined, ...filters };
  return useInfiniteQuery({
    ...pagedQuery,
    queryKey: ['instruments', 'search', query],
    queryFn: ({ pageParam, signal }) =>
      api.listInstruments({ query: { ...query, cursor: pageParam }, signal }),
    staleTime: FRESH_MS,
  });
}

export function useFundHouses(classes: readonly AssetClass[]) {
  const query = { class: classParam(classes) };
  return useQuery({
    queryKey: ['instruments', 'fund-houses', query],
    queryFn: ({ signal }) => api.listFundHouses({ query, signal }),
    staleTime: FRESH_MS,
  });
}

export function useStockScreen(screen: StockScreen) {
  return useQuery({
    queryKey: ['instruments', 'screen', screen],
    queryFn: ({ signal }) => api.getScreen({ params: { screen }, signal }),
    retry: false,
  });
}
