import { button, expect, pressKeys, shown, test } from '../harness';
import {
  confirmBuy,
  enterPin,
  expectCleanBooks,
  expectState,
  fillLatest,
  openTicket,
  ordersOf,
  part,
} from '../harness/trading';

test('a buy at the opening auction is sold again at the closing one', async ({ page, standin }) => {
  const at = (time: string) =>
    standin.sandbox.moveClock({ body: { now: `2027-01-07T${time}:00+07:00` } });
  const types = page.getByRole('radiogroup', { name: 'Order type' }).getByRole('radio');
  const choose = (name: string) => page.getByRole('radio', { name }).click();
  const investor = await standin.newInvestor();

  await test.step('ATO holds one tick above the ceiling, and returns the rest', async () => {
    await at('09:40');
    await openTicket(page, investor, standin.idOf('PTT'));
    await expect(types).toHaveText(['Limit', 'ATO']);
    await choose('ATO');
    await pressKeys(page, '200');
    await expect(part(page, 'line-hold')).toContainText('฿5,220.39');
    await confirmBuy(page);
    await expectState(page, 'Open');
    await expect(shown(page, 'Buy PTT · 200 shares at the open (ATO)')).toBeVisible();
    await expect(button(page, 'Change')).toHaveCount(0);

    await fillLatest(standin, investor, '200', '20.10');
    await expectState(page, 'Filled');
    await expect(shown(page, '200 shares filled at an average of ฿20.10')).toBeVisible();
    await expect(part(page, 'cash-spent')).toContainText('฿4,020.30');
    await expect(part(page, 'cash-released')).toContainText('฿1,200.09');
  });

  await test.step('ATO, chosen as the market opens, is refused and never swapped', async () => {
    await button(page, 'Done').click();
    await button(page, 'Sell').click();
    await choose('ATO');
    await at('10:00');
    await expect(types).toHaveText(['Limit', 'Market', 'ATO']);
    await expect(part(page, 'ticket-blocked')).toContainText('does not take this order type');
    await expect(button(page, 'Review sale')).toBeDisabled();
  });

  await test.step('what the closing auction leaves of an ATC is free again', async () => {
    await at('16:31');
    await choose('ATC');
    await button(page, 'All').click();
    await button(page, 'Review sale').click();
    await button(page, 'Confirm sale').click();
    await enterPin(page);
    await expectState(page, 'Open');

    await fillLatest(standin, investor, '100', '20.50');
    await at('17:00');
    await expectState(page, 'Partly filled, rest cancelled');
    await expect(part(page, 'cash-proceeds')).toContainText('฿2,049.85');
  });

  expect(await ordersOf(investor)).toMatchObject([{ type: 'atc' }, { type: 'ato' }]);
  const { holdings } = await investor.api.getPortfolio();
  expect(holdings).toMatchObject([{ quantity: '100', available: '100' }]);
  expect(await investor.cash()).toMatchObject({ available: '8029.55', onHold: '0.00' });
  await expectCleanBooks(standin);
});
