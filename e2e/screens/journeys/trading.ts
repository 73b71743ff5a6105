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
  async 'halted-and-stale'(s) {
    await s.standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: ['H', 'XD'] } });
    await s.standin.sandbox.moveClock({ body: { now: '2027-01-06T10:35:00+07:00' } });
    await s.openInstrument('PTT');
    await s.see('instrument.sign_H');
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
  async market(s) {
    await s.press('ticket.most_buy');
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
  bond: (s) => s.openInstrument('GOV316A', '/buy'),
  crypto: (s) => s.openInstrument('BTC', '/buy'),
  async sell(s) {
    await buy(s, 'PTT', '500', '20');
    await s.openInstrument('PTT', '/sell');
    await s.see('ticket.total_sell');
  },
  async unsuitable(s) {
    await s.newInvestor({ riskLevel: 2 });
    await s.openInstrument('BTC', '/buy');
    await s.see('refusal.crypto_not_suitable', { level: 2, required: 4 });
  },
};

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
