import { screen, waitFor } from '@testing-library/react-native';
import {
  blockNetwork,
  launchApp,
  launchAs,
  phone,
  press,
  standin,
  typeInto,
} from '../../../testing/app';
import { enterCode, fillDetails, signInByCode } from '../../../testing/registration';

const newApplicant = () =>
  standin.newInvestor({ kycStatus: 'draft', cashThb: '0', disclosuresAcked: false });

test('someone who registers by e-mail verifies a phone, and uses the gallery without a camera', async () => {
  phone.cameraAllowed = false;
  await launchApp();
  await signInByCode('Applicant@Example.com');
  await fillDetails();
  await press('Continue');
  expect(await screen.findByText('Verify your mobile number first.')).toBeOnTheScreen();

  await press('Verify your mobile number');
  await typeInto('Mobile number', '๐๘๑๒๓๔๕๖๗๘');
  await press('Send code');
  await enterCode('0812345678');
  await screen.findByText('081-234-5678');
  await press('Continue');

  await press('Take photo');
  await press('Choose from gallery');
  expect(await screen.findByText('Added')).toBeOnTheScreen();
});

test('a mistyped ID is named beside its field, and the draft is saved all the same', async () => {
  const applicant = await newApplicant();
  await launchAs(applicant);
  await fillDetails();
  await typeInto('National ID', '1101700203451');
  await press('Continue');

  expect(screen.getByLabelText('National ID').props.accessibilityHint).toMatch(/ID/);
  await waitFor(async () => {
    expect((await applicant.api.getKyc()).draft).toMatchObject({
      step: 'details',
      details: { nationalId: '1101700203451' },
    });
  });
});

test('a draft that could not be saved says so, and is saved on retry', async () => {
  const applicant = await newApplicant();
  await launchAs(applicant);
  await screen.findByRole('checkbox');
  blockNetwork('all');
  await typeInto('First name', 'Test');
  await screen.findByText('Your latest changes are not saved yet');

  blockNetwork('nothing');
  await press('Try again');
  await waitFor(async () =>
    expect((await applicant.api.getKyc()).draft?.details.firstName).toBe('Test'),
  );
});
