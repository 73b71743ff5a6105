import { startStandin } from '@sft/cli/testing';
import { routes } from '@sft/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const standin = await startStandin();
afterAll(standin.close);
const investor = await standin.newInvestor({ language: 'en' });

async function send(
  path,
  { headers, ...init } = {},
  { baseUrl, token } = { ...standin, ...investor },
) {
  const reply = await fetch(baseUrl + path, {
    ...init,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
  });
  return { status: reply.status, headers: reply.headers, body: await reply.json() };
}

test('OpenAPI describes every route of the contract', async () => {
  const { body } = await send('/openapi.json');
  for (const { method, path, summary } of Object.values(routes)) {
    const described = body.paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`];
    expect(described?.[method.toLowerCase()]?.summary, path).toBe(summary);
  }
});

test("a refusal names its field, in the language asked for or else the user's", async () => {
  const request = { method: 'PATCH', body: '{"fill": "yes"}' };
  const own = await send('/notifications/settings', request);
  expect(own).toMatchObject({
    status: 422,
    body: { fields: { fill: 'This value is not valid.' } },
  });
  const thai = await send('/notifications/settings', {
    ...request,
    headers: { 'accept-language': 'th-TH' },
  });
  expect(thai.body.fields.fill).toBe('ข้อมูลนี้ไม่ถูกต้อง');
});

test.each([
  ['broken JSON', '/notifications/read', { method: 'POST', body: '{"ids":' }, 400],
  ['no body at all', '/notifications/read', { method: 'POST' }, 200],
  [
    'a body past the limit',
    '/notifications/read',
    { method: 'POST', body: `"${'x'.repeat(140_000)}"` },
    413,
  ],
  ['a made-up cursor', '/notifications?cursor=abc', {}, 422],
  ['a malformed id', '/orders/1', {}, 404],
  ['an unknown address', '/nothing', {}, 404],
  ['an unknown token', '/notifications', { headers: { authorization: 'Bearer x' } }, 401],
])('%s gets its own status', async (_name, path, init, status) => {
  const reply = await send(path, init);
  expect(reply.status).toBe(status);
  if (status !== 200)
    expect(reply.body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  expect(reply.headers.get('cache-control')).toBe('no-store');
});

async function limitedTo(limits) {
  const limited = await startStandin({ settings: { limits } });
  onTestFinished(limited.close);
  return limited;
}

test('a session past its rate gets 429, and other sessions do not', async () => {
  const limited = await limitedTo({ requestsPerMinute: 5 });
  const [eager, calm] = [await limited.newInvestor(), await limited.newInvestor()];
  const statuses = [];
  for (let count = 0; count < 7; count++) {
    statuses.push((await send('/notifications', {}, { ...limited, ...eager })).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429, 429]);
  expect((await send('/notifications', {}, { ...limited, ...calm })).status).toBe(200);
});

test('a full node sheds requests with 503, still takes a cancel, and recovers', async () => {
  const limited = await limitedTo({ requestsInFlight: 2 });
  const [blocked, other] = [await limited.newInvestor(), await limited.newInvestor()];
  const order = await other.order({
    instrumentId: limited.idOf('PTT'),
    quantity: '100',
    limitPrice: '19',
  });
  await limited.settle();

  let unblock;
  await new Promise((locked) =>
    limited.backend.ledger.transact(
      [blocked.userId],
      () => new Promise((resolve) => locked((unblock = resolve))),
    ),
  );
  const waiting = ['a', 'b', 'c'].map((key) =>
    blocked.api.settleKey({ params: { key } }).catch((failure) => failure),
  );
  expect(await Promise.race(waiting)).toMatchObject({ status: 503, code: 'overloaded' });

  const arrived = new Promise((resolve) => limited.app.server.once('request', resolve));
  const cancelling = other.api.cancelOrder({ params: { id: order.id } });
  await arrived;
  unblock();
  expect(await cancelling).toMatchObject({ id: order.id });
  expect((await Promise.all(waiting)).filter(({ voided }) => voided)).toHaveLength(2);
  expect(await other.api.listNotifications()).toHaveProperty('items');
});
