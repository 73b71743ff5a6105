import type { RouteInput, routes } from '@sft/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../stores/session';
import { useUnsaved } from '../stores/unsaved';
import { api, endSession, sandboxApi } from './client';

type Credentials = RouteInput<typeof routes.signInStaff>['body'];

export const useIsSimulated = () =>
  useQuery({ queryKey: ['health'], queryFn: () => api.getHealth(), staleTime: Infinity }).data
    ?.simulated ?? false;

export const useSignIn = () =>
  useMutation({
    mutationFn: async (credentials: Credentials | 'demo') => {
      const body = credentials === 'demo' ? (await sandboxApi.getDemo()).staff : credentials;
      return api.signInStaff({ body });
    },
    onSuccess: (session) => useSession.setState({ session, expired: false }),
  });

export const useSignOut = () =>
  useMutation({
    mutationFn: () => api.signOutStaff(),
    onSettled() {
      useUnsaved.setState({ edits: {} });
      endSession({ expired: false });
    },
  });
