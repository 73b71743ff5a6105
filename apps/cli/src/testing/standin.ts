import { randomUUID } from 'node:crypto';
import { createClient, createSandboxClient } from '@sft/client';
import type { RouteInput, routes, sandboxRoutes } from '@sft/contract';
import { standinOptions } from '../local/standin';
import { startLocal, type LocalOptions } from '../local/start';
import { openTestDatabase } from './databases';

export const TEST_PIN = '258036';

type UserBody = RouteInput<typeof sandboxRoutes.createUser>['body'];
type OrderBody = RouteInput<typeof routes.placeOrder>['body'];

/** Typed clients for a running sandbox or stand-in, in this process or another. */
export function connectTo(url: string) {
  const baseUrl = `${url}/api`;
  const sandbox = createSandboxClient({ baseUrl });
  const clientFor = (token?: string) =>
    createClient({ baseUrl, token: () => token, language: () => 'en' });

  /** An approved investor with 10,000 baht, unless told otherwise. */
  async function newInvestor(body: Partial<UserBody> = {}) {
    const { pin = TEST_PIN } = body;
    const user = await sandbox.createUser({ body: { cashThb: '10000', ...body, pin } });
    const api = clientFor(user.token);
    const confirmation = { pin };
    return {
      ...user,
      api,
      confirmation,
      /** A limit buy unless told otherwise, confirmed by PIN, with a new key. */
      order: (
        order: Partial<OrderBody> & Pick<OrderBody, 'instrumentId'>,
        key: string = randomUUID(),
      ) => api.placeOrder({ key, body: { side: 'buy', type: 'limit', confirmation, ...order } }),
      cash: async (currency = 'THB') =>
        (await api.getPortfolio()).cash.find((account) => account.currency === currency),
    };
  }

  return { url, baseUrl, sandbox, clientFor, newInvestor };
}

/** The real server and the scripted simulator in this process. Close it when the tests end. */
export async function startStandin(overrides: Partial<LocalOptions> = {}) {
  const database = overrides.database ?? (await openTestDatabase());
  const options = { ...standinOptions(), ...overrides, database };
  const local = await startLocal(options);
  return {
    ...local,
    ...connectTo(local.url),
    /** Pass these to another `startStandin` for a restart on the same database. */
    options,
    idOf: (symbol: string) => local.backend.catalog.findAll(symbol)[0]!.id,
    async close() {
      await local.close();
      if (!overrides.database) await database.close();
    },
  };
}

export type Standin = Awaited<ReturnType<typeof startStandin>>;
