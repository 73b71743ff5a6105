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
import type { UserRow } from '../auth';
import type { Session, Tx } from '../database';
import { ackedTopicsSql, type Disclosures } from '../disclosures';
import { defineTopic } from '../events';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import { intakePauses } from './schema';

type AccountFacts = 'id' | 'kycStatus' | 'atsStatus' | 'riskLevel' | 'riskScoredAt' | 'suspended';

/** All that the rules ask about a user. */
export interface Standing extends Pick<UserRow, AccountFacts> {
  /** The disclosures whose current version is acknowledged. */
  acked: string[];
  /** A late fill left cash or shares owed. */
  owes: boolean;
}

export interface EligibilityDeps extends Foundation {
  disclosures: Pick<Disclosures, 'currentVersions'>;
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
  disclosureAcked: standing.acked.includes(assetClass),
  owes: standing.owes,
});

/** A rule's refusal as the reply that carries it. */
export function refusalError(refusal: Refusal): ApiError {
  const code = isRefusalCode(refusal.code) ? refusal.code : 'invalid_field';
  return new ApiError(isGateRefusal(refusal) ? 403 : 422, code, refusal);
}

const pausesChanged = defineTopic<true>('intake-pauses');

// Nothing may arrive in an account between the request to delete it and its erasure.
const STANDINGS = `
  select id, kyc_status as "kycStatus", ats_status as "atsStatus", risk_level as "riskLevel",
    risk_scored_at as "riskScoredAt", suspended or deletion_requested_at is not null as suspended,
    (select count(*) > 0 from balances where user_id = users.id and owed > 0) as owes,
    ${ackedTopicsSql('users.id', '$2')} as acked
  from users where id = any($1::uuid[])`;

export function createEligibility(deps: EligibilityDeps): Eligibility {
  const { database, clock, events, disclosures } = deps;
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
    const rows = await session.query<Standing>(STANDINGS, [
      [...userIds],
      disclosures.currentVersions,
    ]);
    const byId = new Map(rows.map((row) => [row.id, row]));
    return (userId) => {
      const row = byId.get(userId);
      if (!row) throw new ApiError(401, 'unauthenticated');
      return row;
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
