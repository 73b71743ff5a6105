import { launchAs, press, standin } from '../testing/app';
import { expectText, ordersOf } from '../testing/trading';

test('cancelling an open limit order returns its cash', async () => {
  const investor = await standin.newInvestor();
  await investor.order({ instrumentId: standin.idOf('PTT'), quantity: '100', limitPrice: '20' });
  await launchAs(investor, 'orders');

  await press(/100 shares at ฿20\.00/);
  await expectText('order-state', 'Open');
  await expectText('cash-held', /฿2,000\.15$/);
  await press('Cancel order');
  await press('Yes, cancel it');

  await expectText('order-state', 'Cancelled');
  await expectText('cash-held', /฿0\.00$/);
  await expectText('cash-released', /฿2,000\.15$/);
  expect(await ordersOf(investor)).toMatchObject([{ status: 'cancelled' }]);
  const { available, onHold } = await investor.cash();
  expect([Number(available), Number(onHold)]).toEqual([10000, 0]);
});
