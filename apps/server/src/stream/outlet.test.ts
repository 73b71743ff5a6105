import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { encode, outletOf } from './outlet';

test('a client reads frames on either side of each header size', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`);
  onTestFinished(() => {
    client.terminate();
    server.close();
  });
  const [[socket, request]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  const send = outletOf(socket, request.socket);

  for (const length of [125, 126, 65_535, 65_536]) {
    const events = ['ก', 'x'.repeat(length - 10)];
    send(events.map(encode));
    const [frame, isBinary] = await once(client, 'message');
    expect([frame.length, isBinary, JSON.parse(String(frame))]).toEqual([length, false, events]);
  }
});
