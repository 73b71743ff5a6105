import { CsvError, type Info } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { CommandError } from '../command-error';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 20;

export interface Row {
  line: number;
  cells: string[];
}

export interface Table<Layout> {
  layout: Layout;
  separator: string;
  header: string[];
  rows: Row[];
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CommandError('it is not UTF-8 text. Save it as "CSV UTF-8" and try again.');
  }
}

function split(text: string, delimiter: string, to?: number): Row[] {
  const rows: Row[] = [];
  parse(text, {
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_error: to !== undefined,
    on_record(record: string[], { lines }: Pick<Info, 'lines'>) {
      const cells = record.map((cell) =>
        cell
          .replace(/[\s\p{Cc}]+/gu, ' ')
          .trim()
          .normalize(),
      );
      if (cells.some(Boolean)) rows.push({ line: lines, cells });
      return record;
    },
  });
  return rows;
}

/** Finds the separator and the header by trying each against the known layouts. */
export function readTable<Layout>(
  bytes: Uint8Array,
  layoutOf: (header: string[]) => Layout | undefined,
): Table<Layout> {
  const text = decode(bytes);
  for (const separator of SEPARATORS) {
    for (const { line, cells: header } of split(text, separator, MAX_ROWS_ABOVE_HEADER)) {
      const layout = layoutOf(header);
      if (!layout) continue;
      try {
        const rows = split(text, separator).filter(
          (row) => row.line > line && !layoutOf(row.cells),
        );
        return { layout, separator, header, rows };
      } catch (error) {
        throw error instanceof CsvError ? new CommandError(error.message) : error;
      }
    }
  }
  throw new CommandError(
    'no header was found. A catalog needs the columns asset_class and symbol; ' +
      '`import --help` lists the other layouts.',
  );
}
