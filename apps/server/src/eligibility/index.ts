import type { DisclosureTopic } from '@sft/contract';
import {
  checkGate,
  isGateRefusal,
  refusalOf,
  type AssetClass,
  type Investor,
  type Refusal,
} from '@sft/domain';
import { isRefusalCode } from '@sft/messages';
import { inArray } from 'drizzle-orm';
import type { AccountState, Auth } from '../auth';
import type { Session, Tx } from '../database';
import type { Disclosures } from '../disclosures';
import { defineTopic } from '../events';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import { intakePauses } from './schema';

/** All that the rules ask about a user. */
export interface Standing extends AccountState {
  acked: ReadonlySet<DisclosureTopic>;
  /** A late fill left cash or shares owed. */
  owes: boolean;
}

export interface EligibilityDeps extends Foundation {
  auth: Pick<Auth, 'accounts'>;
  disclosures: Pick<Disclosures, 'acked'>;
}

export interface Eligibility extends Feature {
  /** Looks a user up among those read. The cost in statements is the same for one or a thousand. */
  standings(session: Session, userIds: Iterable<string>): Promise<(userId: string) => Standing>;
  standingOf(session: Session, userId: string): Promise<Standing>;
  /** Throws the 403 of the KYC, bank or suspension gate. */
  requireGate(session: Session, userId: string): Promise<Standing>;
  /** Refuses while the operator has paused new orders in the class. */
  checkIntake(assetClass: AssetClass): Refusal | null;
  setIntakePaused(tx: Tx, assetClasses: readonly AssetClass[], paused: boolean): Promise<void>;
}

export const investorIn = (standing: Standing, assetClass: AssetClass): Investor => ({
  kycStatus: standing.kycStatus,
  atsStatus: standing.atsStatus,
  suspended: standing.suspended,
  riskLevel: standing.riskLevel,
  riskScoredAt: standing.riskScoredAt,
  disclosureAcked: standing.acked.has(assetClass),
  owes: standing.owes,
});

/** A rule's refusal as the reply that carries it. */
export function refusalError(refusal: Refusal): ApiError {
  const code = isRefusalCode(refusal.code) ? refusal.code : 'invalid_field';
  return new ApiError(isGateRefusal(refusal) ? 403 : 422, code, refusal);
}

const pausesChanged = defineTopic<true>('intake-pauses');

const DEBTORS = `select user_id as "userId" from balances where user_id = any($1::uuid[]) and owed > 0`;

export function createEligibility(deps: EligibilityDeps): Eligibility {
  const { database, clock, events, auth, disclosures } = deps;
  let paused = new Set<AssetClass>();
  let loaded = Promise.resolve();
  let outOfDate = false;

  async function readPauses() {
    outOfDate = true;
    const rows = await database.orm.select().from(intakePauses);
    paused = new Set(rows.map((row) => row.assetClass));
    outOfDate = false;
  }
  // One read at a time, so that an older one cannot finish last.
  const load = () => (loaded = loaded.then(readPauses, readPauses));
  events.subscribe(pausesChanged, load);
  events.onGap(load);

  const standings: Eligibility['standings'] = async (session, userIds) => {
    const ids = [...new Set(userIds)];
    const [accounts, acks, debts] = await Promise.all([
      auth.accounts(session, ids),
      disclosures.acked(session, ids),
      session.query<{ userId: string }>(DEBTORS, [ids]),
    ]);
    const debtors = new Set(debts.map((debt) => debt.userId));
    return (userId) => {
      const [account, acked] = [accounts.get(userId), acks.get(userId)];
      if (!account || !acked) throw new ApiError(401, 'unauthenticated');
      // Nothing may arrive in an account between the request to delete it and its erasure.
      const suspended = account.suspended || account.deletionRequestedAt !== null;
      return { ...account, suspended, acked, owes: debtors.has(userId) };
    };
  };

  const standingOf = async (session: Session, userId: string) =>
    (await standings(session, [userId]))(userId);

  return {
    load,
    runDue: async () => (outOfDate ? load() : undefined),
    standings,
    standingOf,
    async requireGate(session, userId) {
      const standing = await standingOf(session, userId);
      const refusal = checkGate(standing);
      if (refusal) throw refusalError(refusal);
      return standing;
    },
    checkIntake: (assetClass) => (paused.has(assetClass) ? refusalOf('orders_paused') : null),
    async setIntakePaused(tx, assetClasses, pause) {
      const rows = assetClasses.map((assetClass) => ({ assetClass, pausedAt: clock.now() }));
      await (pause
        ? tx.orm.insert(intakePauses).values(rows).onConflictDoNothing()
        : tx.orm.delete(intakePauses).where(inArray(intakePauses.assetClass, assetClasses)));
      events.publish(tx, pausesChanged, [true]);
    },
  };
}
