import type { Page } from '@playwright/test';
import { TEST_PIN, type Standin } from '@sft/cli/testing';
import { button, expect, openAs, pressKeys } from '.';

export type Investor = Awaited<ReturnType<Standin['newInvestor']>>;

export const part = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export async function openTicket(page: Page, investor: Investor, instrumentId: string) {
  await openAs(page, investor, `/instruments/${instrumentId}`);
  await expect(part(page, 'price')).toHaveText(/\d/);
  await button(page, 'Buy').click();
  await expect(part(page, 'ticket')).toBeVisible();
}

export const enterPin = (page: Page, pin = TEST_PIN) => pressKeys(part(page, 'pin-pad'), pin);

/** From the ticket to the PIN, for an order that needs no consent. */
export async function confirmBuy(page: Page, pin = TEST_PIN) {
  await button(page, 'Review buy').click();
  await button(page, 'Confirm buy').click();
  await enterPin(page, pin);
}

export const expectState = (page: Page, state: string) =>
  expect(part(page, 'order-state')).toHaveText(state);

export const ordersOf = async (investor: Investor) =>
  (await investor.api.listOrders({ query: {} })).items;

/** Has the platform fill the investor's newest order. */
export async function fillLatest(
  standin: Standin,
  investor: Investor,
  quantity: string,
  price: string,
) {
  const [order] = await ordersOf(investor);
  const body = { orderId: order!.id, quantity, price, fillId: crypto.randomUUID() };
  await standin.sandbox.sendFill({ body });
}

export const expectCleanBooks = async (standin: Standin) =>
  expect(await standin.sandbox.getAudit()).toEqual({ violations: [] });

/** Places a limit buy, and has the platform fill all of it unless told how much. */
export async function buyAndFill(
  standin: Standin,
  investor: Investor,
  order: { symbol: string; quantity: string; limitPrice: string; filled?: string },
) {
  const { symbol, quantity, limitPrice, filled = quantity } = order;
  const instrumentId = standin.idOf(symbol);
  const placed = await investor.order({ instrumentId, quantity, limitPrice, acceptRisk: true });
  await standin.settle();
  if (filled !== '0') await fillLatest(standin, investor, filled, limitPrice);
  return placed;
}

/** An investor who began with 10,000 baht and bought 100 PTT at 20. */
export async function newShareholder(standin: Standin) {
  const investor = await standin.newInvestor();
  await buyAndFill(standin, investor, { symbol: 'PTT', quantity: '100', limitPrice: '20' });
  return investor;
}
