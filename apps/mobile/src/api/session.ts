import { SESSION_IDLE_MS, type Session } from '@sft/contract';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { markActive, readCredentials, readIdleMs, readLastUserId } from '@/stores/credentials';
import { currentToken, setSession } from '@/stores/session';
import { queryClient } from './cache';
import { adoptTokens, api } from './client';
import { endSession, forgetUser } from './end-session';
import { storeMe } from './hooks/me';

/** A crash gives no notice, so the time of last use is also saved as the app runs. */
const MARK_ACTIVE_EVERY_MS = 30_000;

export async function startSession(session: Session): Promise<void> {
  if ((await readLastUserId()) !== session.user.id) await forgetUser();
  await queryClient.invalidateQueries({ refetchType: 'none' });
  storeMe(session.user);
  await markActive();
  await adoptTokens(session);
}

export async function signOut(): Promise<void> {
  // Signing out must work offline. Unless told, the server ends the session once it is idle.
  api.signOut().catch(() => undefined);
  await endSession('signed-out');
}

export async function restoreSession(): Promise<void> {
  const credentials = await readCredentials();
  if (!credentials) return setSession({ status: 'signed-out', ended: false });
  if ((await readIdleMs()) >= SESSION_IDLE_MS) return endSession('idle');
  await markActive();
  setSession({ status: 'signed-in', userId: credentials.userId, token: credentials.token });
}

async function returnToForeground(): Promise<void> {
  if (currentToken() && (await readIdleMs()) >= SESSION_IDLE_MS) await endSession('idle');
  useConnection.setState({ foreground: AppState.currentState !== 'background' });
}

/** Ends the session when the app comes back after 15 minutes away. Returns a function that stops it. */
export function watchBackgroundTime(): () => void {
  const inForeground = () => useConnection.getState().foreground;
  const timer = setInterval(() => inForeground() && void markActive(), MARK_ACTIVE_EVERY_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && !inForeground()) void returnToForeground();
    if (state === 'background' && inForeground()) {
      useConnection.setState({ foreground: false });
      void markActive();
    }
  });
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
