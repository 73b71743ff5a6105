import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sandboxRoutes } from '@sft/contract';
import { bangkokDay } from '@sft/domain';
import { totpAt } from '@sft/server';
import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  completeDraft,
  createPostgresDatabase,
  fillApplication,
  prepareInstallation,
  TEST_PIN,
} from '../testing';

const installation = await prepareInstallation();
const folder = mkdtempSync(join(tmpdir(), 'operations-'));
afterAll(() => installation.close().then(() => rmSync(folder, { recursive: true })));

const PHONE = '081-234-5678';
const confirmation = { pin: TEST_PIN };
const simulate = (control) => installation.askSimulator('', control);

async function run(line, env) {
  const { code, stdout, stderr } = await installation.command(line.split(' '), env);
  expect(code, stderr).toBe(0);
  return stdout;
}

async function refusalOf(line, env) {
  const { code, stderr } = await installation.command(line.split(' '), env);
  expect(code).toBe(1);
  return stderr;
}

function freePort() {
  const server = createServer();
  return new Promise((resolve) =>
    server.listen(0, '127.0.0.1', () => {
      const { port } = server.address();
      server.close(() => resolve(String(port)));
    }),
  );
}

describe('an operator follows the operations page', () => {
  let node, staff, api, token, instrumentId, metricsPort;
  const order = (terms) =>
    api.placeOrder({
      key: randomUUID(),
      body: {
        instrumentId,
        side: 'buy',
        type: 'limit',
        quantity: '100',
        limitPrice: '2',
        confirmation,
        ...terms,
      },
    });
  const statusOf = ({ id }) => api.getOrder({ params: { id } }).then(({ status }) => status);
  const available = async () => (await api.getCash()).THB.available;

  test('serve names every missing setting', async () => {
    const said = await refusalOf('serve', {
      DATABASE_URL: '',
      SERVER_SECRET: 'short',
      BANK_API_KEY: '',
      PORT: 'x',
    });
    expect(
      said
        .match(/^ {2}[A-Z_]+/gm)
        .map((name) => name.trim())
        .sort(),
    ).toEqual(['BANK_API_KEY', 'DATABASE_URL', 'PORT', 'SERVER_SECRET']);
  });

  test('it starts on an empty database, with no script routes and no public metrics', async () => {
    metricsPort = await freePort();
    node = await installation.startNode({ METRICS_PORT: metricsPort });
    await simulate({ do: 'bank_callbacks', url: `${node.baseUrl}/bank/callbacks` });
    expect(await node.clientFor().getReadiness()).toEqual({ ok: true });
    for (const { method, path } of Object.values(sandboxRoutes)) {
      expect((await fetch(node.baseUrl + path, { method })).status, path).toBe(404);
    }
    for (const path of ['/', '/metrics', '/api/metrics'])
      expect((await fetch(node.address + path)).status).toBe(404);
    const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
    expect(metrics).toMatch(/^venue_leases 8$/m);
    expect(metrics).toContain('route="/api/ready"');
  });

  test('a catalog is imported and a member of staff signs in', async () => {
    writeFileSync(
      join(folder, 'catalog.csv'),
      'asset_class,symbol,name,name_th\nth_stock,PTT,PTT,ปตท.\n',
    );
    await run(`import ${join(folder, 'catalog.csv')}`);
    const made = await run('staff create staff@broker.example --name Reviewer');
    const [password, secret] = [/Password: (.+)/, /secret: (.+)/].map(
      (pattern) => pattern.exec(made)[1],
    );
    const body = { email: 'staff@broker.example', password, totp: totpAt(secret, new Date()) };
    staff = node.clientFor((await node.clientFor().signInStaff({ body })).token);
  });

  test('a customer goes from registration to a fill', async () => {
    await node.clientFor().requestOtp({ body: { to: PHONE } });
    const code = async () => (await installation.askSimulator('/inbox?to=%2B66812345678')).code;
    await expect.poll(code).toBeTruthy();
    ({ token } = await node.clientFor().verifyOtp({ body: { to: PHONE, code: await code() } }));
    api = node.clientFor(token);
    await fillApplication(api, {
      details: { ...completeDraft().details, firstName: '=SUM(1)', lastName: 'ทดสอบ' },
    });
    await api.submitKyc();
    const [{ id }] = (await staff.listKycCases()).items;
    await staff.decideKycCase({ params: { id }, body: { decision: 'approve' } });

    const deposit = {
      key: 'D',
      body: { direction: 'deposit', amount: '10000', currency: 'THB', confirmation },
    };
    await expect
      .poll(() => api.createTransfer(deposit).catch(() => null), { interval: 500 })
      .toMatchObject({ status: 'done' });
    const { topic, version } = (await api.listDisclosures()).items.find(
      (each) => each.topic === 'th_stock',
    );
    await api.ackDisclosure({ body: { topic, version } });
    instrumentId = (await api.listInstruments({ query: { q: 'ปตท' } })).items[0].id;
    const bought = await order({ limitPrice: '20' });
    await expect.poll(() => statusOf(bought)).toBe('open');
    await simulate({ do: 'fill', orderId: bought.id, quantity: '100', price: '20' });
    await expect.poll(available).toBe('7999.85');
    await expect.poll(() => statusOf(bought)).toBe('filled');
  });

  test('a 10-for-1 split keeps the cost and shows no gain or loss', async () => {
    const split = 'adjust split ptt 10:1 --close-before 20 --reference S1 --reason Split';
    await simulate({ do: 'quote', symbol: 'PTT', price: '2', previousClose: '2' });
    // A command reads the prices that the nodes have saved.
    await expect
      .poll(async () => (await installation.command(`${split} --dry-run`.split(' '))).stdout, {
        timeout: 90_000,
        interval: 2_000,
      })
      .toContain('Dry run');
    expect(await run(split)).toContain('Posted to 1 account: units 900');
    expect(await run(split)).toContain('Already posted');
    expect(await api.getPortfolio()).toMatchObject({
      totalThb: '9999.85',
      dayChangeThb: '0.00',
      holdings: [{ quantity: '1000', cost: '2000.00', gainThb: '0.00' }],
    });
  });

  test.each([
    ['adjust cash 0899999999 5', 'No customer'],
    ['adjust dividend NONE 1', 'No instrument'],
    [`adjust cash ${PHONE} 20,50`, 'comma'],
    [`adjust cash ${PHONE} -8,000`, 'negative'],
    [`resolve transfer ${randomUUID()} done`, 'could not find'],
  ])('%s is refused, and posts nothing', async (line, cause) => {
    expect(await refusalOf(`${line} --reference R --reason Test`)).toContain(cause);
    expect(await available()).toBe('7999.85');
  });

  test.each([
    [`customer suspend ${PHONE}`, `customer restore ${PHONE}`, 'account_suspended'],
    ['instrument PTT sell-only', 'instrument PTT normal', 'instrument_sell_only'],
    ['instrument PTT off', 'instrument PTT normal', 'instrument_off'],
    ['intake pause', 'intake resume', 'orders_paused'],
  ])('%s takes effect on the running node', async (impose, lift, code) => {
    const outcome = () =>
      order().then(
        ({ id }) => api.cancelOrder({ params: { id } }).then(() => 'taken'),
        (failure) => failure.code,
      );
    await run(`${impose} --reason Test`);
    await expect.poll(outcome).toBe(code);
    await run(`${lift} --reason Test`);
    await expect.poll(outcome).toBe('taken');
  });

  test('an added holiday reaches the running node', async () => {
    await run('holiday add 16/04/2570 --reason Cabinet');
    const holidays = async () =>
      (await api.listMarkets()).items.find((each) => each.assetClass === 'th_stock').extraHolidays;
    await expect.poll(holidays).toEqual(['2027-04-16']);
  });

  test('an order that the venue never answered is resolved, and its fill is not booked twice', async () => {
    await expect.poll(available).toBe('7999.85');
    await simulate({ do: 'mode', mode: 'slow' });
    const stuck = await order({ quantity: '300' });
    await expect
      .poll(async () => JSON.stringify(await installation.askSimulator('/orders')))
      .toContain(stuck.id);
    await simulate({ do: 'mode', mode: 'unreachable' });
    await simulate({ do: 'fill', orderId: stuck.id, quantity: '100', price: '2', fillId: 'T9' });
    const resolve = `resolve order ${stuck.id} --fill T9=100@2 --reference O1 --reason Phoned`;
    await run(`${resolve} --dry-run`);
    expect(await statusOf(stuck)).toBe('submitted');
    await run(resolve);
    expect(await run(resolve)).toContain('Already posted');

    await simulate({ do: 'cancel', orderId: stuck.id });
    await simulate({ do: 'mode', mode: 'normal' });
    const swept = `select fills_booked_until > '${new Date().toISOString()}' from venue_leases where asset_class = 'th_stock'`;
    await simulate({ do: 'disconnect', role: 'trading' });
    const ask = () =>
      execFileSync('psql', [installation.env.DATABASE_URL, '-Atc', swept], { encoding: 'utf8' });
    await expect.poll(ask, { interval: 300 }).toBe('t\n');
    expect([await statusOf(stuck), await available()]).toEqual(['cancelled', '7799.84']);
  });

  test('exports keep Thai and figures, and no cell is a formula', async () => {
    async function exported(report, filter = '') {
      const out = join(folder, `${report}.csv`);
      await run(`export ${report} --out ${out} ${filter}`.trim());
      expect(readFileSync(out, 'utf8')[0]).toBe('\ufeff');
      return parse(readFileSync(out), { bom: true, columns: true });
    }
    const customer = "'=SUM(1) ทดสอบ";
    expect((await exported('fills', `--user ${PHONE}`))[0]).toMatchObject({
      customer,
      name_th: 'ปตท.',
      cash: '-2000.15',
      fee: '0.15',
    });
    expect(await exported('fills', '--date 2020-01-01')).toEqual([]);
    expect(await exported('transfers')).toMatchObject([
      { customer, amount: '10000.00', status: 'done' },
    ]);
    const balances = await exported('balances', `--date ${bangkokDay(new Date())}`);
    expect(Object.fromEntries(balances.map((row) => [row.asset, row.available]))).toEqual({
      THB: '7799.84',
      PTT: '1100',
    });
  });

  test('the node stops gracefully, having logged no secret', async () => {
    const { code, stdout } = await node.stop();
    const lines = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect([code, lines.at(-1).msg]).toEqual([0, 'stopped']);
    expect(lines).toContainEqual(
      expect.objectContaining({ route: '/api/orders', reqId: expect.any(String) }),
    );
    for (const secret of [token, `"${TEST_PIN}"`, '812345678', installation.env.SERVER_SECRET])
      expect(stdout).not.toContain(secret);
  });

  test('a backup restores to a clean audit, and trading goes on', async () => {
    const [dump, restored] = [
      join(folder, 'books.dump'),
      await createPostgresDatabase({ empty: true }),
    ];
    onTestFinished(restored.drop);
    execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, installation.env.DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', `--dbname=${restored.url}`, dump]);
    const env = { DATABASE_URL: restored.url };
    expect(await run('audit', env)).toContain('clean');

    node = await installation.startNode(env);
    api = node.clientFor(token);
    const after = await order();
    await expect.poll(() => statusOf(after)).toBe('open');
    expect(await available()).toBe('7599.83');
    await node.stop();

    execFileSync('psql', [
      restored.url,
      '-c',
      `update balances set available = available + 1 where asset = 'THB'`,
    ]);
    expect(await refusalOf('audit', env)).toContain('findings');
  });
});
