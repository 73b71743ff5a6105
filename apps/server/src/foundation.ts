import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Events } from './events';
import type { Api, Reading } from './http';

/**
 * What every feature is given. A feature declares the settings it reads, as
 * `Foundation<{ bank?: BankSettings }>`, and the server's settings are the sum of them.
 */
export interface Foundation<Settings = unknown> {
  database: Database;
  clock: Clock;
  events: Events;
  log: Logger;
  settings: Settings;
}

/** How the server drives a feature. Features start from the lowest tier and stop from the top. */
export interface Feature {
  routes?(api: Api): void;
  /** Figures for the operator's metrics. */
  readings?: Reading[];
  /** Reads what the feature keeps in memory. Operator commands run this and never `start`. */
  load?(): Promise<void>;
  /** Opens outside connections and begins background work. */
  start?(): void | Promise<void>;
  stop?(): void | Promise<void>;
  /** Does whatever is due by `now`. Every node calls it about once a second. */
  runDue?(now: Date): Promise<void>;
  /** Resolves when all that has been received so far has had its effect. */
  idle?(): Promise<void>;
}
