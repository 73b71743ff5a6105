import { dec } from '@sft/domain';
import {
  createManualClock,
  mainAccount,
  openBackend,
  type Backend,
  type Database,
  type MovableClock,
  type Settings,
} from '@sft/server';
import { standinCatalog } from '@sft/simulator';
import { pino } from 'pino';
import { STANDIN_STARTS_AT } from '../local/standin';

export const SYMBOL = 'PTT';
export const VENUE_TOKEN = 'simulation';
export const LISTINGS = standinCatalog().listings.filter(({ symbol }) => symbol === SYMBOL);

/** Fixed ids, as an id decides an investor's lane. The first has so little that buys compete. */
export const INVESTORS = [
  { id: '00000000-0000-4000-8000-000000000001', baht: 6_500, shares: 300 },
  { id: '00000000-0000-4000-8000-000000000002', baht: 30_000, shares: 1_000 },
  { id: '00000000-0000-4000-8000-000000000003', baht: 90_000, shares: 3_000 },
] as const;

const TRADING_TABLES =
  'orders, fills, outbox, venue_leases, request_keys, entries, balances, notifications';

export function loadServer(
  database: Database,
  clock: MovableClock,
  transport?: Settings['venues']['transport'],
) {
  const endpoints = { th_stock: { url: 'ws://simulation.invalid', token: VENUE_TOKEN } };
  const settings: Settings = {
    secret: 's'.repeat(64),
    simulated: true,
    venues: { endpoints, transport },
    // A real timer would take the order of events out of the seed's hands.
    gatherCommandsMs: 0,
  };
  return openBackend({ database, clock, settings, log: pino({ level: 'silent' }) });
}

async function register({ auth, database, disclosures }: Backend) {
  for (const [index, { id }] of INVESTORS.entries()) {
    const user = { phone: `+6680000000${index}`, name: 'Simulated investor', riskLevel: 5 };
    const givenId = await auth.createUser({ ...user, kycStatus: 'approved' });
    await database.query('update users set id = $1 where id = $2', [id, givenId]);
    await disclosures.acknowledge(database, id);
  }
}

export type Stage = Awaited<ReturnType<typeof setStage>>;

/** Puts the stock and the investors in an empty database, which every run then reuses. */
export async function setStage(database: Database) {
  const backend = await loadServer(
    { ...database, listen: async () => {} },
    createManualClock(STANDIN_STARTS_AT),
  );
  await database.transaction((tx) => backend.catalog.upsert(tx, LISTINGS));
  await backend.catalog.idle();
  await register(backend);
  const stockId = backend.catalog.findAll(SYMBOL)[0]?.id ?? '';

  async function reset() {
    await database.query(`truncate ${TRADING_TABLES}`);
    await backend.ledger.transact(
      INVESTORS.map(({ id }) => id),
      async (books) => {
        for (const { id, baht, shares } of INVESTORS) {
          const [cash, holding] = [mainAccount(id, 'THB'), mainAccount(id, stockId)];
          await books.load([cash, holding]);
          books.receive(cash, dec(baht), 'bank', { kind: 'deposit', id });
          books.receive(holding, dec(shares), 'adjustments', { kind: 'adjustment', id });
        }
      },
    );
  }

  return { database, stockId, reset };
}
