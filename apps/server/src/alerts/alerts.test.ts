import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import { startStandin, type Standin } from '@sft/cli/testing';
import { MAX_ACTIVE_ALERTS } from '@sft/contract';
import { openBackend } from '@sft/server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());

async function watcherOf(symbol: string) {
  const { api } = await standin.newInvestor();
  const instrumentId = standin.idOf(symbol);
  return {
    api,
    set: (condition: 'above' | 'below', price: string) =>
      api.createAlert({ body: { instrumentId, condition, price } }),
    quote: (price: string) => standin.sandbox.sendQuote({ body: { symbol, price } }),
    /** Ticks that arrive together, as in one frame. */
    ticks(prices: string[], { quotes } = standin.backend) {
      for (const price of prices)
        (quotes.changes as EventEmitter).emit('tick', instrumentId, price);
    },
    titles: async () => (await api.listNotifications()).items.map(({ title }) => title).sort(),
  };
}

test('an alert above 30 fires once at 31 and becomes inactive', async () => {
  const { api, set, quote, titles } = await watcherOf('PTT');
  await set('above', '30');
  await set('above', '๓๐.00');
  await set('above', '35');
  for (const price of ['29', '31', '29', '32']) await quote(price);
  expect(await titles()).toEqual(['PTT is at or above 30.00']);
  expect((await api.listAlerts()).items).toMatchObject([
    { price: '35', active: true },
    { price: '30', active: false },
  ]);
  await quote('35');
  expect(await titles()).toHaveLength(2);
});

test('a one-tick spike that two nodes see fires each alert once', async () => {
  const { set, ticks, titles } = await watcherOf('AOT');
  await Promise.all([
    set('above', '42'),
    set('above', '45'),
    set('below', '38'),
    set('below', '30'),
  ]);
  const { database, clock, log, settings } = standin.backend;
  const second = await openBackend({ database, clock, log, settings });
  for (const node of [standin.backend, second]) ticks(['43', '46', '40', '37', '40'], node);
  await Promise.all([standin.settle(), second.alerts.idle?.()]);
  expect(await titles()).toEqual([
    'AOT is at or above 42.00',
    'AOT is at or above 45.00',
    'AOT is at or below 38.00',
  ]);
});

test('a tick that crosses nothing costs no query, and a spike outlives a database failure', async () => {
  const { set, ticks, titles } = await watcherOf('CPALL');
  await set('above', '60');
  await standin.settle();
  const { database, alerts, log } = standin.backend;
  const transaction = vi.spyOn(database, 'transaction').mockRejectedValue(new Error('down'));
  const logged = vi.spyOn(log, 'error').mockReturnValue();
  ticks(['51', '59.75', '40']);
  expect(transaction).not.toHaveBeenCalled();
  ticks(['61', '50']);
  await alerts.idle?.();
  expect(logged).toHaveBeenCalled();
  vi.restoreAllMocks();
  await standin.settle();
  expect(await titles()).toEqual(['CPALL is at or above 60.00']);
});

test('a removed alert never fires, and only its owner can remove it', async () => {
  const [{ api, set, quote, titles }, other] = [
    await watcherOf('KBANK'),
    await standin.newInvestor(),
  ];
  const params = { id: (await set('below', '140')).id };
  await expect(other.api.deleteAlert({ params })).rejects.toMatchObject({ code: 'not_found' });
  await api.deleteAlert({ params });
  await quote('139');
  expect(await titles()).toEqual([]);
});

test('a bad price, an unknown instrument or one alert too many gets a field error', async () => {
  const { api, set } = await watcherOf('ADVANC');
  const onPrice = (code: string) => ({ code, fields: { price: expect.any(String) } });
  await expect(set('above', '0')).rejects.toMatchObject(onPrice('not_positive'));
  await expect(set('above', '20,50')).rejects.toMatchObject(onPrice('ambiguous_comma'));
  await expect(
    api.createAlert({ body: { instrumentId: randomUUID(), condition: 'above', price: '1' } }),
  ).rejects.toMatchObject({ code: 'unknown_instrument' });

  const prices = Array.from({ length: MAX_ACTIVE_ALERTS + 3 }, (_, at) => String(400 + at));
  const results = await Promise.allSettled(prices.map((price) => set('above', price)));
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(3).fill({ reason: onPrice('too_many_alerts') }),
  );
});
