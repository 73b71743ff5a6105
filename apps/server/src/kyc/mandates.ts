import { randomUUID } from 'node:crypto';
import type { BankLink } from '@sft/contract';
import type { BankMandate, BankMandateRequest } from '@sft/contract/protocols';
import { maskAccountNumber, MINUTE_MS } from '@sft/domain';
import { and, desc, eq, inArray, lte, ne } from 'drizzle-orm';
import { accountChanged } from '../auth';
import { BankUnavailable } from '../bank';
import type { Session, Tx } from '../database';
import { ApiError } from '../http';
import type { KycContext } from './deps';
import { mandates } from './schema';

const ASK_AGAIN_AFTER_MS = MINUTE_MS;
const MANDATES_PER_SWEEP = 50;

type Mandate = typeof mandates.$inferSelect;

/** Puts accounts to the bank's automatic transfer system, and keeps the user's link in step. */
export function createMandates({ database, clock, events, log, auth, bank, secrets }: KycContext) {
  const asking = new Set<Promise<void>>();
  const requestOf = ({ userId, sealed }: Mandate) =>
    secrets.openJson<BankMandateRequest>(userId, sealed);
  const describe = ({ bankCode, accountNumber }: BankMandateRequest) => ({
    bankCode,
    accountMasked: maskAccountNumber(accountNumber),
  });

  async function find(session: Session, id: string): Promise<Mandate | undefined> {
    const [mandate] = await session.orm.select().from(mandates).where(eq(mandates.id, id));
    return mandate;
  }

  async function latest(session: Session, userId: string): Promise<Mandate | undefined> {
    const [mandate] = await session.orm
      .select()
      .from(mandates)
      .where(and(eq(mandates.userId, userId), ne(mandates.status, 'revoking')))
      .orderBy(desc(mandates.sequence))
      .limit(1);
    return mandate;
  }

  async function revoke(tx: Tx, userId: string, statuses: Mandate['status'][]) {
    await tx.orm
      .update(mandates)
      .set({ status: 'revoking', sealed: '', dueAt: clock.now() })
      .where(and(eq(mandates.userId, userId), inArray(mandates.status, statuses)));
  }

  async function settle(tx: Tx, asked: Mandate, answer: BankMandate) {
    const { id, userId } = asked;
    const user = await auth.lockUser(tx, userId);
    // It was superseded, or the same answer reached another node first.
    if ((await find(tx, id))?.status !== asked.status) return;

    if (answer.status === 'active') await revoke(tx, userId, ['active']);
    await tx.orm
      .update(mandates)
      .set({ status: answer.status, dueAt: null })
      .where(eq(mandates.id, id));
    const oldLinkStands =
      answer.status === 'failed' && asked.status === 'requested' && user.atsStatus === 'active';
    if (oldLinkStands) return events.publish(tx, accountChanged, [userId]);
    await auth.updateUser(tx, userId, {
      ...describe(requestOf(asked)),
      atsStatus: answer.status,
      mandateRef: answer.status === 'active' ? answer.mandateRef : null,
    });
  }

  /** Safe to repeat at any time and on any node. */
  async function advance(id: string): Promise<void> {
    const mandate = await find(database, id);
    if (!mandate || mandate.status === 'failed') return;
    if (mandate.status === 'revoking') {
      await bank.revokeMandate(id);
      await database.orm.delete(mandates).where(eq(mandates.id, id));
      return;
    }
    const answer =
      (await bank.findMandate(id)) ?? (await bank.requestMandate(id, requestOf(mandate)));
    if (answer.status === 'requested' || answer.status === mandate.status) return;
    await database.transaction((tx) => settle(tx, mandate, answer));
  }

  function advanceInBackground(id: string): Promise<void> {
    const run = advance(id)
      .catch((err: unknown) => {
        const level = err instanceof BankUnavailable ? 'warn' : 'error';
        log[level]({ err, mandateId: id }, 'a mandate will be put to the bank again');
      })
      .finally(() => asking.delete(run));
    asking.add(run);
    return run;
  }

  const askAgainAt = () => new Date(clock.now().getTime() + ASK_AGAIN_AFTER_MS);

  /** The caller holds the user's row. A link that is active stays so until the new one is. */
  async function request(tx: Tx, userId: string, account: BankMandateRequest) {
    const id = randomUUID();
    await revoke(tx, userId, ['requested']);
    const sealed = secrets.sealJson(userId, account);
    await tx.orm
      .insert(mandates)
      .values({ id, userId, status: 'requested', sealed, dueAt: askAgainAt() });
    if ((await auth.readUser(tx, userId)).atsStatus !== 'active') {
      await auth.updateUser(tx, userId, { ...describe(account), atsStatus: 'requested' });
    }
    tx.afterCommit(() => void advanceInBackground(id));
  }

  bank.onCallback('mandate', advance);

  return {
    request,

    async retry(tx: Tx, userId: string) {
      await auth.lockUser(tx, userId);
      const failed = await latest(tx, userId);
      if (failed?.status !== 'failed') throw new ApiError(409, 'mandate_not_failed');
      await request(tx, userId, requestOf(failed));
      await tx.orm.delete(mandates).where(eq(mandates.id, failed.id));
    },

    async latestLink(userId: string): Promise<BankLink | null> {
      const mandate = await latest(database, userId);
      if (!mandate || mandate.status === 'revoking') return null;
      return { ...describe(requestOf(mandate)), atsStatus: mandate.status };
    },

    revokeAll: (tx: Tx, userId: string) => revoke(tx, userId, ['requested', 'active', 'failed']),

    /** Covers a callback that was lost and a bank that was down. */
    async runDue(now: Date) {
      const due = database.orm
        .select({ id: mandates.id })
        .from(mandates)
        .where(lte(mandates.dueAt, now))
        .orderBy(mandates.dueAt)
        .limit(MANDATES_PER_SWEEP)
        .for('update', { skipLocked: true });
      const claimed = await database.orm
        .update(mandates)
        .set({ dueAt: askAgainAt() })
        .where(inArray(mandates.id, due))
        .returning({ id: mandates.id });
      await Promise.all(claimed.map(({ id }) => advanceInBackground(id)));
    },

    async idle() {
      while (asking.size > 0) await Promise.all(asking);
    },
  };
}
