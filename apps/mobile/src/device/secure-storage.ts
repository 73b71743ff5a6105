import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './interfaces';

// Readable while the screen is locked, so that an expiring session can still be ended; never backed up.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  get: (name) => SecureStore.getItemAsync(name, options),
  set: (name, value) => SecureStore.setItemAsync(name, value, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
