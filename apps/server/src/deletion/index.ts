import { CLOSING_STEPS, routes, type ClosingChecklist, type ClosingStep } from '@sft/contract';
import { addMonths, bangkokDay, DAY_MS, instantAt } from '@sft/domain';
import { and, eq, lte } from 'drizzle-orm';
import type { Auth, UserRow } from '../auth';
import type { Session, Tx } from '../database';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import type { Kyc } from '../kyc';
import type { Ledger } from '../ledger';
import { erasures } from './schema';

const DEFAULT_RETENTION_YEARS = 10;
const ERASURES_PER_SWEEP = 100;

interface HasLiveWork {
  countLive(session: Session, userId: string): Promise<number>;
}

interface KeepsPersonalData {
  erase(tx: Tx, userId: string): Promise<void>;
}

export interface DeletionDeps extends Foundation<{ retentionYears?: number }> {
  auth: Auth;
  kyc: Kyc;
  ledger: Ledger;
  orders: HasLiveWork;
  cash: HasLiveWork;
  plans: HasLiveWork;
  alerts: KeepsPersonalData;
  disclosures: KeepsPersonalData;
  notifications: KeepsPersonalData;
  watchlist: KeepsPersonalData;
}

export function createDeletion(deps: DeletionDeps): Feature {
  const { database, clock, auth, kyc, ledger } = deps;
  const { retentionYears = DEFAULT_RETENTION_YEARS } = deps.settings;

  /** Somebody who was never approved was never a customer, so no record need be kept. */
  const yearsKeptFor = (user: UserRow) => (user.kycStatus === 'approved' ? retentionYears : 0);

  async function checklistOf(session: Session, userId: string): Promise<ClosingChecklist> {
    const balances = await ledger.balancesOf(session, [userId]);
    const owned = new Set(
      balances
        .filter(({ available, held }) => available.plus(held).gt(0))
        .map(({ asset }) => asset),
    );
    const currencies = ['THB', 'USD'].filter((currency) => owned.has(currency)).length;
    const counts: Record<ClosingStep, number> = {
      plans: await deps.plans.countLive(session, userId),
      orders: await deps.orders.countLive(session, userId),
      holdings: owned.size - currencies,
      owed: balances.filter(({ owed }) => owed.gt(0)).length,
      cash: currencies,
      transfers: await deps.cash.countLive(session, userId),
    };
    return CLOSING_STEPS.map((step) => ({ step, count: counts[step] })).filter(
      ({ count }) => count > 0,
    );
  }

  /** Under the ledger's lock, so that no order or transfer slips in after the check. */
  const close = (userId: string) =>
    ledger.transact([userId], async (_, tx) => {
      const user = await auth.lockUser(tx, userId);
      if (user.deletionRequestedAt) return user.deletionRequestedAt;
      const checklist = await checklistOf(tx, userId);
      if (checklist.length > 0)
        throw new ApiError(409, 'deletion_blocked', { extra: { checklist } });
      // Erasing would free the national ID for a fresh, unsuspended account.
      if (user.suspended) throw new ApiError(403, 'account_suspended');

      const now = clock.now();
      await auth.updateUser(tx, userId, { deletionRequestedAt: now });
      await auth.revokeAccess(tx, userId);
      await kyc.withdraw(tx, userId);
      await tx.orm.insert(erasures).values({ userId, stage: 'personal', dueAt: now });
      return now;
    });

  async function erasePersonal(tx: Tx, userId: string) {
    for (const feature of [deps.alerts, deps.notifications, deps.watchlist])
      await feature.erase(tx, userId);
    await auth.updateUser(tx, userId, {
      phone: null,
      email: null,
      passwordHash: null,
      pinHash: null,
      nationalIdDigest: null,
      bankCode: null,
      accountMasked: null,
      atsStatus: null,
      mandateRef: null,
    });
  }

  /** After this the books still balance, under an id that leads to nobody. */
  async function eraseRetained(tx: Tx, userId: string) {
    await kyc.erase(tx, userId);
    await deps.disclosures.erase(tx, userId);
    await auth.updateUser(tx, userId, {
      name: '',
      riskLevel: null,
      riskAnswers: null,
      riskScoredAt: null,
    });
  }

  async function erase(tx: Tx, userId: string, now: Date) {
    const ofUser = eq(erasures.userId, userId);
    const [due] = await tx.orm
      .select()
      .from(erasures)
      .where(and(ofUser, lte(erasures.dueAt, now)));
    if (!due) return;
    const user = await auth.lockUser(tx, userId);
    // A late fill or an adjustment came after closing: whoever is owed must stay reachable.
    if ((await checklistOf(tx, userId)).length > 0) {
      await tx.orm
        .update(erasures)
        .set({ dueAt: new Date(now.getTime() + DAY_MS) })
        .where(ofUser);
      return;
    }

    if (due.stage === 'personal') await erasePersonal(tx, userId);
    const years = yearsKeptFor(user);
    const keptUntil = instantAt(addMonths(bangkokDay(user.deletionRequestedAt ?? now), years * 12));
    if (keptUntil > now) {
      await tx.orm.update(erasures).set({ stage: 'retained', dueAt: keptUntil }).where(ofUser);
      return;
    }
    await eraseRetained(tx, userId);
    await tx.orm.delete(erasures).where(ofUser);
  }

  return {
    routes(api) {
      api.serve(routes.getClosingChecklist, async ({ userId }) => ({
        checklist: await checklistOf(database, userId),
        retentionYears: yearsKeptFor(await auth.readUser(database, userId)),
      }));

      api.serve(routes.requestDeletion, async ({ userId, body: { confirmation } }) => {
        if (confirmation) await auth.confirm(userId, confirmation);
        else if ((await auth.readUser(database, userId)).pinHash) {
          throw new ApiError(422, 'required', { field: 'confirmation' });
        }
        return { deletionRequestedAt: (await close(userId)).toISOString() };
      });
    },

    async runDue(now) {
      const due = await database.orm
        .select({ userId: erasures.userId })
        .from(erasures)
        .where(lte(erasures.dueAt, now))
        .orderBy(erasures.dueAt)
        .limit(ERASURES_PER_SWEEP);
      for (const { userId } of due)
        await ledger.transact([userId], (_, tx) => erase(tx, userId, now));
    },
  };
}
