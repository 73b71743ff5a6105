import { EventEmitter, once } from 'node:events';
import type { StreamEvent } from '@sft/contract';
import { WebSocket } from 'ws';

/** A signed-in stream, as the app holds one. It keeps every event, and emits each under its type. */
export async function openAppStream(baseUrl: string, token: string, quotes: string[] = []) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/stream`);
  const heard: StreamEvent[] = [];
  const events = new EventEmitter();
  socket.on('error', () => socket.terminate());
  socket.on('message', (frame: Buffer) => {
    for (const event of JSON.parse(frame.toString()) as StreamEvent[]) {
      heard.push(event);
      events.emit(event.type, event);
    }
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await once(events, 'ready');
  socket.send(JSON.stringify({ type: 'subscribe', quotes }));
  return { heard, events, close: () => socket.terminate() };
}
