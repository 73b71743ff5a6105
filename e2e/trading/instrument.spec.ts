import { button, expect, expectAccessible, openAs, pressKeys, shown, test } from '../harness';
import { confirmBuy, expectState, openTicket, ordersOf, part } from '../harness/trading';

test('the ladder opens to ten levels, and a price on it opens the ticket there', async ({
  page,
  standin,
}) => {
  await openAs(page, await standin.newInvestor(), `/instruments/${standin.idOf('PTT')}`);
  const offers = button(part(page, 'ladder'), /^Offer/);
  await expect(offers).toHaveCount(5);
  await expect(part(page, 'statistics')).toHaveText(/Ceiling26\.00Floor14\.00/);
  await expect(part(page, 'analysis')).toContainText('P/E');
  await expectAccessible(page);

  await button(page, 'Show 10 levels').click();
  await expect(offers).toHaveCount(10);
  await button(page, /^Offer 20\.15/).click();
  await expect(part(page, 'ticket-price')).toHaveText('฿20.15');
});

test('holding a finger on the candles reads one out', async ({ page, standin }) => {
  await openAs(page, await standin.newInvestor(), `/instruments/${standin.idOf('PTT')}`);
  await page.getByRole('tab', { name: '1Y' }).click();
  await button(page, 'Show candles').click();
  const chart = page.getByRole('img', { name: /Price chart\. Past year/ });
  await chart.hover({ position: { x: 389, y: 100 } });
  await page.mouse.down();
  await expect(part(page, 'chart-readout')).toHaveText(/Jan 2027.*O.*H.*L.*C20\.00/);
  await chart.hover({ position: { x: 1, y: 100 } });
  await expect(part(page, 'chart-readout')).toContainText('Jan 2026');
  await page.mouse.up();
  await expect(part(page, 'chart-readout')).toHaveCount(0);
});

test('the star and the alert sheet save what they show', async ({ page, standin }) => {
  const investor = await standin.newInvestor();
  await openAs(page, investor, `/instruments/${standin.idOf('PTT')}`);
  await button(page, 'Add to watchlist').click();
  await expect.poll(async () => (await investor.api.getWatchlist()).items).toHaveLength(1);

  await button(page, 'Set alert').click();
  await pressKeys(page, '18');
  await button(page, 'Save alert').click();
  const alerts = async () => (await investor.api.listAlerts({ query: {} })).items;
  await expect.poll(alerts).toMatchObject([{ condition: 'below', price: '18', active: true }]);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Set alert').click();
  await button(page, 'Remove the alert: Below ฿18.00').click();
  await expect.poll(alerts).toEqual([]);
});

test('a halt shows on the ticket and stops the order until it is lifted', async ({
  page,
  standin,
}) => {
  await openTicket(page, await standin.newInvestor(), standin.idOf('PTT'));
  await standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: ['H'] } });
  await expect(shown(page, 'H · Trading halted')).toBeVisible();
  await expect(button(page, 'Review buy')).toBeDisabled();

  await standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: [] } });
  await expect(button(page, 'Review buy')).toBeEnabled();
});

test('a tick leaves the limit alone, and a limit far through the market is warned of', async ({
  page,
  standin,
}) => {
  await openTicket(page, await standin.newInvestor(), standin.idOf('PTT'));
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '18' } });
  await expect(shown(page, /Your limit is 11\.1% above the market/)).toBeVisible();
  await expect(part(page, 'ticket-price')).toHaveText('฿20.00');
});

test('a market order shows its hold, and offers a limit when only the hold does not fit', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  await openTicket(page, investor, standin.idOf('PTT'));
  await button(page, 'Max').click();
  await expect(part(page, 'ticket-size')).toHaveText('400');
  await page.getByRole('radio', { name: 'Market' }).click();
  await expect(part(page, 'line-total')).toContainText('฿8,000.60');
  await expect(part(page, 'line-hold')).toContainText('฿10,400.78');

  await button(page, 'Use a limit of ฿20.00 instead').click();
  await confirmBuy(page);
  await expectState(page, 'Open');
  expect(await ordersOf(investor)).toMatchObject([{ type: 'limit', quantity: '400' }]);
});

test('a slow platform leaves the order pending, and a refusal gives its reason', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  await standin.sandbox.setPlatformMode({ body: { mode: 'slow' } });
  await openTicket(page, investor, standin.idOf('PTT'));
  await confirmBuy(page);
  await expectState(page, 'Pending');
  await standin.sandbox.setPlatformMode({ body: { mode: 'normal' } });
  await expectState(page, 'Open');

  await standin.sandbox.setPlatformMode({ body: { mode: 'refuse' } });
  await openTicket(page, investor, standin.idOf('PTT'));
  await confirmBuy(page);
  await expectState(page, 'Rejected');
  await expect(shown(page, /The trading platform refused it/).first()).toBeVisible();
  await expect(part(page, 'cash-held')).toContainText('฿0.00');
});
