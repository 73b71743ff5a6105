import { type Day, type NumberRules, parseDate, parseNumber, plainText } from '@sft/domain';
import { refusalText } from '@sft/messages';
import { CommandError } from '../command-error';

const MAX_TEXT_LENGTH = 300;

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** This row is unusable; the rest of its file is not in doubt. */
export class BadRow extends Error {}

/** Letter case, spaces and punctuation do not matter in a header or a keyword. */
export const keyword = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export interface CellSource {
  line: number;
  separator: string;
  dates?: DateOrder;
  cellOf(column: string): string | undefined;
}

export type Cells = ReturnType<typeof cellsOf>;

/** Typed readings of one row. Each gives undefined for a blank cell or an absent column. */
export function cellsOf({ line, separator, dates, cellOf }: CellSource) {
  const quoted = (column: string) => `${column} is ${JSON.stringify(cellOf(column))}`;
  const bad = (column: string, why: string) => new BadRow(`${quoted(column)}. ${why}`);
  const ambiguous = (column: string, why: string) =>
    new CommandError(`line ${line}: ${quoted(column)}. ${why}`);

  function text(column: string) {
    const cell = cellOf(column);
    if (cell && cell.length > MAX_TEXT_LENGTH) {
      throw new BadRow(`${column} is longer than ${MAX_TEXT_LENGTH} characters.`);
    }
    return cell === '' || cell === '-' ? undefined : cell;
  }

  function decimal(column: string, rules: NumberRules, typed = text(column)) {
    if (typed === undefined) return undefined;
    const parsed = parseNumber(typed, rules);
    // Spreadsheets that separate with semicolons write 13.079 as 13,079.
    const mayBeDecimalComma = separator === ';' && /^\d{1,3},\d{3}$/.test(typed);
    if (mayBeDecimalComma || (!parsed.ok && parsed.refusal.code === 'ambiguous_comma')) {
      throw ambiguous(column, 'Its comma is ambiguous: write numbers as 1234.56.');
    }
    if (!parsed.ok) throw bad(column, refusalText('en', parsed.refusal));
    return parsed.value;
  }

  function dayFirst(column: string, typed: string): string {
    const [, first, second, year] = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/.exec(typed) ?? [];
    if (!first || !second) return typed.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    const [a, b] = [Number(first), Number(second)];
    if (!dates && a !== b && a <= 12 && b <= 12) {
      throw ambiguous(column, 'Write it as YYYY-MM-DD, or give --dates day-first or month-first.');
    }
    return dates === 'month-first' || (!dates && b > 12) ? `${second}/${first}/${year}` : typed;
  }

  return {
    text,
    decimal: (column: string, rules: NumberRules) => decimal(column, rules)?.toString(),

    required<Value>(column: string, read: (column: string) => Value | undefined): Value {
      const value = read(column);
      if (value === undefined) throw new BadRow(`${column} is blank.`);
      return value;
    },

    whole(column: string, least: number, most: number) {
      const value = decimal(column, { maxDecimals: 0, allowZero: true })?.toNumber();
      if (value === undefined || (value >= least && value <= most)) return value;
      throw bad(column, `It must be from ${least} to ${most}.`);
    },

    /** Written in percent, with or without the sign; read as a fraction. */
    percent(column: string, most: number) {
      const typed = text(column)?.replace(/ ?%$/, '');
      const value = decimal(column, { maxDecimals: 6, allowZero: true }, typed);
      if (value?.gt(most)) throw bad(column, `It must be at most ${most}%.`);
      return value?.div(100).toString();
    },

    day(column: string): Day | undefined {
      const typed = text(column);
      if (typed === undefined) return undefined;
      const date = plainText(typed).replace(/[ T]0?0:00(:00)?$/, '');
      const parsed = parseDate(dayFirst(column, date));
      if (!parsed.ok) throw bad(column, 'Write a date as YYYY-MM-DD.');
      return parsed.value;
    },

    /** 15:30, 15.30 or 1530. */
    time(column: string) {
      const typed = text(column)?.replace(/^\d{1,3}$/, (digits) => digits.padStart(4, '0'));
      if (typed === undefined) return undefined;
      const [, hour, minute] = /^([01]?\d|2[0-3])[:.]?([0-5]\d)(?::00)?$/.exec(typed) ?? [];
      if (!hour) throw bad(column, 'Write a time as HH:MM.');
      return `${hour.padStart(2, '0')}:${minute}`;
    },

    oneOf<Choice extends string>(
      column: string,
      choices: readonly Choice[],
      aliases: ReadonlyMap<string, Choice> = new Map(),
    ) {
      const typed = text(column);
      if (typed === undefined) return undefined;
      const word = keyword(typed);
      const choice = choices.find((one) => keyword(one) === word) ?? aliases.get(word);
      if (!choice) throw bad(column, `It must be one of ${choices.join(', ')}.`);
      return choice;
    },
  };
}
