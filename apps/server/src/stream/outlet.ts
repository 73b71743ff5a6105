import type { WebSocket } from 'ws';

/** Several seconds of the fullest subscription. A client further behind than this is dropped. */
export const MAX_UNSENT_BYTES = 512 * 1024;

const [OPEN, COMMA, CLOSE] = Buffer.from('[,]');

/** Joins serialised events into one JSON array with a single copy of each. */
function frameOf(events: readonly Buffer[]): Buffer {
  let length = 1;
  for (const event of events) length += event.length + 1;
  const frame = Buffer.allocUnsafe(length);
  let offset = 0;
  for (const event of events) {
    frame[offset] = offset === 0 ? OPEN! : COMMA!;
    frame.set(event, offset + 1);
    offset += event.length + 1;
  }
  frame[offset] = CLOSE!;
  return frame;
}

const AS_TEXT = { binary: false };

/** Sends the events as one frame. A dropped client reconnects and fetches what it missed. */
export function sendEvents(socket: WebSocket, events: readonly Buffer[]): void {
  if (events.length === 0 || socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(frameOf(events), AS_TEXT);
}
