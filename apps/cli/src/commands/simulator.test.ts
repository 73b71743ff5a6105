import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { playScenario, readScenario } from '@sft/simulator';
import { expect, onTestFinished, test } from 'vitest';
import { startStandin } from '../testing';

const EXAMPLE = new URL('../../../simulator/scenarios/fills-and-a-rejection.json', import.meta.url);

test('the example scenario fills one order in two parts and rejects the next', async () => {
  const standin = await startStandin();
  onTestFinished(() => standin.close());
  const investor = await standin.newInvestor();
  const buy = (quantity) =>
    investor.order({ instrumentId: standin.idOf('PTT'), quantity, limitPrice: '20' });
  const ordersNow = async () => (await investor.api.listOrders({ query: {} })).items;

  const played = playScenario(standin.simulator, await readScenario(fileURLToPath(EXAMPLE)), {
    afterStep: standin.settle,
  });
  await buy('300');
  await expect.poll(ordersNow).toMatchObject([{ status: 'filled' }]);
  await buy('100');
  await played;
  expect(await ordersNow()).toMatchObject([{ status: 'rejected' }, { filledQty: '300' }]);
  expect(await investor.cash()).toMatchObject({ available: '4009.55', onHold: '0.00' });
});

test('a faulty scenario is refused with its step and field', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'scenario-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'zero.json');
  writeFileSync(file, JSON.stringify({ steps: [{ do: 'quote', symbol: 'PTT', price: '0' }] }));
  await expect(readScenario(file)).rejects.toThrow(/above zero[^]*steps\[0\]\.price/);
});
