import type { Route } from '@playwright/test';
import { enterPin, fillLatest, part } from '../../harness/trading';
import type { Journey, Stage } from '../stage';
import { buy } from './trades';

export const instrument: Journey = {
  async 'thai-stock'(s) {
    await s.newInvestor();
    await buy(s, 'PTT', '200', '20');
    await s.standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '20.40' } });
    await s.openInstrument('PTT');
    await s.see('instrument.yourHolding');
  },
  async candles(s) {
    await s.press('charts.range_1M', 'tab');
    await s.press('charts.showCandles');
    await part(s.page, 'ladder').scrollIntoViewIfNeeded();
  },
  statistics: (s) => part(s.page, 'statistics').scrollIntoViewIfNeeded(),
  analysis: (s) => s.scrollToEnd(),
  async 'alert-sheet'(s) {
    await s.press('instrument.setAlert');
    await s.keys('30');
  },
  fund: (s) => s.openInstrument('PIN-SET50-RMF'),
  bond: (s) => s.openInstrument('GOV316A'),
  crypto: (s) => s.openInstrument('BTC'),
  'us-stock': (s) => s.openInstrument('AAPL'),
  async halted(s) {
    await s.standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: ['H', 'XD'] } });
    await s.openInstrument('PTT');
    await s.see('instrument.sign_H');
  },
  async stale(s) {
    await s.standin.sandbox.setPlatformMode({ body: { mode: 'unreachable' } });
    await s.standin.sandbox.moveClock({ body: { now: '2027-01-06T10:35:00+07:00' } });
    await s.openInstrument('KBANK');
    await s.see('instrument.delayedAsOf', { time: '10:30' });
  },
};

export const ticket: Journey = {
  async limit(s) {
    await s.newInvestor({ riskLevel: 2, disclosuresAcked: false });
    await s.openInstrument('PTT', '/buy');
    await s.see('ticket.total_buy');
  },
  'odd-lot': (s) => s.keys('150'),
  async 'short-of-cash'(s) {
    await s.keys('00');
    await s.see('ticket.deposit');
  },
  async 'far-limit'(s) {
    await s.press('ticket.most_buy');
    await part(s.page, 'ticket-price').click();
    await s.keys('22');
  },
  'above-ceiling': (s) => s.keys('0'),
  async market(s) {
    await s.pressRow(s.t('instrument.offers'));
    await s.press('orders.type_market', 'radio');
  },
  async review(s) {
    await s.press('orders.type_limit', 'radio');
    await s.press('ticket.review_buy');
    await s.see('ticket.confirm_buy');
  },
  async disclosure(s) {
    await s.press('ticket.understand', 'checkbox');
    await s.press('ticket.confirm_buy');
    await s.see('confirm.acceptDisclosure');
  },
  async pin(s) {
    await s.press('confirm.acceptDisclosure');
    await s.see('confirm.title_pin');
  },
  async 'wrong-pin'(s) {
    await mistypePin(s, 4);
  },
  async 'locked-pin'(s) {
    for (const triesLeft of [3, 2, 1]) await mistypePin(s, triesLeft);
    await enterPin(s.page, WRONG_PIN);
    await s.see('confirm.title_locked');
  },
  async 'unlock-code'(s) {
    await s.press('confirm.sendCode');
    await s.see('ui.useSandboxCode');
  },
};

const WRONG_PIN = '909192';

async function mistypePin(s: Stage, triesLeft: number) {
  await enterPin(s.page, WRONG_PIN);
  await s.see('refusal.wrong_pin', { triesLeft });
}

export const otherTickets: Journey = {
  async 'us-stock'(s) {
    await s.newInvestor({ cashThb: '100000', cashUsd: '5000' });
    await s.openInstrument('AAPL', '/buy');
    await s.see('ticket.total_buy');
  },
  async 'hk-stock'(s) {
    await s.openInstrument('1810', '/buy');
    await s.see('ticket.total_buy');
  },
  'hk-stock-review': (s) => s.press('ticket.review_buy'),
  fund: (s) => s.openInstrument('PIN-SET50-A', '/buy'),
  async 'below-minimum'(s) {
    await s.keys('500');
    await s.see('refusal.below_minimum', { minimum: '฿1,000.00' });
  },
  'fund-amount': (s) => s.keys('0'),
  bond: (s) => s.openInstrument('GOV316A', '/buy'),
  crypto: (s) => s.openInstrument('BTC', '/buy'),
  async sell(s) {
    await buy(s, 'PTT', '500', '20');
    await s.openInstrument('PTT', '/sell');
    await s.see('ticket.total_sell');
  },
  async 'sell-too-many'(s) {
    await s.keys('600');
    await s.see('ticket.shortOfUnits');
  },
  async unsuitable(s) {
    await s.newInvestor({ riskLevel: 2 });
    await s.openInstrument('BTC', '/buy');
    await s.see('refusal.crypto_not_suitable', { level: 2, required: 4 });
  },
  async 'after-hours'(s) {
    await s.standin.sandbox.moveClock({ body: { now: '2027-01-06T20:00:00+07:00' } });
    await s.openInstrument('PTT', '/buy');
    await s.press('orders.type_ato', 'radio');
  },
  'after-hours-review': (s) => s.press('ticket.review_buy'),
  async 'risk-score-expired'(s) {
    await s.standin.sandbox.moveClock({ body: { now: '2029-01-08T10:30:00+07:00' } });
    await s.openInstrument('PTT', '/buy');
    await s.see('ticket.retake');
  },
};

