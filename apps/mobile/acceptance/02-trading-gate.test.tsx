import { screen } from '@testing-library/react-native';
import { launchAs, press, standin } from '../testing/app';
import { expectText } from '../testing/trading';

test('with KYC pending, the ticket disables Buy and shows the pending status', async () => {
  const applicant = await standin.newInvestor({ kycStatus: 'pending' });
  await launchAs(applicant, `instruments/${standin.idOf('PTT')}`);
  await press('Buy');

  expect(await screen.findByRole('button', { name: 'Review buy' })).toBeDisabled();
  await expectText('gate-banner', /Your application is pending review/);
});
