import type { Page, Route } from '@playwright/test';
import { button, expect, shown, test } from '../harness';
import {
  confirmBuy,
  enterPin,
  expectState,
  openTicket,
  ordersOf,
  type Investor,
} from '../harness/trading';

/** Takes over the next order that the app sends, and resolves once `handle` has. */
async function interceptOrder(page: Page, handle: (route: Route) => unknown) {
  let report = () => {};
  const handled = new Promise<void>((resolve) => (report = resolve));
  const takeOver = async (route: Route) => {
    await handle(route);
    report();
  };
  await page.route('**/api/orders', takeOver, { times: 1 });
  return { handled };
}

const loseTheAnswer = (route: Route) => route.fetch();

async function expectOneOrder(investor: Investor) {
  expect(await ordersOf(investor)).toHaveLength(1);
  expect(await investor.cash()).toMatchObject({ onHold: '2000.15' });
}

let investor: Investor;

test.beforeEach(async ({ page, standin }) => {
  investor = await standin.newInvestor();
  await openTicket(page, investor, standin.idOf('PTT'));
});

test('an order whose answer times out is found, and not sent again', async ({ page }) => {
  await interceptOrder(page, loseTheAnswer);
  await confirmBuy(page);

  await expectState(page, 'Open');
  await expectOneOrder(investor);
});

test('an order that times out unsent can be retried, and its late copy is refused', async ({
  page,
  request,
}) => {
  const sent = page.waitForRequest('**/api/orders');
  await interceptOrder(page, () => undefined);
  await confirmBuy(page);

  await expect(shown(page, 'It did not go through')).toBeVisible();
  await expect(shown(page, 'The server is taking too long to answer.')).toBeVisible();
  await button(page, 'Try again').click();
  await enterPin(page);
  await expectState(page, 'Open');

  const late = await request.fetch(await sent);
  expect(await late.json()).toMatchObject({ code: 'key_voided' });
  await expectOneOrder(investor);
});

test('after a reload, the app tells of the order that went through', async ({ page }) => {
  const { handled } = await interceptOrder(page, loseTheAnswer);
  await confirmBuy(page);
  await handled;
  await page.reload();

  await expect(shown(page, 'Your order was placed')).toBeVisible();
  await button(page, 'View it').click();
  await expectState(page, 'Open');
  await expectOneOrder(investor);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('request-key');

  await button(page, 'Back').click();
  await expect(page.getByTestId('portfolio-total')).toBeVisible();
});

test('after a reload, an order that never arrived is reported and can be placed afresh', async ({
  page,
}) => {
  const { handled } = await interceptOrder(page, () => undefined);
  await confirmBuy(page);
  await handled;
  await page.reload();

  await expect(shown(page, 'Your order was not placed')).toBeVisible();
  await button(page, 'Done').click();
  await confirmBuy(page);
  await expectState(page, 'Open');
  await expectOneOrder(investor);
});

test('while the outcome cannot be learned, the app says so and offers only to check again', async ({
  page,
}) => {
  await page.route('**/settle', (route) => route.abort());
  await interceptOrder(page, (route) => route.fetch().then(() => route.abort()));
  await confirmBuy(page);
  await expect(shown(page, 'No answer yet')).toBeVisible();

  await page.unroute('**/settle');
  await button(page, 'Check again').click();
  await expectState(page, 'Open');
  await expectOneOrder(investor);
});

test('a key outlives a forced sign-in', async ({ page }) => {
  const session = await page.evaluate(() => localStorage.getItem('session'));
  const json = { code: 'unauthenticated', message: 'The session has ended' };
  await interceptOrder(page, (route) =>
    route.fetch().then(() => route.fulfill({ status: 401, json })),
  );
  await confirmBuy(page);
  await page.waitForFunction(() => localStorage.getItem('session') === null);

  await page.evaluate((saved) => localStorage.setItem('session', saved!), session);
  await page.goto('/');
  await expect(shown(page, 'Your order was placed')).toBeVisible();
  await expectOneOrder(investor);
});
