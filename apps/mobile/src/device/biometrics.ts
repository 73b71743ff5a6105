import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Biometrics } from './interfaces';
import { secureStorage } from './secure-storage';

const KEY = 'device-key';
const KEY_ID = 'device-key-id';

const guarded = (authenticationPrompt?: string): SecureStore.SecureStoreOptions => ({
  // Guarded items need a service of their own: it names the Android keystore key.
  keychainService: 'biometric',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt,
});

/** Android prompts when a guarded item is written, and iOS does not. */
async function confirmOwner(promptMessage: string): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: true });
  return success;
}

export const biometrics: Biometrics = {
  isAvailable: async () => SecureStore.canUseBiometricAuthentication() && (await isEnrolledAsync()),

  storedKeyId: () => secureStorage.get(KEY_ID),

  async storeKey({ id, deviceKey }, prompt) {
    if (!(await confirmOwner(prompt))) return false;
    await biometrics.forgetKey();
    try {
      await SecureStore.setItemAsync(KEY, deviceKey, guarded(prompt));
    } catch {
      return false;
    }
    await secureStorage.set(KEY_ID, id);
    return true;
  },

  async releaseKey(prompt) {
    if (!(await biometrics.storedKeyId())) return null;
    try {
      const key = await SecureStore.getItemAsync(KEY, guarded(prompt));
      // The system destroys the key when a face or finger is added.
      if (key === null) await biometrics.forgetKey();
      return key;
    } catch {
      return null;
    }
  },

  async forgetKey() {
    await secureStorage.remove(KEY_ID);
    await SecureStore.deleteItemAsync(KEY, guarded());
  },
};
