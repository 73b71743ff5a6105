import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestDatabase } from '../testing/databases';
import { PLANTED_BUGS } from './planted-bugs';
import { runSeed } from './run';
import { setStage, type Stage } from './stage';

const SEEDS_TO_CATCH_A_BUG = 12;

let stage: Stage;
beforeAll(async () => void (stage = await setStage(await openTestDatabase())));
afterAll(() => stage.database.close());

test.each([1, 2, 3, 4, 5])('seed %i trades through its faults with no violation', async (seed) => {
  const { violations, orders, fills } = await runSeed(stage, { seed });
  expect(violations).toEqual([]);
  expect(orders).toBeGreaterThan(10);
  expect(fills).toBeGreaterThan(0);
});

test('a seed replays exactly, and another seed does not', async () => {
  const first = await runSeed(stage, { seed: 6, steps: 100 });
  const other = await runSeed(stage, { seed: 7, steps: 100 });
  expect(await runSeed(stage, { seed: 6, steps: 100 })).toEqual(first);
  expect(other.digest).not.toBe(first.digest);
});

test('a seed replays exactly, however long the database takes to answer', async () => {
  const { database } = stage;
  const late = (answer) => sleep(1).then(answer);
  const slow = {
    ...database,
    query: (...args) => late(() => database.query(...args)),
    transaction: (...args) => late(() => database.transaction(...args)),
  };
  const options = { seed: 6, steps: 100 };
  expect(await runSeed({ ...stage, database: slow }, options)).toEqual(
    await runSeed(stage, options),
  );
});

test.each([
  ['forgets-keys', /made two orders/],
  ['books-repeated-fills', /a fill that the platform never made/],
  ['heeds-status-before-fills', /but the platform can take/],
  ['cancels-sent-orders-locally', /is cancelled, but|but the platform can take/],
  ['never-asks-for-late-fills', /lacks a fill/],
  ['keeps-released-holds', /on hold differ/],
  ['short-changes-sellers', /but the fills make/],
] as const)('the checker catches a server that %s', async (name, symptom) => {
  let violations: string[] = [];
  for (let seed = 1; seed <= SEEDS_TO_CATCH_A_BUG && violations.length === 0; seed++) {
    ({ violations } = await runSeed(stage, { seed, bug: PLANTED_BUGS[name] }));
  }
  expect(violations.join('\n')).toMatch(symptom);
});
