import type { Foundation } from '../foundation';
import { createSecrets, type SecretSettings } from '../secrets';
import { createThrottle } from '../throttle';
import { createAccounts } from './accounts';
import { createCodes } from './codes';
import { createConfirmations } from './confirmation';
import type { DeliverySettings } from './delivery';
import { createSessions } from './sessions';

export type AuthDeps = Foundation<SecretSettings & DeliverySettings>;
export type AuthParts = ReturnType<typeof createParts>;

export function createParts(deps: AuthDeps) {
  const secrets = createSecrets(deps.settings);
  const throttle = createThrottle(deps);
  return {
    ...deps,
    secrets,
    throttle,
    accounts: createAccounts(deps),
    sessions: createSessions(deps),
    confirmations: createConfirmations(deps, secrets),
    codes: createCodes(deps, secrets, throttle),
    digestNationalId: (nationalId: string) => secrets.digest('national-id', nationalId),
  };
}
