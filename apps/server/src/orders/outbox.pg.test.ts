import { openTestDatabase } from '@sft/cli/testing';
import { expect, onTestFinished, test } from 'vitest';
import { claimCommands } from './outbox';

const QUEUE = `
  insert into outbox select 'th_stock', md5(random()::text)::uuid, 'cancel', '{}' from generate_series(1, $1)`;
const ENTRIES_READ = `select pg_stat_get_xact_tuples_returned('outbox_asset_class_order_id_kind_pk'::regclass) as count`;

test('a claim does not read again the rows that earlier claims took', async () => {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  await database.query('alter table outbox set (autovacuum_enabled = off)');
  await database.query(
    `insert into venue_leases values ('th_stock', gen_random_uuid(), 1, now(), now())`,
  );

  const claimTen = async () => {
    await database.query(QUEUE, [10]);
    return database.transaction(async (tx) => {
      const [before] = await tx.query(ENTRIES_READ);
      expect(await claimCommands(tx, 'th_stock', 1, true)).toHaveLength(10);
      return (await tx.query(ENTRIES_READ))[0].count - before.count;
    });
  };
  for (let claim = 0; claim < 15; claim++) await claimTen();
  expect(await claimTen()).toBeLessThan(50);
});
