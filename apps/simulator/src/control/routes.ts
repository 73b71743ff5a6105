import type { FastifyPluginAsync } from 'fastify';
import { z, ZodError } from 'zod';
import type { SimulatedInbox } from '../inbox';
import { ScriptError } from '../platform/script-error';
import { applyControl, type Controlled, controlSchema } from './control';

export function controlRoutes(
  simulator: Controlled & { inbox: SimulatedInbox },
): FastifyPluginAsync {
  return async (app) => {
    app.setErrorHandler((error, _request, reply) => {
      if (error instanceof ScriptError) return reply.code(404).send({ message: error.message });
      if (error instanceof ZodError)
        return reply.code(422).send({ message: z.prettifyError(error) });
      throw error;
    });

    app.post('/', async ({ body }) => {
      applyControl(simulator, controlSchema.parse(body));
      return { ok: true };
    });
    app.get('/orders', async () => ({ orders: simulator.platform.orders() }));
    app.get('/inbox', async ({ query }) => ({
      code: simulator.inbox.latestCode(z.object({ to: z.string() }).parse(query).to),
    }));
  };
}
