import { useQuery } from '@tanstack/react-query';
import { useIsSimulated } from '@/stores/connection';
import { sandboxApi } from '../client';

const CHECK_INBOX_MS = 1500;

/** Undefined against a real server, which is never asked. */
export function useDemoInvestors() {
  return useQuery({
    queryKey: ['sandbox', 'demo'],
    queryFn: async ({ signal }) => (await sandboxApi.getDemo({ signal })).investors,
    enabled: useIsSimulated(),
  }).data;
}

/** The latest code that the sandbox would have sent to this address. */
export function useSandboxCode(to: string): string | null | undefined {
  return useQuery({
    queryKey: ['sandbox', 'inbox', to],
    queryFn: async ({ signal }) => (await sandboxApi.getInbox({ query: { to }, signal })).code,
    enabled: useIsSimulated(),
    refetchInterval: CHECK_INBOX_MS,
    gcTime: 0,
  }).data;
}
