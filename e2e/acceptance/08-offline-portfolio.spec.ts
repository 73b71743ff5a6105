import { button, expect, expectAccessible, openAs, shown, test } from '../harness';
import { newShareholder, part } from '../harness/trading';

test('offline, a reopened Home shows saved values with their time, and Buy is disabled', async ({
  page,
  context,
  standin,
}) => {
  const investor = await newShareholder(standin);
  await openAs(page, investor);
  await expect(page.getByTestId('portfolio-total')).toHaveText('฿9,999.85');
  await page.waitForFunction(() => localStorage.getItem('saved-queries')?.includes('lotSize'));

  await context.setOffline(true);
  await expect(shown(page, 'Offline, as of 6 Jan 2027 10:30')).toBeVisible();

  // A phone has the app installed; a browser must still be able to load it.
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/stream', (socket) => socket.close());
  await context.setOffline(false);
  await page.reload();

  await expect(shown(page, 'Offline, as of 6 Jan 2027 10:30')).toBeVisible();
  await expect(page.getByTestId('portfolio-total')).toHaveText('฿9,999.85');
  await expect(button(page, 'Fund account')).toBeDisabled();
  await expectAccessible(page);
  await button(page, /PTT/).click();
  await expect(button(page, 'Buy')).toBeDisabled();
  await expect(part(page, 'price')).toHaveText('฿20.00');

  await page.unrouteAll();
  await expect(button(page, 'Buy')).toBeEnabled();
});
