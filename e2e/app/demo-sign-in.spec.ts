import { button, expect, shown, test } from '../harness';

test('one tap signs in as the demo investor, who has cash and holdings', async ({ page }) => {
  await page.goto('/');
  await button(page, /^Demo investor/).click();
  await expect(shown(page, 'Thai stocks').first()).toBeVisible();
  await expect(button(page, 'Fund account')).toBeEnabled();
  await page.goto('/cash');
  await expect(page.getByTestId('can-buy')).toContainText('฿500,000.00');
});
