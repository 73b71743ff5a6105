import { refusalText } from '@sft/messages';
import { ApiError, OperationRefused } from '@sft/server';
import { program } from 'commander';
import { CommandError } from './command-error';
import { adjustCommand } from './commands/adjust';
import { auditCommand } from './commands/audit';
import { conformanceCommand } from './commands/conformance';
import { controlCommands } from './commands/controls';
import { exportCommand } from './commands/export';
import { importCommand } from './commands/import';
import { resolveCommand } from './commands/resolve';
import { sandboxCommand } from './commands/sandbox';
import { serveCommand } from './commands/serve';
import { simulatorCommand } from './commands/simulator';
import { staffCommand } from './commands/staff';
import { standinCommand } from './commands/standin';

program
  .name('stock-fund-trading')
  .description('A multi-asset investment app, its backend and its staff console');

const commands = [
  sandboxCommand,
  standinCommand,
  serveCommand,
  simulatorCommand,
  conformanceCommand,
  importCommand,
  auditCommand,
  adjustCommand,
  resolveCommand,
  exportCommand,
  staffCommand,
  ...controlCommands,
];
for (const command of commands) program.addCommand(command);

function explain(error: unknown) {
  if (error instanceof ApiError) return refusalText('en', { code: error.code, ...error.detail });
  // A system error, such as a port in use, says all there is to say in its message.
  const isSystemError = error instanceof Error && 'code' in error && error.message !== '';
  const isPlain =
    error instanceof CommandError || error instanceof OperationRefused || isSystemError;
  return isPlain ? error.message : error;
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
