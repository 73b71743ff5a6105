import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/cache';
import { launchAs, press, standin, typeInto } from '../../../testing/app';
import { enterPin, expectText } from '../../../testing/trading';

test('a new investor starts the plan for their level, typing in Thai digits, and pauses it', async () => {
  const investor = await standin.newInvestor({ riskLevel: 3 });
  await launchAs(investor, 'plans');
  await press('See the model for my level');
  await typeInto('Initial amount', '๑๐,๐๐๑');
  expect(screen.getByRole('button', { name: 'Start plan' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Deposit' })).toBeOnTheScreen();
  await press('Close');
  await press('Stay here');
  await typeInto('Initial amount', '๔,๐๐๐');
  await typeInto('Monthly amount (optional)', ' ฿500 ');
  // Until it knows which disclosures were accepted, the form would show them again.
  await waitFor(() => expect(queryClient.getQueryData(['disclosures'])).toBeDefined());
  await press('Start plan');
  await enterPin(investor.confirmation.pin);

  await expectText('plan-value', '฿4,000.00');
  expect(screen.getByText('6 Feb 2027')).toBeOnTheScreen();
  expect(await investor.cash()).toMatchObject({ available: '6000.00' });

  await press('Pause');
  await screen.findByRole('button', { name: 'Resume' });
  expect((await investor.api.listPlans({ query: {} })).items).toMatchObject([
    { riskLevel: 3, initialAmount: '4000.00', monthlyAmount: '500.00', status: 'paused' },
  ]);
});
