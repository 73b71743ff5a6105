import { biometrics } from '@/device/biometrics';
import { tray } from '@/device/tray';
import { eraseCredentials } from '@/stores/credentials';
import { forgetOfflinePin } from '@/stores/offline-pin';
import { setSession } from '@/stores/session';
import { clearCache } from './cache';

async function forgetPortfolio(): Promise<void> {
  await Promise.all([clearCache(), forgetOfflinePin()]);
}

export async function forgetUser(): Promise<void> {
  await Promise.all([forgetPortfolio(), biometrics.forgetKey(), tray.clear()]);
}

const cleanUps = {
  /** The saved portfolio stays, for the PIN to open offline. */
  idle: () => Promise.resolve(),
  /** The server may have ended it because the phone was lost. It revokes device keys itself. */
  refused: forgetPortfolio,
  'signed-out': forgetUser,
};

export async function endSession(cause: keyof typeof cleanUps): Promise<void> {
  setSession({ status: 'signed-out', ended: cause !== 'signed-out' });
  await eraseCredentials();
  await cleanUps[cause]();
}
