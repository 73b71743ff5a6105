import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  launchApp,
  openLink,
  phone,
  press,
  pressBackButton,
  pressKeys,
  standin,
  typeInto,
} from '../../testing/app';
import { openTicket } from '../../testing/trading';

const button = (name: string) => screen.queryByRole('button', { name });

test('a sheet takes the screen reader, and back closes the sheet, then the step', async () => {
  await openTicket(await standin.newInvestor(), 'PTT');
  await press('Review buy');
  await press('Confirm buy');
  await screen.findByTestId('pin-pad');
  expect(button('Confirm buy')).toBeNull();
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');

  await pressBackButton();
  await waitFor(() => expect(screen.queryByTestId('pin-pad')).toBeNull());
  expect(button('Confirm buy')).toBeOnTheScreen();

  await pressBackButton();
  expect(button('Review buy')).toBeOnTheScreen();
});

test('back closes a screen that lies over a step, and leaves the step as it was', async () => {
  await openTicket(await standin.newInvestor(), 'PTT');
  await press('Review buy');
  openLink('notifications');
  await screen.findByText('No notifications yet');

  await pressBackButton();
  expect(await screen.findByRole('button', { name: 'Confirm buy' })).toBeOnTheScreen();
});

test('an error is a live region, and is announced on iOS, which has none', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await launchApp();
  await typeInto('Mobile number or e-mail', '0812');
  await press('Send me a code');

  const error = await screen.findByRole('alert');
  expect(error).toHaveProp('aria-live', 'assertive');
  await waitFor(() => expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0));
  for (const [text] of announce.mock.calls) expect(error).toHaveTextContent(text);
});

test('the slow root check runs once, not with each key on the ticket', async () => {
  await openTicket(await standin.newInvestor(), 'PTT');
  await pressKeys('200');
  expect(phone.rootChecks).toBe(1);
});
