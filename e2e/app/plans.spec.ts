import { TEST_PIN } from '@sft/cli/testing';
import { button, expect, expectAccessible, openAs, pressKeys, shown, test } from '../harness';

test('a new investor starts a plan above their level, pauses it and closes it', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor({
    riskLevel: 2,
    disclosuresAcked: false,
    language: 'en',
  });
  const fillLiveOrders = async () => {
    const { items } = await investor.api.listOrders({ query: { state: 'open' } });
    for (const { id, amount, quantity } of items) {
      const units = amount ? String(Number(amount) / 10) : quantity!;
      await standin.sandbox.sendFill({
        body: { orderId: id, quantity: units, price: '10', fillId: id },
      });
    }
  };
  await openAs(page, investor, '/plans');
  await expect(shown(page, 'No plans yet')).toBeVisible();
  await button(page, /^Balanced/).click();

  await page.getByLabel('Initial amount').fill('999');
  await expect(shown(page, 'The minimum is ฿1,000.00.')).toBeVisible();
  await page.getByLabel('Initial amount').fill('4,000');
  await page.getByLabel('Monthly amount (optional)').fill('๕๐๐');
  await expect(button(page, 'Start plan')).toBeDisabled();
  await page.getByRole('checkbox', { name: /I understand/ }).click();
  await expectAccessible(page);
  await button(page, 'Start plan').click();
  await page.getByRole('button', { name: /accept/i }).click();
  await expect(shown(page, 'Invest ฿4,000.00 in Balanced, then ฿500.00 a month')).toBeVisible();
  await pressKeys(page, TEST_PIN);

  await expect(page.getByTestId('plan-value')).toHaveText('฿4,000.00');
  await expect(shown(page, '6 Feb 2027')).toBeVisible();
  await fillLiveOrders();
  await expect(button(page, /^PSK-MIX-E/)).toHaveText(/40\.0%Target 40\.0%/);
  await expectAccessible(page);

  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'Close plan').click();
  await button(page, 'Sell and close').click();
  await expect(shown(page, 'Close Balanced')).toBeVisible();
  await pressKeys(page, TEST_PIN);
  await expect(shown(page, /We are selling its funds/)).toBeVisible();
  await fillLiveOrders();
  await expect(shown(page, 'Returned to your cash')).toBeVisible();
  expect(await investor.cash()).toMatchObject({ available: '10000.00' });
  expect(await standin.sandbox.getAudit()).toEqual({ violations: [] });
});
