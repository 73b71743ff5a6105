import { randomUUID } from 'node:crypto';
import { openTestDatabase } from '@sft/cli/testing';
import pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';

const database = await openTestDatabase();
afterAll(() => database.close());

const SYNTAX_ERROR = '42601';

function failNextBegin() {
  const { query } = pg.Client.prototype;
  const spy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (config, ...rest) {
    if (config.text !== 'begin') return query.call(this, config, ...rest);
    spy.mockRestore();
    return query.call(this, 'begin badly');
  });
}

test.each([false, true])(
  'nothing is written outside a transaction that failed to begin (readsFirst: %s)',
  async (readsFirst) => {
    const userId = randomUUID();
    failNextBegin();
    const attempt = database.transaction(
      async (tx) => {
        if (readsFirst) await tx.query('select 1');
        await tx.query(`insert into request_keys (user_id, key) values ($1, 'a')`, [userId]);
      },
      { readsFirst },
    );
    await expect(attempt).rejects.toMatchObject({ code: SYNTAX_ERROR });
    expect(await database.query('select from request_keys where user_id = $1', [userId])).toEqual(
      [],
    );
  },
);
