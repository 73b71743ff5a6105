import { button, expect, expectAccessible, openAs, pressKeys, shown, test } from '../harness';
import { expectTransferState, moveCash, requestTransfer } from '../harness/cash';
import { enterPin, expectCleanBooks, fillLatest, part } from '../harness/trading';

test('an investor deposits, converts it all, and waits for a withdrawal', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor({ cashThb: '0' });
  await openAs(page, investor, '/cash');
  await expect(shown(page, 'No transfers yet')).toBeVisible();

  await moveCash(page, 'Deposit', '4600');
  await expect(part(page, 'can-buy')).toContainText('฿4,600.00');
  await expect(part(page, 'transfer-row')).toContainText('+฿4,600.00');
  await expectAccessible(page);

  standin.simulator.bank.setMode('slow');
  await requestTransfer(page, 'Withdraw', '1000');
  await expectTransferState(page, 'In progress');
  await expectAccessible(page);
  await button(page, 'Got it').click();
  await expect(part(page, 'held-for-bank')).toContainText('฿1,000.00');
  standin.simulator.bank.setMode('normal');
  await expect(part(page, 'held-for-bank')).toBeHidden();

  await button(page, 'Convert').click();
  await button(page, 'All').click();
  await expect(shown(page, '≈ $100.00 at 36.00, indicative')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Get a firm rate').click();
  await expect(button(page, 'Confirm conversion')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Confirm conversion').click();
  await standin.sandbox.setRate({ body: { currency: 'USD', rateThb: '40' } });
  await standin.sandbox.moveClock({ body: { now: '2027-01-06T10:32:00+07:00' } });
  await enterPin(page);
  await button(page, 'Get a new rate').click();
  await expect(shown(page, '$90.00')).toBeVisible();
  await button(page, 'Confirm conversion').click();
  await enterPin(page);
  await expectTransferState(page, 'Done');
  await button(page, 'Done').click();

  await expect(part(page, 'can-buy')).toContainText('฿0.00');
  await page.getByRole('radio', { name: 'US dollars' }).click();
  await expect(part(page, 'can-buy')).toContainText('$90.00');
  await expectCleanBooks(standin);
});

test('a refused deposit says why and moves nothing', async ({ page, standin }) => {
  await openAs(page, await standin.newInvestor(), '/cash');
  standin.simulator.bank.setMode('refuse');
  await requestTransfer(page, 'Deposit', '500');
  await expectTransferState(page, 'Failed');
  await expect(shown(page, 'Your bank account has too little in it')).toBeVisible();
  await button(page, 'Close').click();
  await expect(part(page, 'can-buy')).toContainText('฿10,000.00');
});

test('proceeds of a sale show their settlement date, and cannot leave before it', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor({ cashThb: '2000.15' });
  const lot = { instrumentId: standin.idOf('PTT'), quantity: '100' };
  await investor.order({ ...lot, limitPrice: '20' });
  await fillLatest(standin, investor, '100', '20');
  await investor.order({ ...lot, side: 'sell', limitPrice: '21' });
  await fillLatest(standin, investor, '100', '21');

  await openAs(page, investor, '/cash');
  await expect(part(page, 'can-buy')).toContainText('฿2,099.84');
  await expect(part(page, 'withdrawable')).toContainText('฿0.00');
  await button(page, 'Withdraw').click();
  await pressKeys(page, '500');
  await expect(shown(page, /can leave from 8 Jan 2027/)).toBeVisible();
  await expect(button(page, 'Review')).toBeDisabled();
  await button(page, 'Close').click();

  await button(page, /^Statement/).click();
  const sale = part(page, 'statement-line').filter({ hasText: 'Sell PTT' });
  for (const text of ['+฿2,099.84', 'Fee ฿0.16', '+฿100.00', 'Settles 8 Jan 2027']) {
    await expect(sale).toContainText(text);
  }
  await expectAccessible(page);
});

test('offline, the balances stay and no transfer can start', async ({ page, context, standin }) => {
  await openAs(page, await standin.newInvestor(), '/cash');
  await expect(part(page, 'can-buy')).toContainText('฿10,000.00');
  await context.setOffline(true);
  await expect(shown(page, /^Offline, as of/)).toBeVisible();
  for (const action of ['Deposit', 'Withdraw', 'Convert'])
    await expect(button(page, action)).toBeDisabled();
  await expect(part(page, 'can-buy')).toContainText('฿10,000.00');
});
