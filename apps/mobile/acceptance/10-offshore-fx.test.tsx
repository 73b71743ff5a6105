import { standin } from '../testing/app';
import { expectText, openTicket } from '../testing/trading';

test('100 dollars of a US stock at 36.0 shows as about 3,600 baht, marked indicative', async () => {
  await standin.sandbox.setRate({ body: { currency: 'USD', rateThb: '36.0' } });
  await openTicket(await standin.newInvestor({ cashUsd: '500' }), 'AAPL');

  await expectText('line-value', /\$100\.00$/);
  await expectText('line-valueThb', /฿36\.00, indicative.*≈ ฿3,600\.00$/);
});
