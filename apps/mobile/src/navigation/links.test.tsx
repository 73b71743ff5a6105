import { screen, waitFor } from '@testing-library/react-native';
import {
  launchApp,
  launchAs,
  openLink,
  phone,
  press,
  quitApp,
  spendInBackground,
  standin,
  tapNotification,
  typeInto,
  waitForStream,
} from '../../testing/app';

const password = 'a long enough password';
const total = () => screen.findByTestId('portfolio-total');

async function signIn(investor) {
  await press('Use a password');
  await typeInto('Mobile number or e-mail', investor.phone);
  await typeInto('Password', password);
  await press('Sign in');
}

async function launchAndFill() {
  const investor = await standin.newInvestor({ password });
  await launchAs(investor);
  await waitForStream();
  const instrumentId = standin.idOf('PTT');
  const { id } = await investor.order({ instrumentId, quantity: '100', limitPrice: '20' });
  await standin.settle();
  const fill = { orderId: id, fillId: 'F1', quantity: '100', price: '20' };
  await standin.sandbox.sendFill({ body: fill });
  await waitFor(() => expect(phone.tray).toHaveLength(1));
  return investor;
}

test('a link that starts the app signed out is followed after sign-in, above Home', async () => {
  const investor = await standin.newInvestor({ password });
  await launchApp('notifications');
  await signIn(investor);
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  await press('Back');
  expect(await total()).toBeOnTheScreen();
});

test('a link that wakes the app is followed, after sign-in if the session has ended', async () => {
  const investor = await standin.newInvestor({ password });
  await launchAs(investor);
  await total();
  await spendInBackground(1, () => openLink('notifications'));
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();

  await spendInBackground(20, () => openLink('statement'));
  await signIn(investor);
  expect(await screen.findByRole('heading', { name: 'Statement' })).toBeOnTheScreen();
});

test('a notification that starts the app opens its order', async () => {
  await launchAndFill();
  await quitApp();
  tapNotification(phone.tray[0]);
  await launchApp();
  expect(await screen.findByText('Order status')).toBeOnTheScreen();
});

test("a tap on one user's notification is not followed for the next user", async () => {
  await launchAndFill();
  await spendInBackground(20, () => tapNotification(phone.tray[0]));
  await signIn(await standin.newInvestor({ password }));
  expect(await total()).toBeOnTheScreen();
  expect(screen.queryByText('Order status')).toBeNull();
});

test('a notification tapped after the session has ended opens its order after sign-in', async () => {
  const investor = await launchAndFill();
  await spendInBackground(20, () => tapNotification(phone.tray[0]));
  await signIn(investor);
  expect(await screen.findByText('Order status')).toBeOnTheScreen();
});
