import { randomUUID } from 'node:crypto';
import { idSchema, type KycStatus, type Language } from '@sft/contract';
import { maskAccountNumber, parseContact } from '@sft/domain';
import type { Tx } from '../database';
import type { Feature } from '../foundation';
import { readLanguages, type UserRow } from './accounts';
import { wrongCode } from './codes';
import { createParts, type AuthDeps } from './parts';
import { serveProfile } from './profile-routes';
import { users } from './schema';
import { serveSignIn } from './sign-in-routes';

export { accountChanged, isApplying, riskProfileFrom, type UserRow } from './accounts';
export { users } from './schema';
export { sessionEnded } from './sessions';

const HOUSEKEEPING_EVERY_MS = 15_000;

/** A user made outright, with no onboarding. Contacts are in their stored form. */
export interface NewUser {
  phone: string;
  email?: string;
  name: string;
  language?: Language;
  password?: string;
  pin?: string;
  nationalId?: string;
  riskLevel?: number;
  /** An approved user gets an active bank link. */
  kycStatus: KycStatus;
}

export type Auth = ReturnType<typeof createAuth>;

export function createAuth(deps: AuthDeps) {
  const parts = createParts(deps);
  const { database, clock, secrets, accounts, sessions, confirmations, codes, throttle } = parts;
  let tidiedAtMs = 0;

  const feature = {
    routes(api) {
      serveSignIn(api, parts);
      serveProfile(api, parts);
    },
    async runDue(now) {
      if (now.getTime() - tidiedAtMs < HOUSEKEEPING_EVERY_MS) return;
      tidiedAtMs = now.getTime();
      await sessions.saveActivity();
      await sessions.endIdle(now);
      await codes.purge(now);
      await throttle.purge(now);
    },
    stop: () => sessions.saveActivity(),
  } satisfies Feature;

  return {
    ...feature,
    authenticate: sessions.authenticate,
    confirm: confirmations.confirm,
    languagesOf: readLanguages,
    readUser: accounts.read,
    lockUser: accounts.lock,
    updateUser: accounts.update,
    digestNationalId: parts.digestNationalId,
    addDeviceKey: (userId: string) =>
      database.transaction((tx) => confirmations.addDeviceKey(tx, userId)),

    /** By id, phone or e-mail address, as an operator would type it. */
    async findUser(typed: string): Promise<UserRow | undefined> {
      const id = idSchema.safeParse(typed.trim()).data;
      if (id) return accounts.find(database, id);
      const contact = parseContact(typed);
      return contact.ok ? accounts.findByContact(contact.value) : undefined;
    },

    async setSuspended(tx: Tx, userId: string, suspended: boolean): Promise<void> {
      await accounts.update(tx, userId, { suspended });
    },

    /** Uses up the code that `requestContactCode` sent to this phone. */
    async provePhone(phone: string, code: string): Promise<void> {
      if (!(await codes.redeem('contact', { kind: 'phone', address: phone }, code)))
        throw wrongCode();
    },

    /** Ends every session and revokes every device key. */
    async revokeAccess(tx: Tx, userId: string): Promise<void> {
      await confirmations.revokeDeviceKeys(tx, userId);
      await sessions.endAll(tx, userId);
    },

    /** Returns the new user's id. */
    async createUser({
      password,
      pin,
      nationalId,
      language = 'th',
      ...user
    }: NewUser): Promise<string> {
      const [id, now] = [randomUUID(), clock.now()];
      await database.orm.insert(users).values({
        ...user,
        id,
        language,
        passwordHash: password && (await secrets.hash(password)),
        pinHash: pin && (await secrets.hash(pin)),
        nationalIdDigest: nationalId && parts.digestNationalId(nationalId),
        riskScoredAt: user.riskLevel ? now : null,
        createdAt: now,
        ...(user.kycStatus === 'approved' && {
          bankCode: '004',
          accountMasked: maskAccountNumber(user.phone),
          atsStatus: 'active' as const,
          mandateRef: `seeded-${id}`,
        }),
      });
      return id;
    },

    /** A token that no clock expires. Signing out, recovery and deletion still end it. */
    async issueLastingToken(userId: string): Promise<string> {
      const { token } = await database.transaction((tx) =>
        sessions.open(tx, userId, { expires: false }),
      );
      return token;
    },
  };
}
