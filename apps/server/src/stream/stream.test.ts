import { once } from 'node:events';
import { openAppStream, startStandin, type Standin } from '@sft/cli/testing';
import { MAX_STREAM_QUOTES, STREAM_CLOSE } from '@sft/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { MAX_CONNECTIONS_PER_USER, MAX_MESSAGES_PER_BEAT } from './connection';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());

async function connect(...messages: unknown[]) {
  const socket = new WebSocket(`${standin.baseUrl.replace('http', 'ws')}/stream`);
  const heard: { type: string }[] = [];
  socket.on('message', (frame) => heard.push(...JSON.parse(String(frame))));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  const send = (message: unknown) => socket.send(JSON.stringify(message));
  messages.forEach(send);
  return {
    socket,
    send,
    closeCode,
    of: (type: string) => heard.filter((event) => event.type === type),
  };
}

const signIn = async () => ({ type: 'auth', token: (await standin.newInvestor()).token });
const openConnections = () => standin.backend.stream.readings?.[0]?.read();

test('a subscriber gets the present quote and book, then only what it follows', async () => {
  const [aot, kbank] = [standin.idOf('AOT'), standin.idOf('KBANK')];
  const app = await connect(await signIn(), { type: 'subscribe', quotes: [aot], books: [aot] });
  await expect.poll(() => app.of('book').at(-1)).toMatchObject({ book: { instrumentId: aot } });
  await standin.sandbox.sendQuote({ body: { symbol: 'KBANK', price: '151' } });
  await standin.sandbox.sendQuote({ body: { symbol: 'AOT', price: '41' } });
  await expect
    .poll(() => app.of('quote'))
    .toMatchObject([{ quote: { price: '40' } }, { quote: { price: '41' } }]);

  app.send({ type: 'subscribe', quotes: [kbank] });
  await expect
    .poll(() => app.of('quote').at(-1))
    .toMatchObject({ quote: { instrumentId: kbank, price: '151' } });
  expect(standin.backend.quotes.bookOf(aot)).toBeUndefined();
});

test('a tick comes alone, and a new close or sign brings the whole quote', async () => {
  const instrumentId = standin.idOf('PTT');
  const app = await connect(await signIn(), { type: 'subscribe', quotes: [instrumentId] });
  const heard = () => app.of('quote').map(({ quote }) => quote);
  const merged = () => Object.assign({}, ...heard());
  await expect.poll(heard).toEqual([standin.backend.quotes.get(instrumentId)]);

  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '20.5' } });
  await expect
    .poll(() => heard().at(-1))
    .toEqual({ instrumentId, price: '20.5', change: '0.5', asOf: merged().asOf, stale: false });

  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '21', previousClose: '22' } });
  await standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: ['XD'] } });
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '20' } });
  await expect.poll(merged).toMatchObject({ price: '20', change: '-2', signs: ['XD'] });
  expect(merged()).toEqual(standin.backend.quotes.get(instrumentId));
});

test("order updates and notifications reach their owner and nobody else's phone", async () => {
  const owner = await standin.newInvestor();
  const [own, other] = [
    await connect({ type: 'auth', token: owner.token }),
    await connect(await signIn()),
  ];
  await expect.poll(() => [own.of('ready').length, other.of('ready').length]).toEqual([1, 1]);
  const { id } = await owner.order({
    instrumentId: standin.idOf('PTT'),
    quantity: '100',
    limitPrice: '20',
  });
  await standin.sandbox.sendFill({
    body: { orderId: id, quantity: '100', price: '20', fillId: 'T1' },
  });
  await expect
    .poll(() => own.of('order_update').at(-1))
    .toMatchObject({ order: { id, status: 'filled' } });
  await expect
    .poll(() => own.of('notification'))
    .toMatchObject([{ notification: { type: 'fill' } }]);

  await standin.sandbox.moveClock({ body: { now: '2027-01-06T12:45:00+07:00' } });
  await expect
    .poll(() => other.of('market_state').slice(8))
    .toContainEqual({
      type: 'market_state',
      market: expect.objectContaining({ assetClass: 'th_stock', phase: 'intermission' }),
    });
  await expect
    .poll(() => other.of('heartbeat').at(-1))
    .toMatchObject({ now: '2027-01-06T05:45:00.000Z' });
  expect([...other.of('order_update'), ...other.of('notification')]).toEqual([]);
});

test('the socket closes on a bad token, a bad message, a passed limit or an ended session', async () => {
  const { unauthenticated, badMessage, overLimit } = STREAM_CLOSE;
  const closeCodeOf = async (...messages: unknown[]) => (await connect(...messages)).closeCode;
  const { token, userId } = await standin.newInvestor();
  const auth = { type: 'auth', token };
  const tooMany = Array(MAX_STREAM_QUOTES + 1).fill(standin.idOf('PTT'));
  const chatter = Array(2 * MAX_MESSAGES_PER_BEAT + 1).fill({ type: 'heartbeat' });
  expect(await closeCodeOf({ type: 'auth', token: 'wrong' })).toBe(unauthenticated);
  expect(await closeCodeOf({ type: 'subscribe', quotes: [] })).toBe(unauthenticated);
  expect(await closeCodeOf(await signIn(), 'hello')).toBe(badMessage);
  expect(await closeCodeOf(await signIn(), { type: 'subscribe', quotes: tooMany })).toBe(overLimit);
  expect(await closeCodeOf(await signIn(), ...chatter)).toBe(overLimit);

  const app = await connect(auth);
  await expect.poll(() => app.of('ready')).toHaveLength(1);
  for (let open = 1; open < MAX_CONNECTIONS_PER_USER; open++)
    await openAppStream(standin.baseUrl, token);
  expect(await closeCodeOf(auth)).toBe(overLimit);
  await standin.backend.database.transaction((tx) => standin.backend.auth.revokeAccess(tx, userId));
  expect(await app.closeCode).toBe(unauthenticated);
});

test('a phone that stops reading is dropped', async () => {
  const { catalog, quotes, stream } = standin.backend;
  const ids = catalog.all().map(({ id }) => id);
  const app = await connect(await signIn(), { type: 'subscribe', quotes: ids });
  await expect.poll(() => app.of('quote')).toHaveLength(ids.length);
  const before = await openConnections();
  app.socket.pause();
  const changes = quotes.changes as import('node:events').EventEmitter;
  let flushes = 0;
  for (; flushes < 5_000 && (await openConnections()) === before; flushes++) {
    for (const id of ids) changes.emit('quote', id);
    await stream.idle?.();
    await new Promise(setImmediate);
  }
  expect(flushes).toBeLessThan(5_000);
  app.socket.terminate();
});
