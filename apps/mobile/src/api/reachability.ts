import { ApiFailure } from '@sft/client';
import { connectivity } from '@/device/connectivity';
import { useConnection } from '@/stores/connection';
import { queryClient, refreshSubjects } from './cache';
import { api } from './client';
import { setServerTime } from './server-clock';

const RECHECK_MS = 3000;

let hasNetwork = true;
let checking = false;

/** Asks whether the server answers. One failed request alone does not mean that the app is offline. */
export async function checkServer(): Promise<void> {
  if (checking || !hasNetwork) return;
  checking = true;
  const health = await api.getHealth().catch(() => undefined);
  checking = false;
  if (!health || !hasNetwork) return useConnection.setState({ online: false });
  const wasOnline = useConnection.getState().online;
  setServerTime(health.now);
  useConnection.setState({ online: true, simulated: health.simulated });
  if (!wasOnline) await queryClient.invalidateQueries();
}

function noteFailure(error: unknown, subject?: unknown): void {
  if (!(error instanceof ApiFailure)) return;
  if (error.outcomeUnknown) void checkServer();
  // The account is not as the app believed; fetching it again brings up the gate's banner.
  if (error.status === 403 && subject !== 'me') void refreshSubjects('me');
}

/** Keeps `online` true to life. Returns a function that stops it. */
export function watchReachability(): () => void {
  const timer = setInterval(() => {
    const { online, foreground } = useConnection.getState();
    if (!online && foreground) void checkServer();
  }, RECHECK_MS);
  const stops = [
    () => clearInterval(timer),
    connectivity.watch((connected) => {
      hasNetwork = connected;
      if (connected) void checkServer();
      else useConnection.setState({ online: false });
    }),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      noteFailure(event.action.error, event.query.queryKey[0]);
    }),
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        noteFailure(event.action.error);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
