import { screen } from '@testing-library/react-native';
import { standin } from '../testing/app';
import { expectText, openTicket } from '../testing/trading';

test('at risk level 2, a crypto buy is blocked with the reason', async () => {
  await openTicket(await standin.newInvestor({ riskLevel: 2 }), 'BTC');

  await expectText('ticket-blocked', /not suitable for your risk level of 2.*level 4 or above/);
  expect(screen.getByRole('button', { name: 'Review buy' })).toBeDisabled();
});
