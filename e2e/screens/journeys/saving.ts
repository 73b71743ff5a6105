import { dec } from '@sft/domain';
import { loadServerKit } from '../../harness';
import { enterPin, fillLatest, part } from '../../harness/trading';
import type { Journey, Stage } from '../stage';
import { buy } from './trades';
import { loadingThenFailed } from './waiting';

/** A sale, shares moved in, their dividend and a correction of cash. */
async function fillStatement({ standin, investor }: Stage) {
  const { catalog, operations } = standin.backend;
  const instrument = catalog.findAll('TTB')[0]!;
  const { userId } = investor;
  const post = (reason: string, correction: Parameters<typeof operations.adjust>[0]) =>
    operations.adjust(correction, { reference: reason, reason, by: { operator: 'test' } });
  await investor.order({
    instrumentId: standin.idOf('PTT'),
    side: 'sell',
    quantity: '100',
    limitPrice: '21',
  });
  await fillLatest(standin, investor, '100', '21');
  await post('TSD 27-0106', {
    kind: 'units',
    userId,
    instrument,
    units: dec('1000'),
    unitCost: dec('2'),
  });
  await post('XD 2026/H2', {
    kind: 'dividend',
    instrument,
    perUnit: dec('0.07'),
    taxRate: dec('0.1'),
  });
  await post('REF 4410', { kind: 'cash', userId, currency: 'THB', amount: dec('123456789') });
}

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
  async 'withdrawal-waiting'(s) {
    s.standin.simulator.bank.setMode('slow');
    await fillStatement(s);
    const { api, confirmation } = s.investor;
    const body = {
      direction: 'withdraw',
      amount: '100000000',
      currency: 'THB',
      confirmation,
    } as const;
    await s.open(`/transfers/${(await api.createTransfer({ key: 'large', body })).id}`);
    await s.see('cash.status_processing');
  },
  'large-balances': (s) => s.open('/cash'),
  statement: (s) => s.open('/statement'),
  async 'statement-period'(s) {
    await s.press('cash.period_lastMonth', 'tab');
    await s.see('cash.noneInPeriod');
  },
  async 'hidden-offline'(s) {
    await s.open('/cash');
    await s.see('cash.withdrawable');
    await s.press('home.hideBalances');
    await s.settle();
    await s.page.context().setOffline(true);
    await s.see('gate.offline_why');
  },
};

/** Prices the plan's orders, then lets its funds rise and fall for some days. */
async function runPlan({ standin, investor }: Stage) {
  const { sandbox } = standin;
  const { items } = await investor.api.listOrders({ query: { state: 'open' } });
  for (const { id, amount } of items) {
    const quantity = dec(amount!).div(10).toFixed();
    await sandbox.sendFill({ body: { orderId: id, quantity, price: '10', fillId: id } });
  }
  for (const [day, price] of Object.entries({ 11: '10.1', 12: '9.95', 13: '10.2', 14: '10.3' })) {
    for (const { symbol } of items) await sandbox.sendQuote({ body: { symbol, price } });
    await sandbox.moveClock({ body: { now: `2027-01-${day}T10:30:00+07:00` } });
  }
}

export const plans: Journey = {
  async offers(s) {
    await s.newInvestor({ riskLevel: 3 });
    await (await loadServerKit()).loadSampleArticles(s.standin.backend);
    await s.open('/plans');
    await s.see('plans.themes');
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
  async performance(s) {
    await runPlan(s);
    await s.open(new URL(s.page.url()).pathname);
    await part(s.page, 'plan-value').waitFor();
  },
  history: (s) => s.scrollToEnd(),
  async 'close-sheet'(s) {
    await s.press('plans.close');
    await s.see('plans.closeTitle');
  },
  list: (s) => s.open('/plans'),
  async 'theme-above-level'(s) {
    await s.newInvestor({ riskLevel: 1, cashThb: '500' });
    await s.open('/plans');
    await s.pressRow('TCN-TECH-E');
    await s.fill('plans.initialAmount', '๒,๐๐๐');
  },
  ...loadingThenFailed('detail', /api\/plans\//, (s) => s.open(`/plans/${crypto.randomUUID()}`)),
};

export const insights: Journey = {
  async empty(s) {
    await s.newInvestor();
    await s.open('/insights');
    await s.see('insights.emptyTitle');
  },
  async list(s) {
    await (await loadServerKit()).loadSampleArticles(s.standin.backend);
    await s.open('/insights');
  },
  article: (s) => s.pressRow('KBANK'),
  'article-end': (s) => s.scrollToEnd(),
  async theme(s) {
    await s.press('ui.back');
    await s.pressRow('TCN-TECH-E');
    await s.see('insights.startPlan');
  },
  ...loadingThenFailed('list', /api\/insights/, (s) => s.open('/insights')),
};
