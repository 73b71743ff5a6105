import { newTrader, startStandin, type Standin } from '@sft/cli/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());

type Changes = Parameters<Standin['backend']['auth']['updateUser']>[2];

const change = (userId: string, changes: Changes) =>
  standin.backend.database.transaction((tx) =>
    standin.backend.auth.updateUser(tx, userId, changes),
  );
const bitcoin = () => ({
  instrumentId: standin.idOf('BTC'),
  quantity: '0.001',
  limitPrice: '3000000',
});

test.each<[Changes, number, string]>([
  [{ kycStatus: 'pending' }, 403, 'kyc_pending'],
  [{ atsStatus: 'requested' }, 403, 'bank_link_required'],
  [{ suspended: true }, 403, 'account_suspended'],
  [{ deletionRequestedAt: new Date('2027-01-05') }, 403, 'account_suspended'],
  [{ riskScoredAt: new Date('2025-01-05') }, 422, 'risk_profile_expired'],
])('%j stops orders and amends, but not cancels', async (changes, status, code) => {
  const trader = await newTrader(standin);
  const order = await trader.place();
  await change(trader.userId, changes);
  await expect(trader.send()).rejects.toMatchObject({ status, code });
  await expect(trader.amend(order, { quantity: '200' })).rejects.toMatchObject({ status, code });
  expect(await trader.cancel(order)).toMatchObject({ status: 'cancelled' });
});

test('a user being deleted passes no gate, so no cash can arrive behind the deletion', async () => {
  const { userId } = await newTrader(standin);
  const { database, eligibility } = standin.backend;
  await change(userId, { deletionRequestedAt: new Date('2027-01-05') });
  await expect(eligibility.requireGate(database, userId)).rejects.toMatchObject({ status: 403 });
});

test('crypto needs level 4 to buy, and nobody is trapped in it', async () => {
  const trader = await newTrader(standin);
  await trader.fill(await trader.place({ ...bitcoin(), acceptRisk: true }), '0.001', '3000000');
  await change(trader.userId, { riskLevel: 2 });
  await expect(trader.send({ ...bitcoin(), acceptRisk: true })).rejects.toMatchObject({
    code: 'crypto_not_suitable',
  });
  expect(await trader.place({ ...bitcoin(), side: 'sell' })).toMatchObject({ status: 'open' });
});

test('a riskier instrument needs "I understand", and a first trade its disclosure', async () => {
  const trader = await newTrader(standin, { riskLevel: 3, disclosuresAcked: false });
  await expect(trader.send()).rejects.toMatchObject({ code: 'risk_ack_required' });
  await standin.backend.disclosures.acknowledge(standin.backend.database, trader.userId, [
    'crypto',
  ]);
  await expect(trader.send({ acceptRisk: true })).rejects.toMatchObject({
    code: 'disclosure_required',
  });
  await standin.backend.disclosures.acknowledge(standin.backend.database, trader.userId, [
    'th_stock',
  ]);
  expect(await trader.place({ acceptRisk: true })).toMatchObject({ status: 'open' });
});

test('a pause stops new orders in its class only, until it is lifted', async () => {
  const { database, eligibility } = standin.backend;
  async function setPaused(paused: boolean) {
    await database.transaction((tx) => eligibility.setIntakePaused(tx, ['th_stock'], paused));
    await standin.settle();
  }
  const trader = await newTrader(standin);
  const order = await trader.place();
  await setPaused(true);
  await expect(trader.send()).rejects.toMatchObject({ status: 422, code: 'orders_paused' });
  expect(await trader.place({ ...bitcoin(), acceptRisk: true })).toMatchObject({ status: 'open' });
  expect(await trader.cancel(order)).toMatchObject({ status: 'cancelled' });
  await setPaused(false);
  expect(await trader.place()).toMatchObject({ status: 'open' });
});
