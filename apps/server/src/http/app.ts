import { randomUUID } from 'node:crypto';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { compiled } from '../parsing';
import { ApiError } from './api-error';
import { replyWithError } from './errors';

export const BODY_LIMIT_BYTES = 128 * 1024;
const STOP_GRACE_MS = 10_000;
const SOCKET_MESSAGE_LIMIT_BYTES = 16 * 1024;

export async function createApp(log: FastifyBaseLogger, trustedProxies?: string) {
  const app: FastifyInstance = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    trustProxy: trustedProxies,
    routerOptions: { maxParamLength: 400 },
  });
  app.decorateRequest('principal', null);
  // A client that never reads its reply must not keep a stopping node alive.
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
  });

  app.setValidatorCompiler<ZodType>(({ schema, httpPart }) => (input: unknown) => {
    const result = compiled(schema).safeParse(input ?? {}, { reportInput: true });
    if (!result.success) {
      // A malformed id names nothing.
      return { error: httpPart === 'params' ? new ApiError(404, 'not_found') : result.error };
    }
    return httpPart === 'headers' ? true : { value: result.data };
  });
  // Parsing drops any member that the contract does not list, so none can leak.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(compiled(schema).parse(reply)),
  );

  // Many clients send the JSON content type on a POST that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, {}) : parseJson(request, text, done)),
  );

  app.setErrorHandler(replyWithError);

  // One line a request, naming the route and never the URL, whose query may be personal.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms });
    done();
  });

  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_LIMIT_BYTES } });
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Stock Fund Trading', version: '1' },
      components: { securitySchemes: { investor: bearer, staff: bearer } },
    },
  });
  return app;
}
