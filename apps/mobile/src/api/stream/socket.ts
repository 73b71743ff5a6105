import {
  STREAM_HEARTBEAT_MS,
  STREAM_PATH,
  type StreamEvent,
  type StreamRequest,
} from '@sft/contract';

interface SocketOptions {
  apiUrl: string;
  onOpen: () => void;
  onEvents: (events: StreamEvent[]) => void;
  /** `code` is absent when the socket fell silent and was given up. */
  onDown: (code?: number) => void;
}

/** A dead connection can look open for minutes, so two missed heartbeats end it. */
const SILENCE_LIMIT_MS = 2.5 * STREAM_HEARTBEAT_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/** A WebSocket that connects again, ever more slowly, until it is stopped. */
export function createStreamSocket({ apiUrl, onOpen, onEvents, onDown }: SocketOptions) {
  const url = apiUrl.replace(/^http/, 'ws').replace(/\/api\/?$/, STREAM_PATH);
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function stop() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function retry(code?: number) {
    stop();
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // The jitter keeps every phone from returning to a restarted server at once.
    after(delayMs * (0.5 + Math.random() / 2), start);
    onDown(code);
  }

  function start() {
    if (socket) return;
    socket = new WebSocket(url);
    after(SILENCE_LIMIT_MS, retry);
    socket.onopen = onOpen;
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => retry(code);
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      after(SILENCE_LIMIT_MS, retry);
      const events: StreamEvent[] = JSON.parse(data);
      // Only a socket that has lasted counts as a success, or one refused at once would loop fast.
      if (events.some(({ type }) => type === 'heartbeat')) failures = 0;
      onEvents(events);
    };
  }

  function send(request: StreamRequest) {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(request));
  }

  return { start, stop, send };
}
