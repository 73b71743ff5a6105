import { on, once } from 'node:events';
import {
  type FromPlatform,
  fromPlatformSchema,
  MAX_FRAME_BYTES,
  PLATFORM_PROTOCOL_VERSION,
  type PlatformMessage,
} from '@sft/contract/protocols';
import { WebSocket } from 'ws';
import { z } from 'zod';

const frameSchema = z.array(fromPlatformSchema);

export interface Target {
  url: string;
  token: string;
  timeoutMs: number;
}

export type Probe = Awaited<ReturnType<typeof openProbe>>;

/** A strict client: unlike the server's link, it forgives nothing and never dials again. */
export async function openProbe({ url, token, timeoutMs }: Target) {
  const socket = new WebSocket(url, { maxPayload: MAX_FRAME_BYTES, handshakeTimeout: timeoutMs });
  const frames = on(socket, 'message', { close: ['close'] });
  await once(socket, 'open');
  const unread: FromPlatform[] = [];
  let lastId = 0;

  const send = (...messages: object[]) => socket.send(JSON.stringify(messages));

  /** The next message of this type. Others before it stay unread. */
  async function next<Type extends FromPlatform['type']>(type: Type) {
    const isWanted = (message?: FromPlatform): message is PlatformMessage<Type> =>
      message?.type === type;
    const deadline = setTimeout(() => socket.terminate(), timeoutMs);
    try {
      for (;;) {
        const index = unread.findIndex(isWanted);
        const [message] = index < 0 ? [] : unread.splice(index, 1);
        if (isWanted(message)) return message;
        const frame = await frames.next();
        if (frame.done) throw new Error(`No ${type} came before the timeout or the socket's close`);
        const parsed = frameSchema.safeParse(JSON.parse(String(frame.value[0])));
        if (!parsed.success)
          throw new Error(`A frame is malformed: ${z.prettifyError(parsed.error)}`);
        unread.push(...parsed.data);
      }
    } finally {
      clearTimeout(deadline);
    }
  }

  async function ask<Type extends FromPlatform['type']>(request: object, answerType: Type) {
    const id = ++lastId;
    send({ ...request, id });
    const answer: FromPlatform = await next(answerType);
    if ('replyTo' in answer && answer.replyTo !== id) {
      throw new Error(`The ${answerType} answers request ${answer.replyTo}, not ${id}`);
    }
    return answer as PlatformMessage<Type>;
  }

  return {
    send,
    sendText: (text: string) => socket.send(text),
    next,
    ask,
    unread,
    logon: (fields: object) => ({
      type: 'logon',
      version: PLATFORM_PROTOCOL_VERSION,
      token,
      ...fields,
    }),
    close: () => socket.terminate(),
  };
}
