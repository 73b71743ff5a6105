import {
  routes,
  sandboxRoutes,
  type Language,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@sft/contract';
import { create } from 'axios';
import { ApiFailure, toFailure } from './failure';

export { ApiFailure } from './failure';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ClientOptions {
  /** The API's address, ending in `/api`. */
  baseUrl: string;
  token?: () => string | null | undefined;
  language?: () => Language;
  /** Renews the token after a 401 and says whether it could. Simultaneous 401s share one call. */
  refresh?: () => Promise<boolean>;
  /** Called when a 401 stands: the session is over. */
  onSessionEnded?: () => void;
}

type Call<R extends Route> =
  object extends RouteInput<R>
    ? (input?: RouteInput<R> & { signal?: AbortSignal }) => Promise<RouteReply<R>>
    : (input: RouteInput<R> & { signal?: AbortSignal }) => Promise<RouteReply<R>>;

type Calls<Table extends Record<string, Route>> = { [Name in keyof Table]: Call<Table[Name]> };

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  key?: string;
  signal?: AbortSignal;
}

function createCalls<Table extends Record<string, Route>>(table: Table, options: ClientOptions) {
  const http = create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let refreshing: Promise<boolean> | undefined;

  async function send(route: Route, input: AnyInput, token: string | null | undefined) {
    const { params = {}, query, body, key, signal } = input;
    try {
      const reply = await http.request<unknown>({
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_, name: string) =>
          encodeURIComponent(params[name] ?? ''),
        ),
        params: query,
        data: body,
        signal,
        headers: {
          Authorization: token && route.access !== 'public' ? `Bearer ${token}` : undefined,
          'Accept-Language': options.language?.(),
          'Content-Type': body === undefined ? false : 'application/json',
          'Idempotency-Key': key,
        },
      });
      return reply.data;
    } catch (error) {
      throw toFailure(error);
    }
  }

  async function call(route: Route, input: AnyInput = {}, mayRefresh = true): Promise<unknown> {
    const token = options.token?.();
    try {
      return await send(route, input, token);
    } catch (error) {
      const refused = error instanceof ApiFailure && error.status === 401;
      if (!refused || route.access === 'public') throw error;
      if (mayRefresh && (await renew(token))) return call(route, input, false);
      options.onSessionEnded?.();
      throw error;
    }
  }

  async function renew(refusedToken: string | null | undefined): Promise<boolean> {
    const token = options.token?.();
    if (token && token !== refusedToken) return true;
    refreshing ??= options.refresh?.().finally(() => (refreshing = undefined));
    return refreshing ?? false;
  }

  const calls = Object.entries(table).map(([name, route]) => [
    name,
    (input?: AnyInput) => call(route, input),
  ]);
  return Object.fromEntries(calls) as Calls<Table>;
}

export const createClient = (options: ClientOptions) => createCalls(routes, options);
export const createSandboxClient = (options: ClientOptions) => createCalls(sandboxRoutes, options);

export type Client = ReturnType<typeof createClient>;
