import { randomUUID } from 'node:crypto';
import { newApplicant, newReviewer, signInByCode, startStandin, TEST_PIN } from '@sft/cli/testing';
import { afterAll, describe, expect, it } from 'vitest';

const standin = await startStandin({ settings: { retentionYears: 2 } });
afterAll(() => standin.close());
const { database, auth, clock } = standin.backend;
const instrumentId = standin.idOf('PTT');
const confirmation = { pin: TEST_PIN };

const requestDeletion = ({ api }) => api.requestDeletion({ body: { confirmation } });
const blockers = (user) => requestDeletion(user).catch((error) => error.body.checklist);
const deposit = ({ api }) =>
  api.createTransfer({
    key: randomUUID(),
    body: { direction: 'deposit', amount: '500', currency: 'THB', confirmation },
  });
const moveClock = (now) => standin.sandbox.moveClock({ body: { now } });
const sweep = () => moveClock(clock.now().toISOString());

async function tablesNaming(userId) {
  const tables = await database.query(
    "select table_name as name from information_schema.columns where column_name = 'user_id' order by 1",
  );
  const found = [];
  for (const { name } of tables) {
    if ((await database.query(`select 1 from ${name} where user_id = $1`, [userId])).length)
      found.push(name);
  }
  return found;
}

describe('deletion is blocked', () => {
  it('by holdings, cash and a live order, each on the checklist', async () => {
    const investor = await standin.newInvestor();
    const bought = await investor.order({ instrumentId, quantity: '100', limitPrice: '20' });
    await investor.order({ instrumentId, quantity: '100', limitPrice: '19' });
    await standin.settle();
    await standin.sandbox.sendFill({
      body: { orderId: bought.id, quantity: '100', price: '20', fillId: 'F1' },
    });

    await expect(requestDeletion(investor)).rejects.toMatchObject({
      status: 409,
      code: 'deletion_blocked',
    });
    expect(await blockers(investor)).toEqual([
      { step: 'orders', count: 1 },
      { step: 'holdings', count: 1 },
      { step: 'cash', count: 1 },
    ]);
    await expect(investor.api.getMe()).resolves.toBeDefined();
  });

  it('by one cent, and by a deposit that has not arrived', async () => {
    expect(await blockers(await standin.newInvestor({ cashThb: '0', cashUsd: '0.01' }))).toEqual([
      { step: 'cash', count: 1 },
    ]);

    const investor = await standin.newInvestor({ cashThb: '0' });
    standin.simulator.bank.setMode('slow');
    await deposit(investor);
    const checklist = await blockers(investor);
    standin.simulator.bank.setMode('normal');
    expect(checklist).toEqual([{ step: 'transfers', count: 1 }]);
  });

  it('without the PIN, unless none was ever set', async () => {
    const investor = await standin.newInvestor({ cashThb: '0' });
    await expect(investor.api.requestDeletion({ body: {} })).rejects.toMatchObject({ status: 422 });
    await expect(
      (await signInByCode(standin)).api.requestDeletion({ body: {} }),
    ).resolves.toBeDefined();
  });

  it('or the deposit that races it is', async () => {
    for (let round = 0; round < 10; round++) {
      const investor = await standin.newInvestor({ cashThb: '0' });
      const calls = round % 2 ? [deposit, requestDeletion] : [requestDeletion, deposit];
      const results = await Promise.allSettled(calls.map((call) => call(investor)));
      expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    }
  });
});

describe('erasing', () => {
  it('leaves nothing of an applicant, who can register afresh', async () => {
    const applicant = await newApplicant(standin);
    await requestDeletion(applicant);
    await expect(signInByCode(standin, applicant.to)).rejects.toMatchObject({
      code: 'account_closing',
    });
    await sweep();
    expect(await tablesNaming(applicant.userId)).toEqual([]);
    expect((await signInByCode(standin, applicant.to)).userId).not.toBe(applicant.userId);
    await newApplicant(standin, { details: applicant.draft.details });
  });

  it("keeps a customer's identity records for the retention period, and no longer", async () => {
    const customer = await newApplicant(standin);
    const { api, userId } = customer;
    await (await newReviewer(standin)).decide(userId);
    await standin.settle();
    await api.addToWatchlist({ params: { instrumentId } });
    await api.createAlert({ body: { instrumentId, condition: 'above', price: '25' } });
    await api.addDeviceKey({ body: confirmation });
    const [mandate] = await database.query('select id from mandates where user_id = $1', [userId]);
    const elsewhere = await signInByCode(standin, customer.to);

    await requestDeletion(customer);
    await expect(elsewhere.api.getMe()).rejects.toMatchObject({ status: 401 });
    await sweep();
    expect(await standin.backend.bank.findMandate(mandate.id)).toMatchObject({ reason: 'revoked' });
    expect(await auth.readUser(database, userId)).toMatchObject({
      phone: null,
      pinHash: null,
      accountMasked: null,
      name: 'Test Applicant',
    });

    await moveClock('2029-01-05T23:59:00+07:00');
    expect(await tablesNaming(userId)).toEqual([
      'disclosure_acks',
      'erasures',
      'kyc_images',
      'kyc_submissions',
    ]);
    await moveClock('2029-01-06T00:00:00+07:00');
    expect(await tablesNaming(userId)).toEqual([]);
    expect(await auth.readUser(database, userId)).toMatchObject({ name: '', riskAnswers: null });
  });
});
