import { screen, waitFor } from '@testing-library/react-native';
import {
  launchApp,
  launchAs,
  phone,
  press,
  pressKeys,
  standin,
  typeInto,
} from '../../../testing/app';
import { enterCode, NATIONAL_ID } from '../../../testing/registration';

test('biometrics are turned on with the PIN, and turning them off revokes the key', async () => {
  phone.biometrics = 'accepts';
  const { api, confirmation, ...investor } = await standin.newInvestor();
  await launchAs(investor, 'profile');
  await press(/face or fingerprint/, 'switch');
  await pressKeys(confirmation.pin);
  await screen.findByRole('switch', { name: /face or fingerprint/, checked: true });
  expect((await api.getMe()).biometric).toBe(true);

  await press(/face or fingerprint/, 'switch');
  await waitFor(async () => expect((await api.getMe()).biometric).toBe(false));
});

test('a new PIN must be entered the same way twice', async () => {
  const { api, confirmation, ...investor } = await standin.newInvestor();
  await launchAs(investor, 'profile');
  await press('Change PIN');
  await pressKeys(confirmation.pin);
  await screen.findByText('Choose six digits');
  await pressKeys('918273918274');
  await screen.findByText('The two PINs differ. Start again.');
  await pressKeys('918273918273');
  await screen.findByText('PIN changed');
  await expect(api.checkPin({ body: { pin: '918273' } })).resolves.toEqual({ ok: true });
});

test('a risk score over two years old asks for a retake, which renews it', async () => {
  const investor = await standin.newInvestor();
  await standin.sandbox.moveClock({ body: { now: '2029-01-08T10:30:00+07:00' } });
  await launchAs(investor, 'profile');
  await screen.findByText(/over two years old/);
  await press('Retake the questionnaire');
  for (let question = 1; question <= 10; question++) {
    // The last choice is the boldest.
    await press(/./, 'radio');
    await press(question < 10 ? 'Continue' : 'See my level');
  }
  await press('Done');
  expect(await screen.findByText('Valid until 8 Jan 2031')).toBeOnTheScreen();
});

test('a forgotten password is reset by code and national ID', async () => {
  const login = '0812345678';
  await standin.backend.auth.createUser({
    phone: '+66812345678',
    name: 'Test investor',
    kycStatus: 'approved',
    nationalId: NATIONAL_ID.replaceAll('-', ''),
  });
  await launchApp();
  await press('Use a password');
  await press('Forgot your password?');
  await typeInto('National ID', NATIONAL_ID);
  await typeInto('Mobile number or e-mail', login);
  await typeInto('New password', 'a new passphrase');
  await press('Continue');
  await enterCode(login);

  await screen.findByText('Password reset');
  await screen.findByRole('button', { name: 'Fund account' });
  const signIn = standin
    .clientFor()
    .signInWithPassword({ body: { login, password: 'a new passphrase' } });
  await expect(signIn).resolves.toBeDefined();
});
