import type { PlatformMessage } from '@sft/contract/protocols';
import type { Probe } from './probe';

export interface CheckContext {
  symbol: string;
  /** A connection that has not logged on. Each is closed when the check ends. */
  connect(): Promise<Probe>;
  watcher(): Promise<Probe>;
  /** Logs on with an epoch above every one before. */
  trader(): Promise<Probe & { epoch: number }>;
  /** A limit buy of one lot, far enough under the market to rest. It is cancelled when the suite ends. */
  restingOrder(
    probe: Probe,
  ): Promise<Required<Omit<PlatformMessage<'place'>, 'amount' | 'navDate'>>>;
  /** An order that should trade, on the same terms otherwise. */
  boldPrice(probe: Probe): Promise<string>;
}

export type Checks = Record<string, (context: CheckContext) => Promise<void>>;
