import { openTestDatabase, startStandin } from '@sft/cli/testing';
import { expect, onTestFinished, test } from 'vitest';

async function setUp() {
  const standin = await startStandin();
  onTestFinished(() => standin.close());
  const { api } = await standin.newInvestor();
  const id = standin.idOf('PTT');
  const quote = async () => (await api.listQuotes({ query: { ids: id } })).items[0];
  const moveTo = (time: string) => standin.sandbox.moveClock({ body: { now: `${time}+07:00` } });
  return { ...standin, api, params: { id }, quote, moveTo };
}

test('a quote carries its change, band and signs, and a quiet stock stays fresh', async () => {
  const { sandbox, quote, moveTo, api, params } = await setUp();
  await sandbox.sendQuote({ body: { symbol: 'PTT', price: '20.5' } });
  await sandbox.setSigns({ body: { symbol: 'PTT', signs: ['XD'] } });
  await moveTo('2027-01-06T11:30:00');
  expect(await quote()).toMatchObject({
    ...{ price: '20.5', change: '0.5', ceiling: '26', floor: '14', signs: ['XD'] },
    ...{ stale: false, asOf: '2027-01-06T04:30:00.000Z' },
  });
  const { items: year } = await api.listCandles({ params, query: { range: '1Y' } });
  const { items: month } = await api.listCandles({ params, query: { range: '1M' } });
  expect(year.length).toBeGreaterThan(200);
  expect(month).toEqual(year.slice(-month.length));
  expect(Number(year.at(-1)?.close)).toBe(20.5);
});

test('a frozen feed is fresh at 60 s, stale at 61 s and not stale at lunch', async () => {
  const { sandbox, quote, moveTo, api, params } = await setUp();
  await sandbox.setPlatformMode({ body: { mode: 'unreachable' } });
  const staleAt = (time: string) =>
    moveTo(`2027-01-06T${time}`).then(async () => (await quote())?.stale);
  expect([await staleAt('10:31:00'), await staleAt('10:31:01'), await staleAt('13:00:00')]).toEqual(
    [false, true, false],
  );
  expect((await api.listMarkets()).items[0]).toMatchObject({
    phase: 'intermission',
    connected: false,
    nextOpen: '2027-01-06T07:00:00.000Z',
  });
  await expect(api.getBook({ params })).rejects.toMatchObject({ code: 'market_data_unavailable' });

  await moveTo('2027-01-06T14:30:00');
  await sandbox.setPlatformMode({ body: { mode: 'normal' } });
  expect((await quote())?.stale).toBe(false);
});

test('a restart without the platform keeps the last price, marked stale', async () => {
  const database = await openTestDatabase();
  const first = await startStandin({ database });
  await first.sandbox.sendQuote({ body: { symbol: 'PTT', price: '21' } });
  await first.close();

  const second = await startStandin({ ...first.options, settings: { venues: { endpoints: {} } } });
  onTestFinished(() => second.close().then(() => database.close()));
  const quote = () => second.backend.quotes.get(second.idOf('PTT'));
  expect(quote()).toMatchObject({ price: '21', change: '1', stale: true, ceiling: '26' });
  second.options.clock.moveTo(new Date('2027-01-07T10:30:00+07:00'));
  expect(quote()).toMatchObject({ price: '21', change: '0', stale: true, ceiling: '27.3' });
});
