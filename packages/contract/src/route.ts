import type { z } from 'zod';

export type Access = 'public' | 'investor' | 'staff';

/** One HTTP route under `/api`. The server, the client and OpenAPI are all derived from these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** Needs an `Idempotency-Key` header. */
  idempotent?: true;
  /** Raises the server's default limit on the body, in bytes. */
  bodyLimit?: number;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

/** The parts of a request as a caller writes them. */
export type RouteInput<R extends Route> = (R extends { params: z.ZodType }
  ? { params: z.input<R['params']> }
  : unknown) &
  (R extends { query: z.ZodType }
    ? object extends z.input<R['query']>
      ? { query?: z.input<R['query']> }
      : { query: z.input<R['query']> }
    : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown) &
  (R extends { idempotent: true } ? { key: string } : unknown);

/** The same parts after validation, as a handler receives them. */
export type RouteRequest<R extends Route> = (R extends { params: z.ZodType }
  ? { params: z.output<R['params']> }
  : unknown) &
  (R extends { query: z.ZodType } ? { query: z.output<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.output<R['body']> } : unknown) &
  (R extends { idempotent: true } ? { key: string } : unknown);

export type RouteReply<R extends Route> = z.output<R['response']>;
