import { screen } from '@testing-library/react-native';
import { press, standin, typeInto } from '../testing/app';
import { confirmBuy, enterPin, expectText, openTicket, ordersOf } from '../testing/trading';

const WRONG_PIN = '909192';

test('after five wrong PINs, the sixth attempt demands a one-time code', async () => {
  const investor = await standin.newInvestor();
  await openTicket(investor, 'PTT');
  await confirmBuy(WRONG_PIN);
  for (const triesLeft of [4, 3, 2, 1]) {
    await screen.findByText(`Wrong PIN. Tries left: ${triesLeft}.`);
    await enterPin(WRONG_PIN);
  }
  await screen.findByText('PIN locked');

  await openTicket(investor, 'PTT');
  await press('Review buy');
  await press('Confirm buy');
  expect(await screen.findByText('PIN locked')).toBeOnTheScreen();
  expect(screen.queryByTestId('pin-pad')).toBeNull();
  expect(await ordersOf(investor)).toEqual([]);

  await press('Send the code');
  await screen.findByText(/Enter the code that we sent/);
  await standin.settle();
  const { code } = await standin.sandbox.getInbox({ query: { to: investor.phone } });
  await typeInto('Six-digit code', code);
  await enterPin(investor.confirmation.pin);
  await expectText('order-state', 'Open');
});
