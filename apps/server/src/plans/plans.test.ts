import { randomUUID } from 'node:crypto';
import { startStandin } from '@sft/cli/testing';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';

// Tests share a stand-in until one of them moves its clock.
let standin;
let startedAt;
beforeEach(async () => {
  if (standin && standin.options.clock.now().getTime() === startedAt) return;
  await standin?.close();
  standin = await startStandin();
  startedAt = standin.options.clock.now().getTime();
});
afterEach(async () => expect(await standin.sandbox.getAudit()).toEqual({ violations: [] }));
afterAll(() => standin.close());

const start = ({ api, confirmation }, body = {}, key = randomUUID()) =>
  api.startPlan({
    key,
    body: { modelId: 'balanced', initialAmount: '4000', confirmation, ...body },
  });
const liveOrders = async ({ api }) => (await api.listOrders({ query: { state: 'open' } })).items;
const moveTo = (day) => standin.sandbox.moveClock({ body: { now: `${day}T10:30:00+07:00` } });

async function fillAll(investor) {
  for (const { id, amount, quantity } of await liveOrders(investor)) {
    const units = amount ? String(amount / 10) : quantity;
    await standin.sandbox.sendFill({
      body: { orderId: id, quantity: units, price: '10', fillId: id },
    });
  }
}

test('there is a model for each risk level', async () => {
  const { items } = await (await standin.newInvestor()).api.listPlanModels();
  expect(items.map(({ riskLevel, available }) => available && riskLevel)).toEqual([1, 2, 3, 4, 5]);
});

test("a plan's cash and units count in the total once, and the ticket cannot touch them", async () => {
  const investor = await standin.newInvestor();
  const plan = await start(investor, { initialAmount: '๔,๐๐๐' });
  expect(plan).toMatchObject({
    status: 'active',
    valueThb: '4000.00',
    nextRebalance: '2027-02-06',
  });
  const orders = await liveOrders(investor);
  expect(orders.map(({ amount }) => Number(amount)).sort()).toEqual([1000, 1400, 1600]);
  expect(await investor.api.getPortfolio()).toMatchObject({
    totalThb: '10000.00',
    planCashThb: '4000.00',
    cash: [{ available: '6000.00', onHold: '0.00' }, {}],
  });
  await expect(investor.api.cancelOrder({ params: { id: orders[0].id } })).rejects.toMatchObject({
    status: 409,
  });

  await fillAll(investor);
  const portfolio = await investor.api.getPortfolio();
  expect(portfolio).toMatchObject({ totalThb: '10000.00', planCashThb: '0.00' });
  expect(portfolio.holdings[0]).toMatchObject({ quantity: '160', inPlans: '160', available: '0' });
  const sale = {
    instrumentId: portfolio.holdings[0].instrumentId,
    side: 'sell',
    type: 'amount',
    amount: '100',
  };
  await expect(investor.order(sale)).rejects.toMatchObject({ code: 'insufficient_units' });
});

test.each([
  [422, 'below_minimum', 'initialAmount', { initialAmount: '999.99' }, {}],
  [422, 'below_minimum', 'monthlyAmount', { monthlyAmount: '5' }, {}],
  [422, 'invalid_number', 'initialAmount', { initialAmount: '1e9' }, {}],
  [422, 'insufficient_cash', 'initialAmount', { initialAmount: '10000.01' }, {}],
  [422, 'unknown_plan', 'modelId', { modelId: 'nothing' }, {}],
  [422, 'plan_choice_required', 'modelId', { modelId: null }, {}],
  [422, 'risk_ack_required', 'acceptRisk', {}, { riskLevel: 2 }],
  [422, 'disclosure_required', undefined, {}, { disclosuresAcked: false }],
  [403, 'kyc_pending', undefined, {}, { kycStatus: 'pending' }],
])('a %i %s on %s changes nothing', async (status, code, field, body, user) => {
  const investor = await standin.newInvestor(user);
  const failure = await start(investor, body).catch((error) => error);
  expect([failure.status, failure.code, Object.keys(failure.fields)[0]]).toEqual([
    status,
    code,
    field,
  ]);
  expect((await investor.api.listPlans()).items).toEqual([]);
  expect(await investor.cash()).toMatchObject({ available: '10000.00' });
});

test('starting and closing need the PIN, and a plan is hidden from other users', async () => {
  const [investor, other] = [await standin.newInvestor(), await standin.newInvestor()];
  const wrong = { confirmation: { pin: '000000' } };
  await expect(start(investor, wrong)).rejects.toMatchObject({ code: 'wrong_pin' });
  const params = { id: (await start(investor)).id };
  await expect(investor.api.closePlan({ params, body: wrong })).rejects.toMatchObject({
    code: 'wrong_pin',
  });
  const body = { confirmation: other.confirmation };
  for (const call of ['getPlan', 'pausePlan', 'closePlan']) {
    await expect(other.api[call]({ params, body })).rejects.toMatchObject({ status: 404 });
  }
});

