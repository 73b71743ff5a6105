import { open, rename } from 'node:fs/promises';
import type { Day } from '@sft/domain';
import { REPORT_NAMES, reportColumns, type ReportName, type ReportRow } from '@sft/server';
import { Argument } from 'commander';
import { stringify, type Options } from 'csv-stringify/sync';
import { CommandError } from '../command-error';
import { operatorActor, operatorCommand, withBackend, type OperatorOptions } from '../operator';
import { dayInput, userIdOf } from '../operator-input';

interface ExportOptions extends OperatorOptions {
  out: string;
  date?: Day;
  from?: Day;
  to?: Day;
  user?: string;
}

/** A byte-order mark makes a spreadsheet read Thai, and only our own figures may begin with a minus. */
function csvOf(report: ReportName, rows: ReportRow[], isFirst: boolean) {
  const { texts, figures } = reportColumns(report);
  const cast: Options['cast'] = {
    string: (value, { column }) => ({ value, escape_formulas: !figures.includes(String(column)) }),
  };
  return stringify(rows, {
    columns: [...texts, ...figures],
    header: isFirst,
    bom: isFirst,
    cast,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
}

export const exportCommand = operatorCommand('export')
  .description('write fills, transfers or balances as CSV for a spreadsheet')
  .addArgument(new Argument('<report>').choices(REPORT_NAMES))
  .requiredOption('--out <file>', 'where to write it')
  .option('--date <day>', 'one Bangkok day; balances are those at its end', dayInput)
  .option('--from <day>', 'the first day', dayInput)
  .option('--to <day>', 'the last day', dayInput)
  .option('--user <who>', 'only this customer: an id, phone or e-mail address')
  .action((report: ReportName, options: ExportOptions) =>
    withBackend(options, async (backend) => {
      const { out, date, from = date, to = date, user } = options;
      if (from && to && from > to) throw new CommandError(`${from} is after ${to}.`);
      const userId = user === undefined ? undefined : await userIdOf(backend, user);

      // A failed export must not leave a file that looks whole.
      const draft = `${out}.partial`;
      const file = await open(draft, 'w', 0o600);
      let count = 0;
      await backend.operations
        .report(report, { from, to, userId }, operatorActor(), async (rows) => {
          if (count > 0) console.error(`${count} rows…`);
          await file.writeFile(csvOf(report, rows, count === 0));
          count += rows.length;
        })
        .finally(() => file.close());
      await rename(draft, out);
      console.log(`Wrote ${count} rows to ${out}.`);
    }),
  );
