import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash as hashOnce,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { availableParallelism } from 'node:os';
import * as argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ApiError } from '../http';

export interface SecretSettings {
  /** Every key is derived from it. Losing it loses all PINs, passwords and KYC records. */
  secret: string;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** About five seconds of work; a longer queue would only outlast the app's timeout. */
const MAX_WAITING_HASHES = 500;

// Argon2 runs on Node's four worker threads. One thread and one core stay free for everything else.
const hashing = pLimit(Math.max(1, Math.min(3, availableParallelism() - 1)));

function whenAThreadIsFree<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= MAX_WAITING_HASHES) throw new ApiError(503, 'overloaded');
  return hashing(work);
}

export const randomToken = () => randomBytes(32).toString('base64url');

/** A random token cannot be guessed, so a plain hash is enough to store it. */
export const tokenDigest = (token: string) => hashOnce('sha256', token, 'base64url');

export type Secrets = ReturnType<typeof createSecrets>;

export function createSecrets({ secret }: SecretSettings) {
  const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const pepper = derive('argon2');
  const digestKey = createSecretKey(derive('hmac'));
  const cipherKey = createSecretKey(derive('aes-256-gcm'));

  // Keyboards differ in how they compose the same letters.
  const hash = async (chosen: string) =>
    whenAThreadIsFree(() => argon2.hash(chosen.normalize('NFKC'), { secret: pepper }));

  /** `owner` binds the result to its row, so that it cannot be moved to another. */
  function seal(owner: string, plain: Buffer): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', cipherKey, nonce).setAAD(Buffer.from(owner));
    const body = Buffer.concat([cipher.update(plain), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64');
  }

  function open(owner: string, sealed: string): Buffer {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', cipherKey, bytes.subarray(0, NONCE_BYTES))
      .setAAD(Buffer.from(owner))
      .setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    const body = bytes.subarray(NONCE_BYTES + TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]);
  }

  return {
    /** Argon2id, for what a person chose. */
    hash,
    /** With no stored hash it takes as long to say no, so the delay reveals no account. */
    async verify(stored: string | null | undefined, typed: string): Promise<boolean> {
      if (!stored) return hash(typed).then(() => false);
      return whenAThreadIsFree(() =>
        argon2.verify(stored, typed.normalize('NFKC'), { secret: pepper }),
      );
    },
    /** A keyed digest, for values that are compared or looked up but never read back. */
    digest: (...parts: string[]) =>
      createHmac('sha256', digestKey).update(parts.join('\n')).digest('base64url'),
    seal,
    open,
    sealJson: (owner: string, value: unknown) => seal(owner, Buffer.from(JSON.stringify(value))),
    openJson: <Value>(owner: string, sealed: string): Value =>
      JSON.parse(open(owner, sealed).toString()),
  };
}
