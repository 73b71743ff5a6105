import { button, expect, expectAccessible, openAs, pressKeys, shown, test } from '../harness';

test('an alert above 30 notifies once when the price reaches 31, and becomes inactive', async ({
  page,
  standin,
}) => {
  await openAs(page, await standin.newInvestor(), `/instruments/${standin.idOf('PTT')}`);
  await expect(shown(page, '฿20.00').first()).toBeVisible();
  await button(page, 'Set alert').click();
  await page.getByRole('radio', { name: 'Above' }).click();
  await pressKeys(page, '30');
  await button(page, 'Save alert').click();
  await expect(shown(page, 'Alert set')).toBeVisible();

  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '31' } });
  await expect(shown(page, /PTT is at or above/)).toBeVisible();
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '29' } });
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '31' } });

  await page.goto('/');
  await button(page, 'Notifications, 1 unread').click();
  await expect(button(page, /PTT is at or above/)).toHaveCount(1);
  await expectAccessible(page);
  await button(page, 'Price alerts').click();
  await expect(shown(page, 'Inactive')).toBeVisible();
  await expectAccessible(page);
});
