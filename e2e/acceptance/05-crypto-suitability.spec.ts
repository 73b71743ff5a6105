import { button, expect, test } from '../harness';
import { openTicket, part } from '../harness/trading';

test('at risk level 2, a crypto buy is blocked with the reason', async ({ page, standin }) => {
  await openTicket(page, await standin.newInvestor({ riskLevel: 2 }), standin.idOf('BTC'));

  await expect(part(page, 'ticket-blocked')).toContainText(
    /not suitable for your risk level of 2.*level 4 or above/,
  );
  await expect(button(page, 'Review buy')).toBeDisabled();
});
