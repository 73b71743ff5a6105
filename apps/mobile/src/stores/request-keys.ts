import AsyncStorage from '@react-native-async-storage/async-storage';
import { KEY_KINDS, type KeyKind } from '@sft/contract';
import { randomUUID } from 'expo-crypto';

/** The idempotency key of a money request whose outcome this phone does not know yet. */
export interface RequestKey {
  userId: string;
  kind: KeyKind;
  key: string;
}

// One storage item per key, so that no write can undo another. They outlive a sign-out.
const itemName = ({ userId, kind, key }: RequestKey) => `request-key:${userId}:${kind}:${key}`;

export const newRequestKey = (userId: string, kind: KeyKind): RequestKey => ({
  userId,
  kind,
  key: randomUUID(),
});

export const keepRequestKey = (request: RequestKey) => AsyncStorage.setItem(itemName(request), '1');

export const dropRequestKey = (request: RequestKey) => AsyncStorage.removeItem(itemName(request));

export async function keptRequestKeys(userId: string): Promise<RequestKey[]> {
  const names = await AsyncStorage.getAllKeys();
  return KEY_KINDS.flatMap((kind) => {
    const prefix = itemName({ userId, kind, key: '' });
    return names
      .filter((name) => name.startsWith(prefix))
      .map((name) => ({ userId, kind, key: name.slice(prefix.length) }));
  });
}
