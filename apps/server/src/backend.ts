import { createEvents } from './events';
import { createFeatures } from './features';
import type { Feature, Foundation } from './foundation';
import type { Settings } from './settings';

export const SWEEP_EVERY_MS = 1_000;

export type BackendOptions = Omit<Foundation<Settings>, 'events'>;

/** Every feature over one database, loaded but with no socket open. Operator commands stop here. */
export async function openBackend(options: BackendOptions) {
  const { database, clock, log } = options;
  const events = createEvents(database, log);
  const features = createFeatures({ ...options, events });
  const inTierOrder = Object.entries<Feature & object>(features);

  // Listening first means that no change between a load and the listen is missed.
  await events.start();
  for (const [, feature] of inTierOrder) await feature.load?.();

  const sweeps = new Map<string, Promise<void>>();
  function sweep(name: string, feature: Feature) {
    const run = (sweeps.get(name) ?? Promise.resolve())
      .then(() => feature.runDue?.(clock.now()))
      .catch((err: unknown) => log.error({ err, feature: name }, 'scheduled work failed'))
      .finally(() => sweeps.get(name) === run && sweeps.delete(name));
    sweeps.set(name, run);
    return run;
  }
  let timer: NodeJS.Timeout | undefined;

  return {
    ...features,
    ...options,
    events,
    features: inTierOrder.map(([, feature]) => feature),
    /** Without `sweepEveryMs`, scheduled work runs only when `runDue` is called. */
    async start(sweepEveryMs?: number) {
      for (const [, feature] of inTierOrder) await feature.start?.();
      if (!sweepEveryMs) return;
      // Each feature sweeps by itself, so that a slow bank cannot hold up queued orders.
      timer = setInterval(() => {
        for (const [name, feature] of inTierOrder) if (!sweeps.has(name)) void sweep(name, feature);
      }, sweepEveryMs);
    },
    async runDue() {
      for (const [name, feature] of inTierOrder) await sweep(name, feature);
    },
    async idle() {
      for (const [, feature] of inTierOrder) {
        await feature.idle?.();
        await events.idle();
      }
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(sweeps.values());
      for (const [, feature] of inTierOrder.toReversed()) await feature.stop?.();
      await events.idle();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof openBackend>>;
