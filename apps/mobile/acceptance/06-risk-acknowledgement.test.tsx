import { screen } from '@testing-library/react-native';
import { press, standin } from '../testing/app';
import { enterPin, expectText, openTicket } from '../testing/trading';

test('a first crypto buy shows the risk warning, and stores its acknowledgement', async () => {
  const investor = await standin.newInvestor({ riskLevel: 5, disclosuresAcked: false });
  const acked = async () =>
    (await investor.api.listDisclosures()).items
      .filter(({ ackedAt }) => ackedAt)
      .map(({ topic }) => topic);
  await openTicket(investor, 'BTC');

  await press('Review buy');
  expect(await screen.findByRole('button', { name: 'Confirm buy' })).toBeDisabled();
  await press('I understand', 'checkbox');
  await press('Confirm buy');

  expect(await screen.findByText(/You may lose your entire investment/)).toBeOnTheScreen();
  expect(await acked()).not.toContain('crypto');

  await press('I have read and accept the risks');
  await enterPin(investor.confirmation.pin);

  await expectText('order-state', 'Open');
  expect(await acked()).toContain('crypto');
  expect(await acked()).not.toContain('th_stock');
});
