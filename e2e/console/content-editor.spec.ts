import { button, expect, expectAccessible, openAs, shown, test } from '../harness';
import {
  linkInstrument,
  openConsole,
  pressAndConfirm,
  publishPiece,
  writePiece,
} from '../harness/console';
import { enterPin, expectCleanBooks } from '../harness/trading';

test('a theme published in the console is announced in the app and started as a plan', async ({
  browser,
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  const desk = await openConsole(browser, standin);
  await writePiece(desk, {
    kind: 'Theme',
    title: 'Longer lives',
    text: '## Why\n\nPeople live **longer**.',
  });
  await expect(
    desk.getByRole('region', { name: 'Preview' }).getByRole('heading', { name: 'Why' }),
  ).toBeVisible();

  await pressAndConfirm(desk, 'Publish');
  await expect(desk.getByText('Link at least one fund')).toBeVisible();
  await expectAccessible(desk);
  for (const symbol of ['WAN-HEALTH-E', 'YOM-CLEAN-E']) await linkInstrument(desk, symbol);
  await investor.api.addToWatchlist({ params: { instrumentId: standin.idOf('WAN-HEALTH-E') } });
  await publishPiece(desk);

  await openAs(page, investor, '/notifications');
  await button(page, /New investment theme/).click();
  await expect(shown(page, 'People live longer.')).toBeVisible();
  await expect(shown(page, 'YOM-CLEAN-E')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start as a plan').click();
  await page.getByRole('textbox', { name: 'Initial amount' }).fill('4000');
  await page.getByRole('checkbox', { name: /I understand/ }).click();
  await button(page, 'Start plan').click();
  await enterPin(page);
  await expect(page).toHaveURL(/\/plans\/[\w-]{36}/);
  expect((await investor.api.listPlans()).items).toMatchObject([
    { themeId: expect.any(String), status: 'active' },
  ]);
  await expectCleanBooks(standin);
});

test('typing survives leaving the page, markup is refused, and a withdrawn article is gone', async ({
  browser,
  page,
  standin,
}) => {
  const desk = await openConsole(browser, standin);
  await writePiece(desk, {
    kind: 'Article',
    title: 'S&J <i>results</i>',
    text: '<script>alert(1)</script>',
  });
  await desk.getByRole('link', { name: 'KYC Queue' }).click();
  await desk.goBack();
  await expect(desk.getByLabel('English title')).toHaveValue('S&J <i>results</i>');

  await button(desk, 'Save draft').click();
  for (const label of ['Thai text', 'English text']) {
    await expect(desk.getByLabel(label)).toHaveAttribute('aria-invalid', 'true');
    await desk.getByLabel(label).fill('Sales rose.');
  }
  await publishPiece(desk);

  await openAs(page, await standin.newInvestor(), '/insights');
  await expect(shown(page, 'S&J <i>results</i>')).toBeVisible();
  await expectAccessible(page);
  await pressAndConfirm(desk, 'Withdraw');
  await expect(desk.getByText('Withdrawn from the app')).toBeVisible();
  await button(page, /S&J/).click();
  await expect(shown(page, 'This is no longer published')).toBeVisible();
});
