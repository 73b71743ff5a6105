import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from '../testing';
import { expectSoundBooks } from '../testing/expect-sound-books';
import { keepTrading } from '../testing/trading-load';

const ROUNDS = 50;

test(
  'kill -9 under order load loses no order, doubles no fill and strands no hold',
  { timeout: 1_200_000 },
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.close);
    const customers = await Promise.all(Array.from({ length: 8 }, () => cluster.newCustomer()));
    let node = await cluster.startNode();
    const trading = keepTrading(cluster, customers, (token) => node.clientFor(token));

    for (let round = 0; round < ROUNDS; round++) {
      const before = trading.acknowledged.size;
      await expect
        .poll(() => trading.acknowledged.size, { interval: 5 })
        .toBeGreaterThan(before + 8);
      // The kill lands at a different point of intake, sending and booking in each round.
      await sleep((round * 37) % 300);
      await node.stop('SIGKILL');
      // Waiting out the dead node's lease would only make the test slower.
      await cluster.backend.database.query('update venue_leases set expires_at = now()');
      node = await cluster.startNode();
    }

    await trading.stop();
    await expectSoundBooks(cluster, trading.acknowledged);
  },
);
