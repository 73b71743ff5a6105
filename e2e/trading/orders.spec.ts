import { button, expect, expectAccessible, openAs, shown, test } from '../harness';
import { buyAndFill, expectCleanBooks, ordersOf, part } from '../harness/trading';

test('with no orders, the list says what to do next', async ({ page, standin }) => {
  await openAs(page, await standin.newInvestor(), '/orders');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await expect(button(page, 'Cancel all')).toHaveCount(0);
  await button(page, 'Find an investment').click();
  await expect(page).toHaveURL(/explore/);
});

test('the list pages, and cancel-all keeps to the filter', async ({ page, standin }) => {
  const investor = await standin.newInvestor({ cashThb: '100000' });
  await investor.order({
    instrumentId: standin.idOf('BTC'),
    quantity: '0.001',
    limitPrice: '3000000',
    acceptRisk: true,
  });
  for (let placed = 0; placed < 26; placed++) {
    await investor.order({ instrumentId: standin.idOf('TTB'), quantity: '100', limitPrice: '2' });
  }
  await openAs(page, investor, '/orders');
  await expect(shown(page, '25+ open')).toBeVisible();
  await expectAccessible(page);
  await expect(async () => {
    await part(page, 'order-row').last().scrollIntoViewIfNeeded();
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, '0.001 BTC at')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await button(page, 'Filter orders').click();
  await page.getByRole('radio', { name: 'Thai stocks' }).click();
  await button(page, 'Done').click();
  await button(page, 'Cancel all').click();
  await button(page, 'Yes, cancel them').click();
  await page.getByRole('radio', { name: 'Open' }).click();
  await expect(shown(page, 'No orders match')).toBeVisible();

  await button(page, 'Clear the filter').click();
  await expect(part(page, 'order-row')).toHaveText([/BTC/]);
  expect((await ordersOf(investor))[0]).toMatchObject({ status: 'cancelled' });
  await expectCleanBooks(standin);
});

test('cash on hold leads to the orders that hold it, and not to a plan’s', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor({ cashUsd: '500' });
  await investor.order({ instrumentId: standin.idOf('PTT'), quantity: '100', limitPrice: '20' });
  await investor.order({ instrumentId: standin.idOf('TTB'), quantity: '500', limitPrice: '2' });
  await investor.order({
    instrumentId: standin.idOf('AAPL'),
    quantity: '1',
    limitPrice: '100',
    acceptRisk: true,
  });
  const [model] = (await investor.api.listPlanModels()).items;
  const { confirmation } = investor;
  const body = { modelId: model!.id, initialAmount: '5000', confirmation };
  await investor.api.startPlan({ key: 'plan', body });
  await standin.settle();
  expect((await ordersOf(investor))[0]!.planId).not.toBeNull();
  await openAs(page, investor);
  await page.getByTestId('home-on-hold-THB').click();

  await expect(part(page, 'on-hold')).toHaveText('฿3,000.22');
  await expect(part(page, 'order-row')).toHaveText([/TTB.*฿1,000\.07/, /PTT.*฿2,000\.15/]);
  await expectAccessible(page);
});

test('a Hong Kong order gives the rate of the dollars that pay for it', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor({ cashUsd: '5000' });
  const order = { symbol: '1810', quantity: '200', limitPrice: '40' };
  await openAs(page, investor, `/orders/${(await buyAndFill(standin, investor, order)).id}`);
  await expect(shown(page, '1 USD = ฿36.00')).toBeVisible();
});

test('an order that does not exist offers a way back, and no retry', async ({ page, standin }) => {
  await openAs(page, await standin.newInvestor(), `/orders/${crypto.randomUUID()}`);
  await expect(shown(page, 'We could not find that.')).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
  await button(page, 'Go back').click();
  await expect(part(page, 'portfolio-total')).toBeVisible();
});
