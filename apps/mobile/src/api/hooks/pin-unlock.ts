import { useMutation } from '@tanstack/react-query';
import { api } from '../client';
import { storeMe } from './me';

export const useRequestPinUnlock = () => useMutation({ mutationFn: () => api.requestPinUnlock() });

export const useUnlockPin = () =>
  useMutation({
    mutationFn: (code: string) => api.unlockPin({ body: { code } }),
    onSuccess: storeMe,
  });
