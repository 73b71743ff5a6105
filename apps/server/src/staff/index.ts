import { randomUUID } from 'node:crypto';
import { routes } from '@sft/contract';
import { MINUTE_MS } from '@sft/domain';
import { and, desc, eq, isNull, lt } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import type { Session } from '../database';
import type { Feature, Foundation } from '../foundation';
import { ApiError, type StaffPrincipal } from '../http';
import { createSecrets, randomToken, tokenDigest, type SecretSettings } from '../secrets';
import { createThrottle, PASSWORD_ALLOWANCE } from '../throttle';
import { staffActions, staffMembers, staffSessions } from './schema';

export { staffActions, staffMembers } from './schema';

const IDLE_MS = 30 * MINUTE_MS;
const SHIFT_MS = 12 * 60 * MINUTE_MS;

/** A member of staff in the console, or the system user who ran a command. */
export type Actor = { staffId: string } | { operator: string };

/** The log outlives an erased account, so it names people by id only. */
export type StaffAction = Actor & {
  action: string;
  subject?: string;
  detail?: Record<string, unknown>;
};

export interface NewStaffMember {
  email: string;
  name: string;
  password: string;
  /** Base32. Made at random when left out. */
  totpSecret?: string;
}

const AUTHENTICATE = `
  update staff_sessions s set last_seen_at = $2 from staff_members m
  where token_digest = $1 and last_seen_at > $3 and s.created_at > $4
    and m.id = s.staff_id and m.disabled_at is null
  returning s.id as "sessionId", staff_id as "staffId"`;

/** What an authenticator app holding this secret shows at `now`. */
export const totpAt = (secret: string, now: Date) =>
  new TOTP({ secret }).generate({ timestamp: now.getTime() });

export type Staff = ReturnType<typeof createStaff>;

export function createStaff(deps: Foundation<SecretSettings>) {
  const { database, clock } = deps;
  const secrets = createSecrets(deps.settings);
  const throttle = createThrottle(deps);
  const ago = (ms: number) => new Date(clock.now().getTime() - ms);

  /** Pass the action's own transaction, so that neither is saved without the other. */
  async function record(session: Session, action: StaffAction): Promise<void> {
    await session.orm.insert(staffActions).values({ ...action, at: clock.now() });
  }

  async function useTotp(
    { id, sealedTotpSecret }: typeof staffMembers.$inferSelect,
    token: string,
  ) {
    const totp = new TOTP({ secret: secrets.openJson<string>(id, sealedTotpSecret) });
    const timestamp = clock.now().getTime();
    const drift = totp.validate({ token, timestamp, window: 1 });
    if (drift === null) return false;
    const step = totp.counter({ timestamp }) + drift;
    const used = await database.orm
      .update(staffMembers)
      .set({ lastTotpStep: step })
      .where(and(eq(staffMembers.id, id), lt(staffMembers.lastTotpStep, step)))
      .returning({ id: staffMembers.id });
    return used.length > 0;
  }

  async function openSession(staffId: string): Promise<string> {
    const [token, now] = [randomToken(), clock.now()];
    await database.transaction(async (tx) => {
      await tx.orm.delete(staffSessions).where(lt(staffSessions.createdAt, ago(SHIFT_MS)));
      await tx.orm.insert(staffSessions).values({
        id: randomUUID(),
        staffId,
        tokenDigest: tokenDigest(token),
        createdAt: now,
        lastSeenAt: now,
      });
      await record(tx, { staffId, action: 'staff.sign_in' });
    });
    return token;
  }

  const feature = {
    routes(api) {
      api.serve(routes.signInStaff, async ({ body: { email, password, totp } }) => {
        const key = secrets.digest('staff', email);
        await throttle.spend(key, PASSWORD_ALLOWANCE);
        const [member] = await database.orm
          .select()
          .from(staffMembers)
          .where(and(eq(staffMembers.email, email), isNull(staffMembers.disabledAt)));
        const knowsPassword = await secrets.verify(member?.passwordHash, password);
        if (!member || !knowsPassword || !(await useTotp(member, totp))) {
          throw new ApiError(422, 'wrong_password');
        }
        await throttle.reset(key);
        return { token: await openSession(member.id), member };
      });

      api.serve(routes.signOutStaff, async ({ sessionId }) => {
        await database.orm.delete(staffSessions).where(eq(staffSessions.id, sessionId));
        return { ok: true as const };
      });

      api.serve(routes.getStaffMember, async ({ staffId }) => {
        const [member] = await database.orm
          .select()
          .from(staffMembers)
          .where(eq(staffMembers.id, staffId));
        return member!;
      });
    },
  } satisfies Feature;

  return {
    ...feature,
    record,
    /** For code that has already established who this is; the sign-in route is the only other way. */
    openSession,

    async authenticate(token: string): Promise<StaffPrincipal | undefined> {
      const params = [tokenDigest(token), clock.now(), ago(IDLE_MS), ago(SHIFT_MS)];
      return (await database.query<StaffPrincipal>(AUTHENTICATE, params))[0];
    },

    /** Null if the address is in use. A disabled member comes back with the new credentials. */
    async create({ email, name, password, totpSecret }: NewStaffMember, by: Actor) {
      const secret = totpSecret ?? new Secret().base32;
      const passwordHash = await secrets.hash(password);
      return database.transaction(async (tx) => {
        const [known] = await tx.orm
          .select()
          .from(staffMembers)
          .where(eq(staffMembers.email, email));
        if (known && !known.disabledAt) return null;
        const id = known?.id ?? randomUUID();
        const fresh = {
          name,
          passwordHash,
          sealedTotpSecret: secrets.sealJson(id, secret),
          disabledAt: null,
          lastTotpStep: 0,
        };
        await tx.orm
          .insert(staffMembers)
          .values({ id, email, createdAt: clock.now(), ...fresh })
          .onConflictDoUpdate({ target: staffMembers.id, set: fresh });
        await record(tx, { ...by, action: 'staff.create', subject: id });
        const totpUri = new TOTP({ issuer: 'Staff console', label: email, secret }).toString();
        return { id, totpSecret: secret, totpUri };
      });
    },

    /** False if no active member has this address. */
    disable: (email: string, by: Actor) =>
      database.transaction(async (tx) => {
        const [member] = await tx.orm
          .update(staffMembers)
          .set({ disabledAt: clock.now() })
          .where(and(eq(staffMembers.email, email), isNull(staffMembers.disabledAt)))
          .returning({ id: staffMembers.id });
        if (!member) return false;
        await tx.orm.delete(staffSessions).where(eq(staffSessions.staffId, member.id));
        await record(tx, { ...by, action: 'staff.disable', subject: member.id });
        return true;
      }),

    list: () =>
      database.orm
        .select({
          email: staffMembers.email,
          name: staffMembers.name,
          disabledAt: staffMembers.disabledAt,
        })
        .from(staffMembers)
        .orderBy(staffMembers.email),

    /** Newest first. */
    recentActions: (limit: number, subject?: string) =>
      database.orm
        .select({ entry: staffActions, email: staffMembers.email })
        .from(staffActions)
        .leftJoin(staffMembers, eq(staffMembers.id, staffActions.staffId))
        .where(subject ? eq(staffActions.subject, subject) : undefined)
        .orderBy(desc(staffActions.id))
        .limit(limit),
  };
}
