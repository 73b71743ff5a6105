import {
  addDays,
  bangkokDay,
  checkEligibility,
  type Day,
  dec,
  instantAt,
  needsRebalance,
  nextPlanDate,
  planPurchases,
  planSales,
  type Refusal,
  ZERO,
} from '@sft/domain';
import { investorIn } from '../eligibility';
import type { Contents } from './contents';
import type { PlansDeps } from './deps';
import type { Desk } from './desk';
import { readModel } from './models';
import { type PlanStep, planValues } from './schema';

export const nextVisitAfter = (today: Day) => instantAt(addDays(today, 1));

async function mayInvest({ eligibility }: PlansDeps, { plan, tx, now }: Desk): Promise<boolean> {
  const investor = investorIn(await eligibility.standingOf(tx, plan.userId), 'fund');
  return !checkEligibility(investor, { assetClass: 'fund', riskLevel: plan.riskLevel }, 'buy', now);
}

async function recordValue(desk: Desk, day: Day) {
  const { value, gain } = await desk.contents();
  await desk.tx.orm
    .insert(planValues)
    .values({ planId: desk.plan.id, day, value: value.toFixed(2), gain: gain.toFixed(2) })
    .onConflictDoNothing();
}

async function contribute(desk: Desk, amount: string) {
  const isShort = desk.mainCash().lt(amount);
  if (!isShort) desk.payIn(dec(amount));
  await desk.record(isShort ? 'contribution_missed' : 'contributed', amount);
  await desk.notify(isShort ? 'cashShort' : 'contributed', amount);
}

/** After a long outage it runs once: nobody wants three months' money taken in one night. */
async function runMonth(deps: PlansDeps, desk: Desk) {
  const { plan, tx } = desk;
  if (!(await mayInvest(deps, desk))) {
    if (plan.monthlyAmount) await desk.record('contribution_missed', plan.monthlyAmount);
    return desk.notify('blocked');
  }
  if (!plan.themeId) plan.weights = (await readModel(tx, plan.modelId))?.weights ?? plan.weights;
  if (plan.monthlyAmount) await contribute(desk, plan.monthlyAmount);
  plan.step = 'review';
}

/** Just after each Bangkok midnight: keep yesterday's value, and run the month if its date has come. */
async function visit(deps: PlansDeps, desk: Desk) {
  const { plan, today } = desk;
  plan.dueAt = nextVisitAfter(today);
  await recordValue(desk, addDays(today, -1));
  if (today < plan.nextRebalance) return;
  plan.nextRebalance = nextPlanDate(bangkokDay(plan.createdAt), today);
  if (plan.status === 'active' && plan.step !== 'close') await runMonth(deps, desk);
}

async function review(desk: Desk, { funds, cash }: Contents) {
  desk.plan.step = 'invest';
  const isDrifted = needsRebalance(funds);
  const sales = planSales(funds, cash).filter(({ amount }) => isDrifted || amount === null);
  let sold = false;
  for (const { fund, amount } of sales) {
    if (!(await desk.order('sell', fund.instrument, amount))) sold = true;
  }
  // New cash alone may be enough to put the weights right.
  if (!sold && !(isDrifted && planPurchases(funds, cash).length > 0)) return;
  await desk.record('rebalanced');
  await desk.notify('rebalanced');
}

/** The cash of an order that is refused or rejected stays in the plan until the next month. */
export async function invest(desk: Desk, { funds }: Contents): Promise<Refusal[]> {
  desk.plan.step = 'rest';
  const refusals: Refusal[] = [];
  for (const { fund, amount } of planPurchases(funds, desk.freeCash())) {
    const refusal = await desk.order('buy', fund.instrument, amount);
    if (refusal) refusals.push(refusal);
  }
  return refusals;
}

async function close(desk: Desk, { funds }: Contents) {
  const { plan, today } = desk;
  await desk.payOutCash();
  const unsold = funds.filter(({ units }) => units.gt(ZERO));
  if (unsold.length === 0) {
    plan.status = 'closed';
    plan.step = 'rest';
    plan.closedAt = desk.now;
    plan.dueAt = null;
    await desk.record('closed', plan.returned);
    await desk.notify('closed', plan.returned);
  } else if (plan.soldOn !== today) {
    plan.soldOn = today;
    for (const { instrument } of unsold) await desk.order('sell', instrument, null);
  }
}

/**
 * Takes the plan as far as it can go now. Each step commits with the orders it places and waits for
 * them to finish, so sales come before purchases and a restart repeats nothing.
 */
export async function advance(deps: PlansDeps, desk: Desk) {
  const { plan } = desk;
  if (plan.dueAt && plan.dueAt <= desk.now) await visit(deps, desk);

  let done: PlanStep = 'rest';
  while (plan.step !== 'rest' && plan.step !== done) {
    done = plan.step;
    const contents = await desk.contents();
    const isPaused = contents.funds.some(({ instrument }) =>
      deps.eligibility.checkIntake(instrument.assetClass),
    );
    if (contents.hasLiveOrders || isPaused) return;
    if (done === 'close') await close(desk, contents);
    else if (!(await mayInvest(deps, desk))) plan.step = 'rest';
    else await (done === 'review' ? review : invest)(desk, contents);
  }
}
