import {
  fromPlatformSchema,
  isPlatformAnswer,
  MAX_MESSAGES_PER_FRAME,
  readPlatformFrame,
  type FromPlatform,
  type PlatformAnswer,
  type PlatformCommand,
  type PlatformEvent,
  type PlatformRequestFields,
  type PlatformRequestType,
} from '@sft/contract/protocols';
import type { Logger } from 'pino';
import { compiled } from '../parsing';
import { VenueFailure } from './failure';
import type { VenueTransport } from './transport';

// Time is counted in beats, not read from a clock, so a stall of this process is not mistaken for
// the platform's silence.
export const BEAT_MS = 1000;
export const SILENT_BEATS = 6;
export const REQUEST_TIMEOUT_BEATS = 10;
export const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
export const MAX_OPEN_REQUESTS = 1000;

interface OpenRequest {
  sentAtBeat: number;
  answer(message: FromPlatform): void;
  fail(failure: VenueFailure): void;
}

interface SessionOptions {
  url: string;
  transport: VenueTransport;
  log: Pick<Logger, 'warn' | 'error'>;
  onOpen(): void;
  onEvent(event: PlatformEvent): void;
  onMalformed(): void;
  onEnd(cause: string, newerEpoch?: number): void;
}

export type Session = ReturnType<typeof openSession>;

/** One connection, from dialling to its end: framing, validation, answers and silence. */
export function openSession(options: SessionOptions) {
  const { transport, log } = options;
  const requests = new Map<number, OpenRequest>();
  let state: 'dialling' | 'open' | 'ended' = 'dialling';
  let outgoing: object[] = [];
  let lastRequestId = 0;
  let beats = 0;
  let heardAtBeat = 0;
  let cancelBeat = transport.after(BEAT_MS, beat);

  const connection = transport.connect(options.url, {
    onOpen() {
      if (state !== 'dialling') return;
      state = 'open';
      options.onOpen();
    },
    onFrame: receive,
    onClose: end,
  });

  function end(cause: string, newerEpoch?: number) {
    if (state === 'ended') return;
    state = 'ended';
    outgoing = [];
    cancelBeat();
    connection.close();
    options.onEnd(cause, newerEpoch);
    for (const request of requests.values()) request.fail(new VenueFailure('disconnected'));
    requests.clear();
  }

  function beat() {
    beats += 1;
    const quietBeats = beats - heardAtBeat;
    if (quietBeats > SILENT_BEATS) return end('silent');
    cancelBeat = transport.after(BEAT_MS, beat);
    if (quietBeats > 1 && state === 'open') enqueue({ type: 'ping', id: ++lastRequestId });
    for (const [id, request] of requests) {
      if (beats - request.sentAtBeat <= REQUEST_TIMEOUT_BEATS) break;
      requests.delete(id);
      request.fail(new VenueFailure('timeout'));
    }
  }

  function receive(frame: string) {
    heardAtBeat = beats;
    const items = readPlatformFrame(frame);
    if (!items) return skip(frame);
    for (const item of items) {
      if (state !== 'open') return;
      const message = compiled(fromPlatformSchema).safeParse(item);
      if (message.success) dispatch(message.data);
      else skip(JSON.stringify(item));
    }
  }

  function skip(text: string) {
    log.warn({ text: text.slice(0, 300) }, 'Skipped a malformed message from the venue');
    options.onMalformed();
  }

  function dispatch(message: FromPlatform) {
    try {
      if (message.type === 'logged_out') end(message.reason, message.epoch);
      else if (message.type === 'error' || 'replyTo' in message) settle(message);
      else options.onEvent(message);
    } catch (error) {
      log.error({ err: error, type: message.type }, 'Could not handle a message from the venue');
    }
  }

  function settle(message: Exclude<FromPlatform, PlatformEvent | { type: 'logged_out' }>) {
    if (message.replyTo === undefined)
      return log.warn(message, 'The venue could not read a message');
    const request = requests.get(message.replyTo);
    requests.delete(message.replyTo);
    if (message.type === 'error') request?.fail(new VenueFailure(message.code));
    else request?.answer(message);
  }

  function enqueue(message: object) {
    if (outgoing.push(message) === 1) queueMicrotask(flush);
    else if (outgoing.length === MAX_MESSAGES_PER_FRAME) flush();
  }

  function flush() {
    if (outgoing.length === 0) return;
    const frame = JSON.stringify(outgoing);
    outgoing = [];
    connection.send(frame);
  }

  const hasRoom = () => state === 'open' && connection.bufferedBytes() < MAX_BUFFERED_BYTES;

  function send(command: PlatformCommand): boolean {
    if (!hasRoom()) return false;
    enqueue(command);
    return true;
  }

  function request<Type extends PlatformRequestType>(
    type: Type,
    fields: PlatformRequestFields<Type>,
    onAnswer?: (answer: PlatformAnswer<Type>) => void,
  ): Promise<PlatformAnswer<Type>> {
    if (!hasRoom() || requests.size >= MAX_OPEN_REQUESTS) {
      return Promise.reject(new VenueFailure('not_sent'));
    }
    return new Promise((resolve, reject) => {
      const id = ++lastRequestId;
      requests.set(id, {
        sentAtBeat: beats,
        fail: reject,
        answer(message) {
          if (!isPlatformAnswer(type, message)) return reject(new VenueFailure('malformed'));
          resolve(message);
          onAnswer?.(message);
        },
      });
      enqueue({ type, id, ...fields });
    });
  }

  return { send, request, hasRoom, end };
}
