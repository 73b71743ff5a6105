import { screen } from '@testing-library/react-native';
import { press, pressKeys, standin } from '../testing/app';
import { expectText, openTicket } from '../testing/trading';

const LOT_ERROR = 'The quantity must be a multiple of the lot size, 100.';

test('150 shares of a stock with lots of 100 is an error, and cannot be submitted', async () => {
  await openTicket(await standin.newInvestor(), 'PTT');
  await expectText('ticket-price', '฿20.00');
  await pressKeys('150');

  expect(await screen.findByText(LOT_ERROR)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review buy' })).toBeDisabled();

  await press('Raise the quantity');
  await expectText('ticket-size', '200');
  expect(screen.queryByText(LOT_ERROR)).toBeNull();
  expect(screen.getByRole('button', { name: 'Review buy' })).toBeEnabled();
});
