import { expect } from '../../harness';
import { part } from '../../harness/trading';
import type { Journey, Stage } from '../stage';
import { buy } from './trades';
import { loadingThenFailed } from './waiting';

export const home: Journey = {
  async funded(s) {
    const { api } = await s.newInvestor({ cashThb: '100000', cashUsd: '3000' });
    await buy(s, 'PTT', '1000', '20');
    await buy(s, 'BTC', '0.0125', '3000000');
    await buy(s, 'TTB', '5000', '2', '2000');
    for (const price of ['20.30', '25']) {
      const alert = { instrumentId: s.standin.idOf('PTT'), condition: 'above', price } as const;
      await api.createAlert({ body: alert });
    }
    await s.standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '20.40' } });
    await s.open('/');
    await s.see('home.allocation');
  },
  holdings: (s) => s.scrollToEnd(),
  'hidden-balances': (s) => s.press('home.hideBalances'),
  async drawer(s) {
    await s.press('home.showBalances');
    await s.press('navigation.openMenu');
    await expect(s.control('button', 'navigation.insights')).toBeInViewport({ ratio: 1 });
  },
  notifications: (s) => s.open('/notifications'),
  alerts: (s) => s.press('notifications.alerts'),
  async 'notification-settings'(s) {
    await s.press('ui.back');
    await s.press('notifications.settings');
  },
};

export const wealthy: Journey = {
  async home(s) {
    // Fees of ฿7,490.00 and a gain of ฿20,000,000.00 bring this to the total below.
    await s.newInvestor({ cashThb: '103464279' });
    await buy(s, 'PTT', '5000000', '20');
    await s.standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '24' } });
    await s.open('/');
    await expect(part(s.page, 'portfolio-total')).toHaveText('฿123,456,789.00');
  },
  holdings: (s) => s.scrollToEnd(),
  instrument: (s) => s.pressRow('PTT'),
  async ticket(s) {
    await s.press('orders.sell');
    await s.press('ticket.most_sell');
  },
  review: (s) => s.press('ticket.review_sell'),
  orders: (s) => s.open('/orders'),
  order: (s) => part(s.page, 'order-row').click(),
  statement: (s) => s.open('/statement'),
  async cash(s) {
    await s.newInvestor({ cashThb: '123456789', cashUsd: '1234567.89' });
    await s.open('/cash');
  },
  async withdraw(s) {
    await s.press('cash.withdraw');
    await s.press('cash.all');
  },
  'withdraw-review': (s) => s.press('cash.review'),
};

export const explore: Journey = {
  async watchlist(s) {
    const { api } = await s.newInvestor();
    for (const symbol of ['PTT', 'AAPL', 'BTC', 'PIN-SET50-RMF', 'GOV316A']) {
      await api.addToWatchlist({ params: { instrumentId: s.standin.idOf(symbol) } });
    }
    await s.open('/explore');
  },
  'watchlist-edit': (s) => s.press('ui.edit'),
  'thai-stocks': (s) => s.press('terms.class_th_stock', 'tab'),
  screened: (s) => s.page.getByText(s.t('explore.screen_high_dividend')).click(),
  funds: (s) => s.press('terms.class_fund', 'tab'),
  'filter-sheet': (s) => s.press('explore.filters'),
  async 'no-match'(s) {
    await s.press('explore.apply');
    await s.page.getByRole('searchbox').fill('zzz');
    await s.see('explore.noMatchFor', { text: 'zzz' });
  },
};

export const empty: Journey = {
  async home(s) {
    await s.newInvestor({ cashThb: '0' });
    await s.open('/');
    await s.see('home.emptyTitle');
  },
  watchlist: (s) => s.press('navigation.explore', 'tab'),
  plans: (s) => s.press('navigation.plans', 'tab'),
  orders: (s) => s.press('navigation.orders', 'tab'),
  notifications: (s) => s.press('navigation.notifications'),
  alerts: (s) => s.press('notifications.alerts'),
  cash: (s) => s.open('/cash'),
  statement: (s) => s.pressRow(s.t('cash.statementHint')),
  'held-cash': (s) => s.open('/holds/THB'),
  async 'unknown-order'(s) {
    await s.open(`/orders/${crypto.randomUUID()}`);
    await s.see('refusal.not_found');
  },
  async 'unknown-instrument'(s) {
    await s.open(`/instruments/${crypto.randomUUID()}`);
    await s.see('refusal.not_found');
  },
  async 'unknown-article'(s) {
    await s.open(`/insights/${crypto.randomUUID()}`);
    await s.see('insights.goneTitle');
  },
};

