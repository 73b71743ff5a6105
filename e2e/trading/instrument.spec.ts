import { button, expect, expectAccessible, openAs, pressKeys, shown, test } from '../harness';
import { part } from '../harness/trading';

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
  await button(page, 'Remove the alert: At or below ฿18.00').click();
  await expect.poll(alerts).toEqual([]);
});

test('offline, the price is dated and the market is not said to be open', async ({
  page,
  context,
  standin,
}) => {
  await openAs(page, await standin.newInvestor(), `/instruments/${standin.idOf('PTT')}`);
  await expect(part(page, 'market-phase')).toHaveText('Market open · as of 10:30');

  await context.setOffline(true);
  await expect(shown(page, 'Offline, as of 6 Jan 2027 10:30')).toBeVisible();
  await expect(part(page, 'market-phase')).toHaveCount(0);

  await context.setOffline(false);
  await expect(part(page, 'market-phase')).toHaveText('Market open · as of 10:30');
});
