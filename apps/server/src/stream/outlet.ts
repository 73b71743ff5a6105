import type { Writable } from 'node:stream';
import type { WebSocket } from 'ws';

/** Several seconds of the fullest subscription. A client further behind than this is dropped. */
export const MAX_UNSENT_BYTES = 512 * 1024;

const FINAL_TEXT_FRAME = 0x81;
const [OPEN, COMMA, CLOSE] = [0x5b, 0x2c, 0x5d];

/** Sends serialised events as one frame. A dropped client reconnects and fetches what it missed. */
export type Outlet = (events: readonly Buffer[]) => void;

/** Room for a payload, after its header (RFC 6455, section 5.2). */
function emptyFrame(length: number): Buffer {
  const headerLength = length < 126 ? 2 : length < 65_536 ? 4 : 10;
  const frame = Buffer.allocUnsafe(headerLength + length);
  frame[0] = FINAL_TEXT_FRAME;
  frame[1] = headerLength === 2 ? length : headerLength === 4 ? 126 : 127;
  if (headerLength === 4) frame.writeUInt16BE(length, 2);
  if (headerLength === 10) frame.writeBigUInt64BE(BigInt(length), 2);
  return frame;
}

/** Joins the events into one JSON array with a single copy of each. */
function frameOf(events: readonly Buffer[]): Buffer {
  let length = 1;
  for (const event of events) length += event.length + 1;
  const frame = emptyFrame(length);
  const start = frame.length - length;
  let offset = start;
  for (const event of events) {
    frame[offset] = offset === start ? OPEN : COMMA;
    frame.set(event, offset + 1);
    offset += event.length + 1;
  }
  frame[offset] = CLOSE;
  return frame;
}

/**
 * Writing frames is most of what a busy stream does, and `socket.send` writes header and payload
 * apart. With compression off, ws queues nothing of its own, so the two cannot interleave.
 */
export function outletOf(socket: WebSocket, transport: Writable): Outlet {
  return (events) => {
    if (events.length === 0 || socket.readyState !== socket.OPEN) return;
    if (transport.writableLength > MAX_UNSENT_BYTES) socket.terminate();
    else transport.write(frameOf(events));
  };
}
