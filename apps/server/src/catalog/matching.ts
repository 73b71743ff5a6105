import type { Instrument } from '@sft/contract';
import { plainText } from '@sft/domain';

/** Words that most names of their kind begin with, and that nobody searches by. */
const NAME_OPENERS = /^(the |บริษัท|ธนาคาร|กองทุนเปิด|กองทุนรวม)/i;

/**
 * Text as it is compared. Spaces, punctuation and Thai tone marks go, since names are written
 * with and without them: "CP All" and "cpall", "กรุ๊ป" and "กรุ้ป".
 */
export function searchable(text: string): string {
  return plainText(text)
    .toLowerCase()
    .replaceAll('เเ', 'แ')
    .replace(/[\u0e47-\u0e4c]|[^\p{L}\p{M}\p{N}&]/gu, '');
}

/** One string for each instrument, and places in it: a search reads thousands of them. */
export function searchTextOf(instrument: Instrument) {
  const { name, nameTh, fundHouse, fundHouseTh, sector, sectorTh, taxType } = instrument;
  const labels = [fundHouse, fundHouseTh, sector, sectorTh, taxType].filter(
    (text) => text !== null,
  );
  const symbol = searchable(instrument.symbol);
  const nameEnd = symbol.length + 1 + searchable(name).length;
  const nameThEnd = nameEnd + 1 + searchable(nameTh).length;
  const lengthPastOpener = (text: string) => searchable(text.replace(NAME_OPENERS, '')).length;
  return {
    all: [instrument.symbol, name, nameTh, ...labels].map(searchable).join('\n'),
    exactSymbol: instrument.symbol.toLowerCase(),
    symbolEnd: symbol.length,
    nameStart: nameEnd - lengthPastOpener(name),
    nameThStart: nameThEnd - lengthPastOpener(nameTh),
    nameThEnd,
  };
}

export function searchTermsOf(typed: string) {
  return {
    exact: typed.trim().toLowerCase(),
    phrase: searchable(typed),
    words: typed.split(/\s+/).map(searchable).filter(Boolean),
  };
}

export type SearchText = ReturnType<typeof searchTextOf>;
export type SearchTerms = ReturnType<typeof searchTermsOf>;

export const RANKS = 7;

/** Lower is better; null is no match. */
export function rankOf(text: SearchText, { exact, phrase, words }: SearchTerms): number | null {
  if (exact === '') return 0;
  if (words.length === 0) return null;
  const { all, symbolEnd } = text;
  const at = all.indexOf(phrase);
  if (at < 0) return words.every((word) => all.includes(word)) ? 6 : null;
  if (at === 0 && phrase.length < symbolEnd) return 2;
  if (at === 0) return text.exactSymbol === exact ? 0 : 1;
  if (all.startsWith(phrase, text.nameStart) || all.startsWith(phrase, text.nameThStart)) return 3;
  if (at < symbolEnd) return 4;
  return at < text.nameThEnd ? 5 : 6;
}
