import { randomUUID } from 'node:crypto';
import { startStandin } from '@sft/cli/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAudit } from '.';

const standin = await startStandin();
const ids = {};
afterAll(() => standin.close());

beforeAll(async () => {
  const investor = await standin.newInvestor({ cashThb: '100000', cashUsd: '10000' });
  const { api, confirmation } = investor;
  const order = (symbol, body) =>
    investor.order({ instrumentId: standin.idOf(symbol), acceptRisk: true, ...body });
  const fill = ({ id }, quantity, price) =>
    standin.sandbox.sendFill({ body: { orderId: id, quantity, price, fillId: randomUUID() } });

  const filled = await order('PTT', { quantity: '300', limitPrice: '20' });
  await fill(filled, '300', '19.95');
  const live = await order('PTT', { quantity: '300', limitPrice: '20' });
  await fill(live, '100', '19.90');
  await fill(await order('PTT', { side: 'sell', quantity: '200', limitPrice: '21' }), '100', '21');
  await fill(await order('GOV316A', { quantity: '5', limitPrice: '1000' }), '2', '1000');
  await fill(await order('1810', { quantity: '1000', type: 'market' }), '400', '40.02');
  await order('PIN-SET50-A', { type: 'amount', amount: '1000' });
  const plan = await api.startPlan({
    key: 'plan',
    body: { modelId: 'preserve', initialAmount: '1000', confirmation },
  });
  await standin.settle();
  await standin.sandbox.setPlatformMode({ body: { mode: 'slow' } });
  await api.amendOrder({
    params: { id: live.id },
    body: { quantity: '400', limitPrice: '19', confirmation },
  });
  Object.assign(ids, { filled: filled.id, live: live.id, plan: plan.id, user: investor.userId });
});

/** Runs the audit on books with a fault in them, which is then rolled back. */
async function rulesBrokenBy(statements) {
  const undo = new Error('undo');
  let violations;
  const attempt = standin.backend.database.transaction(async (tx) => {
    for (const statement of statements) await tx.query(statement);
    violations = await createAudit({ database: tx }).run();
    throw undo;
  });
  await expect(attempt).rejects.toBe(undo);
  for (const { userId } of violations) expect(userId).toBe(ids.user);
  return [...new Set(violations.map(({ rule }) => rule))];
}

const entry = (pocket, amount, { asset = 'THB', kind = 'adjustment', id = 'planted' } = {}) =>
  `insert into entries (at, user_id, book, asset, pocket, amount, cause_kind, cause_id)
   values (now(), '${ids.user}', 'main', '${asset}', '${pocket}', ${amount}, '${kind}', '${id}')`;
const balance = (change, asset = 'THB') =>
  `update balances set ${change} where user_id = '${ids.user}' and book = 'main' and asset = '${asset}'`;
const moveToHold = (amount, cause) => [
  entry('available', -amount, cause),
  entry('held', amount, cause),
  balance(`available = available - ${amount}, held = held + ${amount}`),
];

test('sound books with live, part-filled and amended orders in several classes are clean', async () => {
  expect(await rulesBrokenBy([])).toEqual([]);
});

test.each([
  ['half of a movement', ['entries_unbalanced'], () => [entry('bank', 1)]],
  [
    'a balance changed without entries',
    ['balance_mismatch'],
    () => [balance('available = available + 0.01')],
  ],
  [
    'an overdrawn account',
    ['balance_mismatch', 'negative_balance'],
    () => [entry('available', -1e6), entry('bank', 1e6)],
  ],
  ['a hold that no order explains', ['hold_mismatch'], () => moveToHold(0.01)],
  [
    'a withdrawal that holds nothing',
    ['hold_mismatch'],
    () => [
      `insert into transfers (id, user_id, direction, amount, currency, status, bank_ref, created_at)
       values (gen_random_uuid(), '${ids.user}', 'withdraw', 5, 'THB', 'processing', 'x', now())`,
    ],
  ],
  [
    'an order that holds a satang too much',
    ['order_hold_wrong'],
    () => [...moveToHold(0.01), `update orders set held = held + 0.01 where id = '${ids.live}'`],
  ],
  [
    'shares that no fill brought',
    ['holding_mismatch'],
    () => {
      const asset = standin.idOf('PTT');
      return [
        entry('available', 100, { asset }),
        entry('venue', -100, { asset }),
        balance('available = available + 100', asset),
      ];
    },
  ],
  [
    'a fill charged twice',
    ['fills_mismatch'],
    () => {
      const cause = { kind: 'buy', id: ids.filled };
      return [
        entry('available', -5985, cause),
        entry('venue', 5985, cause),
        balance('available = available - 5985'),
      ];
    },
  ],
  [
    'a finished order that keeps its hold',
    ['hold_mismatch', 'finished_order_holds'],
    () => [`update orders set status = 'cancelled' where id = '${ids.live}'`],
  ],
  [
    'a closed plan with cash in it',
    ['closed_plan_holds'],
    () => [`update plans set status = 'closed' where id = '${ids.plan}'`],
  ],
  ['a debt', ['owed'], () => [entry('owed', -7), entry('venue', 7), balance('owed = 7')]],
])('it finds %s', async (_fault, rules, plant) => {
  expect(await rulesBrokenBy(plant())).toEqual(rules);
});
