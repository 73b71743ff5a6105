import { button, expect, pressKeys, shown, test } from '../harness';
import { confirmBuy, expectState, openTicket, ordersOf, part } from '../harness/trading';

test('a halt shows on the ticket and stops the order until it is lifted', async ({
  page,
  standin,
}) => {
  await openTicket(page, await standin.newInvestor(), standin.idOf('PTT'));
  await standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: ['H'] } });
  await expect(shown(page, 'H · Trading halted')).toBeVisible();
  await expect(button(page, 'Review buy')).toBeDisabled();

  await standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: [] } });
  await expect(button(page, 'Review buy')).toBeEnabled();
});

test('a tick leaves the limit alone, and a limit far through the market is warned of', async ({
  page,
  standin,
}) => {
  await openTicket(page, await standin.newInvestor(), standin.idOf('PTT'));
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '18' } });
  await expect(shown(page, /Your limit is 11\.1% above the market/)).toBeVisible();
  await expect(part(page, 'ticket-price')).toHaveText('฿20.00');
});

test('a market order shows its hold, and offers a limit when only the hold does not fit', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  await openTicket(page, investor, standin.idOf('PTT'));
  await button(page, 'Max').click();
  await expect(part(page, 'ticket-size')).toHaveText('400');
  await page.getByRole('radio', { name: 'Market' }).click();
  await expect(part(page, 'line-total')).toContainText('฿8,000.60');
  await expect(part(page, 'line-hold')).toContainText('฿10,400.78');

  await button(page, 'Use limit ฿20.00').click();
  await confirmBuy(page);
  await expectState(page, 'Open');
  expect(await ordersOf(investor)).toMatchObject([{ type: 'limit', quantity: '400' }]);
});

test('a slow platform leaves the order pending, and a refusal gives its reason and a new ticket', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  await standin.sandbox.setPlatformMode({ body: { mode: 'slow' } });
  await openTicket(page, investor, standin.idOf('PTT'));
  await confirmBuy(page);
  await expectState(page, 'Pending');
  await standin.sandbox.setPlatformMode({ body: { mode: 'normal' } });
  await expectState(page, 'Open');

  await standin.sandbox.setPlatformMode({ body: { mode: 'refuse' } });
  await openTicket(page, investor, standin.idOf('PTT'));
  await button(page, 'Raise the quantity').click();
  await button(page, /^Bid/).click();
  await confirmBuy(page);
  await expectState(page, 'Rejected');
  await expect(shown(page, /The trading platform refused it/).first()).toBeVisible();
  await expect(part(page, 'cash-held')).toContainText('฿0.00');

  await button(page, 'Order again').click();
  await expect(part(page, 'ticket-size')).toHaveText('200');
  await expect(part(page, 'ticket-price')).toHaveText('฿19.95');
});

test('on a small phone, an error and the fees are in view together', async ({ page, standin }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openTicket(page, await standin.newInvestor(), standin.idOf('PTT'));
  async function expectInView(error: RegExp) {
    await expect(shown(page, error)).toBeInViewport({ ratio: 1 });
    await expect(part(page, 'line-regulatoryFee')).toBeInViewport({ ratio: 1 });
  }

  await pressKeys(page, '150');
  await expectInView(/multiple of the lot size/);
  await pressKeys(page, '00');
  await expectInView(/this needs ฿300,022\.47/);
  await button(page, 'Max').click();
  await part(page, 'ticket-price').click();
  await pressKeys(page, '27');
  await expectInView(/the ceiling of 26\.00/);
  await page.getByRole('radio', { name: 'Market' }).click();
  await expectInView(/this needs ฿10,400\.78/);
});

test('the review says that a stock’s limit ends with the day, and that a coin’s does not', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  for (const [symbol, lifetime] of [
    ['PTT', /by the end of the trading day is cancelled/],
    ['BTC', /until it fills or you cancel it/],
  ] as const) {
    await openTicket(page, investor, standin.idOf(symbol));
    await button(page, 'Review buy').click();
    await expect(shown(page, lifetime)).toBeVisible();
  }
});
