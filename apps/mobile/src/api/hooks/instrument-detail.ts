import type { ChartRange } from '@sft/contract';
import { useQuery } from '@tanstack/react-query';
import { useOnScreen } from '@/shell/use-on-screen';
import { useConnection } from '@/stores/connection';
import { api } from '../client';
import { usePortfolio } from './portfolio';

const MINUTE_MS = 60_000;

export function useCandles(id: string, range: ChartRange) {
  const foreground = useConnection((state) => state.foreground);
  const watching = useOnScreen() && foreground;
  return useQuery({
    queryKey: ['instruments', 'candles', id, range],
    queryFn: async ({ signal }) =>
      (await api.listCandles({ params: { id }, query: { range }, signal })).items,
    staleTime: MINUTE_MS / 2,
    refetchInterval: watching && range === '1D' && MINUTE_MS,
  });
}

export function useAnalysis(id: string) {
  return useQuery({
    queryKey: ['instruments', 'analysis', id],
    queryFn: ({ signal }) => api.getAnalysis({ params: { id }, signal }),
    staleTime: MINUTE_MS,
    retry: false,
  });
}

export const useHolding = (instrumentId: string) =>
  usePortfolio().data?.holdings.find((holding) => holding.instrumentId === instrumentId);