export const gated: Journey = {
  async status(s) {
    await s.newInvestor({ kycStatus: 'pending', cashThb: '0' });
    await s.open('/onboarding');
    await s.see('onboarding.pendingTitle');
  },
  async home(s) {
    await s.press('onboarding.lookAround');
    await s.press('navigation.home', 'tab');
    await s.see('gate.kyc_pending');
  },
  ticket: (s) => s.openInstrument('PTT', '/buy'),
  cash: (s) => s.open('/cash'),
  async suspended(s) {
    const { userId } = await s.newInvestor();
    const { options, backend } = s.standin;
    await options.database.transaction((tx) => backend.auth.setSuspended(tx, userId, true));
    await s.openInstrument('PTT', '/buy');
    await s.see('gate.suspended');
  },
  async 'rooted-home'(s) {
    await s.newInvestor();
    await pretendRooted(s);
    await s.open('/');
    await s.see('gate.rooted');
  },
  async 'rooted-ticket'(s) {
    await s.openInstrument('PTT', '/buy');
    await s.see('gate.rooted');
  },
};

/** A browser is never rooted, so its answer is changed in the bundle on the way to the page. */
const pretendRooted = ({ page }: Stage) =>
  page.route(/_expo\/.*\.js$/, async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replace('isRooted:()=>!1', 'isRooted:()=>!0');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });

export const offline: Journey = {
  async home(s) {
    const { api } = await s.newInvestor();
    await api.addToWatchlist({ params: { instrumentId: s.standin.idOf('PTT') } });
    await buy(s, 'PTT', '100', '20');
    await s.open('/explore');
    await s.see('explore.watching', { count: 1 });
    await s.press('navigation.home', 'tab');
    await s.see('home.allocation');
    await s.settle();
    await s.page.context().setOffline(true);
    await s.see('gate.offline_why');
  },
  instrument: (s) => s.pressRow('PTT'),
  async orders(s) {
    await s.press('ui.back');
    await s.press('navigation.orders', 'tab');
  },
  async watchlist(s) {
    await s.press('navigation.explore', 'tab');
    await s.see('terms.delayed');
  },
  async ticket(s) {
    await s.page.context().setOffline(false);
    await s.openInstrument('PTT', '/buy');
    await s.see('instrument.offers');
    await s.page.context().setOffline(true);
    await s.see('gate.offline_why');
  },
};

export const slow: Journey = {
  ...loadingThenFailed('home', /api\/portfolio/, (s) => s.open('/')),
  ...loadingThenFailed('instrument', /api\/instruments/, (s) => s.openInstrument('PTT')),
  ...loadingThenFailed('ticket', /api\/instruments/, (s) => s.openInstrument('PTT', '/buy')),
  ...loadingThenFailed('orders', /api\/orders/, (s) => s.open('/orders')),
  ...loadingThenFailed('order', /api\/orders/, (s) => s.open(`/orders/${crypto.randomUUID()}`)),
  ...loadingThenFailed('chart', /candles|analysis/, (s) => s.openInstrument('PTT')),
  ...loadingThenFailed('watchlist', /api\/watchlist/, (s) => s.open('/explore')),
  ...loadingThenFailed('notifications', /api\/notifications/, (s) => s.open('/notifications')),
  ...loadingThenFailed('plans', /api\/(plan|model|theme)/, (s) => s.open('/plans')),
  ...loadingThenFailed('cash', /api\/(cash|portfolio|transfers)/, (s) => s.open('/cash')),
};
