import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { ASSET_CLASSES, type AssetClass, type Calendar, calendarFor } from '@sft/domain';
import Fastify from 'fastify';
import { createSimulatedAnalytics } from './analytics';
import { createSimulatedBank } from './bank';
import { controlRoutes } from './control/routes';
import { createSimulatedInbox } from './inbox';
import { createPlatform, type PlatformOptions } from './platform';
import { STEP_MS } from './platform/engine';
import { serveVenues, venuePath } from './platform/sockets';

const CONFIRM_PRICES_EVERY_MS = 5000;

export interface SimulatorOptions {
  /** In `script`, nothing moves or fills unless a control says so. */
  market: 'script' | 'live';
  /** With `moveTo`, the `clock` control can move it. */
  clock: { now(): Date; moveTo?(instant: Date): void };
  listings: PlatformOptions['listings'];
  /** Thai stocks trade all day, every day. */
  alwaysOpen?: boolean;
  /** Calendars to use in place of the markets' own. */
  calendars?: Partial<Record<AssetClass, Calendar>>;
  /** Where orders, fills and the bank's records outlive the process. One process at a time. */
  dataDir?: string;
  port?: number;
  seed?: number;
  /** The token or API key of every service. */
  secret?: string;
  /** Serves the controls under `/control`, for a test in another process. */
  httpControl?: boolean;
}

export type Simulator = Awaited<ReturnType<typeof startSimulator>>;

/** Every outside service that the server talks to, on one loopback port. */
export async function startSimulator(options: SimulatorOptions) {
  const { market, clock, listings, dataDir, seed, secret = crypto.randomUUID() } = options;
  const now = () => clock.now();
  if (dataDir) mkdirSync(dataDir, { recursive: true });

  const platform = createPlatform({
    market,
    clock,
    listings,
    dataDir,
    seed,
    token: secret,
    calendarOf: (assetClass) =>
      options.calendars?.[assetClass] ??
      calendarFor(assetClass, { alwaysOpen: options.alwaysOpen && assetClass === 'th_stock' }),
  });
  const bank = createSimulatedBank({
    now,
    apiKey: secret,
    callbackSecret: secret,
    live: market === 'live',
    stateFile: dataDir && join(dataDir, 'bank.json'),
  });
  const analytics = createSimulatedAnalytics({
    now,
    listings,
    apiKey: secret,
    quoteOf: (symbol) => platform.venues.get('th_stock')?.quoteOf(symbol),
  });
  const inbox = createSimulatedInbox({ apiKey: secret });
  const services = { clock, platform, bank, analytics, inbox };

  const app = Fastify({ forceCloseConnections: true });
  app.register(bank.plugin, { prefix: '/bank' });
  app.register(analytics.plugin, { prefix: '/analytics' });
  app.register(inbox.plugin, { prefix: '/sms' });
  if (options.httpControl) app.register(controlRoutes(services), { prefix: '/control' });
  const cutSockets = serveVenues(app.server, platform.venues);

  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  const smtpUrl = await inbox.listenForMail();
  const timers = [
    setInterval(platform.step, STEP_MS),
    setInterval(platform.advance, CONFIRM_PRICES_EVERY_MS),
  ];

  const endpoints: Partial<Record<AssetClass, { url: string; token: string }>> = {};
  for (const assetClass of ASSET_CLASSES) {
    endpoints[assetClass] = {
      url: url.replace('http', 'ws') + venuePath(assetClass),
      token: secret,
    };
  }

  return {
    ...services,
    url,
    /** The server's settings for reaching these services. */
    settings: {
      venues: { endpoints },
      bank: { url: `${url}/bank`, apiKey: secret, callbackSecret: secret },
      analytics: { url: `${url}/analytics`, apiKey: secret },
      sms: { url: `${url}/sms/messages`, apiKey: secret },
      smtp: { url: smtpUrl, from: 'codes@sandbox.invalid' },
    },
    async close() {
      timers.forEach(clearInterval);
      cutSockets();
      await Promise.all([app.close(), inbox.close()]);
    },
  };
}
