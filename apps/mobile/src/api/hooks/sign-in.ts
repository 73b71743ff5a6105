import { useMutation } from '@tanstack/react-query';
import { api } from '../client';
import { startSession } from '../session';

export function useRequestCode() {
  return useMutation({ mutationFn: (to: string) => api.requestOtp({ body: { to } }) });
}

export function useCodeSignIn() {
  return useMutation({
    mutationFn: async (body: { to: string; code: string }) =>
      startSession(await api.verifyOtp({ body })),
  });
}

export function usePasswordSignIn() {
  return useMutation({
    mutationFn: async (body: { login: string; password: string }) =>
      startSession(await api.signInWithPassword({ body })),
    // The password is among its variables.
    gcTime: 0,
  });
}
