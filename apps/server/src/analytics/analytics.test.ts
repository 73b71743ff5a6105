import { startStandin, type Standin } from '@sft/cli/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());

const of = (symbol: string) => ({ params: { id: standin.idOf(symbol) } });

test('a Thai stock has figures and a reading, and screens rank the market', async () => {
  const { api } = await standin.newInvestor();
  await standin.sandbox.sendQuote({ body: { symbol: 'AOT', price: '41' } });
  await standin.sandbox.sendQuote({ body: { symbol: 'CPALL', price: '55' } });
  const analysis = await api.getAnalysis(of('KBANK'));
  expect(Number(analysis.pbv)).toBeGreaterThan(0);
  expect(analysis.reading.th).toContain('ข้อมูลจำลอง');
  const { items } = await api.getScreen({ params: { screen: 'top_gainers' } });
  expect(items.map(({ instrument, value }) => [instrument.symbol, value])).toEqual([
    ['CPALL', '10.00'],
    ['AOT', '2.50'],
  ]);
  await expect(api.getAnalysis(of('BTC'))).rejects.toMatchObject({ code: 'no_analysis' });
});

test('while the service is down the panel is told so, and trading goes on', async () => {
  const { api, order } = await standin.newInvestor();
  standin.simulator.analytics.setDown(true);
  await expect(api.getAnalysis(of('PTT'))).rejects.toMatchObject({ code: 'analytics_unavailable' });
  const placed = await order({
    instrumentId: standin.idOf('PTT'),
    quantity: '100',
    limitPrice: '20',
  });
  expect(placed.status).toBe('submitted');
  standin.simulator.analytics.setDown(false);
  expect((await api.getAnalysis(of('PTT'))).instrumentId).toBe(standin.idOf('PTT'));
});
