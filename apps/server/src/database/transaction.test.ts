import { randomUUID } from 'node:crypto';
import { openTestDatabase } from '@sft/cli/testing';
import { afterAll, expect, test, vi } from 'vitest';
import { isUniqueViolation } from '.';

const database = await openTestDatabase();
afterAll(() => database.close());

const INSERT = 'insert into request_keys (user_id, key) values ($1, $2)';
const KEYS = 'select key from request_keys where user_id = $1';

test('a sent statement is seen by the next one, and committed', async () => {
  const userId = randomUUID();
  const seen = await database.transaction((tx) => {
    tx.send(INSERT, [userId, 'a']);
    return tx.query(KEYS, [userId]);
  });
  expect([seen, await database.query(KEYS, [userId])]).toEqual([[{ key: 'a' }], [{ key: 'a' }]]);
});

test.each([
  ['nothing', async () => {}],
  ['a query', (tx) => tx.query('select 1')],
  ['a swallowed query', (tx) => tx.query('select 1').catch(() => {})],
  ['a broadcast', async (tx) => tx.broadcast('news')],
])('a sent statement that fails before %s undoes the rest, and is the error', async (_, next) => {
  const userId = randomUUID();
  const committed = vi.fn();
  const attempt = database.transaction(async (tx) => {
    for (const key of ['a', 'a', 'b']) tx.send(INSERT, [userId, key]);
    tx.afterCommit(committed);
    await next(tx);
  });
  await expect(attempt).rejects.toSatisfy(isUniqueViolation);
  expect(await database.query(KEYS, [userId])).toEqual([]);
  expect(committed).not.toHaveBeenCalled();
});
