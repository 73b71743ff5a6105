import type { InsightInput, InsightSummary, Instrument } from '@sft/contract';
import { isPlanFund, planMinimum, refusalOf, type Refusal } from '@sft/domain';
import type { Catalog } from '../catalog';
import { refusalError } from '../eligibility';
import { parseMarkdown } from './markdown';

type Linking = Pick<InsightInput, 'kind' | 'instrumentIds'>;

const LANGUAGES = ['th', 'en'] as const;

function checkTexts({ title, body }: InsightInput, forReaders: boolean): Refusal[] {
  return LANGUAGES.flatMap((language) => {
    const parsed = parseMarkdown(body[language]);
    const blank = Object.entries({
      title: !title[language],
      body: parsed.ok && parsed.blocks.length === 0,
    });
    return [
      ...blank.flatMap(([name, isBlank]) =>
        forReaders && isBlank ? refusalOf('required', {}, `${name}.${language}`) : [],
      ),
      ...(parsed.ok ? [] : [{ ...parsed.refusal, field: `body.${language}` }]),
    ];
  });
}

function checkThemeFund(fund: Instrument): Refusal[] {
  const refuse = (code: string) => [refusalOf(code, { symbol: fund.symbol }, 'instrumentIds')];
  if (!isPlanFund(fund)) return refuse('theme_fund_unsuitable');
  const open = fund.available && fund.control === 'normal' && fund.riskLevel !== null;
  return open ? [] : refuse('theme_fund_closed');
}

function checkLinks(
  catalog: Catalog,
  { kind, instrumentIds }: Linking,
  forReaders: boolean,
): Refusal[] {
  const linked = instrumentIds.flatMap((id) => catalog.get(id) ?? []);
  if (linked.length < instrumentIds.length)
    return [refusalOf('unknown_instrument', {}, 'instrumentIds')];
  if (kind !== 'theme' || !forReaders) return [];
  if (linked.length === 0) return [refusalOf('theme_without_funds', {}, 'instrumentIds')];
  return linked.flatMap(checkThemeFund);
}

/** A draft may be unfinished. What investors can read must be whole, and a theme must be buyable. */
export function requireFit(
  catalog: Catalog,
  piece: InsightInput,
  { forReaders }: { forReaders: boolean },
) {
  const [first, ...others] = [
    ...checkTexts(piece, forReaders),
    ...checkLinks(catalog, piece, forReaders),
  ];
  if (!first) return;
  const error = refusalError(first);
  error.detail.others = others;
  throw error;
}

/** What a plan on this piece would take, or null unless it is a theme that can be bought now. */
export function planTermsOf(catalog: Catalog, piece: Linking): InsightSummary['plan'] {
  if (piece.kind !== 'theme' || checkLinks(catalog, piece, true).length > 0) return null;
  const funds = piece.instrumentIds.map((id) => catalog.require(id));
  return {
    minAmount: planMinimum(funds.map((instrument) => ({ weight: '1', instrument }))).toFixed(2),
    riskLevel: Math.max(...funds.map((fund) => fund.riskLevel ?? 1)),
  };
}
