import type { Journey } from '../stage';
import { onboarding, profile, signIn } from './account';
import { empty, explore, gated, home, offline, slow, wealthy } from './browsing';
import { cash, insights, plans } from './saving';
import { desktop, savedPortfolio, trouble } from './shell';
import { staff } from './staff';
import { instrument, lostAnswers, orders, otherTickets, ticket } from './trading';

/** Every screen and state of the app. A screen added here is photographed and checked. */
export const appJourneys: Record<string, Journey> = {
  instrument,
  ticket,
  orders,
  'other-tickets': otherTickets,
  'lost-answers': lostAnswers,
  home,
  wealthy,
  explore,
  empty,
  gated,
  offline,
  slow,
  'saved-portfolio': savedPortfolio,
  trouble,
  cash,
  plans,
  insights,
  'sign-in': signIn,
  onboarding,
  profile,
};

export const desktopJourneys: Record<string, Journey> = { desktop };

export const consoleJourneys: Record<string, Journey> = { console: staff };
