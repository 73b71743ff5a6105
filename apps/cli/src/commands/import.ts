import { readFile, stat } from 'node:fs/promises';
import { Option } from 'commander';
import { CommandError } from '../command-error';
import { type FileReport, importFiles } from '../import';
import { DATE_ORDERS, type DateOrder } from '../import/cells';
import { NAMED_LAYOUTS } from '../import/layouts';
import { operatorActor, operatorCommand, type OperatorOptions, withBackend } from '../operator';

const MAX_FILE_MB = 20;
const RESULTS = ['added', 'changed', 'unchanged', 'skipped'] as const;

async function readImportFile(name: string) {
  if ((await stat(name)).size > MAX_FILE_MB * 2 ** 20) {
    throw new CommandError(`Nothing was loaded. ${name} is larger than ${MAX_FILE_MB} MB.`);
  }
  return { name, bytes: await readFile(name) };
}

const detailsOf = ({ name, lines }: FileReport) =>
  lines
    .filter(({ result }) => result !== 'unchanged')
    .map(
      ({ line, result, subject, detail }) =>
        `${name}:${line}: ${`${result} ${subject}`.trim()}: ${detail}`,
    );

function summaryOf({ name, title, lines, ignoredColumns }: FileReport) {
  const counts = RESULTS.map(
    (kind) => `${lines.filter(({ result }) => result === kind).length} ${kind}`,
  );
  const ignored =
    ignoredColumns.length > 0 ? ` Columns not used: ${ignoredColumns.join(', ')}.` : '';
  return `${name} (${title}): ${counts.join(', ')}.${ignored}`;
}

const LAYOUT_HELP = [
  "\nEach file's header says what it is:",
  ...NAMED_LAYOUTS.map(({ title, marks }) => `  ${title}: ${marks.join(', ')}, …`),
  '  FundConnext fund profile: date|rows|version',
].join('\n');

export const importCommand = operatorCommand('import')
  .description('load instruments, fee rates, NAVs and robo models; all the files or none')
  .argument('<files...>', 'UTF-8 tables, applied in this order')
  .option('--dry-run', 'report what would change, and change nothing')
  .addOption(
    new Option('--dates <order>', 'how to read a date such as 01/02/2027').choices(DATE_ORDERS),
  )
  .addHelpText('after', LAYOUT_HELP)
  .action(
    async (names: string[], options: OperatorOptions & { dryRun?: boolean; dates?: DateOrder }) => {
      const files = await Promise.all(names.map(readImportFile));
      const reports = await withBackend(options, (backend) =>
        importFiles(backend, files, { ...options, by: operatorActor() }),
      );
      console.log([...reports.flatMap(detailsOf), ...reports.map(summaryOf)].join('\n'));
      if (options.dryRun) console.log('Dry run: nothing was changed.');
    },
  );
