import { blankListing, type Listing, listingSchema } from '@sft/contract';
import { type AssetClass, bangkokDay, type Day, dec, instantAt, isFundClass } from '@sft/domain';
import { changedFields, instrumentIdOf, type SavedPrice } from '@sft/server';
import { BadRow } from './cells';
import type { InstrumentRow } from './layouts';

export interface Known {
  find(assetClass: AssetClass, symbol: string): Listing | undefined;
  prices: SavedPrice[];
  today: Day;
}

export interface Outcome {
  result: 'added' | 'changed' | 'unchanged' | 'skipped';
  detail: string;
}

const given = (fields: Partial<Listing> = {}) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

function merge(before: Listing | undefined, row: InstrumentRow): Listing {
  const firstFields = { ...row.firstFields, nameTh: row.fields.name };
  const base = before ?? { ...blankListing(row.assetClass, row.symbol), ...given(firstFields) };
  const after = listingSchema.parse({ ...base, ...given(row.fields), simulated: false });
  if (!before && !row.fields.name && !row.firstFields?.name) {
    throw new BadRow('It is not in the catalog, and has no name to be added under.');
  }
  if (after.currency !== base.currency) {
    throw new BadRow(`Its class is priced in ${base.currency}, not ${after.currency}.`);
  }
  if (row.assetClass === 'tax_fund' && !after.taxType) throw new BadRow('It needs a tax_type.');
  if (row.assetClass === 'bond' && !(after.couponRate && after.maturity)) {
    throw new BadRow('A bond needs coupon_percent and maturity.');
  }
  if (row.assetClass === 'fund' || row.assetClass === 'tax_fund') {
    return { ...after, assetClass: after.taxType ? 'tax_fund' : 'fund' };
  }
  if (after.taxType) throw new BadRow('Only a Thai fund can have a tax_type.');
  return after;
}

export type Draft = ReturnType<typeof createDraft>;

/** The catalog as it would be after the rows applied so far. Nothing here is written. */
export function createDraft(known: Known) {
  const listings = new Map<string, Listing>();
  const latestPrices = new Map(known.prices.map((price) => [price.instrumentId, price]));
  const newPrices = new Map<string, SavedPrice>();

  const find = (assetClass: AssetClass, symbol: string) =>
    listings.get(instrumentIdOf(assetClass, symbol)) ?? known.find(assetClass, symbol);

  function navOf(instrumentId: string, { nav, assetClass }: InstrumentRow) {
    if (!nav) return undefined;
    if (!isFundClass(assetClass)) throw new BadRow('Only a fund has a NAV.');
    if (nav.day > known.today) throw new BadRow(`Its NAV date, ${nav.day}, is in the future.`);
    const last = latestPrices.get(instrumentId);
    const lastDay = last ? bangkokDay(last.asOf) : '';
    if (nav.day < lastDay)
      throw new BadRow(`Its NAV of ${nav.day} is older than ours of ${lastDay}.`);
    if (last && nav.day === lastDay) {
      return dec(last.price).eq(nav.price) ? undefined : { ...last, price: nav.price };
    }
    const previousClose = last?.price ?? nav.price;
    return { instrumentId, price: nav.price, previousClose, asOf: instantAt(nav.day) };
  }

  function apply(row: InstrumentRow): Outcome {
    const id = instrumentIdOf(row.assetClass, row.symbol);
    const before = find(row.assetClass, row.symbol);
    const after = merge(before, row);
    const price = navOf(id, row);
    listings.set(id, after);
    if (price) for (const prices of [latestPrices, newPrices]) prices.set(id, price);

    if (!before) {
      const unrated = after.riskLevel === null ? ', not tradable until it has a risk level' : '';
      return { result: 'added', detail: after.assetClass + unrated };
    }
    const changes = changedFields(before, after).map(
      (field) => `${field} ${JSON.stringify(before[field])} → ${JSON.stringify(after[field])}`,
    );
    if (price) changes.push(`NAV ${price.price} of ${bangkokDay(price.asOf)}`);
    return { result: changes.length > 0 ? 'changed' : 'unchanged', detail: changes.join('; ') };
  }

  return {
    find,
    listings: () => [...listings.values()],
    prices: () => [...newPrices.values()],
    apply(row: InstrumentRow): Outcome {
      try {
        return apply(row);
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        return { result: 'skipped', detail: error.message };
      }
    },
  };
}
