import { newTrader, startStandin } from '@sft/cli/testing';
import { expect, onTestFinished, test } from 'vitest';
import { createGroupCommit } from './group-commit';

test('one bad item fails alone, and the rest of its batch commits in order', async () => {
  const committed: number[] = [];
  const { add } = createGroupCommit(async (items: number[]) => {
    if (items.includes(3)) throw new Error('bad item');
    committed.push(...items);
    return items.map((item) => item * 10);
  });
  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(add));
  expect(
    results.map((result) => ('value' in result ? result.value : result.reason.message)),
  ).toEqual([10, 20, 'bad item', 40, 50]);
  expect(committed).toEqual([1, 2, 4, 5]);
});

test('a full intake sheds new orders with 503 and still takes cancels', async () => {
  const standin = await startStandin({ settings: { maxOrdersInIntake: 1 } });
  onTestFinished(() => standin.close());
  const trader = await newTrader(standin);
  const open = await trader.place();

  const { auth } = standin.backend;
  let letThrough = () => {};
  const isStuck = new Promise<void>((entered) => {
    auth.confirm = () => new Promise((resolve) => ((letThrough = resolve), entered()));
  });
  const stuck = trader.send();
  await isStuck;

  await expect(trader.send()).rejects.toMatchObject({ status: 503, code: 'overloaded' });
  expect(await trader.cancel(open)).toMatchObject({ status: 'cancelled' });
  letThrough();
  expect(await stuck).toMatchObject({ status: 'submitted' });
});
