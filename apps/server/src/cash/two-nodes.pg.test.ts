import { randomUUID } from 'node:crypto';
import { startCluster } from '@sft/cli/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';

let cluster, nodes;
beforeAll(async () => {
  cluster = await startCluster();
  nodes = await Promise.all([cluster.startNode(), cluster.startNode()]);
});
afterAll(() => cluster.close());

async function newCustomer(cashThb) {
  const { token, confirmation } = await cluster.newCustomer({ cashThb });
  const clients = nodes.map((node) => node.clientFor(token));
  const atOnce = async (count, send) => {
    const sent = Array.from({ length: count }, (_, index) => send(clients[index % 2]));
    return (await Promise.allSettled(sent)).map(({ value, reason }) => value?.id ?? reason.code);
  };
  async function expectCash(baht, dollars = '0.00') {
    await expect
      .poll(() => clients[0].getCash())
      .toMatchObject({ THB: { available: baht, onHold: '0.00' }, USD: { available: dollars } });
    expect(await cluster.backend.audit.run()).toEqual([]);
  }
  return { api: clients[0], confirmation, atOnce, expectCash };
}

test('twenty withdrawals on two nodes take only the cash that is there', async () => {
  const { confirmation, atOnce, expectCash } = await newCustomer('5000');
  const body = { direction: 'withdraw', amount: '1000', currency: 'THB', confirmation };
  const outcomes = await atOnce(20, (api) => api.createTransfer({ key: randomUUID(), body }));
  expect(outcomes.filter((outcome) => outcome === 'insufficient_cash')).toHaveLength(15);
  await expectCash('0.00');
});

test('one key sent to both nodes deposits once', async () => {
  const { confirmation, atOnce, expectCash } = await newCustomer('0');
  const body = { direction: 'deposit', amount: '1000', currency: 'THB', confirmation };
  expect(new Set(await atOnce(10, (api) => api.createTransfer({ key: 'K', body }))).size).toBe(1);
  await expectCash('1000.00');
});

test('one quote taken on both nodes converts once', async () => {
  const { api, confirmation, atOnce, expectCash } = await newCustomer('10000');
  const quote = await api.quoteConversion({ body: { currency: 'THB', amount: '3600' } });
  const body = { quoteId: quote.id, confirmation };
  const outcomes = await atOnce(6, (node) => node.createConversion({ key: randomUUID(), body }));
  expect(outcomes.filter((outcome) => outcome === 'quote_expired')).toHaveLength(5);
  await expectCash('6400.00', quote.proceeds);
});
