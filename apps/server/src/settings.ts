import type { createAlerts } from './alerts';
import type { createAnalytics } from './analytics';
import type { createAuth } from './auth';
import type { createBank } from './bank';
import type { createCatalog } from './catalog';
import type { createDeletion } from './deletion';
import type { createDisclosures } from './disclosures';
import type { RequestLimits } from './http';
import type { createKyc } from './kyc';
import type { createOrders } from './orders';
import type { createQuotes } from './quotes';
import type { createStaff } from './staff';
import type { createStream } from './stream';
import type { createVenues } from './venues';

type ReadBy<Create> = Create extends (deps: infer Deps) => unknown
  ? Deps extends { settings: infer Read }
    ? Read
    : unknown
  : never;

/** The sum of what the server itself and each of its features read. */
export type Settings = {
  /** The app says that the money is not real. No rule depends on it. */
  simulated: boolean;
  /** Addresses or ranges, comma separated, whose `X-Forwarded-For` is believed. */
  trustedProxies?: string;
  limits?: Partial<RequestLimits>;
} & ReadBy<typeof createAlerts> &
  ReadBy<typeof createAnalytics> &
  ReadBy<typeof createAuth> &
  ReadBy<typeof createBank> &
  ReadBy<typeof createCatalog> &
  ReadBy<typeof createDeletion> &
  ReadBy<typeof createDisclosures> &
  ReadBy<typeof createKyc> &
  ReadBy<typeof createOrders> &
  ReadBy<typeof createQuotes> &
  ReadBy<typeof createStaff> &
  ReadBy<typeof createStream> &
  ReadBy<typeof createVenues>;
