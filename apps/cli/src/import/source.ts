import { CommandError } from '../command-error';
import { BadRow, cellsOf, type DateOrder, keyword } from './cells';
import {
  fundProfile,
  type InstrumentRow,
  type Layout,
  type ModelRow,
  NAMED_LAYOUTS,
} from './layouts';
import { readTable, type Row, type Table } from './table';

export type SourceRow = { line: number } & (
  InstrumentRow | ModelRow | { kind: 'unreadable'; cause: string }
);

export interface Source {
  title: string;
  rows: SourceRow[];
  ignoredColumns: string[];
}

function layoutOf(header: string[]): Layout | undefined {
  // FundConnext's header is the date, the number of rows and the version.
  const [date = '', count = '', version = ''] = header.filter(Boolean);
  if (/^\d{8}$/.test(date) && /^[\d,]+$/.test(count) && /^v\d/i.test(version)) return fundProfile;
  const names = header.map(keyword);
  return NAMED_LAYOUTS.find(({ marks }) => marks.every((mark) => names.includes(keyword(mark))));
}

function checkShape({ layout, header, rows }: Table<Layout>) {
  if (rows.length === 0) throw new CommandError('it has a header and no rows.');
  if (layout === fundProfile) {
    const promised = Number(header.filter(Boolean)[1]?.replaceAll(',', ''));
    if (rows.length >= promised) return;
    throw new CommandError(
      `it is cut short: its header promises ${promised} rows, and it has ${rows.length}.`,
    );
  }
  const names = header.map(keyword);
  const repeated = header.find((name, at) => keyword(name) && names.indexOf(keyword(name)) < at);
  if (repeated) throw new CommandError(`two columns are called ${repeated}.`);
}

/** Reads one file into rows. A doubt about the whole file throws; a bad row is kept with its cause. */
export function readSource(bytes: Uint8Array, dates?: DateOrder): Source {
  const table = readTable(bytes, layoutOf);
  checkShape(table);
  const { layout, header, separator } = table;
  const names = header.map(keyword);
  const firstColumn = header.findIndex(Boolean);
  const places = new Map<string, number>();
  const least = layout.places
    ? firstColumn + Math.max(...Object.values(layout.places))
    : header.findLastIndex(Boolean) + 1;

  function placeOf(column: string): number {
    const fixed = layout.places?.[column];
    const place =
      places.get(column) ?? (fixed ? firstColumn + fixed - 1 : names.indexOf(keyword(column)));
    places.set(column, place);
    return place;
  }

  function readRow({ line, cells }: Row): SourceRow {
    try {
      // A cell too few or too many would put the later values under the wrong names.
      if (cells.length < least || (!layout.places && cells.slice(header.length).some(Boolean))) {
        throw new BadRow(`It has ${cells.length} cells where ${least} are expected.`);
      }
      const cellOf = (column: string) => cells[placeOf(column)];
      return { line, ...layout.read(cellsOf({ line, separator, dates, cellOf })) };
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      if (layout.whole) throw new CommandError(`line ${line}: ${error.message}`);
      return { line, kind: 'unreadable', cause: error.message };
    }
  }

  const rows = table.rows.map(readRow);
  const [first] = rows;
  if (first?.kind === 'unreadable' && rows.every(({ kind }) => kind === 'unreadable')) {
    throw new CommandError(`no row can be read. Line ${first.line}: ${first.cause}`);
  }
  const read = new Set(places.values());
  const ignoredColumns = layout.ours ? header.filter((name, at) => name && !read.has(at)) : [];
  return { title: layout.title, rows, ignoredColumns };
}
