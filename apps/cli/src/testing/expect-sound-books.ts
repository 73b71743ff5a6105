import { expect } from 'vitest';
import type { Cluster } from './cluster';
import { readBothBooks } from './trading-load';

/** After `keepTrading`: every answered order exists once, and agrees with the platform to the satang. */
export async function expectSoundBooks(cluster: Cluster, acknowledged: Set<string>) {
  const { database, audit } = cluster.backend;
  async function disagreements() {
    const { ours, theirs } = await readBothBooks(cluster);
    const ids = new Set([...ours.keys(), ...theirs.keys()]);
    return [...ids]
      .filter((id) => ours.get(id) !== theirs.get(id))
      .map((id) => [id, ours.get(id), theirs.get(id)]);
  }
  // An order that a dead node had claimed and not sent is rejected once its send-by time has passed.
  await expect.poll(disagreements, { timeout: 150_000, interval: 500 }).toEqual([]);

  const stored = await database.query<{ id: string }>('select id from orders');
  expect(new Set(stored.map(({ id }) => id))).toEqual(acknowledged);

  // 100 shares cost 2,000.15 and 200 cost 4,000.30, so each lot is spent or held at the same figure.
  const states = [...(await readBothBooks(cluster)).theirs.values()];
  const lotsFilled = states.reduce((sum, state) => sum + parseInt(state) / 100, 0);
  const [satang] = await database.query(
    `select (sum(100000000 - available - held) * 100)::bigint as spent, (sum(held) * 100)::bigint as held
     from balances where asset = 'THB'`,
  );
  expect(lotsFilled).toBeGreaterThan(0);
  expect(satang).toEqual({
    spent: lotsFilled * 200_015,
    held: (states.length * 2 - lotsFilled) * 200_015,
  });
  expect(await audit.run()).toEqual([]);
}
