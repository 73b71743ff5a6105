import { button, expect, expectAccessible, test } from '../harness';
import { openTicket, part } from '../harness/trading';

test('with KYC pending, the ticket disables Buy and shows the pending status', async ({
  page,
  standin,
}) => {
  await openTicket(page, await standin.newInvestor({ kycStatus: 'pending' }), standin.idOf('PTT'));

  await expect(button(page, 'Review buy')).toBeDisabled();
  await expect(part(page, 'gate-banner')).toContainText('Your application is pending review');
  await expectAccessible(page);
});
