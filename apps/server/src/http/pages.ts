import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

/** Serves a built single-page app from `root` at `prefix`, with its own paths falling back to it. */
export async function servePages(app: FastifyInstance, prefix: string, root: string) {
  await app.register(
    async (scope) => {
      await scope.register(helmet, {
        contentSecurityPolicy: {
          directives: {
            'connect-src': ["'self'", 'blob:', 'data:'],
            'img-src': ["'self'", 'blob:', 'data:'],
            'font-src': ["'self'", 'data:'],
            'style-src': ["'self'", "'unsafe-inline'"],
            // TLS ends in front of this server, and the sandbox has none.
            'upgrade-insecure-requests': null,
          },
        },
      });
      await scope.register(fastifyStatic, { root });
      scope.setNotFoundHandler((request, reply) => {
        const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (!isPage && request.url !== prefix) throw new ApiError(404, 'not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}
