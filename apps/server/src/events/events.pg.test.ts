import { createPostgresDatabase } from '@sft/cli/testing';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createEvents, defineTopic } from '.';
import { openPostgres } from '../database';

const topic = defineTopic('test');

async function twoNodes() {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const start = async () => {
    const database = await openPostgres(url);
    onTestFinished(() => database.close());
    const node = { database, events: createEvents(database, pino()), heard: [], gaps: 0 };
    node.events.subscribe(topic, (payloads) => void node.heard.push(...payloads));
    node.events.onGap(() => void node.gaps++);
    await node.events.start();
    return node;
  };
  return Promise.all([start(), start()]);
}

const publish = ({ database, events }, payloads) =>
  database.transaction(async (tx) => events.publish(tx, topic, payloads));

test('each node hears a committed event once, however large its batch, and no other', async () => {
  const [a, b] = await twoNodes();
  const undone = a.database.transaction(async (tx) => {
    a.events.publish(tx, topic, ['rolled back']);
    await tx.query('select 1 / 0').catch(() => {});
  });
  await expect(undone).rejects.toThrow();

  const batch = Array.from({ length: 2_000 }, (_, index) => `ซื้อ '\\ ${index}`);
  await publish(a, batch);
  await expect.poll(() => b.heard).toEqual(batch);
  expect(a.heard).toEqual(batch);
});

test('a node whose listening connection is cut is told of the gap and hears again', async () => {
  const [a, b] = await twoNodes();
  await a.database.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where application_name = 'listener' and datname = current_database()`,
  );
  await expect.poll(() => b.gaps).toBeGreaterThan(0);
  await publish(a, ['after']);
  await expect.poll(() => b.heard).toEqual(['after']);
});
