import {
  PLATFORM_PROTOCOL_VERSION,
  type PlatformAnswer,
  type PlatformCommand,
  type PlatformEvent,
  type PlatformRequestFields,
  type PlatformRequestType,
} from '@sft/contract/protocols';
import type { Logger } from 'pino';
import { VenueFailure } from './failure';
import { openSession, type Session } from './session';
import type { VenueTransport } from './transport';

const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 3000;

export interface VenueEndpoint {
  url: string;
  token: string;
}

export type LinkOptions = ({ role: 'market_data' } | { role: 'trading'; epoch: number }) & {
  /** Each valid event, in order. */
  onEvent(event: PlatformEvent): void;
  /** After every logon. Subscriptions and unanswered commands did not survive: redo or reconcile. */
  onUp?(): void;
  /** Once for each `onUp`, unless the link's owner closed it. */
  onDown?(): void;
  /** A message was unreadable and skipped. It may have been a fill. */
  onMalformed?(): void;
  /** The platform has seen a newer epoch. The link is closed for good. */
  onFenced?(newerEpoch: number | undefined): void;
};

export interface VenueLink {
  /** Logged on with room to write, so that `send` in this same tick returns true. */
  isUp(): boolean;
  /**
   * False means that the command provably never left, and never will: nothing is kept for a later
   * connection. True means only that it may have. Commands of one tick share a frame.
   */
  send(command: PlatformCommand): boolean;
  /**
   * Rejects with a `VenueFailure`. The promise settles after later events of the same frame have
   * been delivered; `onAnswer` runs at the answer's own place in the stream, as a snapshot needs.
   */
  request<Type extends Exclude<PlatformRequestType, 'logon'>>(
    type: Type,
    fields: PlatformRequestFields<Type>,
    onAnswer?: (answer: PlatformAnswer<Type>) => void,
  ): Promise<PlatformAnswer<Type>>;
  /**
   * A barrier, which dials at once if the link is down. True: the platform has read all that we
   * sent, and `onEvent` has had all that it sent. False: it cannot be reached.
   */
  ping(): Promise<boolean>;
  close(): void;
}

interface LinkDeps {
  endpoint: VenueEndpoint;
  transport: VenueTransport;
  log: Pick<Logger, 'info' | 'warn' | 'error'>;
  onClosed(): void;
}

/** Keeps one logged-on session with a venue, dialling again whenever it ends. */
export function openLink(deps: LinkDeps, options: LinkOptions): VenueLink {
  const { endpoint, transport, log } = deps;
  let session: Session | null = null;
  let loggedOn = false;
  let closed = false;
  let failedDials = 0;
  let cancelRetry = () => {};
  let dialled = dial();

  /** Settles when the attempt has logged on or failed. */
  function dial(): Promise<void> {
    cancelRetry();
    return new Promise((settle) => {
      const opened = openSession({
        url: endpoint.url,
        transport,
        log,
        onOpen: () => logOn(opened, settle),
        onEvent: options.onEvent,
        onMalformed: () => options.onMalformed?.(),
        onEnd(cause, newerEpoch) {
          settle();
          sessionEnded(cause, newerEpoch);
        },
      });
      session = opened;
    });
  }

  function logOn(opened: Session, onLoggedOn: () => void) {
    const fields = {
      version: PLATFORM_PROTOCOL_VERSION,
      token: endpoint.token,
      role: options.role,
      epoch: options.role === 'trading' ? options.epoch : undefined,
    };
    opened
      .request('logon', fields, () => {
        loggedOn = true;
        failedDials = 0;
        log.info('Logged on to the venue');
        onLoggedOn();
        options.onUp?.();
      })
      .catch(() => opened.end('no answer to the logon'));
  }

  function sessionEnded(cause: string, newerEpoch?: number) {
    const wasUp = loggedOn;
    session = null;
    loggedOn = false;
    if (closed) return;
    if (failedDials === 0) log.warn({ cause }, 'Lost the venue');
    const fenced = cause === 'stale_epoch';
    if (fenced) close();
    else retryLater();
    if (wasUp) options.onDown?.();
    if (fenced) options.onFenced?.(newerEpoch);
  }

  function retryLater() {
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failedDials++, LONGEST_RETRY_MS);
    cancelRetry = transport.after(delayMs, () => (dialled = dial()));
  }

  function close() {
    closed = true;
    cancelRetry();
    session?.end('closed');
    deps.onClosed();
  }

  const request: VenueLink['request'] = (type, fields, onAnswer) =>
    loggedOn && session
      ? session.request(type, fields, onAnswer)
      : Promise.reject(new VenueFailure('not_sent'));

  async function pingOnce() {
    if (closed) return false;
    if (!session) dialled = dial();
    if (!loggedOn) await dialled;
    return request('ping', {}).then(
      () => true,
      () => false,
    );
  }

  return {
    isUp: () => loggedOn && session !== null && session.hasRoom(),
    send: (command) => loggedOn && session !== null && session.send(command),
    request,
    // The first try may be what discovers that the old connection has gone.
    ping: async () => (await pingOnce()) || pingOnce(),
    close,
  };
}
