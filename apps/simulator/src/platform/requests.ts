import {
  type PlatformCommand,
  type PlatformMessage,
  type ToPlatform,
  toPlatformSchema,
} from '@sft/contract/protocols';
import { z } from 'zod';
import type { Board } from './market/board';
import type { Instrument } from './market/instrument';
import type { Session, Sessions } from './sessions';
import type { Desk } from './trading/desk';

interface RequestParts {
  board: Board;
  desk: Desk;
  sessions: Sessions;
  now(): number;
  isBusy(): boolean;
  depth(instrument: Instrument): PlatformMessage<'depth'>;
  command(command: PlatformCommand): void;
}

type TradingMessage = PlatformCommand | PlatformMessage<'order_status' | 'fills'>;

const withRequestId = z.object({ id: z.number().int().nonnegative() });

/** Returns the function that serves one unchecked message of a session. */
export function createRequestHandler(parts: RequestParts) {
  const { board, desk, sessions, now } = parts;
  const { send } = sessions;

  function fail(session: Session, message: unknown, code: PlatformMessage<'error'>['code']) {
    send(session, { type: 'error', replyTo: withRequestId.safeParse(message).data?.id, code });
  }

  function subscribe(session: Session, request: PlatformMessage<'subscribe' | 'unsubscribe'>) {
    const wanted = request.type === 'subscribe';
    if (request.channel === 'quotes') session.wantsQuotes = wanted;
    for (const symbol of request.channel === 'book' ? (request.symbols ?? []) : []) {
      const instrument = board.instruments.get(symbol);
      session.books.delete(symbol);
      if (!wanted || !instrument) continue;
      send(session, parts.depth(instrument));
      send(session, board.statistics(instrument));
      for (const trade of instrument.tape.trades) send(session, trade);
      session.books.add(symbol);
    }
    send(session, { type: 'subscription', replyTo: request.id });
  }

  function describe(session: Session, request: PlatformMessage<'book' | 'candles'>) {
    const instrument = board.instruments.get(request.symbol);
    const replyTo = request.id;
    if (!instrument) return fail(session, request, 'unknown_symbol');
    if (request.type === 'candles') {
      const candles = board.candles(instrument, request.interval, request.limit);
      return send(session, { type: 'candles_result', replyTo, candles });
    }
    send(session, {
      type: 'book_result',
      replyTo,
      depth: parts.depth(instrument),
      statistics: board.statistics(instrument),
      trades: instrument.tape.trades,
    });
  }

  function trade(session: Session, message: TradingMessage) {
    if (session.role !== 'trading') fail(session, message, 'wrong_role');
    else if (!('id' in message)) parts.command(message);
    else if (parts.isBusy()) fail(session, message, 'busy');
    else if (message.type === 'order_status') {
      const status = desk.status(message.orderIds);
      send(session, { type: 'order_status_result', replyTo: message.id, ...status });
    } else {
      const page = desk.fillsSince(message.since, message.page);
      send(session, { type: 'fills_result', replyTo: message.id, ...page });
    }
  }

  function serve(session: Session, message: ToPlatform) {
    switch (message.type) {
      case 'logon':
        return fail(session, message, 'malformed');
      case 'ping':
        return send(session, { type: 'pong', replyTo: message.id, at: now() });
      case 'subscribe':
      case 'unsubscribe':
        return subscribe(session, message);
      case 'snapshot': {
        const snapshot = board.snapshot(message.symbols);
        return send(session, { type: 'snapshot_result', replyTo: message.id, ...snapshot });
      }
      case 'book':
      case 'candles':
        return describe(session, message);
      default:
        return trade(session, message);
    }
  }

  return (session: Session, item: unknown) => {
    if (session.isEnding) return;
    const { data: message } = toPlatformSchema.safeParse(item);
    if (session.role) return message ? serve(session, message) : fail(session, item, 'malformed');
    if (message?.type === 'logon') sessions.logOn(session, message);
    else sessions.logOut(session, 'not_logged_on');
  };
}
