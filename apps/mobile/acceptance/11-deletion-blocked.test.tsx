import { screen } from '@testing-library/react-native';
import { launchAs, press } from '../testing/app';
import { newShareholder } from '../testing/holdings';

test('a user with holdings cannot delete the account, and is shown the closing checklist', async () => {
  const investor = await newShareholder();
  await launchAs(investor, 'profile');
  await press('Delete account and data');

  const checklist = await screen.findByTestId('closing-checklist');
  expect(checklist).toHaveTextContent(/Sell your holdings.*Withdraw your cash/);
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  const request = investor.api.requestDeletion({ body: { confirmation: investor.confirmation } });
  await expect(request).rejects.toMatchObject({ status: 409, code: 'deletion_blocked' });

  await press(/Sell your holdings/);
  expect(await screen.findByTestId('portfolio-total')).toBeOnTheScreen();
});
