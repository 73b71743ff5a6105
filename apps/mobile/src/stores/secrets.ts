import type { z } from 'zod';
import { secureStorage } from '@/device/secure-storage';

/** A record that the keystore can no longer open, as after a restore, counts as absent. */
export async function readSecret<Value>(
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.safeParse(JSON.parse((await secureStorage.get(name)) ?? 'null')).data;
  } catch {
    return undefined;
  }
}

export const writeSecret = (name: string, value: object): Promise<void> =>
  secureStorage.set(name, JSON.stringify(value));
