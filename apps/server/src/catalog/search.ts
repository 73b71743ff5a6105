import type { FundHouse, Instrument, InstrumentPage, InstrumentQuery } from '@sft/contract';
import type { AssetClass } from '@sft/domain';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { pageFrom, readCursor } from '../http';
import { rankOf, type SearchText, searchTermsOf, searchTextOf } from './matching';

const GRAM_LENGTH = 3;
const MAX_REMEMBERED_MATCHES = 500_000;

interface Entry {
  instrument: Instrument;
  text: SearchText;
  position: number;
}

/** `order` is the rank and then the position, as one number; a cursor is the last one served. */
interface Match {
  instrument: Instrument;
  order: number;
}

type Filters = Omit<InstrumentQuery, 'cursor' | 'limit'>;

const gramsOf = (text: string) =>
  Array.from({ length: text.length - GRAM_LENGTH + 1 }, (_, at) =>
    text.slice(at, at + GRAM_LENGTH),
  );

function passes(instrument: Instrument, filters: Filters): boolean {
  const { class: classes, riskLevel, taxSaving, ids } = filters;
  const house = filters.fundHouse?.trim().toLowerCase();
  return (
    (!classes?.length || classes.includes(instrument.assetClass)) &&
    (riskLevel === undefined || instrument.riskLevel === riskLevel) &&
    (taxSaving === undefined || (instrument.assetClass === 'tax_fund') === taxSaving) &&
    (!house ||
      instrument.fundHouse?.toLowerCase() === house ||
      instrument.fundHouseTh?.toLowerCase() === house) &&
    (!ids || ids.includes(instrument.id))
  );
}

function indexAfter(matches: Match[], order: number): number {
  let [low, high] = [0, matches.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((matches[middle]?.order ?? Infinity) <= order) low = middle + 1;
    else high = middle;
  }
  return low;
}

export type Search = ReturnType<typeof createSearch>;

/** Searches one unchanging list of instruments; a changed catalog gets a new search. */
export function createSearch(instruments: readonly Instrument[]) {
  const entries = instruments.map((instrument, position) => ({
    instrument,
    position,
    text: searchTextOf(instrument),
  }));
  const entryById = new Map(entries.map((entry) => [entry.instrument.id, entry]));
  const entriesByGram = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const gram of gramsOf(entry.text.all)) {
      const holders = entriesByGram.get(gram);
      if (!holders) entriesByGram.set(gram, [entry]);
      else if (holders.at(-1) !== entry) holders.push(entry);
    }
  }

  /** A match has every gram of every word, so the rarest gram's holders are enough to try. */
  function candidates(words: string[], ids: string[] | undefined): Entry[] {
    if (ids) return [...new Set(ids)].flatMap((id) => entryById.get(id) ?? []);
    return words
      .flatMap(gramsOf)
      .map((gram) => entriesByGram.get(gram) ?? [])
      .reduce((fewest, holders) => (holders.length < fewest.length ? holders : fewest), entries);
  }

  function findMatches(filters: Filters): Match[] {
    const terms = searchTermsOf(filters.q ?? '');
    const matches: Match[] = [];
    for (const { instrument, text, position } of candidates(terms.words, filters.ids)) {
      const rank = passes(instrument, filters) ? rankOf(text, terms) : null;
      if (rank !== null) matches.push({ instrument, order: rank * 2 ** 32 + position });
    }
    return matches.sort((a, b) => a.order - b.order);
  }

  // The searches with the most matches (a tab, a first letter) are also the ones most repeated.
  const remembered = new LRUCache<string, Match[], Filters>({
    maxSize: MAX_REMEMBERED_MATCHES,
    sizeCalculation: (matches, key) => matches.length + key.length,
    memoMethod: (_key, _old, { context }) => findMatches(context),
  });

  const houses = new Map<string, Omit<FundHouse, 'funds'> & { funds: Map<AssetClass, number> }>();
  for (const { fundHouse: name, fundHouseTh, assetClass } of instruments) {
    if (name === null) continue;
    const house = houses.get(name) ?? { name, nameTh: fundHouseTh ?? name, funds: new Map() };
    house.funds.set(assetClass, (house.funds.get(assetClass) ?? 0) + 1);
    houses.set(name, house);
  }

  return {
    find({ cursor, limit, ...filters }: InstrumentQuery): InstrumentPage {
      const matches = remembered.memo(JSON.stringify(filters), { context: filters });
      const start = indexAfter(matches, readCursor(cursor, z.int()) ?? -1);
      const found = matches.slice(start, start + limit + 1);
      const { rows, nextCursor } = pageFrom(found, limit, ({ order }) => order);
      return { items: rows.map(({ instrument }) => instrument), total: matches.length, nextCursor };
    },

    fundHouses(classes: readonly AssetClass[]): FundHouse[] {
      return [...houses.values()]
        .map((house) => ({
          ...house,
          funds: classes.reduce((sum, assetClass) => sum + (house.funds.get(assetClass) ?? 0), 0),
        }))
        .filter(({ funds }) => funds > 0)
        .sort((a, b) => (a.name < b.name ? -1 : 1));
    },
  };
}
