import { startStandin } from '@sft/cli/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openBackend } from '../backend';

test('while the bank is down the last rate stays, outlives a restart, and goes stale', async () => {
  const standin = await startStandin();
  onTestFinished(() => standin.close());
  const { backend, simulator, sandbox } = standin;
  const { api } = await standin.newInvestor();
  const dollar = async () =>
    (await api.listRates()).items.find(({ currency }) => currency === 'USD');
  const quote = () => api.quoteConversion({ body: { currency: 'THB', amount: '335' } });
  const moveTo = (time) => sandbox.moveClock({ body: { now: `2027-01-06T${time}+07:00` } });

  await sandbox.setRate({ body: { currency: 'USD', rateThb: '33.5' } });
  simulator.bank.setMode('unreachable');
  await moveTo('10:35:00');
  expect(await dollar()).toMatchObject({ rateThb: '33.5', stale: false });
  await expect(quote()).rejects.toMatchObject({ status: 503, code: 'bank_unavailable' });
  await moveTo('10:35:01');
  expect(await dollar()).toMatchObject({ rateThb: '33.5', stale: true });
  await expect(quote()).rejects.toMatchObject({ code: 'fx_rate_unavailable' });

  const { database, clock, log, settings } = backend;
  const restarted = await openBackend({
    database: { ...database, listen: async () => {} },
    clock,
    log,
    settings,
  });
  expect(restarted.rates.latest('USD').rateThb.toFixed()).toBe('33.5');

  simulator.bank.setMode('normal');
  await moveTo('10:36:00');
  expect(await quote()).toMatchObject({ proceeds: '10.00' });
});
