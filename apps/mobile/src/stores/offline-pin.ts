// The PIN hash on the phone opens the saved portfolio while offline. It never authorises money.
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { secureStorage } from '@/device/secure-storage';
import { readSecret, writeSecret } from './secrets';

const NAME = 'offline-pin';
const MAX_MISSES = 5;

const recordSchema = z.object({ salt: z.string(), hash: z.string(), misses: z.number() });

// No hash could protect six digits from a search; the secure store and the count of misses do.
const hashOf = (salt: string, pin: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);

export async function rememberOfflinePin(pin: string): Promise<void> {
  const salt = randomUUID();
  await writeSecret(NAME, { salt, hash: await hashOf(salt, pin), misses: 0 });
}

export const forgetOfflinePin = (): Promise<void> => secureStorage.remove(NAME);

export const hasOfflinePin = async (): Promise<boolean> =>
  (await readSecret(NAME, recordSchema)) !== undefined;

export async function checkOfflinePin(pin: string): Promise<{ ok: boolean; triesLeft: number }> {
  const record = await readSecret(NAME, recordSchema);
  if (!record) return { ok: false, triesLeft: 0 };
  const ok = (await hashOf(record.salt, pin)) === record.hash;
  const misses = ok ? 0 : record.misses + 1;
  await (misses < MAX_MISSES ? writeSecret(NAME, { ...record, misses }) : forgetOfflinePin());
  return { ok, triesLeft: MAX_MISSES - misses };
}
