import { randomUUID } from 'node:crypto';
import { idSchema, SESSION_IDLE_MS, type Language } from '@sft/contract';
import { DAY_MS, MINUTE_MS } from '@sft/domain';
import { and, eq, lt, ne, type SQL } from 'drizzle-orm';
import type { Tx } from '../database';
import { defineTopic } from '../events';
import type { Foundation } from '../foundation';
import { ApiError, type InvestorPrincipal } from '../http';
import { randomToken, tokenDigest } from '../secrets';
import { createReadCache } from './read-cache';
import { sessions } from './schema';

const TOKEN_LIFE_MS = 10 * MINUTE_MS;
const SESSION_LIFE_MS = DAY_MS;
/** A phone that lost the reply to a refresh may repeat it for this long. Later, it is a theft. */
const REFRESH_GRACE_MS = MINUTE_MS;

/** Both carry session ids. */
export const sessionEnded = defineTopic<string>('session-ended');
const sessionChanged = defineTopic<string>('session');

type SessionRow = typeof sessions.$inferSelect;
type Timing = Pick<SessionRow, 'id' | 'expires' | 'createdAt' | 'lastSeenAt'>;
type Cached = Timing &
  Pick<SessionRow, 'userId' | 'tokenDigest' | 'refreshedAt'> & { language: Language };

const LOAD = `
  select s.id, s.user_id as "userId", token_digest as "tokenDigest", expires, language,
    s.created_at as "createdAt", refreshed_at as "refreshedAt", last_seen_at as "lastSeenAt"
  from sessions s join users on users.id = s.user_id where s.id = $1`;

// Rows that another statement holds are skipped, so two nodes cannot deadlock over them.
const SAVE_SEEN = `
  update sessions set last_seen_at = greatest(last_seen_at, seen.at)
  from unnest($1::uuid[], $2::timestamptz[]) as seen (id, at)
  where sessions.id = seen.id
    and sessions.id in (select id from sessions where id = any($1::uuid[]) for update skip locked)`;

/** A token is its session's id, a dot and a random part. */
const sessionIdOf = (token: string) => idSchema.safeParse(token.slice(0, 36)).data?.toLowerCase();

function mintTokens(id: string) {
  const tokens = { token: `${id}.${randomToken()}`, refreshToken: `${id}.${randomToken()}` };
  const digests = {
    tokenDigest: tokenDigest(tokens.token),
    refreshDigest: tokenDigest(tokens.refreshToken),
  };
  return { tokens, digests };
}

export function createSessions({ database, clock, events }: Foundation) {
  const cache = createReadCache(events, sessionChanged, async (id) => {
    const [row] = await database.query<Cached>(LOAD, [id]);
    return row;
  });
  /** Activity that this node has seen and not yet saved. */
  const unsaved = new Map<string, Date>();

  function isLive(row: Timing, now: Date): boolean {
    if (!row.expires) return true;
    const seenMs = Math.max(row.lastSeenAt.getTime(), unsaved.get(row.id)?.getTime() ?? 0);
    const nowMs = now.getTime();
    return nowMs - seenMs < SESSION_IDLE_MS && nowMs - row.createdAt.getTime() < SESSION_LIFE_MS;
  }

  async function endWhere(tx: Tx, condition: SQL | undefined) {
    const ended = await tx.orm.delete(sessions).where(condition).returning({ id: sessions.id });
    const ids = ended.map(({ id }) => id);
    events.publish(tx, sessionChanged, ids);
    events.publish(tx, sessionEnded, ids);
  }

  async function rotate(tx: Tx, id: string, refreshToken: string) {
    const now = clock.now();
    const [row] = await tx.orm.select().from(sessions).where(eq(sessions.id, id)).for('update');
    if (!row || !isLive(row, now)) return undefined;
    const digest = tokenDigest(refreshToken);
    const repeated = digest === row.previousRefreshDigest;
    if (repeated && now.getTime() - row.refreshedAt.getTime() > REFRESH_GRACE_MS) {
      await endWhere(tx, eq(sessions.id, id));
      return undefined;
    }
    if (!repeated && digest !== row.refreshDigest) return undefined;

    const { tokens, digests } = mintTokens(id);
    const refreshedAt = repeated ? row.refreshedAt : now;
    await tx.orm
      .update(sessions)
      .set({ ...digests, previousRefreshDigest: digest, refreshedAt, lastSeenAt: now })
      .where(eq(sessions.id, id));
    events.publish(tx, sessionChanged, [id]);
    return { userId: row.userId, ...tokens };
  }

  return {
    async open(tx: Tx, userId: string, { expires = true } = {}) {
      const [id, now] = [randomUUID(), clock.now()];
      const { tokens, digests } = mintTokens(id);
      await tx.orm.insert(sessions).values({
        id,
        userId,
        ...digests,
        expires,
        createdAt: now,
        refreshedAt: now,
        lastSeenAt: now,
      });
      return tokens;
    },

    async authenticate(token: string): Promise<InvestorPrincipal | null> {
      const id = sessionIdOf(token);
      if (!id) return null;
      const [digest, now] = [tokenDigest(token), clock.now()];
      const { row, accepted } = await cache.find(
        id,
        (session) =>
          session.tokenDigest === digest &&
          isLive(session, now) &&
          (!session.expires || now.getTime() - session.refreshedAt.getTime() < TOKEN_LIFE_MS),
      );
      if (!row || !accepted) return null;
      if (row.expires) unsaved.set(id, now);
      return { userId: row.userId, sessionId: id, language: row.language };
    },

    async refresh(refreshToken: string) {
      const id = sessionIdOf(refreshToken);
      const renewed = id && (await database.transaction((tx) => rotate(tx, id, refreshToken)));
      if (!renewed) throw new ApiError(401, 'unauthenticated');
      return renewed;
    },

    end: (tx: Tx, id: string) => endWhere(tx, eq(sessions.id, id)),

    endAll: (tx: Tx, userId: string, exceptId?: string) =>
      endWhere(
        tx,
        and(eq(sessions.userId, userId), exceptId ? ne(sessions.id, exceptId) : undefined),
      ),

    /** Makes every node read this user's sessions again. */
    async reread(tx: Tx, userId: string) {
      const rows = await tx.orm
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.userId, userId));
      events.publish(
        tx,
        sessionChanged,
        rows.map(({ id }) => id),
      );
    },

    async saveActivity() {
      const seen = [...unsaved];
      if (seen.length === 0) return;
      await database.query(SAVE_SEEN, [
        seen.map(([id]) => id),
        seen.map(([, at]) => at.toISOString()),
      ]);
      for (const [id, at] of seen) if (unsaved.get(id) === at) unsaved.delete(id);
    },

    /** Ending an idle session outright also closes its stream. */
    endIdle(now: Date) {
      // The extra minute lets other nodes save what they have seen.
      const cutoff = new Date(now.getTime() - SESSION_IDLE_MS - MINUTE_MS);
      return database.transaction((tx) =>
        endWhere(tx, and(eq(sessions.expires, true), lt(sessions.lastSeenAt, cutoff))),
      );
    },
  };
}
