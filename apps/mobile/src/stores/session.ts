import { create } from 'zustand';

export type SessionState =
  /** `ended` is set when the user did not choose to leave. */
  { status: 'signed-out'; ended: boolean } | { status: 'signed-in'; userId: string; token: string };

export const useSession = create<SessionState>(() => ({ status: 'signed-out', ended: false }));

export const setSession = (state: SessionState): void => useSession.setState(state, true);

export function currentToken(): string | null {
  const session = useSession.getState();
  return session.status === 'signed-in' ? session.token : null;
}

export const useUserId = (): string | null =>
  useSession((session) => (session.status === 'signed-in' ? session.userId : null));
