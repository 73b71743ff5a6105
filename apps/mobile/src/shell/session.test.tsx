import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/api/session';
import { hasOfflinePin, rememberOfflinePin } from '@/stores/offline-pin';
import {
  launchApp,
  launchAs,
  phone,
  press,
  pressKeys,
  setAirplaneMode,
  setAppState,
  spendInBackground,
  standin,
  typeInto,
  waitUntilSaved,
} from '../../testing/app';

const SESSION_ENDED = 'Your session has ended. Please sign in again.';
const total = () => screen.findByTestId('portfolio-total');

test('a code signs in after a mistyped number and a wrong code, and survives a relaunch', async () => {
  const { phone: number } = await standin.newInvestor();
  await launchApp();
  await typeInto('Mobile number or e-mail', '0812');
  await press('Send me a code');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();

  await typeInto('Mobile number or e-mail', number);
  await press('Send me a code');
  await screen.findByText(/^Your code is \d{6}$/);
  const { code } = await standin.sandbox.getInbox({ query: { to: number } });
  await typeInto('Six-digit code', code === '000000' ? '111111' : '000000');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  await press('Use this code');
  expect(await total()).toHaveTextContent('฿10,000.00');

  await launchApp();
  expect(await total()).toHaveTextContent('฿10,000.00');
});

test('balances are covered while away, and 15 minutes away end the session', async () => {
  await launchAs(await standin.newInvestor());
  await total();
  await setAppState('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();

  await spendInBackground(14);
  await waitFor(() => expect(screen.queryByTestId('privacy-cover')).toBeNull());
  expect(await total()).toBeOnTheScreen();

  await spendInBackground(15);
  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
  expect(phone.secureStore.has('session')).toBe(false);
});

test('setting the clock back does not keep a session alive', async () => {
  await launchAs(await standin.newInvestor());
  await total();
  await spendInBackground(-60);
  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
});

test('offline, the PIN opens the saved portfolio of an ended session, until five misses', async () => {
  await launchAs(await standin.newInvestor());
  await rememberOfflinePin('258036');
  await waitUntilSaved('totalThb');
  setAirplaneMode(true);
  await spendInBackground(20);
  await launchApp();

  await press('See the saved portfolio');
  await pressKeys('258036');
  expect(await total()).toHaveTextContent('฿10,000.00');

  await spendInBackground(1);
  for (const triesLeft of [4, 3, 2, 1]) {
    await pressKeys('111111');
    await screen.findByText(`Wrong PIN. Tries left: ${triesLeft}`);
  }
  await pressKeys('111111');
  await screen.findByText('Sign in to see your portfolio');
  expect(await hasOfflinePin()).toBe(false);
});

test('a session that the server refuses returns to sign-in', async () => {
  const { userId } = await standin.newInvestor();
  await launchAs({ userId, token: 'no-longer-valid' });
  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
});

test('signing out ends the session on the server and leaves nothing on the phone', async () => {
  const investor = await standin.newInvestor();
  await launchAs(investor);
  await rememberOfflinePin('258036');
  await waitUntilSaved('totalThb');

  await act(signOut);

  await screen.findByRole('button', { name: 'Send me a code' });
  expect(phone.secureStore.size).toBe(0);
  await waitFor(async () =>
    expect((await AsyncStorage.getItem('saved-queries')) ?? '').not.toContain('totalThb'),
  );
  await waitFor(() => expect(investor.api.getMe()).rejects.toMatchObject({ status: 401 }));
});

test('an expired token is renewed without the user noticing', async () => {
  const password = 'a long enough password';
  const investor = await standin.newInvestor({ password });
  await launchApp();
  await press('Use a password');
  await typeInto('Mobile number or e-mail', investor.phone);
  await typeInto('Password', password);
  await press('Sign in');
  await total();
  const firstTokens = phone.secureStore.get('session');

  await standin.sandbox.moveClock({ body: { now: '2027-01-06T10:41:00+07:00' } });
  await press('Notifications');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  await waitFor(() => expect(phone.secureStore.get('session')).not.toBe(firstTokens));
  expect(screen.queryByText(SESSION_ENDED)).toBeNull();
});
