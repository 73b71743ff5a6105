import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openTestDatabase, startStandin } from '@sft/cli/testing';
import { dec } from '@sft/domain';
import { afterAll, expect, test } from 'vitest';

const [FIRST, SECOND] = ['PIN-CASH-E', 'WAN-TBILL-E'];
const FEE_RATES = { [FIRST]: '0', [SECOND]: '0.0107' };

const database = await openTestDatabase();
const simulatorDir = await mkdtemp(join(tmpdir(), 'plan-venue-'));
let standin = await startStandin({ database, simulatorDir });
afterAll(async () => {
  await standin.close();
  await database.close();
  await rm(simulatorDir, { recursive: true });
});

const { token, confirmation } = await standin.newInvestor({ cashThb: '103000' });
const api = () => standin.clientFor(token);
const moveTo = (day) => standin.sandbox.moveClock({ body: { now: `${day}T10:30:00+07:00` } });
const liveOrders = async () => (await api().listOrders({ query: { state: 'open' } })).items;
const liveSides = async () => (await liveOrders()).map(({ side }) => side);

// The test keeps its own books, from the fills that it scripts.
const navs = { [FIRST]: dec(10), [SECOND]: dec(10) };
const units = { [FIRST]: dec(0), [SECOND]: dec(0) };
let tradingCash = dec(0);

async function setNav(symbol, nav) {
  navs[symbol] = dec(nav).round(4);
  await standin.sandbox.sendQuote({ body: { symbol, price: String(navs[symbol]) } });
}

/** Moves the first fund's NAV until it is this many percent of the plan. Its target is 60. */
function setFirstWeight(percent) {
  const value = units[SECOND].times(navs[SECOND]).times(percent).div(dec(100).minus(percent));
  return setNav(FIRST, value.div(units[FIRST]));
}

async function fillLiveOrders() {
  const orders = await liveOrders();
  // An order placed at the weekend waits for Monday.
  const { sendAt } = orders.find(({ queued }) => queued) ?? {};
  if (sendAt) await standin.sandbox.moveClock({ body: { now: sendAt } });
  for (const { id, symbol, side, amount } of orders) {
    const quantity = amount ? dec(amount).div(navs[symbol]).round(4, 0) : units[symbol];
    const value = dec(amount ?? quantity.times(navs[symbol])).round(2);
    const fill = {
      orderId: id,
      quantity: String(quantity),
      price: String(navs[symbol]),
      fillId: id,
    };
    await standin.sandbox.sendFill({ body: fill });
    const sign = side === 'buy' ? 1 : -1;
    units[symbol] = units[symbol].plus(quantity.times(sign));
    tradingCash = tradingCash
      .minus(value.times(sign))
      .minus(value.times(FEE_RATES[symbol]).round(2));
  }
}

test('a plan runs for 14 months through every mishap, and closing returns every satang', async () => {
  const { catalog } = standin.backend;
  const charged = { ...catalog.get(standin.idOf(SECOND)), feeRate: FEE_RATES[SECOND] };
  await database.transaction((tx) => catalog.upsert(tx, [charged]));
  await moveTo('2027-03-31');
  const body = {
    modelId: 'preserve',
    initialAmount: '100000',
    monthlyAmount: '1000',
    confirmation,
  };
  const params = { id: (await api().startPlan({ key: 'start', body })).id };
  const plan = () => api().getPlan({ params });
  const eventCount = async (wanted) =>
    (await plan()).events.filter(({ kind }) => kind === wanted).length;
  const dates = [];
  async function nextMonth() {
    dates.push((await plan()).nextRebalance);
    await moveTo(dates.at(-1));
    expect(await standin.sandbox.getAudit()).toEqual({ violations: [] });
  }
  await fillLiveOrders();

  // April: prices stand still, so the only loss is the fees, whatever was paid in.
  await nextMonth();
  await fillLiveOrders();
  const feesPaid = tradingCash.plus(units[FIRST].plus(units[SECOND]).times(10));
  expect(await plan()).toMatchObject({ contributedThb: '101000.00', gainThb: feesPaid.toFixed(2) });
  expect(feesPaid.lt(-400)).toBe(true);

  // May: a drift of 4.9 points sells nothing.
  await setFirstWeight('64.9');
  await nextMonth();
  expect(await liveSides()).toEqual(['buy']);
  await fillLiveOrders();
  expect(await eventCount('rebalanced')).toBe(0);

  // June: 5.1 points sells first and buys after, across a restart.
  await setFirstWeight('65.1');
  await nextMonth();
  expect(await liveSides()).toEqual(['sell']);
  await standin.close();
  standin = await startStandin(standin.options);
  // The scripted venue restarts at its listed prices.
  await setNav(FIRST, navs[FIRST]);
  expect(await liveSides()).toEqual(['sell']);
  await fillLiveOrders();
  expect(await liveSides()).not.toContain('sell');
  await fillLiveOrders();
  expect(Number((await plan()).allocation[0].percent)).toBeCloseTo(60, 1);
  expect(await eventCount('rebalanced')).toBe(1);

  // July: the cash has run out.
  await nextMonth();
  expect(await plan()).toMatchObject({
    status: 'active',
    contributedThb: '103000.00',
    trading: false,
  });
  expect((await api().listNotifications()).items[0]).toMatchObject({
    type: 'rebalance',
    subject: params,
  });
  expect(await eventCount('contribution_missed')).toBe(1);
  const deposit = { direction: 'deposit', amount: '10000', currency: 'THB', confirmation };
  await api().createTransfer({ key: 'deposit', body: deposit });
  await expect.poll(async () => (await api().getCash()).THB.available).toBe('10000.00');

  // August: the venue rejects the purchases, and their cash waits for September.
  await standin.sandbox.setPlatformMode({ body: { mode: 'refuse' } });
  await nextMonth();
  await standin.sandbox.setPlatformMode({ body: { mode: 'normal' } });
  expect((await api().listOrders()).items[0].status).toBe('rejected');
  expect(Number((await plan()).cashThb)).toBeGreaterThanOrEqual(1000);

  for (const nav of [
    '10.1234',
    '9.8765',
    '10.4321',
    '13.5791',
    '10.0001',
    '9.9999',
    '8.1357',
    '10.2468',
    '10.3579',
  ]) {
    await setNav(SECOND, nav);
    await nextMonth();
    while ((await plan()).trading) await fillLiveOrders();
    expect(Number((await plan()).cashThb)).toBeLessThan(2);
  }
  expect(dates.map((date) => date.slice(5)).join(' ')).toBe(
    '04-30 05-31 06-30 07-31 08-31 09-30 10-31 11-30 12-31 01-31 02-29 03-31 04-30 05-31',
  );
  expect(await eventCount('contributed')).toBe(13);

  await api().closePlan({ params, body: { confirmation } });
  await fillLiveOrders();
  const expected = tradingCash.plus(113_000).toFixed(2);
  const closed = await plan();
  expect(closed).toMatchObject({ status: 'closed', valueThb: '0.00', returnedThb: expected });
  expect(closed.performance.at(-1).gainThb).toBe(tradingCash.toFixed(2));
  expect(await api().getPortfolio()).toMatchObject({ totalThb: expected, holdings: [] });
  expect(await standin.sandbox.getAudit()).toEqual({ violations: [] });
}, 300_000);