test('a repeated key makes one plan', async () => {
  const investor = await standin.newInvestor();
  const [first, second] = await Promise.all([start(investor, {}, 'k'), start(investor, {}, 'k')]);
  expect(second.id).toBe(first.id);
  expect(await investor.cash()).toMatchObject({ available: '6000.00' });
  await expect(start(investor, { initialAmount: '5000' }, 'k')).rejects.toMatchObject({
    status: 409,
  });
  expect(await investor.api.settleKey({ params: { key: 'k' } })).toMatchObject({
    kind: 'plan',
    id: first.id,
  });
});

test('a paused plan skips its months, and does not make them up when resumed', async () => {
  const investor = await standin.newInvestor();
  const params = { id: (await start(investor, { monthlyAmount: '500' })).id };
  await fillAll(investor);
  await investor.api.pausePlan({ params });
  await moveTo('2027-03-10');
  expect(await investor.api.resumePlan({ params })).toMatchObject({
    status: 'active',
    contributedThb: '4000.00',
    nextRebalance: '2027-04-06',
  });
});

test('sweeps that race, as on several nodes, take one contribution', async () => {
  const investor = await standin.newInvestor();
  await start(investor, { monthlyAmount: '500' });
  await fillAll(investor);
  const now = new Date('2027-02-06T10:30:00+07:00');
  standin.options.clock.moveTo(now);
  await Promise.all([1, 2, 3].map(() => standin.backend.plans.runDue(now)));
  expect(await investor.cash()).toMatchObject({ available: '5500.00' });
});

test('while the operator has paused orders a plan waits, and then invests', async () => {
  const investor = await standin.newInvestor();
  await start(investor, { monthlyAmount: '500' });
  await fillAll(investor);
  const { database, eligibility } = standin.backend;
  const pause = (paused) =>
    database.transaction((tx) => eligibility.setIntakePaused(tx, ['fund'], paused));
  await pause(true);
  await moveTo('2027-02-08');
  expect(await liveOrders(investor)).toHaveLength(0);
  await pause(false);
  await moveTo('2027-02-09');
  expect(await liveOrders(investor)).toHaveLength(3);
});

test('a plan stops buying when the risk profile has lapsed, and says so', async () => {
  const investor = await standin.newInvestor();
  const params = { id: (await start(investor, { monthlyAmount: '500' })).id };
  await fillAll(investor);
  await moveTo('2029-01-08');
  expect(await investor.api.getPlan({ params })).toMatchObject({
    status: 'active',
    contributedThb: '4000.00',
  });
  expect((await investor.api.listNotifications()).items[0]).toMatchObject({
    type: 'rebalance',
    subject: params,
  });
});

test('a plan follows its model when the operator replaces a fund', async () => {
  const investor = await standin.newInvestor();
  const params = { id: (await start(investor, { modelId: 'preserve' })).id };
  await fillAll(investor);
  const { plans, database } = standin.backend;
  const [model, unchanged] = await plans.models();
  model.weights[1].instrumentId = standin.idOf('YOM-GOV-E');
  const changes = await database.transaction((tx) => plans.loadModels(tx, [model, unchanged]));
  expect(changes).toEqual({ added: [], changed: ['preserve'], unchanged: [unchanged.id] });

  await moveTo('2027-02-08');
  await fillAll(investor);
  await fillAll(investor);
  expect((await investor.api.getPlan({ params })).allocation).toMatchObject([
    { symbol: 'PIN-CASH-E', percent: '60.00' },
    { symbol: 'YOM-GOV-E', percent: '40.00' },
  ]);
});

test('closing before the first NAV cancels the purchases and returns the cash', async () => {
  const investor = await standin.newInvestor();
  const { api, confirmation } = investor;
  const params = { id: (await start(investor)).id };
  const blocked = await api.requestDeletion({ body: { confirmation } }).catch((error) => error);
  expect(blocked.body.checklist).toContainEqual({ step: 'plans', count: 1 });

  await standin.settle();
  await api.closePlan({ params, body: { confirmation } });
  await moveTo('2027-01-06');
  expect(await api.getPlan({ params })).toMatchObject({ status: 'closed', returnedThb: '4000.00' });
  expect(await investor.cash()).toMatchObject({ available: '10000.00' });
  await expect(api.resumePlan({ params })).rejects.toMatchObject({ code: 'plan_closed' });
});

test('a sale that is rejected on closing is tried again the next day', async () => {
  const investor = await standin.newInvestor();
  const { api, confirmation } = investor;
  const params = { id: (await start(investor)).id };
  await fillAll(investor);
  await standin.sandbox.setPlatformMode({ body: { mode: 'refuse' } });
  await api.closePlan({ params, body: { confirmation } });
  await standin.sandbox.setPlatformMode({ body: { mode: 'normal' } });
  expect(await api.getPlan({ params })).toMatchObject({ closing: true, trading: false });

  await moveTo('2027-01-07');
  await fillAll(investor);
  expect(await api.getPlan({ params })).toMatchObject({ status: 'closed', returnedThb: '4000.00' });
  expect((await api.getCash()).THB).toMatchObject({
    available: '10000.00',
    withdrawable: '6000.00',
  });
});
