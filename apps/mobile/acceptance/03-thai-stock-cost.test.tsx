import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { launchAs, press, standin } from '../testing/app';
import { confirmBuy, expectText } from '../testing/trading';

test('100 shares at 20 cost 2,000 plus the regulatory fee, and that much is held', async () => {
  const investor = await standin.newInvestor({ cashThb: '10000' });
  await launchAs(investor, `instruments/${standin.idOf('PTT')}`);
  await press('Buy');

  await expectText('ticket-price', '฿20.00');
  expect(screen.getByTestId('ticket-size')).toHaveTextContent('100');
  expect(screen.getByTestId('line-commission')).toHaveTextContent(/฿0\.00$/);
  expect(screen.getByTestId('line-regulatoryFee')).toHaveTextContent(/฿0\.15$/);
  expect(screen.getByTestId('line-total')).toHaveTextContent(/฿2,000\.15$/);

  await confirmBuy(investor.confirmation.pin);

  await expectText('order-state', 'Open');
  await expectText('cash-held', /฿2,000\.15$/);
  expect(await investor.cash()).toMatchObject({ available: '7999.85', onHold: '2000.15' });
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
