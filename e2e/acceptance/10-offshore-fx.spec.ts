import { expect, test } from '../harness';
import { openTicket, part } from '../harness/trading';

test('100 dollars of a US stock at 36.0 shows as about 3,600 baht, marked indicative', async ({
  page,
  standin,
}) => {
  await standin.sandbox.setRate({ body: { currency: 'USD', rateThb: '36.0' } });
  await openTicket(page, await standin.newInvestor({ cashUsd: '500' }), standin.idOf('AAPL'));

  await expect(part(page, 'line-value')).toContainText('$100.00');
  await expect(part(page, 'line-valueThb')).toHaveText(/฿36\.00, indicative.*≈ ฿3,600\.00/);
});
