import type { PlanDetail, RoboPlan, RouteRequest, routes } from '@sft/contract';
import { bangkokDay, dec, percentOf, sumOf } from '@sft/domain';
import { and, desc, eq, lt, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { Session } from '../database';
import { pageFrom, readCursor } from '../http';
import { type Contents, contentsOf } from './contents';
import type { PlansDeps } from './deps';
import { readOwnPlan } from './desk';
import { fundFields, percentText } from './offers';
import { planEvents, type PlanRow, plans, planValues } from './schema';

const MAX_CHART_POINTS = 180;
const MAX_EVENTS = 50;

function present(plan: PlanRow, { value, gain, hasLiveOrders }: Contents): RoboPlan {
  return {
    id: plan.id,
    userId: plan.userId,
    modelId: plan.modelId,
    themeId: plan.themeId,
    name: plan.name,
    riskLevel: plan.riskLevel,
    initialAmount: plan.initialAmount,
    monthlyAmount: plan.monthlyAmount,
    status: plan.status,
    closing: plan.step === 'close',
    trading: hasLiveOrders,
    nextRebalance: plan.nextRebalance,
    valueThb: value.toFixed(2),
    contributedThb: dec(plan.contributed).toFixed(2),
    returnedThb: dec(plan.returned).toFixed(2),
    gainThb: gain.toFixed(2),
    gainPercent: percentOf(gain, plan.contributed)?.toFixed(2) ?? null,
    createdAt: plan.createdAt.toISOString(),
    closedAt: plan.closedAt?.toISOString() ?? null,
  };
}

/** Reads under one snapshot, so that a contribution landing between two reads never shows as a gain. */
function withBalances<Found>(
  { database, ledger }: PlansDeps,
  userId: string,
  read: (session: Session) => Promise<Found>,
) {
  return database.transaction(async (tx) => {
    await tx.query('set transaction isolation level repeatable read read only');
    return { found: await read(tx), balances: await ledger.balancesOf(tx, [userId]) };
  });
}

async function readValued(deps: PlansDeps, userId: string, id: string) {
  const { found, balances } = await withBalances(deps, userId, (tx) => readOwnPlan(tx, userId, id));
  return { plan: found, contents: contentsOf(deps, found, balances) };
}

export async function showPlan(deps: PlansDeps, userId: string, id: string): Promise<RoboPlan> {
  const { plan, contents } = await readValued(deps, userId, id);
  return present(plan, contents);
}

export async function listPlans(
  deps: PlansDeps,
  userId: string,
  { cursor, limit, state }: RouteRequest<typeof routes.listPlans>['query'],
) {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const inState = state && (state === 'closed' ? eq : ne)(plans.status, 'closed');
  const { found, balances } = await withBalances(deps, userId, (tx) =>
    tx.orm
      .select()
      .from(plans)
      .where(and(eq(plans.userId, userId), lt(plans.sequence, before), inState))
      .orderBy(desc(plans.sequence))
      .limit(limit + 1),
  );
  const { rows, nextCursor } = pageFrom(found, limit, (plan) => plan.sequence);
  return { items: rows.map((plan) => present(plan, contentsOf(deps, plan, balances))), nextCursor };
}

export async function showDetail(deps: PlansDeps, userId: string, id: string): Promise<PlanDetail> {
  const { orm } = deps.database;
  const { plan, contents } = await readValued(deps, userId, id);
  const [history, events] = await Promise.all([
    orm
      .select({ day: planValues.day, valueThb: planValues.value, gainThb: planValues.gain })
      .from(planValues)
      .where(eq(planValues.planId, id))
      .orderBy(planValues.day),
    orm
      .select()
      .from(planEvents)
      .where(eq(planEvents.planId, id))
      .orderBy(desc(planEvents.sequence))
      .limit(MAX_EVENTS),
  ]);

  const summary = present(plan, contents);
  const stride = Math.ceil(history.length / MAX_CHART_POINTS);
  const firstDay = bangkokDay(plan.createdAt);
  const lastDay = bangkokDay(plan.closedAt ?? deps.clock.now());
  const invested = contents.value.minus(contents.cash);
  const totalWeight = sumOf(plan.weights.map(({ weight }) => weight));
  return {
    ...summary,
    cashThb: contents.cash.toFixed(2),
    allocation: contents.funds.map(({ instrument, weight, value }) => ({
      ...fundFields(instrument),
      targetPercent: percentText(weight, totalWeight),
      valueThb: value.toFixed(2),
      percent: percentText(value, invested),
    })),
    performance: [
      ...(firstDay < lastDay
        ? [{ day: firstDay, valueThb: plan.initialAmount, gainThb: '0.00' }]
        : []),
      ...history.filter(({ day }, index) => day > firstDay && index % stride === 0),
      { day: lastDay, valueThb: summary.valueThb, gainThb: summary.gainThb },
    ],
    events: events.map(({ kind, amount, at }) => ({ kind, amount, at: at.toISOString() })),
  };
}
