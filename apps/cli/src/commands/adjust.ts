import {
  CASH_CURRENCIES,
  formatMoney,
  formatQuantity,
  sumOf,
  ZERO,
  type CashCurrency,
  type Day,
  type Decimal,
} from '@sft/domain';
import { currencyOf, type AdjustResult, type Backend, type Correction } from '@sft/server';
import { Argument, Command, InvalidArgumentError } from 'commander';
import {
  ALREADY_POSTED,
  correctionCommand,
  postingOf,
  type CorrectionOptions,
} from '../corrections';
import { withBackend } from '../operator';
import { dayInput, instrumentOf, numberInput, signedInput, userIdOf } from '../operator-input';

const BOOKS_LISTED = 20;
const USER_HELP = "the customer's id, phone or e-mail address";

type PostingOptions = CorrectionOptions & { user?: string };

const priceInput = numberInput({ maxDecimals: 8, allowZero: true });

function ratioInput(typed: string) {
  const [newUnits, oldUnits, ...rest] = typed.split(/:|-?for-?/i);
  if (!newUnits || !oldUnits || rest.length > 0)
    throw new InvalidArgumentError('Write it as 10:1.');
  const read = numberInput({ maxDecimals: 4 });
  return { newUnits: read(newUnits), oldUnits: read(oldUnits) };
}

function percentInput(typed: string) {
  const percent = numberInput({ maxDecimals: 4, allowZero: true })(typed.replace(/%$/, ''));
  if (percent.gte(100)) throw new InvalidArgumentError('Give less than 100.');
  return percent.div(100);
}

function report({ outcome, books }: AdjustResult, currency: CashCurrency) {
  if (outcome === 'already_posted') return console.log(ALREADY_POSTED);
  const figures = (units: Decimal, cash: Decimal) =>
    `units ${formatQuantity(units)}, cash ${formatMoney(cash, currency)}`;
  for (const { userId, book, units, cash } of books.slice(0, BOOKS_LISTED)) {
    console.log(`${userId} ${book}: ${figures(units, cash)}`);
  }
  if (books.length > BOOKS_LISTED) console.log(`and ${books.length - BOOKS_LISTED} more`);
  const total = figures(
    sumOf(books.map(({ units }) => units)),
    sumOf(books.map(({ cash }) => cash)),
  );
  const verb = outcome === 'posted' ? 'Posted' : 'Dry run, nothing changed. It would post';
  console.log(
    `${verb} to ${books.length} ${books.length === 1 ? 'account' : 'accounts'}: ${total}.`,
  );
}

const post = (options: PostingOptions, describe: (backend: Backend) => Promise<Correction>) =>
  withBackend(options, async (backend) => {
    const correction = await describe(backend);
    const result = await backend.operations.adjust(
      correction,
      postingOf(options),
      (done, total) => {
        if (done < total) console.error(`${done} of ${total} holders…`);
      },
    );
    report(result, currencyOf(correction));
  });

const holdingOf = async (backend: Backend, symbol: string, { user }: PostingOptions) => ({
  instrument: instrumentOf(backend, symbol),
  userId: user === undefined ? undefined : await userIdOf(backend, user),
});

const forHolders = (name: string, description: string) =>
  correctionCommand(name, description)
    .argument('<symbol>')
    .option('--user <who>', `only this holder: ${USER_HELP}`);

const cash = correctionCommand(
  'cash',
  "add cash to one customer's account, or take it with a minus",
)
  .argument('<user>', USER_HELP)
  .argument('<amount>', 'such as 1,500.00 or -20', signedInput({ maxDecimals: 2 }))
  .addArgument(new Argument('[currency]').choices(CASH_CURRENCIES).default('THB'))
  .action((user: string, amount: Decimal, currency: CashCurrency, options: PostingOptions) =>
    post(options, async (backend) => ({
      kind: 'cash',
      userId: await userIdOf(backend, user),
      amount,
      currency,
    })),
  );

const units = correctionCommand(
  'units',
  "add units to one customer's holding, or take them with a minus",
)
  .argument('<user>', USER_HELP)
  .argument('<symbol>')
  .argument('<units>', 'such as 100 or -100', signedInput({ maxDecimals: 8 }))
  .option(
    '--unit-cost <price>',
    "needed when adding: each unit's cost, in its own currency",
    priceInput,
  )
  .action(
    (
      user: string,
      symbol: string,
      count: Decimal,
      options: PostingOptions & { unitCost?: Decimal },
    ) =>
      post(options, async (backend) => ({
        kind: 'units',
        userId: await userIdOf(backend, user),
        instrument: instrumentOf(backend, symbol),
        units: count,
        unitCost: options.unitCost,
      })),
  );

const income = (kind: 'dividend' | 'coupon') =>
  forHolders(kind, `pay a ${kind} to every holder`)
    .argument('<per-unit>', 'in the currency that the instrument is paid in', priceInput)
    .option('--tax <percent>', 'withhold this much', percentInput)
    .option('--held-on <date>', 'pay those who held it at the end of this day, not now', dayInput)
    .action(
      (
        symbol: string,
        perUnit: Decimal,
        options: PostingOptions & { tax?: Decimal; heldOn?: Day },
      ) =>
        post(options, async (backend) => ({
          ...(await holdingOf(backend, symbol, options)),
          ...{ kind, perUnit, taxRate: options.tax ?? ZERO, heldOn: options.heldOn },
        })),
    );

const split = forHolders('split', "multiply every holder's units, keeping their total cost")
  .argument('<new:old>', 'such as 10:1, or 1:5 for a reverse split', ratioInput)
  .requiredOption(
    '--close-before <price>',
    'the last close before the split',
    numberInput({ maxDecimals: 8 }),
  )
  .action(
    (
      symbol: string,
      ratio: ReturnType<typeof ratioInput>,
      options: PostingOptions & { closeBefore: Decimal },
    ) =>
      post(options, async (backend) => ({
        ...(await holdingOf(backend, symbol, options)),
        ...{ kind: 'split', ...ratio, closeBefore: options.closeBefore },
      })),
  );

const redemption = (kind: 'maturity' | 'delisting' | 'odd_lot', description: string) =>
  forHolders(kind.replace('_', '-'), description)
    .argument('<per-unit>', 'the cash for each unit, which may be 0', priceInput)
    .action((symbol: string, perUnit: Decimal, options: PostingOptions) =>
      post(options, async (backend) => ({
        ...(await holdingOf(backend, symbol, options)),
        kind,
        perUnit,
      })),
    );

// Or `-1,500` would be taken for an option. A mistyped option is still refused, as an extra argument.
for (const signed of [cash, units]) signed.allowUnknownOption();

export const adjustCommand = new Command('adjust').description(
  'post cash or units through the ledger',
);
for (const command of [
  cash,
  units,
  income('dividend'),
  income('coupon'),
  split,
  redemption('maturity', "redeem every holder's bonds for cash"),
  redemption('delisting', "take away every holder's units, for cash or for nothing"),
  redemption('odd_lot', "buy out each holder's remainder under one lot"),
]) {
  adjustCommand.addCommand(command);
}
