import { type PlatformMessage, readPlatformFrame } from '@sft/contract/protocols';
import { type AssetClass, type Calendar, calendarFor } from '@sft/domain';
import { createControls } from './controls';
import type { Engine, EngineParts } from './engine';
import { createExchange } from './live/exchange';
import { createFundDealer } from './live/fund-dealer';
import { createBoard } from './market/board';
import type { Instrument, VenueListing } from './market/instrument';
import { isCallPhase, marketDayAt } from './market/market-day';
import { noiseKey, noiseSequence } from './noise';
import { createRequestHandler } from './requests';
import { createScriptedEngine } from './scripted-engine';
import { createSessions, type Wire } from './sessions';
import { createDesk, type Desk } from './trading/desk';
import { forgetfulJournal, type Journal } from './trading/journal';
import { createMisbehaviour, type SimulatorMode } from './trading/misbehaviour';

export interface VenueOptions {
  assetClass: AssetClass;
  listings: readonly VenueListing[];
  clock: { now(): Date };
  token: string;
  /** The asset class's real hours unless given. */
  calendar?: Calendar;
  /** In `script`, the default, nothing moves or fills unless a control says so. */
  market?: 'script' | 'live';
  seed?: number;
  journal?: Journal;
}

export type Venue = ReturnType<typeof createVenue>;

function createEngine(isLive: boolean, parts: EngineParts): Engine {
  if (!isLive) return createScriptedEngine(parts);
  return parts.board.kind.dealing === 'nav' ? createFundDealer(parts) : createExchange(parts);
}

/**
 * One asset class's endpoint, with no socket or timer of its own: frames go in through `accept`,
 * and time passes through `step` and `advance`. Each call sends all that it caused before it returns.
 */
export function createVenue(options: VenueOptions) {
  const { assetClass, listings, token, seed = 1, journal = forgetfulJournal() } = options;
  const calendar = options.calendar ?? calendarFor(assetClass);
  const isLive = options.market === 'live';
  const readClock = () => options.clock.now().getTime();
  // Read once for each call, so that all its messages agree, and never allowed to go back.
  let time = readClock();
  const now = () => time;
  let mode: SimulatorMode = 'normal';
  let callDepth = 0;
  const changedBooks = new Set<string>();

  const listedAt =
    journal.saved.listedAt ?? marketDayAt(assetClass, calendar, time).previousCloseAt;
  journal.note({ listedAt });

  const sessions = createSessions({
    token,
    now,
    epoch: journal.saved.epoch,
    onEpoch: (epoch) => journal.note({ epoch }),
  });
  const toQuoteSubscribers = (message: unknown) =>
    sessions.sendWhere((session) => session.wantsQuotes && mode !== 'frozen_feed', message);
  const toBookSubscribers = (symbol: string, message: unknown) =>
    sessions.sendWhere((session) => session.books.has(symbol) && mode !== 'frozen_feed', message);

  const board = createBoard({
    assetClass,
    listings,
    calendar,
    seed,
    now,
    isLive,
    pins: { from: listedAt, to: isLive ? listedAt : time },
    broadcast: {
      toAll: (message) => sessions.sendWhere(() => true, message),
      toQuoteSubscribers,
      toBookSubscribers(symbol, message) {
        changedBooks.add(symbol);
        toBookSubscribers(symbol, message);
      },
    },
  });
  const misbehaviour = createMisbehaviour({
    mode: () => mode,
    now,
    handle: (command, arrivedAt, objection) => desk.handle(command, arrivedAt, objection),
    deliver: (event) => sessions.sendWhere(({ role }) => role === 'trading', event),
  });
  const desk: Desk = createDesk({
    board,
    now,
    saved: journal.saved.orders.values(),
    save: journal.noteOrder,
    emit: misbehaviour.emit,
    listener: () => engine,
  });
  const random = noiseSequence(noiseKey(seed, assetClass));
  const engine = createEngine(isLive, { board, desk, random, now });

  const depth = (instrument: Instrument): PlatformMessage<'depth'> => ({
    type: 'depth',
    symbol: instrument.listing.symbol,
    ...engine.depth(instrument),
    at: time,
  });
  const serve = createRequestHandler({
    board,
    desk,
    sessions,
    now,
    depth,
    isBusy: () => mode === 'slow',
    command: misbehaviour.receive,
  });

  function followClock() {
    time = Math.max(time, readClock());
    if (time < board.today().changesAt) return;
    if (isCallPhase(board.today().phase)) engine.endCall();
    desk.expire();
    board.enterPhase();
    for (const symbol of sessions.watchedSymbols()) changedBooks.add(symbol);
  }

  function publishBooks() {
    if (changedBooks.size === 0) return;
    for (const symbol of sessions.watchedSymbols()) {
      const instrument = board.instruments.get(symbol);
      if (!instrument || !changedBooks.has(symbol)) continue;
      toBookSubscribers(symbol, depth(instrument));
      toBookSubscribers(symbol, board.statistics(instrument));
    }
    changedBooks.clear();
  }

  /** Every way in passes through here: catch up with the clock, act, save, and only then tell. */
  function act(action: () => void) {
    if (callDepth++ === 0) followClock();
    try {
      action();
    } finally {
      if (--callDepth === 0) {
        publishBooks();
        journal.flush();
        if (mode === 'silent') for (const session of sessions.all) session.outgoing = [];
        sessions.flush();
      }
    }
  }

  function disconnect(role?: 'trading' | 'market_data') {
    for (const session of sessions.all) if (!role || session.role === role) session.isEnding = true;
  }

  act(() => {
    desk.expire();
    for (const order of desk.working) engine.entered(order);
  });

  return {
    ...createControls({ board, desk, sessions, misbehaviour, act }),

    /** Takes a new connection. Give it each frame that arrives, and tell it when the wire has closed. */
    accept(wire: Wire) {
      const session = sessions.add(wire);
      return {
        receive: (frame: string) =>
          act(() => {
            if (mode === 'unreachable') session.isEnding = true;
            if (mode === 'silent') return;
            for (const item of readPlatformFrame(frame) ?? [null]) serve(session, item);
          }),
        closed() {
          session.isEnding = true;
          sessions.all.delete(session);
        },
      };
    },

    /** Several controls whose messages share a frame. */
    batch: act,

    /** Catches up with the clock, and confirms every price at the new time. */
    advance: () => act(() => toQuoteSubscribers({ type: 'prices_confirmed', at: time })),

    step: () =>
      act(() => {
        const watched = sessions.watchedSymbols();
        engine.step(watched);
        if (isLive && board.today().phase !== 'closed') {
          for (const symbol of watched) changedBooks.add(symbol);
        }
      }),

    /** A return to `normal` cuts the sessions that may have missed something, so that they catch up. */
    setMode: (next: SimulatorMode) =>
      act(() => {
        const before = mode;
        if (next === before) return;
        mode = next;
        if (next === 'unreachable') disconnect();
        misbehaviour.release();
        if (before === 'silent' || before === 'frozen_feed') disconnect();
        else if (next === 'normal') disconnect('trading');
      }),

    disconnect: (role?: 'trading' | 'market_data') => act(() => disconnect(role)),
  };
}
