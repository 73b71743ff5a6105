import { MAX_FRAME_BYTES } from '@sft/contract/protocols';
import { WebSocket } from 'ws';

export interface ConnectionHandlers {
  onOpen(): void;
  onFrame(frame: string): void;
  /** Also when the connection never opened. */
  onClose(cause: string): void;
}

export interface Connection {
  send(frame: string): void;
  /** Written but not yet handed to the network. */
  bufferedBytes(): number;
  /** Cuts the connection at once, dropping whatever is still buffered. */
  close(): void;
}

/** All that a link needs of the outside world, so that a simulation can supply both frames and time. */
export interface VenueTransport {
  /** Calls no handler before it returns. */
  connect(url: string, handlers: ConnectionHandlers): Connection;
  /** Runs `task` once after the delay, and returns the function that cancels it. */
  after(delayMs: number, task: () => void): () => void;
}

export const webSocketTransport: VenueTransport = {
  connect(url, handlers) {
    const socket = new WebSocket(url, { maxPayload: MAX_FRAME_BYTES, perMessageDeflate: false });
    let cause = 'closed by the platform';
    socket.on('open', () => handlers.onOpen());
    socket.on('message', (frame: Buffer) => handlers.onFrame(frame.toString()));
    socket.on('error', (error) => (cause = error.message));
    socket.on('close', () => handlers.onClose(cause));
    return {
      send: (frame) => socket.send(frame),
      bufferedBytes: () => socket.bufferedAmount,
      close: () => socket.terminate(),
    };
  },
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
