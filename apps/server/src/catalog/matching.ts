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

export function searchTextOf(instrument: Instrument) {
  const { name, nameTh, fundHouse, fundHouseTh, sector, sectorTh, taxType } = instrument;
  const symbol = searchable(instrument.symbol);
  const names = [name, nameTh].map(searchable).join('\n');
  const labels = [fundHouse, fundHouseTh, sector, sectorTh, taxType].filter(
    (text) => text !== null,
  );
  return {
    exactSymbol: instrument.symbol.toLowerCase(),
    symbol,
    nameStarts: [name, nameTh].map((text) => searchable(text.replace(NAME_OPENERS, ''))),
    names,
    all: [symbol, names, ...labels.map(searchable)].join('\n'),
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

/** Lower is better; null is no match. */
export function rankOf(text: SearchText, { exact, phrase, words }: SearchTerms): number | null {
  if (exact === '') return 0;
  if (words.length === 0 || !words.every((word) => text.all.includes(word))) return null;
  if (text.exactSymbol === exact) return 0;
  if (text.symbol === phrase) return 1;
  if (text.symbol.startsWith(phrase)) return 2;
  if (text.nameStarts.some((name) => name.startsWith(phrase))) return 3;
  if (text.symbol.includes(phrase)) return 4;
  return text.names.includes(phrase) ? 5 : 6;
}
