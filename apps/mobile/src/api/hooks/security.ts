import type { AnswerScore, RouteInput, routes } from '@sft/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { biometrics } from '@/device/biometrics';
import { rememberOfflinePin } from '@/stores/offline-pin';
import { queryClient } from '../cache';
import { api } from '../client';
import { startSession } from '../session';
import { storeMe } from './me';

/** A mutation's variables would otherwise keep a PIN or password in memory. */
const FORGET_AT_ONCE = { gcTime: 0 };

export const useRetakeQuestionnaire = () =>
  useMutation({
    mutationFn: (answers: AnswerScore[]) => api.retakeQuestionnaire({ body: { answers } }),
    onSuccess: storeMe,
  });

export const useRequestContactCode = () =>
  useMutation({ mutationFn: (to: string) => api.requestContactCode({ body: { to } }) });

export const useAddContact = () =>
  useMutation({
    mutationFn: (body: { to: string; code: string }) => api.addContact({ body }),
    onSuccess: storeMe,
  });

export const checkPin = (pin: string) => api.checkPin({ body: { pin } });

/** Sets the first PIN, or changes it when the current one is given. */
export const useSavePin = () =>
  useMutation({
    ...FORGET_AT_ONCE,
    async mutationFn({ pin, newPin }: { pin?: string; newPin: string }) {
      const user = await (pin
        ? api.changePin({ body: { pin, newPin } })
        : api.setPin({ body: { newPin } }));
      await rememberOfflinePin(newPin);
      storeMe(user);
    },
  });

export const savePassword = (password: string, pin: string) =>
  api.setPassword({ body: { password, pin } }).then(storeMe);

export const useRequestRecoveryCode = () =>
  useMutation({ mutationFn: (to: string) => api.requestRecoveryCode({ body: { to } }) });

export const useRecoverAccount = (onDone: () => void) =>
  useMutation({
    ...FORGET_AT_ONCE,
    async mutationFn(body: RouteInput<typeof routes.recoverAccount>['body']) {
      await startSession(await api.recoverAccount({ body }));
      await biometrics.forgetKey();
      if (body.secret.kind === 'pin') await rememberOfflinePin(body.secret.value);
    },
    onSuccess: onDone,
  });

const biometricsKey = ['biometrics'];
const refreshBiometrics = () => queryClient.invalidateQueries({ queryKey: biometricsKey });

export const useBiometricsState = () =>
  useQuery({
    queryKey: biometricsKey,
    queryFn: async () => ({
      available: await biometrics.isAvailable(),
      keyId: await biometrics.storedKeyId(),
    }),
  }).data;

export async function enrolBiometrics(pin: string, prompt: string): Promise<void> {
  const key = await api.addDeviceKey({ body: { pin } });
  if (!(await biometrics.storeKey(key, prompt)))
    await api.removeDeviceKey({ params: { id: key.id } });
  await refreshBiometrics();
}

export async function leaveBiometrics(id: string): Promise<void> {
  await biometrics.forgetKey();
  // The only copy is gone, so a revocation that fails leaves nothing usable behind.
  api.removeDeviceKey({ params: { id } }).catch(() => undefined);
  await refreshBiometrics();
}
