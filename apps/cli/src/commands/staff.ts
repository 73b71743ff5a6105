import { randomBytes } from 'node:crypto';
import { parseEmail, type Decimal } from '@sft/domain';
import { Command, InvalidArgumentError } from 'commander';
import { CommandError } from '../command-error';
import { operatorActor, operatorCommand, withBackend, type OperatorOptions } from '../operator';
import { numberInput, textInput } from '../operator-input';

function emailInput(typed: string): string {
  const parsed = parseEmail(typed);
  if (!parsed.ok) throw new InvalidArgumentError('Give an e-mail address.');
  return parsed.value;
}

const create = operatorCommand('create')
  .description('create a console account, or give a disabled one new credentials')
  .argument('<email>', 'what they sign in with', emailInput)
  .requiredOption('--name <text>', 'shown on the cases they decide', textInput)
  .action((email: string, options: OperatorOptions & { name: string }) =>
    withBackend(options, async ({ staff }) => {
      // Made here, so that no password passes through the shell's history.
      const password = randomBytes(15).toString('base64url');
      const made = await staff.create({ email, name: options.name, password }, operatorActor());
      if (!made)
        throw new CommandError(
          `${email} already has an account. Disable it first to replace its credentials.`,
        );
      console.log(`Created ${email}. These are shown only once.`);
      console.log(`Password: ${password}`);
      console.log(`Authenticator secret: ${made.totpSecret}`);
      console.log(`Authenticator link: ${made.totpUri}`);
    }),
  );

const disable = operatorCommand('disable')
  .description('disable a console account and end its sessions')
  .argument('<email>', 'what they sign in with', emailInput)
  .action((email: string, options: OperatorOptions) =>
    withBackend(options, async ({ staff }) => {
      const disabled = await staff.disable(email, operatorActor());
      if (!disabled) throw new CommandError(`No active staff account has the address ${email}.`);
      console.log(`Disabled ${email}.`);
    }),
  );

const list = operatorCommand('list')
  .description('list the console accounts')
  .action((options: OperatorOptions) =>
    withBackend(options, async ({ staff }) => {
      for (const { email, name, disabledAt } of await staff.list()) {
        console.log([email, disabledAt ? 'disabled' : 'active', name].join('\t'));
      }
    }),
  );

const log = operatorCommand('log')
  .description(
    'print the record of staff actions and operator commands, newest first, as JSON lines',
  )
  .option('--subject <id>', 'only those about this customer id, symbol or other subject')
  .option('--limit <count>', 'how many (default: 100)', numberInput({ maxDecimals: 0 }))
  .action((options: OperatorOptions & { subject?: string; limit?: Decimal }) =>
    withBackend(options, async ({ staff }) => {
      const entries = await staff.recentActions(options.limit?.toNumber() ?? 100, options.subject);
      for (const {
        entry: { at, operator, action, subject, detail },
        email,
      } of entries) {
        console.log(JSON.stringify({ at, by: email ?? operator, action, subject, detail }));
      }
    }),
  );

export const staffCommand = new Command('staff')
  .description('manage console accounts and read the record of actions')
  .addCommand(create)
  .addCommand(disable)
  .addCommand(list)
  .addCommand(log);
