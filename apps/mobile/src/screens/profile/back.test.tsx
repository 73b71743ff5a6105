import { screen } from '@testing-library/react-native';
import {
  launchApp,
  launchAs,
  press,
  pressBackButton,
  pressKeys,
  standin,
  typeInto,
} from '../../../testing/app';
import { NATIONAL_ID } from '../../../testing/registration';

test('back from the recovery code returns to the form as it was typed', async () => {
  await launchApp();
  await press('Use a password');
  await press('Forgot your password?');
  await typeInto('National ID', NATIONAL_ID);
  await typeInto('Mobile number or e-mail', '0812345678');
  await typeInto('New password', 'a new passphrase');
  await press('Continue');
  await screen.findByText('Enter your code');

  await pressBackButton();
  expect(await screen.findByLabelText('National ID')).toHaveDisplayValue(NATIONAL_ID);
});

test('back from the code for a new number returns to that number', async () => {
  const { confirmation, ...investor } = await standin.newInvestor();
  await launchAs(investor, 'profile');
  await press(/Mobile number/);
  await typeInto('New mobile number', '0899990001');
  await press('Send code');
  await pressKeys(confirmation.pin);
  await screen.findByLabelText('Six-digit code');

  await pressBackButton();
  expect(await screen.findByLabelText('New mobile number')).toHaveDisplayValue('0899990001');
});

test('back in the retake returns to the last answer, then asks before losing it', async () => {
  await launchAs(await standin.newInvestor(), 'profile');
  await press('Retake the questionnaire');
  await press('60 or over', 'radio');
  await press('Continue');
  await screen.findByLabelText('Question 2 of 10');

  await pressBackButton();
  expect(await screen.findByRole('radio', { name: '60 or over' })).toBeChecked();

  await pressBackButton();
  expect(await screen.findByText('Leave the questionnaire?')).toBeOnTheScreen();
});
