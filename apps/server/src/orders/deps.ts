import type { Auth } from '../auth';
import type { Catalog } from '../catalog';
import type { Eligibility } from '../eligibility';
import type { Foundation } from '../foundation';
import type { Keys } from '../keys';
import type { Ledger } from '../ledger';
import type { Notifications } from '../notifications';
import type { Quotes } from '../quotes';
import type { Rates } from '../rates';
import type { Venues } from '../venues';

export interface OrderSettings {
  /** Orders that a node takes at once; more get a 503. */
  maxOrdersInIntake?: number;
  /** How long commands gather after a claim that found several: each claim has its cost. */
  gatherCommandsMs?: number;
}

export interface OrdersDeps extends Foundation<OrderSettings> {
  auth: Pick<Auth, 'confirm'>;
  catalog: Catalog;
  eligibility: Eligibility;
  keys: Keys;
  ledger: Ledger;
  notifications: Notifications;
  quotes: Quotes;
  rates: Rates;
  venues: Venues;
}
