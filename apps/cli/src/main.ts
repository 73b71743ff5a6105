import { OperationRefused } from '@sft/server';
import { program } from 'commander';
import { CommandError } from './command-error';
import { adjustCommand } from './commands/adjust';
import { controlCommands } from './commands/controls';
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
  adjustCommand,
  staffCommand,
  ...controlCommands,
];
for (const command of commands) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a port in use, says all there is to say in its message.
  const explained =
    error instanceof CommandError ||
    error instanceof OperationRefused ||
    (error instanceof Error && 'code' in error && error.message !== '');
  console.error(explained ? error.message : error);
  process.exit(1);
}
