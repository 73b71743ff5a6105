import { routes } from '@sft/contract';
import type { Backend } from './backend';
import {
  ApiError,
  applyLimits,
  createApi,
  createApp,
  DEFAULT_LIMITS,
  measure,
  servePages,
  type Api,
} from './http';

export interface ServerOptions {
  /** More routes under `/api`. */
  extraRoutes?: (api: Api) => void;
  /** The folders of the built investor app and staff console. Each is served only if given. */
  pages?: { app?: string; console?: string };
  metrics?: boolean;
}

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** The HTTP face of a backend. */
export async function createServer(backend: Backend, options: ServerOptions = {}) {
  const { auth, staff, database, clock, settings, log, features } = backend;
  const app = await createApp(log, settings.trustedProxies);
  const readings = features.flatMap((feature) => feature.readings ?? []);
  const metrics = options.metrics ? measure(app, readings) : undefined;

  await app.register(
    async (scope) => {
      scope.addHook('onRequest', (request, reply, done) => {
        void reply.headers(API_HEADERS).header('x-request-id', request.id);
        done();
      });
      await applyLimits(scope, { ...DEFAULT_LIMITS, ...settings.limits });
      scope.setNotFoundHandler(() => {
        throw new ApiError(404, 'not_found');
      });
      // Without this, the investor app's own wildcard would answer an unknown API address.
      scope.get('/*', { schema: { hide: true } }, (_request, reply) => reply.callNotFound());

      const api = createApi(scope, {
        investor: async (token) => auth.authenticate(token),
        staff: async (token) => staff.authenticate(token),
      });
      api.serve(routes.getHealth, () => ({
        ok: true as const,
        now: clock.now().toISOString(),
        simulated: settings.simulated,
      }));
      api.serve(routes.getReadiness, async () => {
        await database.query('select 1');
        return { ok: true as const };
      });
      scope.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
      for (const feature of features) feature.routes?.(api);
      options.extraRoutes?.(api);
    },
    { prefix: '/api' },
  );
  if (options.pages?.console) await servePages(app, '/staff', options.pages.console);
  if (options.pages?.app) await servePages(app, '/', options.pages.app);
  return { app, metrics };
}
