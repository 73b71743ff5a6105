import { fireEvent, screen } from '@testing-library/react-native';
import { biometrics } from '@/device/biometrics';
import { blockNetwork, launchApp, phone, press, quitApp, standin } from '../../../testing/app';
import { enterPin, expectText, openTicket, ordersOf } from '../../../testing/trading';

async function enrolledInvestor() {
  const investor = await standin.newInvestor();
  const key = await investor.api.addDeviceKey({ body: investor.confirmation });
  phone.biometrics = 'accepts';
  await biometrics.storeKey(key, 'Enrol');
  return { ...investor, keyId: key.id };
}

async function reviewOrder(investor) {
  await openTicket(investor, 'PTT');
  await press('Review buy');
  return screen.findByRole('button', { name: 'Confirm buy', disabled: false });
}

test('with biometrics, a double tap on Confirm sends one order and asks for no PIN', async () => {
  const investor = await enrolledInvestor();
  const confirm = await reviewOrder(investor);
  // Both presses reach the handler of one frame, before the button can disable itself.
  let pressable = confirm;
  while (!pressable.props.onPress) pressable = pressable.parent;
  const { onPress } = pressable.props;
  onPress();
  onPress();

  await expectText('order-state', 'Open');
  await standin.settle();
  expect(await ordersOf(investor)).toHaveLength(1);
});

test('a double tap on Review does not land on Confirm', async () => {
  await openTicket(await enrolledInvestor(), 'PTT');
  fireEvent.press(await screen.findByRole('button', { name: 'Review buy', disabled: false }));
  expect(screen.getByRole('button', { name: 'Confirm buy' })).toBeDisabled();
});

test('a declined biometric check falls back to the PIN, and can be tried again', async () => {
  const investor = await enrolledInvestor();
  phone.biometrics = 'declines';
  fireEvent.press(await reviewOrder(investor));
  await screen.findByTestId('pin-pad');
  expect(await ordersOf(investor)).toEqual([]);

  phone.biometrics = 'accepts';
  await press('Use fingerprint or face');
  await expectText('order-state', 'Open');
});

test('a revoked device key is forgotten, and the PIN takes over', async () => {
  const investor = await enrolledInvestor();
  await investor.api.removeDeviceKey({ params: { id: investor.keyId } });
  fireEvent.press(await reviewOrder(investor));

  await screen.findByText(/no longer set up on this phone/);
  await enterPin(investor.confirmation.pin);
  await expectText('order-state', 'Open');
  expect(await biometrics.storedKeyId()).toBeNull();
});

test('an order cut off from the server is settled at the next start', async () => {
  const investor = await standin.newInvestor();
  fireEvent.press(await reviewOrder(investor));
  await screen.findByTestId('pin-pad');
  blockNetwork('all');
  await enterPin(investor.confirmation.pin);
  await screen.findByText('No answer yet');

  await quitApp();
  blockNetwork('nothing');
  await launchApp();
  expect(await screen.findByText('Your order was not placed')).toBeOnTheScreen();
  expect(await ordersOf(investor)).toEqual([]);
});

test('a rooted phone cannot trade', async () => {
  phone.rooted = true;
  await openTicket(await standin.newInvestor(), 'PTT');
  await expectText('gate-banner', /rooted|jailbroken/);
  expect(screen.getByRole('button', { name: 'Review buy' })).toBeDisabled();
});
