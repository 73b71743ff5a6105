import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createSimulatedBank } from '.';

function openBank(options = {}) {
  const bank = createSimulatedBank({
    now: () => new Date(),
    apiKey: 'key',
    callbackSecret: 'secret',
    ...options,
  });
  const app = Fastify().register(bank.plugin);
  onTestFinished(() => app.close());
  async function call(method, url, payload, key = 'key') {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${key}` },
    });
    return reply.statusCode === 200 ? reply.json() : reply.statusCode;
  }
  return { ...bank, call };
}

const deposit = { direction: 'deposit', amount: '100.00', currency: 'THB', mandateRef: 'M1' };
const holder = {
  bankCode: '004',
  accountNumber: '1234567890',
  accountName: 'Test',
  idNumber: '1'.repeat(13),
};

test('an id stands for one request', async () => {
  const { call } = openBank();
  expect(await call('PUT', '/transfers/t1', deposit, 'wrong')).toBe(401);
  expect(await call('PUT', '/transfers/t1', { ...deposit, amount: '0' })).toBe(400);
  expect(await call('GET', '/transfers/t1')).toBe(404);
  expect(await call('PUT', '/transfers/t1', deposit)).toMatchObject({ status: 'done' });
  expect(await call('PUT', '/transfers/t1', deposit)).toMatchObject({ status: 'done' });
  expect(await call('PUT', '/transfers/t1', { ...deposit, amount: '200.00' })).toBe(409);
});

test('an account of nines gets no mandate, and a revoked mandate moves no money', async () => {
  const { call } = openBank();
  expect(
    await call('PUT', '/mandates/m1', { ...holder, accountNumber: '9999999999' }),
  ).toMatchObject({ status: 'failed', reason: 'account_not_found' });
  const { mandateRef } = await call('PUT', '/mandates/m2', holder);
  await call('DELETE', '/mandates/m2');
  expect(await call('PUT', '/transfers/t1', { ...deposit, mandateRef })).toMatchObject({
    status: 'failed',
    reason: 'mandate_inactive',
  });
});

test('a quote is honoured once', async () => {
  const { call } = openBank();
  const sale = { amount: '100.00', currency: 'THB' };
  const { id: quoteId, proceeds } = await call('POST', '/quotes', sale);
  expect(proceeds).toBe('2.77');
  const convert = (id) =>
    call('PUT', `/transfers/${id}`, { ...sale, direction: 'convert', quoteId });
  expect(await convert('t1')).toMatchObject({ status: 'done' });
  expect(await convert('t2')).toMatchObject({ status: 'failed', reason: 'quote_expired' });
});

test('a restart keeps the rates and finishes what was in progress', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'bank-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const stateFile = join(folder, 'bank.json');
  const before = openBank({ stateFile });
  before.setRate('USD', '33');
  before.setMode('slow');
  expect(await before.call('PUT', '/transfers/t1', deposit)).toMatchObject({
    status: 'processing',
  });

  const { call } = openBank({ stateFile });
  expect(await call('GET', '/transfers/t1')).toMatchObject({ status: 'done' });
  expect((await call('GET', '/rates')).rates[0]).toMatchObject({ currency: 'USD', rateThb: '33' });
});
