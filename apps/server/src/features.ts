import { createAlerts } from './alerts';
import { createAnalytics } from './analytics';
import { createAudit } from './audit';
import { createAuth } from './auth';
import { createBank } from './bank';
import { createCash } from './cash';
import { createCatalog } from './catalog';
import { createContent } from './content';
import { createDeletion } from './deletion';
import { createDisclosures } from './disclosures';
import { createEligibility } from './eligibility';
import type { Foundation } from './foundation';
import { createKeys } from './keys';
import { createKyc } from './kyc';
import { createLedger } from './ledger';
import { createNotifications } from './notifications';
import { createOperations } from './operations';
import { createOrders } from './orders';
import { createPlans } from './plans';
import { createPortfolio } from './portfolio';
import { createQuotes } from './quotes';
import { createRates } from './rates';
import type { Settings } from './settings';
import { createStaff } from './staff';
import { createStream } from './stream';
import { createVenues } from './venues';
import { createWatchlist } from './watchlist';

/** Builds the features from the lowest tier up; each is given only the tiers below it. */
export function createFeatures(foundation: Foundation<Settings>) {
  function above<Lower extends object, Upper>(
    lower: Lower,
    build: (deps: Foundation<Settings> & Lower) => Upper,
  ) {
    return { ...lower, ...build({ ...foundation, ...lower }) };
  }

  const records = {
    ledger: createLedger(foundation),
    catalog: createCatalog(foundation),
    auth: createAuth(foundation),
    staff: createStaff(foundation),
    notifications: createNotifications(foundation),
    venues: createVenues(foundation),
    bank: createBank(foundation),
    disclosures: createDisclosures(foundation),
  };
  const facts = above(records, (deps) => ({
    keys: createKeys(deps),
    quotes: createQuotes(deps),
    rates: createRates(deps),
    kyc: createKyc(deps),
    analytics: createAnalytics(deps),
    watchlist: createWatchlist(deps),
  }));
  const gate = above(facts, (deps) => ({ eligibility: createEligibility(deps) }));
  const dealing = above(gate, (deps) => ({
    orders: createOrders(deps),
    cash: createCash(deps),
    alerts: createAlerts(deps),
    content: createContent(deps),
  }));
  const managed = above(dealing, (deps) => ({ plans: createPlans(deps) }));
  return above(managed, (deps) => ({
    portfolio: createPortfolio(deps),
    deletion: createDeletion(deps),
    audit: createAudit(deps),
    stream: createStream(deps),
    operations: createOperations(deps),
  }));
}
