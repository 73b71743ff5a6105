import type { Writable } from 'node:stream';
import type { StreamEvent } from '@sft/contract';
import type { WebSocket } from 'ws';

/** Several seconds of the fullest subscription. A client further behind than this is dropped. */
export const MAX_UNSENT_BYTES = 512 * 1024;

const FINAL_TEXT_FRAME = 0x81;

/**
 * UTF-8 held in a string, a byte to a character. Frames made of Buffers lie outside the heap, and at
 * this rate V8 answers them with one full collection after another.
 */
export type Bytes = string;

export const encode = (event: StreamEvent): Bytes =>
  Buffer.from(JSON.stringify(event)).toString('latin1');

/** Sends serialised events as one frame. A dropped client reconnects and fetches what it missed. */
export type Outlet = (events: readonly Bytes[]) => void;

/** RFC 6455, section 5.2. */
function headerFor(length: number): Bytes {
  const bytes = String.fromCharCode;
  const [high, low] = [(length >> 8) & 0xff, length & 0xff];
  if (length < 126) return bytes(FINAL_TEXT_FRAME, length);
  if (length < 65_536) return bytes(FINAL_TEXT_FRAME, 126, high, low);
  return bytes(FINAL_TEXT_FRAME, 127, 0, 0, 0, 0, length >> 24, (length >> 16) & 0xff, high, low);
}

function frameOf(events: readonly Bytes[]): Bytes {
  const payload = `[${events.join(',')}]`;
  return headerFor(payload.length) + payload;
}

/**
 * Writing frames is most of what a busy stream does, and `socket.send` writes header and payload
 * apart. With compression off, ws queues nothing of its own, so the two cannot interleave.
 */
export function outletOf(socket: WebSocket, transport: Writable): Outlet {
  return (events) => {
    if (events.length === 0 || socket.readyState !== socket.OPEN) return;
    if (transport.writableLength > MAX_UNSENT_BYTES) socket.terminate();
    else transport.write(frameOf(events), 'latin1');
  };
}
