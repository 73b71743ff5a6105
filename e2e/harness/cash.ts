import type { Page } from '@playwright/test';
import { button, expect, pressKeys } from '.';
import { enterPin, part } from './trading';

/** From the Cash screen to the transfer's status. */
export async function requestTransfer(
  page: Page,
  action: 'Deposit' | 'Withdraw',
  amount: string,
  pin?: string,
) {
  await button(page, action).click();
  await (amount === 'All' ? button(page, amount).click() : pressKeys(page, amount));
  await button(page, 'Review').click();
  await button(page, /^Confirm (deposit|withdrawal)$/).click();
  await enterPin(page, pin);
}

export const expectTransferState = (page: Page, state: string) =>
  expect(part(page, 'transfer-state')).toHaveText(state);

/** From the Cash screen and back to it. `amount` is digits, or "All". */
export async function moveCash(...request: Parameters<typeof requestTransfer>) {
  const [page] = request;
  await requestTransfer(...request);
  await expectTransferState(page, 'Done');
  await button(page, 'Done').click();
}
