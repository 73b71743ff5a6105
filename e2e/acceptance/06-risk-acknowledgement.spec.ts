import { button, expect, expectAccessible, shown, test } from '../harness';
import { enterPin, expectState, openTicket } from '../harness/trading';

test('a first crypto buy shows the risk warning, and stores its acknowledgement', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor({ riskLevel: 5, disclosuresAcked: false });
  const ackedAt = async () =>
    (await investor.api.listDisclosures()).items.find(({ topic }) => topic === 'crypto')?.ackedAt;
  await openTicket(page, investor, standin.idOf('BTC'));

  await button(page, 'Review buy').click();
  await expect(button(page, 'Confirm buy')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await button(page, 'Confirm buy').click();

  await expect(shown(page, /You may lose your entire investment/)).toBeVisible();
  expect(await ackedAt()).toBeNull();
  await expectAccessible(page);

  await button(page, 'I have read and accept the risks').click();
  await enterPin(page);

  await expectState(page, 'Open');
  expect(await ackedAt()).toEqual(expect.any(String));
});
