import { randomUUID } from 'node:crypto';
import { openTestDatabase } from '@sft/cli/testing';
import { dec } from '@sft/domain';
import { afterAll, expect, test } from 'vitest';
import { createLedger, mainAccount } from '.';

const database = await openTestDatabase();
const ledger = createLedger({ database, clock: { now: () => new Date('2027-01-06T03:30:00Z') } });
afterAll(() => database.close());

const cause = { kind: 'order', id: 'test' };

async function cashAccount(amount) {
  const account = mainAccount(randomUUID(), 'THB');
  const post = (work) =>
    ledger.transact([account.userId], async (books) => {
      await books.load([account]);
      return work(books);
    });
  const figures = () =>
    post((books) => {
      const { available, held, owed } = books.balance(account);
      return [available, held, owed].join(' ');
    });
  await post((books) => books.receive(account, dec(amount), 'bank', cause));
  return { account, post, figures };
}

test('a payment takes the hold, then what is available, and the rest is owed', async () => {
  const { account, post, figures } = await cashAccount('100');
  await post((books) => books.hold(account, dec('60.15'), cause));
  expect(await figures()).toBe('39.85 60.15 0');
  await post((books) => books.pay(account, dec('90'), 'venue', cause, dec('20')));
  expect(await figures()).toBe('0 40.15 30.15');

  await post((books) => books.release(account, dec('10'), cause));
  await post((books) => books.receive(account, dec('25'), 'bank', cause));
  expect(await figures()).toBe('4.85 30.15 0');

  const sums = await database.query(
    'select pocket, sum(amount)::float as sum from entries where user_id = $1 group by 1 order by 1',
    [account.userId],
  );
  expect(sums.map(Object.values)).toEqual([
    ['available', 4.85],
    ['bank', -125],
    ['held', 30.15],
    ['owed', 0],
    ['venue', 90],
  ]);
});

test('an overdrawn hold fails and takes the rest of its transaction with it', async () => {
  const { account, post, figures } = await cashAccount('100');
  const attempt = post(async (books) => {
    books.hold(account, dec('70'), cause);
    books.save();
    books.hold(account, dec('30.01'), cause);
  });
  await expect(attempt).rejects.toThrow('Cannot move');
  expect(await figures()).toBe('100 0 0');
});

test('simultaneous transactions of one user never spend the same cash', async () => {
  const { account, post, figures } = await cashAccount('100');
  const holds = Array.from({ length: 30 }, () =>
    post((books) => books.hold(account, dec(10), cause)),
  );
  const outcomes = await Promise.allSettled(holds);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
  expect(await figures()).toBe('0 100 0');
});

test('a user who is not locked cannot be touched, and an entry cannot be changed', async () => {
  const { post } = await cashAccount('1');
  await expect(post((books) => books.load([mainAccount(randomUUID(), 'THB')]))).rejects.toThrow(
    'not locked',
  );
  await expect(database.query('update entries set amount = 0')).rejects.toThrow('append only');
});

test('sale proceeds, less their fee, are unsettled until their date; a buy changes nothing', async () => {
  const { account, post } = await cashAccount('0');
  await post((books) => {
    const sale = { kind: 'sale', id: 'a', settlesOn: '2027-01-08' };
    books.receive(account, dec('2000'), 'venue', sale);
    books.pay(account, dec('0.15'), 'fees', sale);
    books.pay(account, dec('500'), 'venue', { ...sale, kind: 'buy' });
  });
  const unsettledOn = async (day) =>
    String((await ledger.unsettled(database, account, day)).amount);
  expect(await unsettledOn('2027-01-07')).toBe('1999.85');
  expect(await unsettledOn('2027-01-08')).toBe('0');
});
