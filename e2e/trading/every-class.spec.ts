import type { Page } from '@playwright/test';
import { button, expect, openAs, shown, test } from '../harness';
import { enterPin, expectCleanBooks, expectState, fillLatest, part } from '../harness/trading';

// Every figure is worked out from the fee table by hand, and none by the product's code.
// The dollar is at 36.00 baht and the Hong Kong dollar at 4.60.
const TRADES = [
  // symbol, price, [typed, units filled, cash] for the buy, the same for the sale, baht left in it
  ['PTT', '20', ['200', '200', '฿4,000.30'], ['100', '100', '฿1,999.85'], 100 * 21],
  ['1810', '40', ['400', '400', '$2,049.55'], ['200', '200', '$1,019.66'], 200 * 40 * 4.6],
  ['BTC', '3000000', ['0.002', '0.002', '฿6,015.00'], ['0.001', '0.001', '฿2,992.50'], 3100],
  [
    'PIN-SET50-A',
    '12.3457',
    ['5000', '404.9993', '฿5,050.00'],
    ['2000', '161.9997', '฿1,980.00'],
    3000,
  ],
  ['PIN-SET50-RMF', '20', ['2000', '100', '฿2,000.00'], ['all', '100', '฿2,000.00'], 0],
  ['ALP-WORLD', '25', ['500', '20', '$505.00'], ['250', '10', '$247.50'], 10 * 25 * 36],
  // 22 days of a 2.57% coupon is 1.549041 a unit.
  ['GOV316A', '1000', ['10000', '10', '฿10,025.49'], ['5000', '5', '฿5,002.75'], 5 * 1000],
  ['AAPL', '100', ['10', '10', '$1,001.00'], ['4', '4', '$399.60'], 6 * 110 * 36],
] as const;

const CLOSING_PRICES = { PTT: '21', BTC: '3100000', AAPL: '110' };
const OPENING_CASH_THB = 1_000_000 + 10_000 * 36;

const inBaht = (cash: string) => Number(cash.replace(/[^\d.]/g, '')) * (cash[0] === '$' ? 36 : 1);

async function placeOrder(page: Page, side: 'buy' | 'sale', typed: string, cash: string) {
  await button(page, side === 'buy' ? 'Buy' : 'Sell').click();
  await expect(part(page, 'ticket')).toBeVisible();
  if (typed === 'all') await button(page, 'All').click();
  else await page.keyboard.type(typed);
  await expect(part(page, 'line-total')).toContainText(cash);
  await button(page, `Review ${side}`).click();

  await expect(part(page, 'ticket-review')).toBeVisible();
  if (typed === 'all') await expect(shown(page, /repay the tax you saved/)).toBeVisible();
  const understand = page.getByRole('checkbox', { name: 'I understand' });
  if (await understand.isVisible()) await understand.click();
  await button(page, `Confirm ${side}`).click();
  await enterPin(page);
  await expect(part(page, 'order-state')).toHaveText(/Open|Waiting for NAV/);
}

test('each of the eight classes is bought and sold, and Home adds them up', async ({
  page,
  standin,
}) => {
  test.slow();
  const investor = await standin.newInvestor({ cashThb: '1000000', cashUsd: '10000' });
  let expectedTotal = OPENING_CASH_THB;

  for (const [symbol, price, buy, sale, leftThb] of TRADES) {
    await test.step(symbol, async () => {
      if (symbol === 'AAPL') {
        await standin.sandbox.moveClock({ body: { now: '2027-01-06T10:00:00-05:00' } });
      }
      await openAs(page, investor, `/instruments/${standin.idOf(symbol)}`);
      await expect(part(page, 'price')).toHaveText(/\d/);

      for (const [side, [typed, units, cash]] of [
        ['buy', buy],
        ['sale', sale],
      ] as const) {
        await placeOrder(page, side, typed, cash);
        await fillLatest(standin, investor, units, price);
        await expectState(page, 'Filled');
        await expect(part(page, side === 'buy' ? 'cash-spent' : 'cash-proceeds')).toContainText(
          cash,
        );
        await button(page, 'Done').click();
        if (side === 'buy') await expect(part(page, 'position')).toBeVisible();
      }
      expectedTotal += inBaht(sale[2]) - inBaht(buy[2]) + leftThb;
    });
  }

  for (const [symbol, price] of Object.entries(CLOSING_PRICES)) {
    await standin.sandbox.sendQuote({ body: { symbol, price } });
  }
  await openAs(page, investor);
  const total = expectedTotal.toLocaleString('en-US', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  await expect(page.getByTestId('portfolio-total')).toHaveText(`฿${total}`);
  await expectCleanBooks(standin);
});
