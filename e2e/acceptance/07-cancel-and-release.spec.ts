import { button, expect, openAs, test } from '../harness';
import { expectState, ordersOf, part } from '../harness/trading';

test('cancelling an open limit order returns its cash', async ({ page, standin }) => {
  const investor = await standin.newInvestor();
  await investor.order({ instrumentId: standin.idOf('PTT'), quantity: '100', limitPrice: '20' });
  await openAs(page, investor, '/orders');

  await part(page, 'order-row').click();
  await expectState(page, 'Open');
  await expect(part(page, 'cash-held')).toContainText('฿2,000.15');
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();

  await expectState(page, 'Cancelled');
  await expect(part(page, 'cash-held')).toContainText('฿0.00');
  await expect(part(page, 'cash-released')).toContainText('฿2,000.15');
  expect(await ordersOf(investor)).toMatchObject([{ status: 'cancelled' }]);
  const cash = await investor.cash();
  expect([Number(cash?.available), Number(cash?.onHold)]).toEqual([10000, 0]);
});
