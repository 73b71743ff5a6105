import { once } from 'node:events';
import { createVenue } from '@sft/simulator';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocketServer } from 'ws';
import { runConformance } from '.';
import { runCommand, startCommand } from '../testing';

const NOW = '2027-01-06T10:30:00+07:00';

test('the simulator passes the suite, as two commands', async () => {
  const simulator = await startCommand(
    ['simulator', '--port', '0', '--catalog', 'standin', '--now', NOW],
    /VENUE_TH_STOCK_URL=(\S+)\n/,
  );
  onTestFinished(() => simulator.stop());
  const args = [
    'conformance',
    simulator.address,
    '--symbol',
    'PTT',
    '--account',
    'test',
    '--timeout',
    '60',
  ];
  const { code, stdout } = await runCommand(args, { env: { VENUE_TOKEN: 'simulator' } });
  expect(stdout).toContain('16 of 16 checks passed');
  expect(code).toBe(0);
});

/** The simulator's venue, with each message in either direction passed through `distort`. */
async function servePlatform(distort) {
  const listings = [{ symbol: 'PTT', lotSize: 100, price: '20' }];
  const clock = { now: () => new Date(NOW) };
  const venue = createVenue({
    assetClass: 'th_stock',
    market: 'live',
    token: 'token',
    listings,
    clock,
  });
  const distorted = (frame) =>
    JSON.stringify(JSON.parse(frame).map((message) => ({ ...message, ...distort(message) })));
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) => {
    const peer = venue.accept({
      send: (frame) => socket.send(distorted(frame)),
      close: () => socket.close(),
    });
    socket.on('message', (frame) => peer.receive(distorted(String(frame))));
    socket.on('close', peer.closed);
  });
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return `ws://127.0.0.1:${server.address().port}`;
}

test.each([
  ['ignores send-by times', 'send-by', ({ type }) => type === 'place' && { sendBy: 9e12 }],
  [
    'sends prices as floats',
    'same fills',
    ({ type, price }) => type === 'fill' && { price: Number(price) },
  ],
  ['forgets fills', 'same fills', ({ type }) => type === 'fills_result' && { fills: [] }],
  [
    'never raises a revision',
    'repeated cancel',
    ({ type }) => type === 'order_update' && { revision: 1 },
  ],
  ['ignores epochs', 'older epoch', ({ type }) => type === 'logon' && { epoch: 1 }],
  [
    'applies an amend twice',
    'amend once',
    ({ type }) => type === 'amend' && { amendId: crypto.randomUUID() },
  ],
])('a platform that %s fails the check that a sound one passes', async (_fault, only, distort) => {
  const firstResultOn = async (url) => {
    const options = {
      url,
      only,
      token: 'token',
      symbol: 'PTT',
      account: 'test',
      epoch: 1,
      timeoutMs: 30_000,
    };
    return (await runConformance(options))[0];
  };
  expect((await firstResultOn(await servePlatform(() => null))).failure).toBeNull();
  expect((await firstResultOn(await servePlatform(distort))).failure).toEqual(expect.any(String));
});
