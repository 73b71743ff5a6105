import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, press, pressKeys, standin } from './app';

export async function openTicket(investor, symbol: string, side = 'buy') {
  await launchAs(investor, `instruments/${standin.idOf(symbol)}/${side}`);
  await screen.findByTestId('ticket');
}

export async function enterPin(pin: string) {
  await screen.findByTestId('pin-pad');
  await pressKeys(pin);
}

/** From the ticket to the PIN, for an order that needs no consent. */
export async function confirmBuy(pin: string) {
  await press('Review buy');
  await press('Confirm buy');
  await enterPin(pin);
}

/** Waits until a part of the screen reads as given. */
export const expectText = (testID: string, text: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

export const ordersOf = async (investor) => (await investor.api.listOrders({ query: {} })).items;
