import type { PlatformCommand, PlatformReason } from '@sft/contract/protocols';
import type { TradingEvent } from './desk';

export const SIMULATOR_MODES = [
  'normal',
  /** Orders are taken and may fill, but answers, cancels and amends wait for another mode. */
  'slow',
  /** Every session is cut off and none is let in. Orders still fill. */
  'unreachable',
  'refuse',
  /** Commands take effect, and their answers are lost. */
  'lose_ack',
  /** Commands never arrive. */
  'lose_order',
  /** Sockets stay open, and nothing is read or sent. */
  'silent',
  /** Sessions are healthy, but no price is sent or confirmed. */
  'frozen_feed',
] as const;
export type SimulatorMode = (typeof SIMULATOR_MODES)[number];

interface MisbehaviourOptions {
  mode(): SimulatorMode;
  now(): number;
  handle(command: PlatformCommand, arrivedAt: number, objection: PlatformReason | null): void;
  deliver(event: TradingEvent): void;
}

/** Stands between the trading session and the desk, delaying or losing what the mode says. */
export function createMisbehaviour({ mode, now, handle, deliver }: MisbehaviourOptions) {
  const delayed: (() => void)[] = [];
  let isLost: (event: TradingEvent) => boolean = () => false;

  function losing(test: typeof isLost, action: () => void) {
    const before = isLost;
    isLost = test;
    try {
      action();
    } finally {
      isLost = before;
    }
  }

  return {
    /** Runs `action`, and loses the events that `test` picks out. */
    losing,

    receive(command: PlatformCommand) {
      const arrivedAt = now();
      const run = () => handle(command, arrivedAt, mode() === 'refuse' ? 'refused' : null);
      if (mode() === 'lose_order') return;
      if (mode() === 'slow' && command.type !== 'place') delayed.push(run);
      else if (mode() === 'lose_ack') losing((event) => event.type !== 'fill', run);
      else run();
    },

    emit(event: TradingEvent) {
      if (isLost(event)) return;
      if (mode() === 'slow' && event.type !== 'fill') delayed.push(() => deliver(event));
      else deliver(event);
    },

    release() {
      for (const action of delayed.splice(0)) action();
    },
  };
}
