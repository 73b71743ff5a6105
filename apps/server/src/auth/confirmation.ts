import { randomUUID } from 'node:crypto';
import { PIN_TRIES, type Confirmation } from '@sft/contract';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Tx } from '../database';
import type { Foundation } from '../foundation';
import { ApiError } from '../http';
import { randomToken, type Secrets } from '../secrets';
import { accountChanged } from './accounts';
import { createReadCache } from './read-cache';
import { deviceKeys } from './schema';

const DEVICE_KEYS_PER_USER = 5;

const LOAD_KEYS = `
  select pin_misses >= ${PIN_TRIES} as locked,
    array(select digest from device_keys where user_id = users.id) as digests
  from users where id = $1`;

const LOAD_PIN = `select pin_hash as hash, pin_misses >= ${PIN_TRIES} as locked from users where id = $1`;

/**
 * A verdict counts, and is revealed, only if this statement takes it. The row lock puts a user's
 * verdicts in one order across nodes, and no connection is held while Argon2 runs.
 */
const RECORD_VERDICT = `
  update users set pin_misses = case when $2 then 0 else pin_misses + 1 end
  where id = $1 and pin_misses < ${PIN_TRIES} and pin_hash = $3
  returning pin_misses as misses`;

const pinLocked = () => new ApiError(403, 'pin_locked');

export function createConfirmations({ database, clock, events }: Foundation, secrets: Secrets) {
  const keyCache = createReadCache(events, accountChanged, async (userId) => {
    const [row] = await database.query<{ locked: boolean; digests: string[] }>(LOAD_KEYS, [userId]);
    return row;
  });
  /** Each user's latest PIN check on this node. */
  const checks = new Map<string, { pin: string; outcome: Promise<void> }>();

  async function judgePin(userId: string, pin: string): Promise<void> {
    const [stored] = await database.query<{ hash: string | null; locked: boolean }>(LOAD_PIN, [
      userId,
    ]);
    if (!stored?.hash) throw new ApiError(403, 'pin_not_set');
    if (stored.locked) throw pinLocked();
    const right = await secrets.verify(stored.hash, pin);
    const [counted] = await database.query<{ misses: number }>(RECORD_VERDICT, [
      userId,
      right,
      stored.hash,
    ]);
    // Meanwhile another node locked the PIN, or it was changed.
    if (!counted) return judgePin(userId, pin);
    if (right) return;

    const triesLeft = PIN_TRIES - counted.misses;
    if (triesLeft === 0) {
      await database.transaction(async (tx) => events.publish(tx, accountChanged, [userId]));
    }
    throw new ApiError(422, 'wrong_pin', { params: { triesLeft } });
  }

  /** Checks queue per user. A success also answers an identical PIN waiting right behind it. */
  function checkPin(userId: string, pin: string): Promise<void> {
    const ahead = checks.get(userId);
    const judge = () => judgePin(userId, pin);
    const outcome = ahead ? ahead.outcome.then(ahead.pin === pin ? null : judge, judge) : judge();
    const check = { pin, outcome };
    const leave = () => checks.get(userId) === check && checks.delete(userId);
    checks.set(userId, check);
    outcome.then(leave, leave);
    return outcome;
  }

  async function checkDeviceKey(userId: string, deviceKey: string): Promise<void> {
    const digest = secrets.digest('device', deviceKey);
    const { row, accepted } = await keyCache.find(
      userId,
      ({ locked, digests }) => !locked && digests.includes(digest),
    );
    if (!accepted) throw row?.locked ? pinLocked() : new ApiError(422, 'unknown_device_key');
  }

  return {
    checkPin,

    /** Call it outside any transaction: a miss must be counted even though the request fails. */
    confirm: (userId: string, confirmation: Confirmation): Promise<void> =>
      'pin' in confirmation
        ? checkPin(userId, confirmation.pin)
        : checkDeviceKey(userId, confirmation.deviceKey),

    async addDeviceKey(tx: Tx, userId: string) {
      const owned = eq(deviceKeys.userId, userId);
      const newest = tx.orm
        .select({ id: deviceKeys.id })
        .from(deviceKeys)
        .where(owned)
        .orderBy(desc(deviceKeys.createdAt))
        .limit(DEVICE_KEYS_PER_USER - 1);
      await tx.orm.delete(deviceKeys).where(and(owned, notInArray(deviceKeys.id, newest)));

      const [id, deviceKey] = [randomUUID(), randomToken()];
      const digest = secrets.digest('device', deviceKey);
      await tx.orm.insert(deviceKeys).values({ id, userId, digest, createdAt: clock.now() });
      events.publish(tx, accountChanged, [userId]);
      return { id, deviceKey };
    },

    /** Revokes one key, or all of the user's, and says how many there were. */
    async revokeDeviceKeys(tx: Tx, userId: string, id?: string): Promise<number> {
      const revoked = await tx.orm
        .delete(deviceKeys)
        .where(and(eq(deviceKeys.userId, userId), id ? eq(deviceKeys.id, id) : undefined))
        .returning({ id: deviceKeys.id });
      events.publish(tx, accountChanged, [userId]);
      return revoked.length;
    },
  };
}
