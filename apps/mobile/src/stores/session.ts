import { create } from 'zustand';
import { useConnection } from './connection';

export type SessionState =
  /** `ended` is set when the user did not choose to leave. */
  { status: 'signed-out'; ended: boolean } | { status: 'signed-in'; userId: string; token: string };

export const useSession = create<SessionState>(() => ({ status: 'signed-out', ended: false }));

export const setSession = (state: SessionState): void => useSession.setState(state, true);

export function currentToken(): string | null {
  const session = useSession.getState();
  return session.status === 'signed-in' ? session.token : null;
}

/** Someone is signed in, and their time away has been checked since the app came to the front. */
export const isSessionChecked = (): boolean =>
  currentToken() !== null && useConnection.getState().foreground;

export const useUserId = (): string | null =>
  useSession((session) => (session.status === 'signed-in' ? session.userId : null));
