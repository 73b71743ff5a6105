import { button, expect, expectAccessible, test } from '../harness';
import { enterPin, expectState, openTicket, part } from '../harness/trading';

test('100 shares at 20 cost 2,000 plus the regulatory fee, and that much is held', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor({ cashThb: '10000' });
  await openTicket(page, investor, standin.idOf('PTT'));

  await expect(part(page, 'ticket-size')).toHaveText('100');
  await expect(part(page, 'ticket-price')).toHaveText('฿20.00');
  await expect(part(page, 'line-commission')).toContainText('฿0.00');
  await expect(part(page, 'line-regulatoryFee')).toContainText('฿0.15');
  await expect(part(page, 'line-total')).toContainText('฿2,000.15');

  // With Buy on the detail, these are the three taps before the PIN.
  await button(page, 'Review buy').click();
  await expectAccessible(page);
  await button(page, 'Confirm buy').click();
  await enterPin(page);

  await expectState(page, 'Open');
  await expect(part(page, 'cash-held')).toContainText('฿2,000.15');
  expect(await investor.cash()).toMatchObject({ available: '7999.85', onHold: '2000.15' });
  await expectAccessible(page);
});
