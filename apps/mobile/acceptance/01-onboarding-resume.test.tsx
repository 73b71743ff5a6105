import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/cache';
import { launchApp, press } from '../testing/app';
import { fillDetails, NATIONAL_ID, signInByCode } from '../testing/registration';

test('an applicant who quits at the questionnaire resumes there, with earlier answers saved', async () => {
  await launchApp();
  await signInByCode('081-234-5678');
  await fillDetails();
  await press('Continue');
  for (let photo = 0; photo < 2; photo++) {
    await press('Take photo');
    await press('Capture');
    await waitFor(() => expect(screen.getAllByText('Added')).toHaveLength(photo + 1));
  }
  await press('Continue');
  await press('35 to 44', 'radio');
  await press('Continue');
  await press('Less than a quarter', 'radio');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  await launchApp();

  expect(await screen.findByText('Question 3 of 10')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('radio', { name: 'Less than a quarter' })).toBeChecked();
  await press('Back');
  expect(await screen.findByRole('radio', { name: '35 to 44' })).toBeChecked();
  await press('Back');
  expect(await screen.findAllByText('Added')).toHaveLength(2);
  await press('Back');
  expect(await screen.findByLabelText('National ID')).toHaveDisplayValue(NATIONAL_ID);
});
