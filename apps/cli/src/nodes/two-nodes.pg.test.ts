import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { openAppStream, startCluster, TEST_PIN } from '../testing';
import { expectSoundBooks } from '../testing/expect-sound-books';
import { keepTrading } from '../testing/trading-load';

let cluster;
beforeEach(async () => (cluster = await startCluster()) && undefined);
afterEach(() => cluster.close());

const sql = (text, params) => cluster.backend.database.query(text, params);
const lease = async () =>
  (
    await sql(`select epoch, expires_at, now() from venue_leases where asset_class = 'th_stock'`)
  )[0];
const buy = (node, { token, confirmation }) =>
  node.clientFor(token).placeOrder({
    key: randomUUID(),
    body: {
      instrumentId: cluster.pttId,
      side: 'buy',
      type: 'limit',
      quantity: '100',
      limitPrice: '20',
      confirmation,
    },
  });

/** A cable to the database. While it is cut nothing passes, and neither end is told. */
async function layCable() {
  const target = new URL(cluster.env.DATABASE_URL);
  const sockets = new Set();
  let isCut = false;
  const server = createServer((near) => {
    const far = connect(target.port, target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => isCut || to.write(bytes));
      from.on('error', () => {}).on('close', () => isCut || to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const dropAll = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => (dropAll(), void server.close()));
  return {
    url: Object.assign(new URL(target), { port: server.address().port }).href,
    cut: () => (isCut = true),
    mend: () => (dropAll(), (isCut = false)),
  };
}

const MISHAPS = {
  killed: { begin: ({ node }) => node.stop('SIGKILL') },
  'frozen and later woken': {
    begin: ({ node }) => node.child.kill('SIGSTOP'),
    end: ({ node }) => node.child.kill('SIGCONT'),
  },
  'cut off from the database': {
    begin: ({ cable }) => cable.cut(),
    end: ({ cable }) => cable.mend(),
  },
};

test.each(Object.keys(MISHAPS))(
  'the lease leaves a node that is %s, and no order is lost or doubled',
  { timeout: 400_000 },
  async (name) => {
    const { begin, end } = MISHAPS[name];
    const cable = await layCable();
    const node = await cluster.startNode({ DATABASE_URL: cable.url });
    const other = await cluster.startNode();
    const customers = await Promise.all(Array.from({ length: 6 }, () => cluster.newCustomer()));
    let turn = 0;
    const trading = keepTrading(cluster, customers, (token) =>
      [node, other][turn++ % 2].clientFor(token),
    );
    const placeMore = async () => {
      const before = trading.acknowledged.size;
      await expect
        .poll(() => trading.acknowledged.size, { timeout: 90_000 })
        .toBeGreaterThan(before + 20);
    };
    await placeMore();

    const before = await lease();
    await begin({ node, cable });
    // The lease's own record says when it may move, which no load on this machine can change.
    const last = await lease();
    expect(last.expires_at - last.now).toBeLessThanOrEqual(5_000);
    await expect.poll(async () => (await lease()).epoch).toBeGreaterThan(before.epoch);
    console.info(
      `The lease left a node that was ${name} after ${(await lease()).now - last.now} ms`,
    );
    await placeMore();

    if (end) {
      end({ node, cable });
      await expect
        .poll(
          () =>
            node
              .clientFor()
              .getReadiness()
              .catch(() => null),
          { timeout: 60_000 },
        )
        .toEqual({ ok: true });
      await placeMore();
    }
    await trading.stop();
    await expectSoundBooks(cluster, trading.acknowledged);
  },
);

test('an order placed on one node updates a client on the other, even across a dropped LISTEN', async () => {
  const [sender, watcher] = [await cluster.startNode(), await cluster.startNode()];
  const customer = await cluster.newCustomer();
  const stream = await openAppStream(watcher.baseUrl, customer.token);
  onTestFinished(stream.close);
  const statuses = () => stream.heard.flatMap(({ order }) => order?.status ?? []);

  const { id } = await buy(sender, customer);
  await expect.poll(statuses).toContain('open');

  // The watcher cannot listen again until the fill has been booked, so it is sure to miss it.
  watcher.child.kill('SIGSTOP');
  await sql(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = 'listener' and datname = current_database()`,
  );
  await cluster.askSimulator('', { do: 'fill', orderId: id, quantity: '100', price: '20' });
  await expect.poll(() => sql('select status from orders')).toEqual([{ status: 'filled' }]);
  watcher.child.kill('SIGCONT');

  await expect.poll(() => stream.heard.map(({ type }) => type)).toContain('resync');
  expect(await watcher.clientFor(customer.token).getOrder({ params: { id } })).toMatchObject({
    status: 'filled',
  });
});

test('PIN and code tries are counted across nodes, and an alert fires once', async () => {
  const nodes = [await cluster.startNode(), await cluster.startNode()];
  const customer = await cluster.newCustomer({ pin: TEST_PIN });
  const codesOf = async (attempt) => {
    const attempts = Array.from({ length: 20 }, (_, index) =>
      attempt(nodes[index % 2]).catch(({ code }) => code),
    );
    return Promise.all(attempts);
  };

  const pins = await codesOf((node) => buy(node, { ...customer, confirmation: { pin: '000001' } }));
  expect(pins.filter((code) => code === 'wrong_pin')).toHaveLength(5);
  expect(pins.filter((code) => code === 'pin_locked')).toHaveLength(15);

  const to = customer.phone;
  await nodes[0].clientFor().requestOtp({ body: { to } });
  const sent = async () => (await cluster.askSimulator(`/inbox?to=${encodeURIComponent(to)}`)).code;
  await expect.poll(sent).toBeTruthy();
  const code = await sent();
  // Each node alone has seen too few wrong codes to use the right one up.
  const wrong = code === '000000' ? '000001' : '000000';
  for (let tries = 0; tries < 6; tries++) {
    await expect(
      nodes[tries % 2].clientFor().verifyOtp({ body: { to, code: wrong } }),
    ).rejects.toThrow();
  }
  await expect(nodes[0].clientFor().verifyOtp({ body: { to, code } })).rejects.toThrow();

  const api = nodes[0].clientFor(customer.token);
  await api.createAlert({ body: { instrumentId: cluster.pttId, condition: 'above', price: '22' } });
  await cluster.askSimulator('', { do: 'quote', symbol: 'PTT', price: '23' });
  await expect.poll(() => api.listAlerts()).toMatchObject({ items: [{ active: false }] });
  // A graceful stop finishes whatever each node had begun.
  expect((await Promise.all(nodes.map((node) => node.stop()))).map((ended) => ended.code)).toEqual([
    0, 0,
  ]);
  expect(await sql('select type from notifications')).toEqual([{ type: 'alert' }]);
});