const ORDERS = '**/api/orders';
const SETTLE = '**/settle';

async function sendOrder(s: Stage) {
  await s.openInstrument('PTT', '/buy');
  await s.press('ticket.review_buy');
  await s.press('ticket.confirm_buy');
  await enterPin(s.page);
}

export const lostAnswers: Journey = {
  async 'no-answer'(s) {
    await s.newInvestor();
    await s.page.route(SETTLE, (route) => route.abort());
    await s.page.route(ORDERS, (route) => route.abort(), { times: 1 });
    await sendOrder(s);
    await s.see('confirm.title_unknown');
  },
  async 'not-made'(s) {
    await s.page.unroute(SETTLE);
    await s.press('confirm.checkAgain');
    await s.see('confirm.title_not_made');
  },
  async 'late-not-made'(s) {
    await giveUpOn(s, (route) => route.abort());
    await s.see('confirm.notMade_order');
  },
  async 'late-made'(s) {
    await giveUpOn(s, (route) => route.fetch().then(() => route.abort()));
    await s.see('confirm.made_order');
  },
};

/** Closes the sheet while an order's outcome is unknown, which leaves the app to find out. */
async function giveUpOn(s: Stage, loseOrder: (route: Route) => Promise<void>) {
  await s.page.route(SETTLE, (route) => route.abort());
  await s.page.route(ORDERS, loseOrder, { times: 1 });
  await sendOrder(s);
  await s.see('confirm.title_unknown');
  await s.page.unroute(SETTLE);
  await s.press('ui.close');
}

export const orders: Journey = {
  async open(s) {
    await s.newInvestor({ cashThb: '100000', cashUsd: '5000' });
    await s.open(`/orders/${(await buy(s, 'PTT', '500', '20', '0')).id}`);
    await s.see('orders.why_open');
  },
  async 'partly-filled'(s) {
    await fillLatest(s.standin, s.investor, '200', '19.95');
    await s.see('orders.why_partially_filled');
  },
  async 'cancel-sheet'(s) {
    await s.press('orders.cancel');
    await s.see('orders.cancelTitle');
  },
  async amend(s) {
    await s.press('orders.keepOrder');
    await s.press('orders.amend');
    await s.press('ticket.priceUp');
  },
  async filled(s) {
    await s.open(`/orders/${(await buy(s, 'TTB', '1000', '2')).id}`);
    await s.see('orders.why_filled');
  },
  timeline: (s) => s.scrollToEnd(),
  async queued(s) {
    await s.open(`/orders/${(await buy(s, 'AAPL', '10', '100', '0')).id}`);
    await s.see('orders.state_queued');
  },
  async pending(s) {
    await s.standin.sandbox.setPlatformMode({ body: { mode: 'slow' } });
    await s.open(`/orders/${(await buy(s, 'AOT', '100', '40', '0')).id}`);
    await s.see('orders.why_pending');
  },
  async cancelled(s) {
    await s.standin.sandbox.setPlatformMode({ body: { mode: 'normal' } });
    await s.press('orders.cancel');
    await s.press('orders.cancelConfirm');
    await s.see('refusal.cancelled_on_request');
  },
  async rejected(s) {
    await s.standin.sandbox.setPlatformMode({ body: { mode: 'refuse' } });
    await s.open(`/orders/${(await buy(s, 'PTT', '100', '20', '0')).id}`);
    await s.see('orders.state_rejected');
  },
  list: (s) => s.open('/orders'),
  'filter-sheet': (s) => s.press('orders.filter'),
  async 'cancel-all-sheet'(s) {
    await s.press('ui.done');
    await s.press('orders.cancelAll');
    await s.see('orders.cancelAllTitle');
  },
  'held-cash': (s) => s.open('/holds/THB'),
};
