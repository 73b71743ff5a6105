import { expect } from '../../harness';
import type { Journey, Stage } from '../stage';
import { buy } from './trades';

async function openMenu(s: Stage) {
  await s.press('navigation.openMenu');
  await expect(s.control('button', 'navigation.insights')).toBeInViewport({ ratio: 1 });
}

export const savedPortfolio: Journey = {
  async 'session-ended'(s) {
    await s.newInvestor();
    await buy(s, 'TTB', '1000', '2');
    // The phone learns the PIN when the server accepts it.
    await s.openInstrument('PTT', '/buy');
    await s.press('ticket.review_buy');
    await s.press('ticket.confirm_buy');
    await s.keys(s.investor.confirmation.pin);
    await s.page.getByTestId('order-state').waitFor();
    await s.page.waitForFunction(() => localStorage.getItem('saved-queries')?.includes('totalThb'));
    // On the next page, as the one that leaves saves the time of its last use.
    await s.page.addInitScript(() => localStorage.setItem('last-active', '1'));
    await s.page.goto('/');
    await s.see('refusal.unauthenticated');
  },
  async offline(s) {
    await s.settle();
    await s.page.context().setOffline(true);
    await s.see('signIn.openSaved');
  },
  pin: (s) => s.press('signIn.openSaved'),
  async 'wrong-pin'(s) {
    await s.keys('111111');
    await s.see('signIn.savedWrongPin', { count: 4 });
  },
  async open(s) {
    await s.keys(s.investor.confirmation.pin);
    await s.see('signIn.savedReadOnly');
  },
  async closed(s) {
    await s.press('ui.back');
    await s.press('signIn.openSaved');
    for (const count of [4, 3, 2, 1]) {
      await s.keys('111111');
      await s.see('signIn.savedWrongPin', { count });
    }
    await s.keys('111111');
    await s.see('signIn.savedClosed');
  },
};

const CASH = /api\/cash$/;

export const trouble: Journey = {
  async crash(s) {
    await s.newInvestor();
    await s.page.route(CASH, (route) => route.fulfill({ json: null }));
    await s.open('/cash');
    await s.see('ui.crashTitle');
  },
  async outdated(s) {
    await s.page.unroute(CASH);
    await s.press('ui.retry');
    await s.see('cash.noHistory');
    await s.press('ui.back');
    (await s.stall(CASH))();
    await openMenu(s);
    await s.press('navigation.cash');
    await s.see('ui.outdated');
  },
};

export const desktop: Journey = {
  async home(s) {
    await s.newInvestor();
    await buy(s, 'PTT', '100', '20');
    await s.open('/');
    await s.see('home.allocation');
  },
  drawer: openMenu,
  ticket: (s) => s.openInstrument('PTT', '/buy'),
  async sheet(s) {
    await s.press('ticket.review_buy');
    await s.press('ticket.confirm_buy');
    await s.page.getByTestId('pin-pad').waitFor();
  },
};
