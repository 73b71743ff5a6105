import { expect, test, vi } from 'vitest';
import { createVenues } from '.';
import {
  BEAT_MS,
  MAX_BUFFERED_BYTES,
  MAX_OPEN_REQUESTS,
  REQUEST_TIMEOUT_BEATS,
  SILENT_BEATS,
} from './session';

const cancel = (orderId) => ({ type: 'cancel', orderId });
const quote = (price) => ({ type: 'quote', symbol: 'PTT', price, previousClose: '20', at: 1 });
const flushed = () => vi.advanceTimersByTimeAsync(0);

/** A link whose connections the test opens, feeds and reads. */
function openLink({ onTestFinished }) {
  vi.useFakeTimers();
  const connections = [];
  const transport = {
    connect(_url, handlers) {
      const connection = {
        ...handlers,
        frames: [],
        buffered: 0,
        isClosed: false,
        send: (frame) => connection.frames.push(JSON.parse(frame)),
        bufferedBytes: () => connection.buffered,
        close: () => (connection.isClosed = true),
        say: (...messages) => handlers.onFrame(JSON.stringify(messages)),
        lastId: () => connection.frames.at(-1).at(-1).id,
      };
      connections.push(connection);
      return connection;
    },
    after(delayMs, task) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
  };
  const log = { info() {}, warn: vi.fn(), error: vi.fn(), child: () => log };
  const endpoints = { th_stock: { url: 'ws://venue', token: 'token' } };
  const on = {
    onEvent: vi.fn(),
    onUp: vi.fn(),
    onDown: vi.fn(),
    onFenced: vi.fn(),
    onMalformed: vi.fn(),
  };
  const venues = createVenues({ log, settings: { venues: { endpoints, transport } } });
  const link = venues.open('th_stock', { role: 'trading', epoch: 3, ...on });
  onTestFinished(async () => {
    await venues.stop();
    expect(vi.getTimerCount()).toBe(0);
    vi.useRealTimers();
  });

  async function logOn() {
    const connection = connections.at(-1);
    connection.onOpen();
    await flushed();
    connection.say({ type: 'logged_on', replyTo: connection.lastId(), at: 1 });
    connection.logon = connection.frames.pop();
    return connection;
  }
  return { link, connections, logOn, log, ...on };
}

test('logs on with its epoch, and sends the commands of one tick as one frame', async (context) => {
  const { link, logOn } = openLink(context);
  const connection = await logOn();
  expect([link.send(cancel('A')), link.send(cancel('B'))]).toEqual([true, true]);
  await flushed();
  expect(connection.logon).toMatchObject([
    { type: 'logon', role: 'trading', epoch: 3, token: 'token' },
  ]);
  expect(connection.frames).toEqual([[cancel('A'), cancel('B')]]);
});

test('splits a burst into frames of the allowed size', async (context) => {
  const { link, logOn } = openLink(context);
  const connection = await logOn();
  for (let order = 0; order < 2500; order++) link.send(cancel(`O${order}`));
  await flushed();
  expect(connection.frames.map((frame) => frame.length)).toEqual([1000, 1000, 500]);
});

test('never sends a command on a later connection than it was given to', async (context) => {
  const { link, logOn, onUp, onDown } = openLink(context);
  expect(link.send(cancel('before logon'))).toBe(false);
  const first = await logOn();
  link.send(cancel('as it closed'));
  first.onClose('reset');
  expect(link.send(cancel('while down'))).toBe(false);
  await vi.advanceTimersByTimeAsync(100);
  const second = await logOn();
  await flushed();
  expect([first.frames, second.frames]).toEqual([[], []]);
  expect([onUp.mock.calls.length, onDown.mock.calls.length]).toEqual([2, 1]);
});

test('refuses to buffer without bound', async (context) => {
  const { link, logOn } = openLink(context);
  const connection = await logOn();
  for (let count = 0; count < MAX_OPEN_REQUESTS; count++) link.request('ping', {}).catch(() => {});
  await expect(link.request('ping', {})).rejects.toMatchObject({ code: 'not_sent' });
  connection.buffered = MAX_BUFFERED_BYTES;
  expect([link.isUp(), link.send(cancel('A'))]).toEqual([false, false]);
});

test('skips what it cannot read or handle, and delivers the rest', async (context) => {
  const { link, logOn, onEvent, onMalformed, log } = openLink(context);
  const connection = await logOn();
  onEvent.mockImplementationOnce(() => {
    throw new Error('a bug in the handler');
  });
  connection.onFrame('[{"type":');
  connection.say(quote('20'), quote('0'), quote(21), null, { type: 'news' }, quote('22'));
  expect(onEvent.mock.calls.map(([event]) => event.price)).toEqual(['20', '22']);
  expect([onMalformed.mock.calls.length, log.error.mock.calls.length, link.isUp()]).toEqual([
    5,
    1,
    true,
  ]);
});

test('gives an answer its place among the events of its frame', async (context) => {
  const { link, logOn, onEvent } = openLink(context);
  const connection = await logOn();
  const answered = link.request('ping', {}, onEvent);
  await flushed();
  connection.say(quote('20'), { type: 'pong', replyTo: connection.lastId(), at: 1 }, quote('21'));
  await answered;
  expect(onEvent.mock.calls.map(([event]) => event.type)).toEqual(['quote', 'pong', 'quote']);
});

test('fails a request that is refused, unanswered or cut off', async (context) => {
  const { link, logOn } = openLink(context);
  const connection = await logOn();
  const failureOf = () => link.request('fills', { since: 0 }).catch(({ code }) => code);
  const refused = failureOf();
  await flushed();
  connection.say({ type: 'error', replyTo: connection.lastId(), code: 'busy' });
  const unanswered = failureOf();
  for (let beat = 0; beat <= REQUEST_TIMEOUT_BEATS; beat++) {
    connection.say(quote('20'));
    await vi.advanceTimersByTimeAsync(BEAT_MS);
  }
  const cutOff = failureOf();
  connection.onClose('reset');
  expect(await Promise.all([refused, unanswered, cutOff])).toEqual([
    'busy',
    'timeout',
    'disconnected',
  ]);
});

test('pings a quiet platform, and drops one that stays silent', async (context) => {
  const { link, logOn, onDown } = openLink(context);
  const connection = await logOn();
  await vi.advanceTimersByTimeAsync(SILENT_BEATS * BEAT_MS);
  connection.say({ type: 'pong', replyTo: connection.lastId(), at: 1 });
  await vi.advanceTimersByTimeAsync(SILENT_BEATS * BEAT_MS);
  expect(link.isUp()).toBe(true);
  await vi.advanceTimersByTimeAsync(BEAT_MS);
  expect([link.isUp(), connection.isClosed, onDown.mock.calls.length]).toEqual([false, true, 1]);
});

test('stays closed once the platform has seen a newer epoch', async (context) => {
  const { link, connections, logOn, onFenced } = openLink(context);
  (await logOn()).say({ type: 'logged_out', reason: 'stale_epoch', epoch: 9 });
  await vi.advanceTimersByTimeAsync(60_000);
  expect([connections.length, onFenced.mock.calls, await link.ping()]).toEqual([1, [[9]], false]);
});

test('a ping that finds the connection gone dials again at once', async (context) => {
  const { link, logOn } = openLink(context);
  const first = await logOn();
  const reached = link.ping();
  await flushed();
  first.onClose('reset');
  await flushed();
  const second = await logOn();
  await flushed();
  second.say({ type: 'pong', replyTo: second.lastId(), at: 1 });
  expect(await reached).toBe(true);
});
