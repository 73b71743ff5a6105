import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';
import { createTurnstile } from './turnstile';

export interface RequestLimits {
  /** For each session, and for each address before sign-in. */
  requestsPerMinute: number;
  /** Requests under way at once on this node. */
  requestsInFlight: number;
  /** Open sockets of every kind on this node. */
  connections: number;
}

export const DEFAULT_LIMITS: RequestLimits = {
  requestsPerMinute: 1_200,
  requestsInFlight: 1_024,
  connections: 30_000,
};

/** An investor must always be able to get out, and a busy node is not a dead one. */
const NEVER_SHED = /\/(cancel|cancel-all|health|ready)$/;
/** These come in bulk from one address: a load balancer, a carrier's gateway, the bank. */
const NEVER_COUNTED = /\/(health|ready|stream|bank\/callbacks)$/;

export async function applyLimits(app: FastifyInstance, limits: RequestLimits) {
  app.server.maxConnections = limits.connections;

  const turnstile = createTurnstile(app.server);
  const overloaded = new ApiError(503, 'overloaded');
  let inFlight = 0;
  const leave = () => void inFlight--;
  app.addHook('onRequest', (request, reply, done) => {
    // A socket upgrade never ends as a request does, and the stream has its own limit.
    if (request.ws) return done();
    const isUrgent = NEVER_SHED.test(request.routeOptions.url ?? '');
    if (inFlight >= limits.requestsInFlight && !isUrgent) {
      return turnstile.refuse(() => done(overloaded));
    }
    inFlight++;
    reply.raw.once('close', leave);
    if (isUrgent) done();
    else turnstile.admit(done);
  });

  await app.register(rateLimit, {
    hook: 'preParsing',
    max: limits.requestsPerMinute,
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: (request) => request.principal?.sessionId ?? request.ip,
    allowList: (request) => NEVER_COUNTED.test(request.routeOptions.url ?? ''),
    errorResponseBuilder: () => new ApiError(429, 'rate_limited'),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
