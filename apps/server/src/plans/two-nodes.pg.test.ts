import { startCluster } from '@sft/cli/testing';
import { expect, onTestFinished, test } from 'vitest';

test('a monthly contribution that two nodes find due is taken once', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.close);
  const nodes = await Promise.all([cluster.startNode(), cluster.startNode()]);
  const { database, audit } = cluster.backend;
  const customers = await Promise.all(
    Array.from({ length: 20 }, () => cluster.newCustomer({ cashThb: '10000' })),
  );
  for (const { token, confirmation } of customers) {
    const body = {
      modelId: 'balanced',
      initialAmount: '4000',
      monthlyAmount: '1000',
      confirmation,
    };
    await nodes[0].clientFor(token).startPlan({ key: 'P', body });
  }

  // These nodes follow real time, so the plans' date is brought forward instead.
  await database.query(`update plans set due_at = now(), next_rebalance = current_date - 1`);
  const cash = () =>
    database.query(
      `select distinct available::int from balances where book = 'main' and asset = 'THB'`,
    );
  await expect.poll(cash).toEqual([{ available: 5000 }]);
  await Promise.all(nodes.map((node) => node.stop()));
  expect(await cash()).toEqual([{ available: 5000 }]);
  expect(await audit.run()).toEqual([]);
});
