import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const SANDBOX_PORT = 8080;

const built = z.object({ apiUrl: z.url().optional() }).parse(Constants.expoConfig?.extra ?? {});

function findApiUrl(): string {
  if (Platform.OS === 'web') return built.apiUrl ?? `${window.location.origin}/api`;
  if (!__DEV__ && !built.apiUrl?.startsWith('https://')) {
    throw new Error('A release build needs APP_API_URL, beginning with https://');
  }
  if (built.apiUrl) return built.apiUrl;
  // In development, the sandbox runs on the computer that serves the bundle.
  const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!computer) throw new Error('This build has no API address: set APP_API_URL');
  return `http://${computer}:${SANDBOX_PORT}/api`;
}

/** What app.config.ts fixed when the app was built. */
export const settings = {
  apiUrl: findApiUrl(),
  version: Constants.expoConfig?.version ?? '',
  linkPrefixes: [Constants.expoConfig?.scheme ?? []].flat().map((scheme) => `${scheme}://`),
};
