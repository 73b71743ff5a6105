import type { PlatformMessage } from '@sft/contract/protocols';
import type { Board } from './market/board';
import type { Instrument } from './market/instrument';
import type { Random } from './noise';
import type { Desk, OrderListener } from './trading/desk';

export type Depth = Pick<PlatformMessage<'depth'>, 'bids' | 'offers'>;

/** What moves a venue's prices and fills its orders: a script, an order book or a fund dealer. */
export interface Engine extends OrderListener {
  depth(instrument: Instrument): Depth;
  /** A call phase is over: cross its orders. */
  endCall(): void;
  /** One beat of a live market. */
  step(watched: ReadonlySet<string>): void;
}

export interface EngineParts {
  board: Board;
  desk: Desk;
  random: Random;
  now(): number;
}

export const STEP_MS = 250;
