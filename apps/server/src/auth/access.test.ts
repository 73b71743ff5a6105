import { randomUUID } from 'node:crypto';
import { newReviewer, startStandin, TEST_PIN } from '@sft/cli/testing';
import { routes, sandboxRoutes } from '@sft/contract';
import { afterAll, describe, expect, it } from 'vitest';

const standin = await startStandin();
afterAll(() => standin.close());

const owner = await standin.newInvestor({ cashThb: '1000000' });
const other = await standin.newInvestor({ cashThb: '1000000' });
const reviewer = await newReviewer(standin);
const confirmation = { pin: TEST_PIN };
const table = Object.entries(routes).map(([name, route]) => ({ name, ...route }));

function send({ method, path }, token, { id = randomUUID(), body = {} } = {}) {
  return fetch(standin.baseUrl + path.replace(/:\w+/g, id), {
    method,
    headers: {
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: method === 'GET' ? undefined : JSON.stringify(body),
  });
}

it('leaves only these routes open to anybody', () => {
  expect(
    table
      .filter(({ access }) => access === 'public')
      .map(({ path }) => path)
      .sort(),
  ).toEqual([
    '/auth/otp/request',
    '/auth/otp/verify',
    '/auth/password',
    '/auth/recovery',
    '/auth/recovery/request',
    '/auth/refresh',
    '/bank/callbacks',
    '/health',
    '/ready',
    '/staff/sign-in',
  ]);
});

it('serves no route that the list lacks', async () => {
  const { paths } = await (await fetch(`${standin.baseUrl}/openapi.json`)).json();
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) =>
        `${method.toUpperCase()} ${path.replace(/^\/api/, '').replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  const listed = [...table, ...Object.values(sandboxRoutes)].map(
    ({ method, path }) => `${method} ${path}`,
  );
  expect(served.sort()).toEqual(listed.sort());
});

it.each(table.filter(({ access }) => access !== 'public'))(
  '$method $path refuses the anonymous, a forged token and the wrong role',
  async (route) => {
    const [right, wrong] = route.access === 'staff' ? [reviewer, owner] : [owner, reviewer];
    const forged = `${right.token.slice(0, -8)}AAAAAAAA`;
    for (const token of [undefined, forged, wrong.token])
      expect((await send(route, token)).status).toBe(401);
  },
);

describe("another user's ids", async () => {
  const { api } = owner;
  const instrumentId = standin.idOf('PTT');
  const orderKey = randomUUID();
  const buy = () => owner.order({ instrumentId, quantity: '100', limitPrice: '20' });
  const deposit = { direction: 'deposit', amount: '100', currency: 'THB', confirmation };
  const [model] = (await api.listPlanModels()).items;

  /** Each makes something of the owner's, for the routes that begin with its path. */
  const makers = {
    '/orders/:id': buy,
    '/transfers/:id': () => api.createTransfer({ key: randomUUID(), body: deposit }),
    '/alerts/:id': () =>
      api.createAlert({ body: { instrumentId, condition: 'above', price: '25' } }),
    '/me/device-keys/:id': () => api.addDeviceKey({ body: confirmation }),
    '/plans/:id': () =>
      api.startPlan({
        key: randomUUID(),
        body: { modelId: model.id, initialAmount: '20000', acceptRisk: true, confirmation },
      }),
  };
  /** These parameters name what everybody shares, or what each user has for themselves. */
  const notOwned = /^\/(instruments|insights|screens|plans\/themes|watchlist|kyc\/images|keys)\/:/;

  it.each(
    table.filter(
      ({ access, params, path }) => access === 'investor' && params && !notOwned.test(path),
    ),
  )('name nothing at $method $path', async (route) => {
    const make = Object.entries(makers).find(([prefix]) => route.path.startsWith(prefix))?.[1];
    expect(make, 'add a maker for this kind of id').toBeDefined();
    const { id } = await make();
    await standin.settle();
    const request = { id, body: { confirmation, quantity: '200', limitPrice: '20' } };
    expect((await send(route, other.token, request)).status).toBe(404);
    // The same request finds it for its owner, so the 404 above is about ownership.
    expect([200, 409]).toContain((await send(route, owner.token, request)).status);
  });

  it('appear in none of the lists', async () => {
    const ids = [owner.userId];
    for (const make of Object.values(makers)) ids.push((await make()).id);
    for (const route of table.filter(
      ({ access, method, params }) => access === 'investor' && method === 'GET' && !params,
    )) {
      const text = await (await send(route, other.token)).text();
      expect(
        ids.filter((id) => text.includes(id)),
        route.path,
      ).toEqual([]);
    }
    const planId = ids.at(-1);
    expect((await other.api.listOrders({ query: { planId } })).items).toEqual([]);
  });

  it('do nothing as a request key, a notification or a quote', async () => {
    const order = await owner.order({ instrumentId, quantity: '100', limitPrice: '20' }, orderKey);
    expect(await other.api.settleKey({ params: { key: orderKey } })).toEqual({ voided: true });
    expect(JSON.stringify(await api.settleKey({ params: { key: orderKey } }))).toContain(order.id);

    await standin.settle();
    await standin.sandbox.sendFill({
      body: { orderId: order.id, quantity: '100', price: '20', fillId: 'access' },
    });
    const [notification] = (await api.listNotifications()).items;
    await other.api.markNotificationsRead({ body: { ids: [notification.id] } });
    expect((await api.listNotifications()).items[0].read).toBe(false);

    const quote = await api.quoteConversion({ body: { currency: 'THB', amount: '3600' } });
    const converted = other.api.createConversion({
      key: randomUUID(),
      body: { quoteId: quote.id, confirmation },
    });
    await expect(converted).rejects.toMatchObject({ status: expect.toBeOneOf([404, 409, 422]) });
  });
});
