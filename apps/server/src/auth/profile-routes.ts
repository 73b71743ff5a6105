import { routes } from '@sft/contract';
import type { Contact } from '@sft/domain';
import { isUniqueViolation, type Tx } from '../database';
import { ApiError, type Api } from '../http';
import { isApplying, riskProfileFrom, type AccountChanges, type UserRow } from './accounts';
import { wrongCode } from './codes';
import type { AuthParts } from './parts';

export function serveProfile(api: Api, parts: AuthParts) {
  const { database, clock, accounts, sessions, codes, confirmations, secrets } = parts;

  /** Applies `changes` if `guard`, which sees the locked row, does not throw. */
  async function change(
    userId: string,
    changes: AccountChanges,
    guard?: (user: UserRow, tx: Tx) => void | Promise<void>,
  ) {
    await database.transaction(async (tx) => {
      await guard?.(await accounts.lock(tx, userId), tx);
      await accounts.update(tx, userId, changes);
    });
    return accounts.present(userId);
  }

  async function phoneOf(userId: string): Promise<Contact> {
    const { phone } = await accounts.read(database, userId);
    if (!phone) throw new ApiError(409, 'phone_required');
    return { kind: 'phone', address: phone };
  }

  api.serve(routes.getMe, ({ userId }) => accounts.present(userId));

  api.serve(routes.setLanguage, ({ userId, body }) =>
    change(userId, body, (_, tx) => sessions.reread(tx, userId)),
  );

  api.serve(routes.retakeQuestionnaire, ({ userId, body }) =>
    change(userId, riskProfileFrom(body.answers, clock.now())),
  );

  api.serve(routes.requestContactCode, (call) => codes.send('contact', call.body.to, call));

  api.serve(routes.addContact, async ({ userId, body: { to, code } }) => {
    if (!(await codes.redeem('contact', to, code))) throw wrongCode();
    return change(userId, { [to.kind]: to.address }, (user) => {
      // A contact is a way to sign in, so once staff have seen the account only they may alter it.
      if (!isApplying(user) || user[to.kind]) throw new ApiError(409, 'contact_fixed');
    }).catch((error: unknown) => {
      throw isUniqueViolation(error) ? new ApiError(409, 'contact_taken', { field: 'to' }) : error;
    });
  });

  api.serve(routes.setPassword, async ({ userId, sessionId, body }) => {
    await confirmations.checkPin(userId, body.pin);
    const passwordHash = await secrets.hash(body.password);
    return change(userId, { passwordHash }, (_, tx) => sessions.endAll(tx, userId, sessionId));
  });

  api.serve(routes.setPin, async ({ userId, body }) =>
    change(userId, { pinHash: await secrets.hash(body.newPin) }, (user) => {
      if (user.pinHash) throw new ApiError(409, 'pin_already_set');
    }),
  );

  api.serve(routes.changePin, async ({ userId, body }) => {
    await confirmations.checkPin(userId, body.pin);
    return change(userId, { pinHash: await secrets.hash(body.newPin) });
  });

  api.serve(routes.checkPin, async ({ userId, body }) => {
    await confirmations.checkPin(userId, body.pin);
    return { ok: true as const };
  });

  api.serve(routes.requestPinUnlock, async (call) =>
    codes.send('unlock', await phoneOf(call.userId), call),
  );

  api.serve(routes.unlockPin, async ({ userId, body }) => {
    if (!(await codes.redeem('unlock', await phoneOf(userId), body.code))) throw wrongCode();
    return change(userId, { pinMisses: 0 });
  });

  api.serve(routes.addDeviceKey, async ({ userId, body }) => {
    await confirmations.checkPin(userId, body.pin);
    return database.transaction((tx) => confirmations.addDeviceKey(tx, userId));
  });

  api.serve(routes.removeDeviceKey, async ({ userId, params }) => {
    const revoked = await database.transaction((tx) =>
      confirmations.revokeDeviceKeys(tx, userId, params.id),
    );
    if (revoked === 0) throw new ApiError(404, 'not_found');
    return { ok: true as const };
  });
}
