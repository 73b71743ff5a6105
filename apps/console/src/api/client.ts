import { ApiFailure, createClient, createSandboxClient, type ClientOptions } from '@sft/client';
import { QueryClient } from '@tanstack/react-query';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (tries, error) => tries < 2 && error instanceof ApiFailure && error.outcomeUnknown,
    },
    mutations: { networkMode: 'always' },
  },
});

export function endSession({ expired }: { expired: boolean }) {
  useSession.setState({ session: null, expired });
  queryClient.clear();
}

const options: ClientOptions = {
  baseUrl: '/api',
  token: () => useSession.getState().session?.token,
  language: () => usePreferences.getState().language,
  onSessionEnded: () => useSession.getState().session && endSession({ expired: true }),
};

export const api = createClient(options);
export const sandboxApi = createSandboxClient(options);

export const paged = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
