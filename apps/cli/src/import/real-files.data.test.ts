import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { importFiles } from '.';
import { startStandin } from '../testing';

const NAMES = [
  'set_symbols_2026-08-07.csv',
  'fund_nav_2026-08-21.csv',
  'fund_profile_2019-01-03.txt',
];

test('the real stock list, NAVs and fund profile load as they are, and can be searched', async () => {
  const standin = await startStandin();
  onTestFinished(() => standin.close());
  const files = NAMES.map((name) => ({
    name,
    bytes: readFileSync(join(process.env.REAL_DATA_DIR!, name)),
  }));
  async function load() {
    const reports = await importFiles(standin.backend, files, { by: { operator: 'test' } });
    return reports.map(({ lines }) =>
      ['added', 'changed', 'skipped'].map(
        (kind) => lines.filter(({ result }) => result === kind).length,
      ),
    );
  }
  // Six of the stocks are in the stand-in already, and one fund's minimum is negative.
  expect(await load()).toEqual([
    [923, 6, 0],
    [3354, 0, 0],
    [708, 614, 1],
  ]);
  expect(await load()).toEqual([
    [0, 0, 0],
    [0, 0, 0],
    [0, 0, 1],
  ]);

  const { api } = await standin.newInvestor();
  const search = async (query: object) => (await api.listInstruments({ query })).items;
  expect((await search({ q: 'S&J' }))[0]?.symbol).toBe('S&J');
  expect((await search({ q: 'กสิกร' }))[0]?.symbol).toBe('KBANK');
  expect(await search({ fundHouse: 'One Asset Management', q: '1AM-TG' })).toMatchObject([
    {
      symbol: '1AM-TG',
      riskLevel: 3,
      cutOff: '15:00',
      minAmount: '1000',
      fundHouseTh: 'บลจ. วรรณ',
    },
  ]);
});
