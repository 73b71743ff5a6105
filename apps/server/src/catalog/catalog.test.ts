import { startStandin, type Standin } from '@sft/cli/testing';
import { sandboxCatalog } from '@sft/simulator';
import { afterAll, beforeAll, expect, test } from 'vitest';

let standin: Standin;
let investor: Awaited<ReturnType<Standin['newInvestor']>>;
beforeAll(async () => {
  standin = await startStandin({ catalog: sandboxCatalog() });
  investor = await standin.newInvestor();
});
afterAll(() => standin.close());

const search = (query: object) => investor.api.listInstruments({ query });
const symbolsOf = async (query: object) => (await search(query)).items.map(({ symbol }) => symbol);

test('the sandbox has about 900 stocks, 1,800 funds from 21 houses and tax funds from 18', async () => {
  const housesOf = async (assetClass: string) =>
    (await investor.api.listFundHouses({ query: { class: assetClass } })).items.length;
  expect((await search({ class: 'th_stock' })).total).toBe(906);
  expect((await search({ class: 'fund' })).total).toBe(1800);
  expect([await housesOf('fund'), await housesOf('tax_fund')]).toEqual([21, 18]);
  const all = standin.backend.catalog.all();
  expect(new Set(all.map(({ symbol }) => symbol)).size).toBe(sandboxCatalog().listings.length);
  expect(all.filter(({ id, simulated }) => !simulated || !standin.backend.quotes.get(id))).toEqual(
    [],
  );
});

test.each([
  ['ptt', 'PTT'],
  ['  ปตท. ', 'PTT'],
  ['กสิกร', 'KBANK'],
  ['cp all', 'CPALL'],
  ['เมเจอร์ ซีนีเพล็กซ์ กรุ๊ป', 'MAJOR'],
  ['เเสนสิริ', 'SIRI'],
  ['๐๗๐๐', '0700'],
  ['hospital bumrungrad', 'BH'],
  ['m', 'M'],
])('searching for "%s" finds %s first', async (q, symbol) => {
  expect((await symbolsOf({ q }))[0]).toBe(symbol);
});

test.each(['%', '.*', 'no such company'])('searching for "%s" finds nothing', async (q) => {
  expect(await search({ q })).toEqual({ items: [], total: 0, nextCursor: null });
});

test('filters combine', async () => {
  const query = { fundHouse: 'บลจ. ปิง', riskLevel: 1 };
  expect(await symbolsOf({ ...query, taxSaving: true })).toEqual(['PIN-CASH-RMF']);
  expect((await search({ ...query, taxSaving: false })).total).toBe(6);
});

test('paging gives every match once', async () => {
  const seen = [];
  let page;
  do {
    page = await search({ q: 'pin', limit: 40, cursor: page?.nextCursor ?? undefined });
    seen.push(...page.items.map(({ id }) => id));
  } while (page.nextCursor);
  expect(page.total).toBeGreaterThan(80);
  expect([seen.length, new Set(seen).size]).toEqual([page.total, page.total]);
});

test("an operator's control and holiday take effect on the running server", async () => {
  const { database, catalog, quotes } = standin.backend;
  const instrumentId = standin.idOf('TTB');
  await database.transaction(async (tx) => {
    await catalog.setControl(tx, instrumentId, 'sell_only');
    await catalog.addHoliday(tx, ['bond'], '2027-01-06');
  });
  await standin.settle();
  await expect(
    investor.order({ instrumentId, quantity: '100', limitPrice: '1.94' }),
  ).rejects.toMatchObject({
    code: 'instrument_sell_only',
  });
  expect(quotes.marketOf('bond')).toMatchObject({
    phase: 'closed',
    nextOpen: '2027-01-07T02:00:00.000Z',
  });
});
