import {
  type Instrument,
  type InstrumentPage,
  type InstrumentQuery,
  type Listing,
  routes,
  type TradingControl,
} from '@sft/contract';
import { ASSET_CLASSES, type AssetClass, type Calendar, calendarFor, type Day } from '@sft/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Tx } from '../database';
import { defineTopic } from '../events';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import { instrumentIdOf, listingKey } from './instrument-id';
import { changedFields, writeListings } from './listings';
import { extraHolidays, instruments } from './schema';
import { createSearch, type Search } from './search';

export { instrumentIdOf } from './instrument-id';
export { changedFields } from './listings';
export { instruments } from './schema';

export interface CatalogSettings {
  /** The Thai stock market has one long session every day. */
  alwaysOpenThaiMarket?: boolean;
  venues: { endpoints: Partial<Record<AssetClass, unknown>> };
}

export interface MarketCalendar extends Calendar {
  alwaysOpen: boolean;
  extraHolidays: Day[];
}

/**
 * Every node keeps the whole catalog in memory, so look-ups are synchronous. A write shows in them
 * shortly after its transaction commits: on this node, once `idle()` resolves.
 */
export interface Catalog extends Feature {
  get(id: string): Instrument | undefined;
  /** Refuses an unknown id: 422 on `field` when one is named, otherwise 404. */
  require(id: string, field?: string): Instrument;
  /** Letter case does not matter. `fund` and `tax_fund` find each other's funds. */
  find(assetClass: AssetClass, symbol: string): Instrument | undefined;
  /** Classes may share a symbol: a stock and a fund are both called ASP. */
  findAll(symbol: string): Instrument[];
  all(): Instrument[];
  search(query: InstrumentQuery): InstrumentPage;
  calendarOf(assetClass: AssetClass): MarketCalendar;
  /** Called after instruments or holidays have changed. */
  onChange(listener: () => void): void;
  /** Writes the listings that are new or differ. */
  upsert(tx: Tx, listings: readonly Listing[]): Promise<void>;
  setControl(tx: Tx, instrumentId: string, control: TradingControl): Promise<void>;
  addHoliday(tx: Tx, assetClasses: readonly AssetClass[], day: Day): Promise<void>;
  removeHoliday(tx: Tx, assetClasses: readonly AssetClass[], day: Day): Promise<void>;
  idle(): Promise<void>;
}

const catalogChanged = defineTopic<true>('catalog');

export function createCatalog(deps: Foundation<CatalogSettings>): Catalog {
  const { database, events, settings, log } = deps;
  let byId = new Map<string, Instrument>();
  let byKey = new Map<string, Instrument>();
  let holidays: (typeof extraHolidays.$inferSelect)[] = [];
  let calendars: Partial<Record<AssetClass, MarketCalendar>> = {};
  let search: Search | undefined;
  const listeners: (() => void)[] = [];

  async function load() {
    const rows = await database.orm.select().from(instruments).orderBy(instruments.position);
    holidays = await database.orm.select().from(extraHolidays).orderBy(extraHolidays.day);
    const all = rows.map(({ position: _position, ...row }) => ({
      ...row,
      available: settings.venues.endpoints[row.assetClass] !== undefined,
    }));
    byId = new Map(all.map((item) => [item.id, item]));
    byKey = new Map(all.map((item) => [listingKey(item.assetClass, item.symbol), item]));
    calendars = {};
    search = undefined;
    for (const listener of listeners) listener();
  }

  let outOfDate = false;
  let refreshed = Promise.resolve();

  /** One read at a time, so that an older one cannot finish last. `runDue` retries a failed one. */
  function refresh() {
    refreshed = refreshed.then(async () => {
      if (!outOfDate) return;
      outOfDate = false;
      await load().catch((err: unknown) => {
        outOfDate = true;
        log.error({ err }, 'could not read the catalog');
      });
    });
    return refreshed;
  }

  function changed() {
    outOfDate = true;
    return refresh();
  }
  events.subscribe(catalogChanged, changed);
  events.onGap(changed);

  function buildCalendar(assetClass: AssetClass): MarketCalendar {
    const options = {
      alwaysOpen: assetClass === 'th_stock' && settings.alwaysOpenThaiMarket === true,
      extraHolidays: holidays.filter((row) => row.assetClass === assetClass).map(({ day }) => day),
    };
    return { ...calendarFor(assetClass, options), ...options };
  }

  const currentSearch = () => (search ??= createSearch([...byId.values()]));
  const announce = (tx: Tx) => events.publish(tx, catalogChanged, [true]);

  const catalog: Catalog = {
    load,
    runDue: refresh,
    idle: () => refreshed,

    get: (id) => byId.get(id),
    require(id, field) {
      const instrument = byId.get(id);
      if (instrument) return instrument;
      throw field
        ? new ApiError(422, 'unknown_instrument', { field })
        : new ApiError(404, 'not_found');
    },
    find: (assetClass, symbol) => byKey.get(listingKey(assetClass, symbol)),
    findAll: (symbol) => [
      ...new Set(ASSET_CLASSES.flatMap((assetClass) => catalog.find(assetClass, symbol) ?? [])),
    ],
    all: () => [...byId.values()],
    search: (query) => currentSearch().find(query),
    calendarOf: (assetClass) => (calendars[assetClass] ??= buildCalendar(assetClass)),
    onChange: (listener) => void listeners.push(listener),

    async upsert(tx, listings) {
      const different = listings.filter((listing) => {
        const known = byId.get(instrumentIdOf(listing.assetClass, listing.symbol));
        return !known || changedFields(known, listing).length > 0;
      });
      if (different.length === 0) return;
      await writeListings(tx, different);
      announce(tx);
    },
    async setControl(tx, instrumentId, control) {
      await tx.orm.update(instruments).set({ control }).where(eq(instruments.id, instrumentId));
      announce(tx);
    },
    async addHoliday(tx, assetClasses, day) {
      const rows = assetClasses.map((assetClass) => ({ assetClass, day }));
      await tx.orm.insert(extraHolidays).values(rows).onConflictDoNothing();
      announce(tx);
    },
    async removeHoliday(tx, assetClasses, day) {
      await tx.orm
        .delete(extraHolidays)
        .where(and(inArray(extraHolidays.assetClass, assetClasses), eq(extraHolidays.day, day)));
      announce(tx);
    },

    routes(api) {
      api.serve(routes.listInstruments, ({ query }) => catalog.search(query));
      api.serve(routes.listInstrumentsForStaff, ({ query }) => catalog.search(query));
      api.serve(routes.getInstrument, ({ params }) => catalog.require(params.id));
      api.serve(routes.listFundHouses, ({ query }) => ({
        items: currentSearch().fundHouses(query.class?.length ? query.class : ASSET_CLASSES),
      }));
    },
  };
  return catalog;
}
