import type { StartPlanRequest } from '@sft/contract';
import { bangkokDay, checkPlan, dec, nextPlanDate } from '@sft/domain';
import { and, count, eq, ne } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Session } from '../database';
import { investorIn, refusalError } from '../eligibility';
import { ApiError } from '../http';
import { fingerprintOf } from '../keys';
import type { PlansDeps } from './deps';
import { changePlan, type Desk, openDesk, readOwnPlan } from './desk';
import { readModel } from './models';
import { modelOffer, type Offer, themeOffer } from './offers';
import { type PlanRow, plans } from './schema';
import { advance, invest, nextVisitAfter } from './steps';

const MAX_LIVE_PLANS = 20;

export async function countLive(session: Session, userId: string): Promise<number> {
  const [row] = await session.orm
    .select({ live: count() })
    .from(plans)
    .where(and(eq(plans.userId, userId), ne(plans.status, 'closed')));
  return row?.live ?? 0;
}

async function findOffer(deps: PlansDeps, { modelId, themeId }: StartPlanRequest) {
  if (themeId) return themeOffer(deps, themeId);
  const model = await readModel(deps.database, modelId ?? '');
  return model && modelOffer(deps, model);
}

async function requireFit(deps: PlansDeps, desk: Desk, offer: Offer, request: StartPlanRequest) {
  const { plan, tx, now } = desk;
  const standing = await deps.eligibility.standingOf(tx, plan.userId);
  const unacked = offer.funds.find(({ assetClass }) => !standing.acked.includes(assetClass));
  const investor = { ...investorIn(standing, 'fund'), disclosureAcked: !unacked };
  const refusal = checkPlan(request, { offer, investor, cash: desk.mainCash(), now });
  if (refusal) throw refusalError(refusal);
  if ((await countLive(tx, plan.userId)) > MAX_LIVE_PLANS) {
    throw new ApiError(422, 'too_many_plans', { params: { max: MAX_LIVE_PLANS } });
  }
}

function newPlan(userId: string, offer: Offer, request: StartPlanRequest, now: Date) {
  const today = bangkokDay(now);
  return {
    id: timeOrderedId(),
    userId,
    modelId: offer.modelId,
    themeId: offer.themeId,
    name: offer.name,
    riskLevel: offer.riskLevel,
    weights: offer.weights,
    initialAmount: request.initialAmount,
    monthlyAmount: request.monthlyAmount,
    contributed: '0',
    returned: '0',
    status: 'active',
    step: 'invest',
    nextRebalance: nextPlanDate(today, today),
    dueAt: nextVisitAfter(today),
    createdAt: now,
  } satisfies typeof plans.$inferInsert;
}

/** The plan, its cash and its first orders commit together, or not at all. */
export async function startPlan(
  deps: PlansDeps,
  { userId, key }: { userId: string; key: string },
  request: StartPlanRequest,
): Promise<PlanRow> {
  const { modelId, themeId, initialAmount, monthlyAmount } = request;
  const fingerprint = fingerprintOf([themeId ?? modelId, initialAmount, monthlyAmount ?? null]);
  const keyed = { userId, key, kind: 'plan', fingerprint } as const;
  await deps.auth.confirm(userId, request.confirmation);
  const offer = await findOffer(deps, request);

  return deps.ledger.transact([userId], async (books, tx) => {
    const [verdict] = await deps.keys.check(tx, [keyed]);
    if (verdict instanceof ApiError) throw verdict;
    if (verdict) return readOwnPlan(tx, userId, verdict.madeId);
    if (!offer) throw new ApiError(422, 'unknown_plan', { field: themeId ? 'themeId' : 'modelId' });

    const values = newPlan(userId, offer, request, deps.clock.now());
    await tx.orm.insert(plans).values(values);
    const desk = await openDesk(deps, books, tx, await readOwnPlan(tx, userId, values.id));
    await requireFit(deps, desk, offer, request);
    desk.payIn(dec(initialAmount));
    const [refusal] = await invest(desk, await desk.contents());
    if (refusal) throw refusalError({ ...refusal, field: undefined });

    await desk.record('started', initialAmount);
    await desk.save();
    deps.keys.record(tx, [{ ...keyed, madeId: values.id }]);
    return desk.plan;
  });
}

type PlanRef = Pick<PlanRow, 'userId' | 'id'>;

/** A rebalance that has begun still finishes, so that its proceeds are not left in cash. */
export function setPlanStatus(deps: PlansDeps, ref: PlanRef, status: 'active' | 'paused') {
  return changePlan(deps, ref, async (desk) => {
    const { plan } = desk;
    if (plan.status === 'closed' || plan.step === 'close') throw new ApiError(409, 'plan_closed');
    if (plan.status === status) return;
    plan.status = status;
    await desk.record(status === 'paused' ? 'paused' : 'resumed');
  });
}

export async function closePlan(deps: PlansDeps, ref: PlanRef): Promise<PlanRow> {
  await changePlan(deps, ref, async (desk) => {
    if (desk.plan.status === 'closed' || desk.plan.step === 'close') return;
    await deps.eligibility.requireGate(desk.tx, ref.userId);
    desk.plan.step = 'close';
    await desk.record('close_requested');
  });
  // Should this be cut short, the purchases fill and the sweep sells them with the rest.
  await deps.orders.cancelAll(ref.userId, ref.id, { side: 'buy' });
  return changePlan(deps, ref, (desk) => advance(deps, desk));
}
