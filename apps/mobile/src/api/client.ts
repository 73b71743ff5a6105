import { ApiFailure, createClient, createSandboxClient } from '@sft/client';
import type { Session } from '@sft/contract';
import { settings } from '@/settings';
import { readCredentials, saveCredentials } from '@/stores/credentials';
import { usePreferences } from '@/stores/preferences';
import { currentToken, setSession } from '@/stores/session';
import { endSession } from './end-session';

export const api = createClient({
  baseUrl: settings.apiUrl,
  token: currentToken,
  language: () => usePreferences.getState().language,
  refresh: renewTokens,
  onSessionEnded: () => {
    if (currentToken()) void endSession('refused');
  },
});

export const sandboxApi = createSandboxClient({ baseUrl: settings.apiUrl });

export async function adoptTokens({ user, token, refreshToken }: Session): Promise<void> {
  await saveCredentials({ userId: user.id, token, refreshToken });
  setSession({ status: 'signed-in', userId: user.id, token });
}

/** False when the server refuses. A lost connection throws, as it says nothing of the session. */
async function renewTokens(): Promise<boolean> {
  const expiredToken = currentToken();
  const credentials = await readCredentials();
  if (!expiredToken || !credentials) return false;
  try {
    const session = await api.refreshSession({ body: { refreshToken: credentials.refreshToken } });
    // The user may have signed out meanwhile, or begun another session by recovering the account.
    if (currentToken() === expiredToken) await adoptTokens(session);
  } catch (error) {
    if (!(error instanceof ApiFailure && error.status === 401)) throw error;
  }
  const token = currentToken();
  return token !== null && token !== expiredToken;
}
