import {
  type FromPlatform,
  MAX_MESSAGES_PER_FRAME,
  PLATFORM_PROTOCOL_VERSION,
  type PlatformMessage,
} from '@sft/contract/protocols';

/** The far end of a connection: a WebSocket, or anything else that carries frames. */
export interface Wire {
  send(frame: string): void;
  close(): void;
}

export interface Session {
  wire: Wire;
  role: PlatformMessage<'logon'>['role'] | null;
  wantsQuotes: boolean;
  books: Set<string>;
  /** Serialised messages that the next flush sends. */
  outgoing: string[];
  isEnding: boolean;
}

interface SessionsOptions {
  token: string;
  epoch: number;
  onEpoch(epoch: number): void;
  now(): number;
}

export type Sessions = ReturnType<typeof createSessions>;

/** Who is connected to a venue, what each has asked to hear, and what each is about to be sent. */
export function createSessions({ token, now, onEpoch, epoch: savedEpoch }: SessionsOptions) {
  const all = new Set<Session>();
  let highestEpoch = savedEpoch;

  function send(session: Session, message: FromPlatform) {
    if (!session.isEnding) session.outgoing.push(JSON.stringify(message));
  }

  function sendWhere(wants: (session: Session) => boolean, message: unknown) {
    let text: string | undefined;
    for (const session of all) {
      if (session.role && !session.isEnding && wants(session)) {
        session.outgoing.push((text ??= JSON.stringify(message)));
      }
    }
  }

  function logOut(session: Session, reason: PlatformMessage<'logged_out'>['reason']) {
    const epoch = reason === 'stale_epoch' ? highestEpoch : undefined;
    send(session, { type: 'logged_out', reason, epoch });
    session.isEnding = true;
  }

  function logOn(session: Session, logon: PlatformMessage<'logon'>) {
    if (logon.token !== token) return logOut(session, 'bad_token');
    if (logon.version !== PLATFORM_PROTOCOL_VERSION) return logOut(session, 'bad_version');
    if (logon.role === 'trading') {
      const { epoch } = logon;
      if (epoch === undefined || epoch < highestEpoch) return logOut(session, 'stale_epoch');
      const reason = epoch > highestEpoch ? 'stale_epoch' : 'replaced';
      highestEpoch = epoch;
      onEpoch(epoch);
      for (const other of all) if (other.role === 'trading') logOut(other, reason);
    }
    session.role = logon.role;
    send(session, { type: 'logged_on', replyTo: logon.id, at: now() });
  }

  return {
    all,
    send,
    sendWhere,
    logOn,
    logOut,

    add(wire: Wire): Session {
      const session: Session = {
        wire,
        role: null,
        wantsQuotes: false,
        books: new Set(),
        outgoing: [],
        isEnding: false,
      };
      all.add(session);
      return session;
    },

    watchedSymbols: () => new Set([...all].flatMap((session) => [...session.books])),

    flush() {
      for (const session of all) {
        while (session.outgoing.length > 0) {
          session.wire.send(`[${session.outgoing.splice(0, MAX_MESSAGES_PER_FRAME).join(',')}]`);
        }
        if (session.isEnding && all.delete(session)) session.wire.close();
      }
    },
  };
}
