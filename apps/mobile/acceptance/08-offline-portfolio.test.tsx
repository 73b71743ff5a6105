import { screen } from '@testing-library/react-native';
import { launchApp, launchAs, press, setAirplaneMode, waitUntilSaved } from '../testing/app';
import { newShareholder } from '../testing/holdings';

test('offline, a reopened Home shows saved values with their time, and Buy is disabled', async () => {
  await launchAs(await newShareholder());
  expect(await screen.findByTestId('portfolio-total')).toHaveTextContent('฿9,999.85');
  await waitUntilSaved('lotSize');

  setAirplaneMode(true);
  await launchApp();

  expect(await screen.findByText('Offline, as of 6 Jan 2027 10:30')).toBeOnTheScreen();
  expect(screen.getByTestId('portfolio-total')).toHaveTextContent('฿9,999.85');
  expect(screen.getByRole('button', { name: 'Fund account' })).toBeDisabled();
  await press(/PTT/);
  expect(await screen.findByRole('button', { name: 'Buy' })).toBeDisabled();

  setAirplaneMode(false);
  expect(await screen.findByRole('button', { name: 'Buy', disabled: false })).toBeOnTheScreen();
});
