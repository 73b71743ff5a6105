import { useQuery } from '@tanstack/react-query';
import { useOnScreen } from '@/shell/use-on-screen';
import { useConnection } from '@/stores/connection';
import { api } from '../client';

const REFRESH_MS = 30_000;

/** The bank's indicative rates. They are not streamed, so a screen that shows them asks again. */
export function useRates({ enabled = true } = {}) {
  const foreground = useConnection((state) => state.foreground);
  const watching = useOnScreen() && foreground;
  return useQuery({
    queryKey: ['cash', 'rates'],
    queryFn: async ({ signal }) => (await api.listRates({ signal })).items,
    refetchInterval: watching && REFRESH_MS,
    enabled,
  });
}
