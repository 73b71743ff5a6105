import { bangkokDay } from '@sft/domain';
import { type Backend, instrumentIdOf } from '@sft/server';
import { CommandError } from '../command-error';
import type { DateOrder } from './cells';
import { createDraft, type Draft, type Outcome } from './draft';
import { gatherModels, type Model } from './models';
import { readSource, type Source } from './source';

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportOptions {
  dryRun?: boolean;
  dates?: DateOrder;
  by: { operator: string };
}

export type LineReport = Outcome & { line: number; subject: string };

export interface FileReport extends Omit<Source, 'rows'> {
  name: string;
  lines: LineReport[];
}

class DryRunEnded extends Error {}

function applyInstruments({ rows }: Source, draft: Draft): LineReport[] {
  const seen = new Map<string, { line: number; content: string }>();
  return rows.flatMap(({ line, ...row }): LineReport[] => {
    if (row.kind === 'model') return [];
    if (row.kind === 'unreadable')
      return [{ line, subject: '', result: 'skipped', detail: row.cause }];
    const subject = row.symbol;
    const key = `${instrumentIdOf(row.assetClass, subject)}/${row.nav?.day}`;
    const [earlier, content] = [seen.get(key), JSON.stringify(row)];
    if (!earlier) {
      seen.set(key, { line, content });
      return [{ line, subject, ...draft.apply(row) }];
    }
    if (earlier.content !== content) {
      throw new CommandError(
        `lines ${earlier.line} and ${line} say different things about ${subject}.`,
      );
    }
    return [{ line, subject, result: 'skipped', detail: `It repeats line ${earlier.line}.` }];
  });
}

function planFile({ name, bytes }: ImportFile, draft: Draft, dates: DateOrder | undefined) {
  try {
    const source = readSource(bytes, dates);
    const { title, ignoredColumns } = source;
    const modelRows = source.rows.filter((row) => row.kind === 'model');
    const report = { name, title, ignoredColumns, lines: applyInstruments(source, draft) };
    return { report, models: gatherModels(modelRows, draft) };
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    throw new CommandError(`Nothing was loaded. ${name}: ${error.message}`);
  }
}

/** Loads the files, in order, in one transaction: all of them or none. */
export async function importFiles(
  backend: Backend,
  files: ImportFile[],
  { dryRun, dates, by }: ImportOptions,
): Promise<FileReport[]> {
  const { database, clock, catalog, quotes, plans, staff } = backend;
  const prices = await quotes.savedPrices();
  const draft = createDraft({ find: catalog.find, prices, today: bangkokDay(clock.now()) });
  const planned = files.map((file) => planFile(file, draft, dates));

  await database
    .transaction(async (tx) => {
      await catalog.upsert(tx, draft.listings());
      await quotes.importPrices(tx, draft.prices());
      for (const { report, models } of planned) {
        const { added, changed } = await plans.loadModels(
          tx,
          models.map(({ model }) => model),
        );
        const resultOf = ({ id }: Model) =>
          added.includes(id) ? 'added' : changed.includes(id) ? 'changed' : 'unchanged';
        for (const { line, model } of models) {
          const detail = `model of ${model.weights.length} funds`;
          report.lines.push({ line, subject: model.id, result: resultOf(model), detail });
        }
      }
      if (dryRun) throw new DryRunEnded();
      const detail = { files: files.map(({ name }) => name) };
      await staff.record(tx, { ...by, action: 'catalog.import', detail });
    })
    .catch((error: unknown) => {
      if (!(error instanceof DryRunEnded)) throw error;
    });
  await backend.events.idle();
  return planned.map(({ report }) => report);
}
