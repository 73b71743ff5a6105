import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, phone, press, pressKeys, standin, waitForStream } from '../testing/app';

test('an alert above 30 notifies once when the price reaches 31, and becomes inactive', async () => {
  const investor = await standin.newInvestor();
  await launchAs(investor, `instruments/${standin.idOf('PTT')}`);
  await waitForStream();
  await press('Set alert');
  await press('Above', 'radio');
  await pressKeys('30');
  await press('Save alert');
  await screen.findByText('Alert set');

  for (const price of ['31', '29', '31']) {
    await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price } });
  }

  await waitFor(() => expect(phone.tray).toHaveLength(1));
  expect(phone.tray[0].title).toMatch(/^PTT is at or above .*30\.00/);

  await launchAs(investor);
  await press('Notifications, 1 unread');
  expect(await screen.findAllByRole('button', { name: /PTT is at or above/ })).toHaveLength(1);
  await press('Price alerts');
  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  expect(phone.tray).toHaveLength(1);
});
