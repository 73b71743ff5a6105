import { button, expect, expectAccessible, pressKeys, shown, test } from '../harness';
import { openTicket, part } from '../harness/trading';

test('150 shares of a stock with lots of 100 is an error, and cannot be submitted', async ({
  page,
  standin,
}) => {
  await openTicket(page, await standin.newInvestor(), standin.idOf('PTT'));
  await pressKeys(page, '150');

  await expect(shown(page, 'The quantity must be a multiple of the lot size, 100.')).toBeVisible();
  await expect(button(page, 'Review buy')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Raise the quantity').click();
  await expect(part(page, 'ticket-size')).toHaveText('200');
  await expect(button(page, 'Review buy')).toBeEnabled();
});
