import { newTrader, startStandin } from '@sft/cli/testing';
import { expect, onTestFinished, test } from 'vitest';

test("the platform's lot and tick for a stock come before the catalog's and the table's", async () => {
  const standin = await startStandin();
  onTestFinished(standin.close);
  const trader = await newTrader(standin);
  const order = { quantity: '50', limitPrice: '20.01' };
  await expect(trader.send(order)).rejects.toMatchObject({ code: 'lot_size' });

  const limits = { ceiling: '26', floor: '14', signs: [], halted: false };
  const reference = {
    type: 'reference',
    symbol: 'PTT',
    lotSize: '50',
    tickSize: '0.01',
    ...limits,
  };
  standin.simulator.platform.emit('th_stock', reference);
  await standin.settle();
  expect(await trader.send(order)).toMatchObject({ status: 'submitted', held: '1000.57' });
  await expect(trader.send({ ...order, quantity: '75' })).rejects.toMatchObject({
    params: { lot: '50' },
  });
});
