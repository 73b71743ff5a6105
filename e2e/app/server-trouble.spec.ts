import { button, expect, openAs, pressKeys, shown, test } from '../harness';

test('a request that times out keeps the balance, and offers to try again', async ({
  page,
  standin,
}) => {
  await openAs(page, await standin.newInvestor(), '/cash');
  await expect(shown(page, '฿10,000.00').first()).toBeVisible();
  await button(page, 'Back').click();
  await page.route('**/api/cash', () => undefined);
  await button(page, 'Open the menu').click();
  await button(page, 'Cash').click();

  await expect(shown(page, 'This may be out of date')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, '฿10,000.00').first()).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, 'Try again').click();
  await expect(shown(page, 'This may be out of date')).toHaveCount(0);
});

test('a 403 brings up the gate', async ({ page, standin }) => {
  const approved = await (await standin.newInvestor()).api.getMe();
  const investor = await standin.newInvestor({ kycStatus: 'pending' });
  await page.route('**/api/me', (route) =>
    route.fulfill({ json: { ...approved, id: investor.userId } }),
  );
  await openAs(page, investor, `/instruments/${standin.idOf('PTT')}/buy`);
  await button(page, 'Review buy').click();
  await button(page, 'Confirm buy').click();
  await page.unrouteAll({ behavior: 'wait' });
  const refusal = page.waitForResponse((reply) => reply.status() === 403);
  await pressKeys(page, investor.confirmation.pin);

  await refusal;
  await expect(page.getByTestId('gate-banner').filter({ visible: true })).toBeVisible();
});

test("a 422 shows the server's reason, and nothing is held", async ({ page, standin }) => {
  const investor = await standin.newInvestor();
  // The ticket would refuse an odd lot itself, so the order is changed on its way.
  await page.route('**/api/orders', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), quantity: '150' } }),
  );
  await openAs(page, investor, `/instruments/${standin.idOf('PTT')}/buy`);
  await button(page, 'Review buy').click();
  await button(page, 'Confirm buy').click();
  const refusal = page.waitForResponse((reply) => reply.status() === 422);
  await pressKeys(page, investor.confirmation.pin);

  await refusal;
  await expect(page.getByRole('alert')).toContainText('multiple of the lot size');
  expect((await investor.api.listOrders({ query: {} })).items).toEqual([]);
});
