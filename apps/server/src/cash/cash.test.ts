import { randomUUID } from 'node:crypto';
import { startStandin } from '@sft/cli/testing';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

const standin = await startStandin();
const { sandbox, simulator, backend } = standin;
const { bank } = simulator;
afterAll(standin.close);
afterEach(async () => {
  bank.setMode('normal');
  bank.setCallbackMode('normal');
  await bank.callbacksDelivered();
  expect(await sandbox.getAudit()).toEqual({ violations: [] });
});

const wait = (seconds) =>
  sandbox.moveClock({
    body: { now: new Date(backend.clock.now().getTime() + seconds * 1000).toISOString() },
  });

async function newCustomer(body) {
  const investor = await standin.newInvestor(body);
  const { api, confirmation } = investor;
  return {
    ...investor,
    transfer: (direction, amount, key = randomUUID()) =>
      api.createTransfer({ key, body: { direction, amount, currency: 'THB', confirmation } }),
    convert: ({ id }, key = randomUUID()) =>
      api.createConversion({ key, body: { quoteId: id, confirmation } }),
    statusOf: async ({ id }) => (await api.getTransfer({ params: { id } })).status,
    async baht() {
      const { available, onHold } = (await api.getCash()).THB;
      return `${available} + ${onHold}`;
    },
  };
}

test('a deposit typed in Thai digits arrives once, however often its key is sent', async () => {
  const customer = await newCustomer();
  const made = await Promise.all([1, 2, 3].map(() => customer.transfer('deposit', '๑,๐๐๐', 'K')));
  expect(new Set(made.map(({ id }) => id)).size).toBe(1);
  await expect.poll(customer.baht).toBe('11000.00 + 0.00');
  await expect(customer.transfer('deposit', '999', 'K')).rejects.toMatchObject({ status: 409 });
  expect(await customer.api.settleKey({ params: { key: 'K' } })).toMatchObject({
    id: made[0].id,
    kind: 'transfer',
  });
});

test.each(['0', '-5', '1e9', '1.005', '20,50'])(
  'the amount %s is a field error',
  async (amount) => {
    const customer = await newCustomer();
    await expect(customer.transfer('deposit', amount)).rejects.toMatchObject({
      status: 422,
      fields: { amount: expect.any(String) },
    });
  },
);

test('no transfer passes the KYC gate early', async () => {
  const customer = await newCustomer({ kycStatus: 'pending' });
  await expect(customer.transfer('deposit', '100')).rejects.toMatchObject({ status: 403 });
});

test('a withdrawal holds its cash until the bank answers, and gets it back on a refusal', async () => {
  const customer = await newCustomer();
  bank.setMode('slow');
  const outcomes = await Promise.allSettled(
    [1, 2, 3].map(() => customer.transfer('withdraw', '4000')),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['insufficient_cash']);
  expect(await customer.baht()).toBe('2000.00 + 8000.00');
  bank.setMode('normal');
  await expect.poll(customer.baht).toBe('2000.00 + 0.00');

  bank.setMode('refuse');
  const refused = await customer.transfer('withdraw', '2000');
  await expect.poll(() => customer.statusOf(refused)).toBe('failed');
  expect(await customer.baht()).toBe('2000.00 + 0.00');
});

test.each(['repeated', 'late', 'forged', 'missing'])(
  'a %s callback loses and doubles nothing',
  async (mode) => {
    const customer = await newCustomer();
    bank.setMode('slow');
    const deposit = await customer.transfer('deposit', '500');
    await standin.settle();
    bank.setCallbackMode(mode);
    bank.setMode('normal');
    await bank.callbacksDelivered();
    expect(await customer.statusOf(deposit)).toBe(mode === 'repeated' ? 'done' : 'processing');

    await wait(31);
    bank.setCallbackMode('normal');
    await bank.callbacksDelivered();
    expect(await customer.baht()).toBe('10500.00 + 0.00');
  },
);

test.each(['unreachable', 'lose_answer'])(
  'a withdrawal is made once when the bank is %s',
  async (mode) => {
    const customer = await newCustomer();
    bank.setMode(mode);
    await customer.transfer('withdraw', '1000');
    await wait(31);
    expect(await customer.baht()).toBe('9000.00 + 1000.00');
    bank.setMode('normal');
    await wait(31);
    await expect.poll(customer.baht).toBe('9000.00 + 0.00');
  },
);

const resolve = ({ id }, status) => backend.cash.resolve(id, status, async () => {});

/** The bank refuses the next request, but its answer is lost and its callback goes by `mode`. */
function refuseUnheard(mode) {
  bank.setMode('refuse');
  bank.setCallbackMode(mode);
  const send = backend.bank.requestTransfer;
  vi.spyOn(backend.bank, 'requestTransfer').mockImplementationOnce(async (id, request) => ({
    ...(await send(id, request)),
    status: 'processing',
  }));
}

test.each(['normal', 'missing'])(
  'a withdrawal that the operator gave up is still booked if the bank pays it, with a %s callback',
  async (mode) => {
    const customer = await newCustomer();
    bank.setMode('slow');
    bank.setCallbackMode(mode);
    const withdrawal = await customer.transfer('withdraw', '1000');
    await standin.settle();
    await resolve(withdrawal, 'failed');
    await wait(31);
    expect((await customer.api.getCash()).THB).toMatchObject({
      available: '10000.00',
      heldForTransfers: '0.00',
    });
    bank.setMode('normal');
    if (mode === 'missing') await wait(3600);
    await expect.poll(customer.baht).toBe('9000.00 + 0.00');
  },
);

