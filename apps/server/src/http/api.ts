import {
  errorSchema,
  requestKeySchema,
  type Language,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@sft/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './api-error';
import { languageOf } from './errors';

export interface InvestorPrincipal {
  userId: string;
  sessionId: string;
  language: Language;
}

export interface StaffPrincipal {
  staffId: string;
  sessionId: string;
  language?: Language;
}

/** Each resolves to nothing for a token that is unknown, expired or of the other role. */
export interface Authenticators {
  investor(token: string): Promise<InvestorPrincipal | null | undefined>;
  staff(token: string): Promise<StaffPrincipal | null | undefined>;
}

declare module 'fastify' {
  interface FastifyRequest {
    principal: InvestorPrincipal | StaffPrincipal | null;
  }
}

interface Callers {
  public: unknown;
  investor: InvestorPrincipal;
  staff: StaffPrincipal;
}

export type Call<R extends Route> = RouteRequest<R> &
  Callers[R['access']] & { language: Language; request: FastifyRequest; reply: FastifyReply };

export interface Api {
  serve<R extends Route>(
    route: R,
    handler: (call: Call<R>) => RouteReply<R> | Promise<RouteReply<R>>,
  ): void;
  /** For what is not a JSON route of the contract: the stream, signed callbacks. Under `/api`. */
  fastify: FastifyInstance;
}

const keyHeaderSchema = z.object({ 'idempotency-key': requestKeySchema });

export function createApi(fastify: FastifyInstance, authenticators: Authenticators): Api {
  // It runs before the body is read, so that a stranger learns nothing and costs little.
  const admit = (role: keyof Authenticators) => async (request: FastifyRequest) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.principal = (token && (await authenticators[role](token))) || null;
    if (!request.principal) throw new ApiError(401, 'unauthenticated');
  };

  // A handler whose client has hung up still runs, and must end before the database closes.
  const running = new Set<Promise<unknown>>();
  fastify.addHook('onClose', async () => void (await Promise.allSettled(running)));
  function track<Result>(work: Promise<Result>) {
    running.add(work);
    return work.finally(() => running.delete(work));
  }

  return {
    fastify,
    serve(route, handler) {
      const { method, path, access, summary, params, query, body, response, bodyLimit } = route;
      fastify.route({
        method,
        url: path,
        bodyLimit,
        schema: {
          summary,
          security: access === 'public' ? [] : [{ [access]: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          ...(route.idempotent && { headers: keyHeaderSchema }),
          response: { 200: response, default: errorSchema },
        },
        onRequest: access === 'public' ? [] : [admit(access)],
        handler(request, reply) {
          // Fastify has validated each part against this route's own schemas.
          const call = {
            params: request.params,
            query: request.query,
            body: request.body,
            key: request.headers['idempotency-key'],
            request,
            reply,
            ...request.principal,
            language: languageOf(request),
          } as Call<typeof route>;
          return track(Promise.resolve(handler(call)));
        },
      });
    },
  };
}
