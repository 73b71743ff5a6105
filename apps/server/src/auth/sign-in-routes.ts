import { routes, type Session } from '@sft/contract';
import type { Tx } from '../database';
import { ApiError, type Api } from '../http';
import { PASSWORD_ALLOWANCE } from '../throttle';
import { isApplying, type UserRow } from './accounts';
import { wrongCode } from './codes';
import type { AuthParts } from './parts';

export function serveSignIn(api: Api, parts: AuthParts) {
  const { database, accounts, sessions, codes, confirmations, secrets, throttle } = parts;
  const passwordKey = (address: string) => secrets.digest('password', address);

  async function signIn(userId: string, first?: (tx: Tx) => Promise<void>): Promise<Session> {
    const tokens = await database.transaction(async (tx) => {
      const { deletionRequestedAt } = await accounts.lock(tx, userId);
      if (deletionRequestedAt) throw new ApiError(409, 'account_closing');
      await first?.(tx);
      return sessions.open(tx, userId);
    });
    return { ...tokens, user: await accounts.present(userId) };
  }

  /** An applicant with no ID on file has no money either, so the code alone will do. */
  const ownsNationalId = (user: UserRow, nationalId: string) =>
    user.nationalIdDigest
      ? user.nationalIdDigest === parts.digestNationalId(nationalId)
      : isApplying(user);

  api.serve(routes.requestOtp, (call) => codes.send('sign_in', call.body.to, call));

  api.serve(routes.verifyOtp, async ({ body, language }) => {
    if (!(await codes.redeem('sign_in', body.to, body.code))) throw wrongCode();
    return signIn((await accounts.findOrRegister(body.to, language)).id);
  });

  api.serve(routes.signInWithPassword, async ({ body: { login, password } }) => {
    await throttle.spend(passwordKey(login.address), PASSWORD_ALLOWANCE);
    const user = await accounts.findByContact(login);
    const right = await secrets.verify(user?.passwordHash, password);
    if (!user || !right) throw new ApiError(422, 'wrong_password', { field: 'password' });
    await throttle.reset(passwordKey(login.address));
    return signIn(user.id);
  });

  api.serve(routes.refreshSession, async ({ body }) => {
    const { userId, ...tokens } = await sessions.refresh(body.refreshToken);
    return { ...tokens, user: await accounts.present(userId) };
  });

  api.serve(routes.requestRecoveryCode, (call) => codes.send('recovery', call.body.to, call));

  api.serve(routes.recoverAccount, async ({ body: { to, code, nationalId, secret } }) => {
    const user = await accounts.findByContact(to);
    const isOwner = user !== undefined && ownsNationalId(user, nationalId);
    const proven = await codes.redeem('recovery', to, code, isOwner);
    if (!user || !proven) throw new ApiError(422, 'wrong_recovery');

    const hash = await secrets.hash(secret.value);
    const changes =
      secret.kind === 'pin' ? { pinHash: hash, pinMisses: 0 } : { passwordHash: hash };
    await throttle.reset(passwordKey(to.address));
    return signIn(user.id, async (tx) => {
      await accounts.update(tx, user.id, changes);
      await confirmations.revokeDeviceKeys(tx, user.id);
      await sessions.endAll(tx, user.id);
    });
  });

  api.serve(routes.signOut, async ({ sessionId }) => {
    await database.transaction((tx) => sessions.end(tx, sessionId));
    return { ok: true as const };
  });

  // Authenticating the request has already marked the session as seen.
  api.serve(routes.heartbeat, () => ({ ok: true as const }));
}