test.each([
  ['deposit', '13600.00', '0.00'],
  ['withdraw', '6400.00', '0.00'],
  ['convert', '6400.00', '100.00'],
])('a %s resolved as done is undone when the bank says that it failed', async (kind, thb, usd) => {
  const customer = await newCustomer();
  const cash = async () => Object.values(await customer.api.getCash()).map((c) => c.available);
  const quote = await customer.api.quoteConversion({ body: { currency: 'THB', amount: '3600' } });
  refuseUnheard('missing');
  const transfer = await (kind === 'convert'
    ? customer.convert(quote)
    : customer.transfer(kind, '3600'));
  await standin.settle();
  await resolve(transfer, 'done');
  expect(await cash()).toEqual([thb, usd]);

  await wait(31);
  expect(await customer.statusOf(transfer)).toBe('failed');
  expect(await cash()).toEqual(['10000.00', '0.00']);
  await expect(resolve(transfer, 'done')).rejects.toMatchObject({ code: 'transfer_finished' });
});

test('an undone deposit that was already withdrawn is owed, and the audit reports it', async () => {
  const customer = await newCustomer({ cashThb: '0' });
  refuseUnheard('late');
  const deposit = await customer.transfer('deposit', '500');
  await standin.settle();
  await resolve(deposit, 'done');
  bank.setMode('normal');
  await customer.transfer('withdraw', '500');
  await expect.poll(customer.baht).toBe('0.00 + 0.00');

  bank.setCallbackMode('normal');
  await bank.callbacksDelivered();
  expect((await sandbox.getAudit()).violations).toMatchObject([
    { rule: 'owed', userId: customer.userId },
  ]);
  await customer.transfer('deposit', '500');
  await standin.settle();
});

test('a transfer that never reached the bank stays as the operator resolved it', async () => {
  const customer = await newCustomer();
  bank.setMode('unreachable');
  const withdrawal = await customer.transfer('withdraw', '1000');
  await standin.settle();
  await resolve(withdrawal, 'failed');
  bank.setMode('normal');
  await wait(31);
  expect(bank.findTransfer(withdrawal.id)).toBeUndefined();
  expect(await customer.baht()).toBe('10000.00 + 0.00');
});

test('a transfer resolved as done that the bank never got is reported, and can be undone', async () => {
  const customer = await newCustomer();
  const logged = vi.spyOn(backend.log, 'error');
  bank.setMode('unreachable');
  const deposit = await customer.transfer('deposit', '1000');
  await standin.settle();
  await resolve(deposit, 'done');
  bank.setMode('normal');
  await wait(31);
  expect(logged).toHaveBeenCalledWith(
    { transferId: deposit.id },
    expect.stringMatching('no record'),
  );
  expect((await customer.api.getClosingChecklist()).checklist).toContainEqual({
    step: 'transfers',
    count: 1,
  });
  await resolve(deposit, 'failed');
  expect(await customer.baht()).toBe('10000.00 + 0.00');
});

test('a quote converts once, at its rate, and not after it expires; "all" leaves nothing', async () => {
  const customer = await newCustomer();
  const quote = (currency, amount) => customer.api.quoteConversion({ body: { currency, amount } });
  const first = await quote('THB', '3,600');
  await customer.convert(first);
  await expect.poll(async () => (await customer.api.getCash()).USD.available).toBe('100.00');
  await expect(customer.convert(first)).rejects.toMatchObject({ code: 'quote_expired' });

  const old = await quote('USD', 'all');
  await expect((await newCustomer({ cashUsd: '100' })).convert(old)).rejects.toMatchObject({
    code: 'quote_expired',
  });
  await wait(300);
  await expect(customer.convert(old)).rejects.toMatchObject({ code: 'quote_expired' });
  await customer.convert(await quote('USD', 'all'));
  await expect.poll(customer.baht).toBe('10000.00 + 0.00');
  expect((await customer.api.getCash()).USD.available).toBe('0.00');
});

test('sale proceeds can be neither withdrawn nor converted before their settlement date', async () => {
  const customer = await newCustomer({ cashThb: '2000.15' });
  for (const side of ['buy', 'sell']) {
    const { id } = await customer.order({
      instrumentId: standin.idOf('PTT'),
      side,
      quantity: '100',
      limitPrice: '20',
    });
    await sandbox.sendFill({ body: { orderId: id, quantity: '100', price: '20', fillId: 'T1' } });
  }
  const refusal = {
    status: 422,
    code: 'unsettled_cash',
    message: expect.stringContaining('8 Jan 2027'),
  };
  await expect(customer.transfer('withdraw', '1')).rejects.toMatchObject(refusal);
  await expect(
    customer.api.quoteConversion({ body: { currency: 'THB', amount: 'all' } }),
  ).rejects.toMatchObject(refusal);

  await sandbox.moveClock({ body: { now: '2027-01-08T09:00:00+07:00' } });
  await customer.transfer('withdraw', '1999.85');
  await expect.poll(customer.baht).toBe('0.00 + 0.00');
});
