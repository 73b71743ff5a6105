import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from './interfaces';

/** A browser has no secure store, which is why production serves the web app only on request. */
export const secureStorage: SecureStorage = {
  get: (name) => AsyncStorage.getItem(name),
  set: (name, value) => AsyncStorage.setItem(name, value),
  remove: (name) => AsyncStorage.removeItem(name),
};
