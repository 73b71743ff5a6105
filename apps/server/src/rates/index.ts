import { routes } from '@sft/contract';
import { dec, type Decimal } from '@sft/domain';
import { sql } from 'drizzle-orm';
import { BankUnavailable, type Bank } from '../bank';
import type { Feature, Foundation } from '../foundation';
import { exchangeRates } from './schema';

const FOREIGN_CURRENCIES = ['USD', 'HKD'] as const;
const REFRESH_EVERY_MS = 15_000;
const STALE_AFTER_MS = 5 * 60_000;

export type ForeignCurrency = (typeof FOREIGN_CURRENCIES)[number];

export interface LatestRate {
  currency: ForeignCurrency;
  rateThb: Decimal;
  asOf: Date;
  /** Good for valuing a holding, but not for dealing. */
  stale: boolean;
}

export interface Rates extends Feature {
  /** Null until the bank has given one. */
  latest(currency: ForeignCurrency): LatestRate | null;
  /** Asks the bank now. If it does not answer, the last rates stay and grow stale. */
  refresh(): Promise<void>;
}

export function createRates({ database, clock, log, bank }: Foundation & { bank: Bank }): Rates {
  const known = new Map<ForeignCurrency, Omit<LatestRate, 'stale'>>();
  let refreshing = Promise.resolve();
  let askedAtMs = -Infinity;

  function remember(rows: (typeof exchangeRates.$inferSelect)[]) {
    for (const row of rows) known.set(row.currency, { ...row, rateThb: dec(row.rateThb) });
  }

  function latest(currency: ForeignCurrency): LatestRate | null {
    const rate = known.get(currency);
    if (!rate) return null;
    return { ...rate, stale: clock.now().getTime() - rate.asOf.getTime() > STALE_AFTER_MS };
  }

  async function askBank() {
    askedAtMs = clock.now().getTime();
    const offered = await bank.rates().catch((err: unknown) => {
      if (!(err instanceof BankUnavailable)) throw err;
      log.warn({ err }, 'the bank gave no rates');
      return [];
    });
    const rows = FOREIGN_CURRENCIES.flatMap((currency) => {
      const rate = offered.find((offer) => offer.currency === currency);
      if (!rate) return [];
      // A bank clock that runs ahead must not keep a rate fresh for longer.
      const asOf = new Date(Math.min(Date.parse(rate.asOf), clock.now().getTime()));
      return [{ currency, rateThb: rate.rateThb, asOf }];
    });
    if (rows.length === 0) return;
    remember(rows);
    await database.orm
      .insert(exchangeRates)
      .values(rows)
      .onConflictDoUpdate({
        target: exchangeRates.currency,
        set: { rateThb: sql`excluded.rate_thb`, asOf: sql`excluded.as_of` },
      });
  }

  // One at a time, so that an older answer cannot land after a newer one.
  function refresh() {
    if (bank.configured) refreshing = refreshing.then(askBank, askBank);
    return refreshing;
  }

  return {
    latest,
    refresh,
    load: async () => remember(await database.orm.select().from(exchangeRates)),
    start: refresh,
    async runDue(now) {
      if (now.getTime() - askedAtMs >= REFRESH_EVERY_MS) await refresh();
    },
    routes(api) {
      api.serve(routes.listRates, () => ({
        items: FOREIGN_CURRENCIES.flatMap((currency) => latest(currency) ?? []).map((rate) => ({
          ...rate,
          rateThb: rate.rateThb.toFixed(),
          asOf: rate.asOf.toISOString(),
        })),
      }));
    },
  };
}
