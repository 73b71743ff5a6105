import type { FundHouse, Instrument, InstrumentPage, InstrumentQuery } from '@sft/contract';
import type { AssetClass } from '@sft/domain';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { pageFrom, readCursor } from '../http';
import { rankOf, RANKS, type SearchText, searchTermsOf, searchTextOf } from './matching';

const GRAM_LENGTH = 3;
const MAX_REMEMBERED_MATCHES = 500_000;

interface Entry {
  instrument: Instrument;
  text: SearchText;
  position: number;
}

/** A rank and then a position, as one small number. A cursor is the last one served. */
type Match = number;

const POSITIONS = 2 ** 24;

type Filters = Omit<InstrumentQuery, 'cursor' | 'limit'>;

const gramsOf = (text: string) =>
  Array.from({ length: text.length - GRAM_LENGTH + 1 }, (_, at) =>
    text.slice(at, at + GRAM_LENGTH),
  );

function testFor(filters: Filters): (instrument: Instrument) => boolean {
  const { class: classes, riskLevel, taxSaving } = filters;
  const house = filters.fundHouse?.trim().toLowerCase();
  return (instrument) =>
    (!classes?.length || classes.includes(instrument.assetClass)) &&
    (riskLevel === undefined || instrument.riskLevel === riskLevel) &&
    (taxSaving === undefined || (instrument.assetClass === 'tax_fund') === taxSaving) &&
    (!house ||
      instrument.fundHouse?.toLowerCase() === house ||
      instrument.fundHouseTh?.toLowerCase() === house);
}

function indexAfter(matches: Match[], last: Match): number {
  let [low, high] = [0, matches.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((matches[middle] ?? Infinity) <= last) low = middle + 1;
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
    if (ids) {
      const named = [...new Set(ids)].flatMap((id) => entryById.get(id) ?? []);
      return named.sort((a, b) => a.position - b.position);
    }
    return words
      .flatMap(gramsOf)
      .map((gram) => entriesByGram.get(gram) ?? [])
      .reduce((fewest, holders) => (holders.length < fewest.length ? holders : fewest), entries);
  }

  function findMatches(filters: Filters): Match[] {
    const terms = searchTermsOf(filters.q ?? '');
    const passes = testFor(filters);
    // Candidates come in the catalog's order, so each rank is in order without a sort.
    const byRank = Array.from({ length: RANKS }, (): Match[] => []);
    for (const { instrument, text, position } of candidates(terms.words, filters.ids)) {
      const rank = passes(instrument) ? rankOf(text, terms) : null;
      if (rank !== null) byRank[rank]?.push(rank * POSITIONS + position);
    }
    return new Array<Match>().concat(...byRank);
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
      const { rows, nextCursor } = pageFrom(found, limit, (match) => match);
      const items = rows.flatMap((match) => instruments[match % POSITIONS] ?? []);
      return { items, total: matches.length, nextCursor };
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
