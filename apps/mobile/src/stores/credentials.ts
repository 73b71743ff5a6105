import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { secureStorage } from '@/device/secure-storage';
import { readSecret, writeSecret } from './secrets';

const CREDENTIALS = 'session';
const LAST_USER = 'last-user';
const LAST_ACTIVE = 'last-active';

const credentialsSchema = z.object({
  userId: z.string(),
  token: z.string(),
  refreshToken: z.string(),
});

type Credentials = z.infer<typeof credentialsSchema>;

export const readCredentials = () => readSecret(CREDENTIALS, credentialsSchema);

export async function saveCredentials(credentials: Credentials): Promise<void> {
  await writeSecret(CREDENTIALS, credentials);
  await AsyncStorage.setItem(LAST_USER, credentials.userId);
}

export const eraseCredentials = () => secureStorage.remove(CREDENTIALS);

/** Whose portfolio, PIN hash and device key the phone still holds after a session has expired. */
export const readLastUserId = () => AsyncStorage.getItem(LAST_USER);

export const markActive = () => AsyncStorage.setItem(LAST_ACTIVE, String(Date.now()));

/**
 * With no mark, as after a reinstall that iOS's keychain outlived, the app has been idle for ever.
 * A clock that was set back counts as time away too.
 */
export const readIdleMs = async () =>
  Math.abs(Date.now() - Number(await AsyncStorage.getItem(LAST_ACTIVE)));
