import { button, expect, expectAccessible, shown, test } from '../harness';

test('an investor signs in by password, reaches the link that they opened, and the menu leads to notification settings', async ({
  page,
  standin,
}) => {
  const password = 'a long enough password';
  const investor = await standin.newInvestor({ password });
  await page.goto('/orders');
  await button(page, 'Use a password').click();
  await page.getByLabel('Mobile number or e-mail').fill(investor.phone);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();

  await expect(page.getByRole('tab', { name: 'Orders' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('portfolio-total')).toHaveText('฿10,000.00');
  await expect(button(page, 'Fund account')).toBeEnabled();
  await button(page, 'Hide balances').click();
  await expect(shown(page, '10,000')).toHaveCount(0);

  await button(page, 'Open the menu').click();
  await expect(button(page, 'Insights')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Notifications' }).first().click();
  await button(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Insights' }).click();
  await expect
    .poll(() => investor.api.getNotificationSettings())
    .toMatchObject({ insight: false, fill: true });
  await expectAccessible(page);
});
