import type { TradingControl } from '@sft/contract';
import { ASSET_CLASSES, type AssetClass, type Day } from '@sft/domain';
import type { Backend, Tx } from '@sft/server';
import { Argument, Command, Option } from 'commander';
import { operatorActor, operatorCommand, withBackend, type OperatorOptions } from '../operator';
import { dayInput, instrumentOf, textInput, userIdOf } from '../operator-input';

interface ControlOptions extends OperatorOptions {
  reason: string;
}

type ClassOptions = ControlOptions & { class: AssetClass[] };

interface Change {
  subject: string;
  done: string;
  apply(tx: Tx): Promise<void>;
}

/** Those that close when Thailand's banks do. */
const THAI_CLASSES: AssetClass[] = ['th_stock', 'fund', 'tax_fund', 'offshore_fund', 'bond'];

const control = (name: string, description: string) =>
  operatorCommand(name)
    .description(description)
    .requiredOption('--reason <text>', 'kept in the record of operator actions', textInput);

const classOption = (fallback: readonly AssetClass[]) =>
  new Option('--class <class...>', 'the asset classes').choices(ASSET_CLASSES).default(fallback);

/** Makes the change and records it, in one transaction. */
const carryOut = (
  action: string,
  options: ControlOptions,
  plan: (backend: Backend) => Promise<Change> | Change,
) =>
  withBackend(options, async (backend) => {
    const { subject, done, apply } = await plan(backend);
    await backend.database.transaction(async (tx) => {
      await apply(tx);
      const detail = { reason: options.reason };
      await backend.staff.record(tx, { ...operatorActor(), action, subject, detail });
    });
    console.log(done);
  });

const suspension = (name: string, suspended: boolean, description: string) =>
  control(name, description)
    .argument('<user>', "the customer's id, phone or e-mail address")
    .action((user: string, options: ControlOptions) =>
      carryOut(`customer.${name}`, options, async (backend) => {
        const userId = await userIdOf(backend, user);
        return {
          subject: userId,
          done: `${userId} is ${suspended ? 'suspended' : 'active again'}.`,
          apply: (tx) => backend.auth.setSuspended(tx, userId, suspended),
        };
      }),
    );

const customer = new Command('customer')
  .description('suspend or restore a customer')
  .addCommand(
    suspension('suspend', true, 'refuse new money requests; reading and cancelling go on'),
  )
  .addCommand(suspension('restore', false, 'lift a suspension'));

const TRADING_CONTROLS = {
  normal: 'normal',
  'sell-only': 'sell_only',
  off: 'off',
} satisfies Record<string, TradingControl>;

const instrument = control('instrument', 'limit new orders in one instrument')
  .argument('<symbol>')
  .addArgument(new Argument('<state>').choices(Object.keys(TRADING_CONTROLS)))
  .action((symbol: string, state: keyof typeof TRADING_CONTROLS, options: ControlOptions) =>
    carryOut(`instrument.${state}`, options, (backend) => {
      const found = instrumentOf(backend, symbol);
      return {
        subject: found.symbol,
        done: `${found.symbol} is now ${state}.`,
        apply: (tx) => backend.catalog.setControl(tx, found.id, TRADING_CONTROLS[state]),
      };
    }),
  );

const pausing = (name: string, paused: boolean, description: string) =>
  control(name, description)
    .addOption(classOption(ASSET_CLASSES))
    .action((options: ClassOptions) =>
      carryOut(`intake.${name}`, options, ({ eligibility }) => ({
        subject: options.class.join(' '),
        done: `New orders are ${paused ? 'paused' : 'taken again'} for ${options.class.join(', ')}.`,
        apply: (tx) => eligibility.setIntakePaused(tx, options.class, paused),
      })),
    );

const intake = new Command('intake')
  .description('pause or resume order intake')
  .addCommand(pausing('pause', true, 'refuse new orders; cancels and fills go on'))
  .addCommand(pausing('resume', false, 'take orders again'));

const closure = (name: 'add' | 'remove', description: string) =>
  control(name, description)
    .argument('<date>', 'such as 2027-04-16', dayInput)
    .addOption(classOption(THAI_CLASSES))
    .action((day: Day, options: ClassOptions) =>
      carryOut(`holiday.${name}`, options, ({ catalog }) => ({
        subject: `${day} ${options.class.join(' ')}`,
        done: `${day} is ${name === 'add' ? 'now' : 'no longer'} an added holiday for ${options.class.join(', ')}.`,
        apply: (tx) => catalog[`${name}Holiday`](tx, options.class, day),
      })),
    );

const holiday = new Command('holiday')
  .description('add or remove a market holiday')
  .addCommand(closure('add', 'close the markets on a day'))
  .addCommand(closure('remove', 'take back a holiday that was added'));

export const controlCommands = [customer, instrument, intake, holiday];
