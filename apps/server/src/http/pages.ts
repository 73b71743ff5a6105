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
      // Named outright, or the investor app's wildcard would answer the console's bare address.
      scope.get('/', { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
      scope.setNotFoundHandler((request, reply) => {
        const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (!isPage) throw new ApiError(404, 'not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}
