import { createPostgresDatabase, signInByCode, startStandin, TEST_PIN } from '@sft/cli/testing';
import { afterAll, expect, it } from 'vitest';
import { openPostgres } from '../database';

const shared = await createPostgresDatabase();
const databases = [await openPostgres(shared.url), await openPostgres(shared.url)];
const first = await startStandin({ database: databases[0] });
const second = await startStandin({ ...first.options, database: databases[1] });
const nodes = [first, second];

afterAll(async () => {
  for (const closable of [...nodes, ...databases]) await closable.close();
  await shared.drop();
});

const codeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code,
  );
const onBothNodes = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, n) => codeOf(call(nodes[n % 2], n))));

it('counts five PIN tries between two nodes, and the lock stops a cached device key', async () => {
  const { api, token, userId } = await first.newInvestor();
  const { deviceKey } = await api.addDeviceKey({ body: { pin: TEST_PIN } });
  expect(await onBothNodes(2, (node) => node.backend.auth.confirm(userId, { deviceKey }))).toEqual([
    'ok',
    'ok',
  ]);

  const codes = await onBothNodes(20, (node, n) =>
    node.clientFor(token).checkPin({ body: { pin: String(100_000 + n) } }),
  );
  expect(codes.filter((code) => code === 'wrong_pin')).toHaveLength(5);
  await expect
    .poll(() => onBothNodes(2, (node) => node.backend.auth.confirm(userId, { deviceKey })))
    .toEqual(['pin_locked', 'pin_locked']);
});

it('counts five code tries between two nodes', async () => {
  const to = '0891112222';
  await first.clientFor().requestOtp({ body: { to } });
  const code = first.simulator.inbox.latestCode(to) === '000000' ? '000001' : '000000';
  const codes = await onBothNodes(20, (node) => node.clientFor().verifyOtp({ body: { to, code } }));
  expect(codes.filter((answer) => answer === 'wrong_code')).toHaveLength(5);
});

it('takes a refreshed token on the other node at once, and ends it there on signing out', async () => {
  const session = await signInByCode(first);
  await second.clientFor(session.token).getMe();
  const { token } = await first.clientFor().refreshSession({ body: session });
  await second.clientFor(token).getMe();

  await first.clientFor(token).signOut();
  await expect.poll(() => codeOf(second.clientFor(token).getMe())).toBe('unauthenticated');
});
