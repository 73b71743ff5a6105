import type { Journey } from '../stage';
import { onboarding, profile, signIn } from './account';
import { empty, explore, gated, home, offline, slow, wealthy } from './browsing';
import { cash, insights, plans } from './saving';
import { staff } from './staff';
import { instrument, orders, otherTickets, ticket } from './trading';

/** Every screen and state of the app. A screen added here is photographed and checked. */
export const appJourneys: Record<string, Journey> = {
  instrument,
  ticket,
  orders,
  'other-tickets': otherTickets,
  home,
  wealthy,
  explore,
  empty,
  gated,
  offline,
  slow,
  cash,
  plans,
  insights,
  'sign-in': signIn,
  onboarding,
  profile,
};

export const consoleJourneys: Record<string, Journey> = { console: staff };
