import { loadServerKit } from '../../harness';
import { enterPin, part } from '../../harness/trading';
import type { Journey } from '../stage';
import { buy } from './trades';

export const cash: Journey = {
  async deposit(s) {
    await s.newInvestor();
    await buy(s, 'PTT', '200', '20', '100');
    await s.open('/cash');
    await s.press('cash.deposit');
    await s.keys('5000');
  },
  'deposit-review': (s) => s.press('cash.review'),
  async 'deposit-done'(s) {
    await s.press('cash.confirm_deposit');
    await enterPin(s.page);
    await s.see('cash.done_deposit');
  },
  async 'withdrawal-failed'(s) {
    s.standin.simulator.bank.setMode('refuse');
    await s.press('ui.done');
    await s.press('cash.withdraw');
    await s.keys('500');
    await s.press('cash.review');
    await s.press('cash.confirm_withdraw');
    await enterPin(s.page);
    await s.see('cash.status_failed');
  },
  async balances(s) {
    s.standin.simulator.bank.setMode('normal');
    await s.press('ui.close');
    await s.see('cash.history');
  },
  async convert(s) {
    await s.press('cash.convert');
    await s.keys('3600');
  },
  async 'convert-review'(s) {
    await s.press('cash.getRate');
    await s.see('cash.confirm_convert');
  },
  statement: (s) => s.open('/statement'),
};

export const plans: Journey = {
  async offers(s) {
    await s.newInvestor({ riskLevel: 3 });
    await s.open('/plans');
    await s.see('plans.models');
    await s.scrollToEnd();
  },
  start: (s) => s.pressRow(s.t('plans.yourLevel')),
  async 'start-filled'(s) {
    await s.fill('plans.initialAmount', '4000');
    await s.fill('plans.monthlyOptional', '500');
    await s.scrollToEnd();
  },
  async detail(s) {
    const understand = s.page.getByRole('checkbox');
    if (await understand.isVisible()) await understand.click();
    await s.press('plans.start');
    await enterPin(s.page);
    await part(s.page, 'plan-value').waitFor();
  },
  history: (s) => s.scrollToEnd(),
  async 'close-sheet'(s) {
    await s.press('plans.close');
    await s.see('plans.closeTitle');
  },
  list: (s) => s.open('/plans'),
};

export const insights: Journey = {
  async list(s) {
    await s.newInvestor();
    await (await loadServerKit()).loadSampleArticles(s.standin.backend);
    await s.open('/insights');
  },
  article: (s) => s.pressRow(s.t('insights.sample')),
  'article-end': (s) => s.scrollToEnd(),
};
