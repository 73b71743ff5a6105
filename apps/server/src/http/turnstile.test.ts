import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTurnstile } from './turnstile';

function crowd(admitted, refused) {
  const server = new EventEmitter();
  const turnstile = createTurnstile(server);
  const passed = { admitted: [], refused: [] };
  for (let n = 0; n < refused; n++) turnstile.refuse(() => passed.refused.push(n));
  for (let n = 0; n < admitted; n++) turnstile.admit(() => passed.admitted.push(n));
  return { server, passed };
}

test('a crowd passes in order, a few in each turn, and refusals cannot starve it', async () => {
  const { passed } = crowd(100, 5_000);
  await nextTurn();
  expect([passed.admitted.length, passed.refused.length]).toEqual([32, 64]);
  await expect.poll(() => passed.refused.length).toBe(5_000);
  expect(passed.admitted).toEqual([...Array(100).keys()]);
});

test('requests wait while sockets keep arriving, but not without end', async () => {
  const { server, passed } = crowd(1, 0);
  let accepted = 0;
  for (; passed.admitted.length === 0 && accepted < 1_000; accepted++) {
    server.emit('connection');
    await nextTurn();
  }
  expect(accepted).toBe(256);
});
