// The whole app against the real server. Importing this gives each test a new phone and stand-in.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Standin } from '@sft/cli/testing';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { queryClient } from '@/api/cache';
import { App } from '@/App';
import { useConnection } from '@/stores/connection';
import { markActive, saveCredentials } from '@/stores/credentials';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { phone, resetPhone } from './phone';

export { phone };

const { network, loadServerKit } = globalThis.outside;

configure({ asyncUtilTimeout: 40_000 });

/** The running stand-in: `sandbox`, `newInvestor`, `idOf` and the rest of the server's test kit. */
export const standin = {} as Standin;

// A live server answers whenever it likes, which React would warn of as updates outside `act`.
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
};

beforeEach(async () => {
  Object.assign(standin, await (await loadServerKit()).startStandin());
  network.serverPort = Number(new URL(standin.url).port);
  network.block('nothing');
  resetPhone();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await quitApp();
  network.block('all');
  await standin.close();
});

/** Ends the app's process: what was only in memory is gone, and what it saved remains. */
export async function quitApp() {
  await cleanupAsync();
  queryClient.clear();
  useSession.setState(useSession.getInitialState(), true);
  useConnection.setState(useConnection.getInitialState(), true);
}

/** Starts the app, by a deep link if there is a path, such as `orders`. */
export async function launchApp(path?: string) {
  await quitApp();
  if (!(await AsyncStorage.getItem('preferences'))) {
    usePreferences.setState(usePreferences.getInitialState(), true);
  }
  Linking.getInitialURL = async () => (path ? `tonkla://${path}` : null);
  render(<App />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

/** Starts the app with this investor signed in. It is in English. */
export async function launchAs(
  { userId, token }: { userId: string; token: string },
  path?: string,
) {
  await saveCredentials({ userId, token, refreshToken: 'none' });
  await markActive();
  await launchApp(path);
}

/** Waits for the control to be there and enabled, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls[controls.length - 1]);
}

export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses each digit on the keypad or PIN pad. */
export async function pressKeys(digits: string) {
  for (const digit of digits) await press(digit);
}

export function setAirplaneMode(on: boolean) {
  network.block(on ? 'all' : 'nothing');
  phone.connected = !on;
  act(() => phone.onConnection.forEach((listener) => listener({ isConnected: !on })));
}

/** Cuts the way to the server, or only the stream, without the phone knowing. */
export const blockNetwork = (what: 'all' | 'stream' | 'nothing') => network.block(what);

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => phone.onAppState.forEach((listener) => listener(state)));
}

/** `wake` is what brings the app back, if not its icon. It comes before the app is active. */
export async function spendInBackground(minutes: number, wake?: () => void) {
  await setAppState('background');
  const leftAt = Number(await AsyncStorage.getItem('last-active'));
  await AsyncStorage.setItem('last-active', String(leftAt - minutes * 60_000));
  wake?.();
  await setAppState('active');
}

export function tapNotification(content: (typeof phone.tray)[number]) {
  const tap = (phone.trayTap = { notification: { request: { content } } });
  act(() => phone.onTrayTap.forEach((listener) => listener(tap)));
}

/** Opens a link while the app is running. */
export function openLink(path: string) {
  act(() => phone.onLink.forEach((listener) => listener({ url: `tonkla://${path}` })));
}

/** Android's back button: the latest listener is asked first, until one uses the press. */
export async function pressBackButton() {
  await act(async () => void [...phone.onBackButton].reverse().some((listener) => listener()));
}

export const waitForStream = () =>
  waitFor(() => expect(useConnection.getState().streaming).toBe(true));

/** The cache is written a moment after it changes. */
export const waitUntilSaved = (text: string) =>
  waitFor(async () => expect(await AsyncStorage.getItem('saved-queries')).toContain(text));
