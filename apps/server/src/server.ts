import { routes } from '@sft/contract';
import type { Backend } from './backend';
import { createApi, createApp, type Api } from './http';

export interface ServerOptions {
  /** More routes under `/api`. */
  extraRoutes?: (api: Api) => void;
}

/** The HTTP face of a backend. */
export async function createServer(backend: Backend, { extraRoutes }: ServerOptions = {}) {
  const { auth, staff, database, clock, settings, log } = backend;
  const app = await createApp(log, settings.trustedProxies);

  await app.register(
    async (scope) => {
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
      for (const feature of backend.features) feature.routes?.(api);
      extraRoutes?.(api);
    },
    { prefix: '/api' },
  );
  return app;
}
