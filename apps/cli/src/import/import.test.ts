import { afterAll, beforeAll, expect, test } from 'vitest';
import { importFiles } from '.';
import { startStandin, type Standin } from '../testing';
import { readSource } from './source';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());

async function load(texts: (string | Buffer)[], options = {}) {
  const files = texts.map((text, at) => ({ name: `file${at + 1}`, bytes: Buffer.from(text) }));
  const reports = await importFiles(standin.backend, files, {
    by: { operator: 'test' },
    ...options,
  });
  return reports.flatMap(({ lines }) =>
    lines.map(({ line, result, detail }) => `${line} ${result}: ${detail}`),
  );
}
const find = (symbol: string) => standin.backend.catalog.findAll(symbol)[0];

const TABLE = `asset_class,symbol,name,name_th,fee_percent,coupon_percent,maturity
us_stock,ORCL,Oracle,ออราเคิล,0.15,,
bond,NEW306A,New Bond,หุ้นกู้ใหม่,,3.25,2030-06-17
`;
const navs = (...rows: string[]) => ['fund_name,nav_date,nav_value', ...rows].join('\n');

test('a dry run changes nothing, a load adds, and a repeat changes only what differs', async () => {
  const added = ['2 added: us_stock', '3 added: bond'];
  expect(await load([TABLE], { dryRun: true })).toEqual(added);
  expect(find('ORCL')).toBeUndefined();
  expect(await load([TABLE])).toEqual(added);
  expect(find('NEW306A')).toMatchObject({ couponRate: '0.0325', nameTh: 'หุ้นกู้ใหม่' });
  expect(await load([TABLE.replace('0.15', '0.2%')])).toEqual([
    '2 changed: feeRate "0.0015" → "0.002"',
    '3 unchanged: ',
  ]);
});

test.each([
  ['a BOM and CRLF', `\ufeff${TABLE.replaceAll('\n', '\r\n')}`],
  ['semicolons', TABLE.replaceAll(',', ';')],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['another header case', TABLE.replace('asset_class,symbol', 'Asset Class, SYMBOL ')],
  ['a title and blank rows', `Our "new" list, 2027\n\n${TABLE.replaceAll('\n', '\n,,,\n\n')}`],
  ['a Buddhist date', TABLE.replace('2030-06-17', '17/06/2573')],
])('%s gives the same rows', (_change, text) => {
  const rowsOf = (table: string) =>
    readSource(Buffer.from(table)).rows.map((row) => ({ ...row, line: 0 }));
  expect(rowsOf(text)).toEqual(rowsOf(TABLE));
});

test.each([
  [Buffer.from([0xa1, 0xca, 0xd4, 0xa1, 0xc3]), 'not UTF-8'],
  ['a,b\n1,2', 'no header'],
  [navs('X,01/02/2026,10'), 'line 2: nav_date is "01/02/2026"'],
  ['fund_name;nav_date;nav_value\nX;2026-12-01;13,079', 'comma is ambiguous'],
  [navs('X,2026-12-01,10', 'X,2026-12-01,11'), 'lines 2 and 3'],
  [navs('"X,2026-12-01,10'), 'Quote Not Closed'],
  ['20270104|2|V2.0\nX|KASSET', 'cut short'],
])('a doubtful file stops the whole import: %#', async (file, cause) => {
  await expect(load(['asset_class,symbol,name\ncrypto,GOOD,Good', file])).rejects.toThrow(cause);
  expect(find('GOOD')).toBeUndefined();
});

test('a fund with a NAV cannot be bought until it is rated, and bad rows are skipped with their cause', async () => {
  expect(
    await load([
      navs(
        'NEWFUND,2027-01-04,10',
        'NEWFUND,2027-01-05,10.25',
        'NEWFUND,2026-12-30,9',
        'B,2027-01-05,0',
        'C,2027-01-05',
      ),
    ]),
  ).toEqual([
    '2 added: fund, not tradable until it has a risk level',
    '3 changed: NAV 10.25 of 2027-01-05',
    expect.stringMatching(/^4 skipped: .*older/),
    expect.stringMatching(/^5 skipped: nav_value is "0"/),
    '6 skipped: It has 2 cells where 3 are expected.',
  ]);
  const instrumentId = standin.idOf('NEWFUND');
  expect(standin.backend.quotes.get(instrumentId)).toMatchObject({
    price: '10.25',
    change: '0.25',
    stale: false,
  });
  const { order } = await standin.newInvestor();
  const buy = () => order({ instrumentId, type: 'amount', amount: '1000' });
  await expect(buy()).rejects.toMatchObject({ code: 'instrument_unrated' });
  await load(['asset_class,symbol,risk_level\nfund,newfund,4']);
  expect((await buy()).status).toBe('submitted');
});

test('a robo model loads with its funds, and only when its weights make 100%', async () => {
  const fund = 'asset_class,symbol,name,risk_level\nfund,MODELFUND,Model Fund,1';
  const model = (
    weight: string,
  ) => `model_id,risk_level,name,name_th,min_amount,symbol,weight_percent
ours,1,Ours,ของเรา,"1,000",MODELFUND,60
ours,1,Ours,ของเรา,"1,000",PIN-CASH-E,${weight}`;
  await expect(load([fund, model('30')])).rejects.toThrow('sum to 90%');
  expect(find('MODELFUND')).toBeUndefined();
  expect(await load([fund, model('40')])).toEqual(['2 added: fund', '2 added: model of 2 funds']);
  const { api } = await standin.newInvestor();
  expect((await api.listPlanModels()).items.map(({ id }) => id)).toContain('ours');
});
