import { button, expect, expectAccessible, shown, test } from '../harness';
import { confirmBuy, enterPin, expectState, openTicket, ordersOf, part } from '../harness/trading';

const WRONG_PIN = '909192';

test('after five wrong PINs, the sixth attempt demands a one-time code', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  await openTicket(page, investor, standin.idOf('PTT'));
  await confirmBuy(page, WRONG_PIN);
  for (const triesLeft of [4, 3, 2, 1]) {
    await expect(shown(page, `Wrong PIN. Tries left: ${triesLeft}.`)).toBeVisible();
    if (triesLeft === 1) await expectAccessible(page);
    await enterPin(page, WRONG_PIN);
  }
  await expect(shown(page, 'PIN locked')).toBeVisible();

  await openTicket(page, investor, standin.idOf('PTT'));
  await button(page, 'Review buy').click();
  await button(page, 'Confirm buy').click();
  await expect(shown(page, 'PIN locked')).toBeVisible();
  await expect(part(page, 'pin-pad')).toHaveCount(0);
  expect(await ordersOf(investor)).toEqual([]);

  await button(page, 'Send the code').click();
  const sentCode = async () =>
    (await standin.sandbox.getInbox({ query: { to: investor.phone } })).code;
  await expect.poll(sentCode).not.toBeNull();
  await page.getByLabel('Six-digit code').fill((await sentCode())!);
  await enterPin(page);
  await expectState(page, 'Open');
});
