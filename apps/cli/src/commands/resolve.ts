import { idSchema } from '@sft/contract';
import type { Decimal } from '@sft/domain';
import type { Outcome } from '@sft/server';
import { Argument, Command, InvalidArgumentError } from 'commander';
import {
  ALREADY_POSTED,
  correctionCommand,
  postingOf,
  type CorrectionOptions,
} from '../corrections';
import { withBackend } from '../operator';
import { numberInput } from '../operator-input';

interface Fill {
  fillId: string;
  quantity: Decimal;
  price: Decimal;
}

function idInput(typed: string): string {
  const id = idSchema.safeParse(typed.trim().toLowerCase());
  if (!id.success) throw new InvalidArgumentError('That is not an id.');
  return id.data;
}

function fillInput(typed: string, earlier: Fill[] = []): Fill[] {
  const [, fillId, quantity, price] = /^(.+)=(.+)@(.+)$/.exec(typed) ?? [];
  if (!fillId || !quantity || !price) throw new InvalidArgumentError('Write it as T123=100@20.50.');
  if (earlier.some((fill) => fill.fillId === fillId))
    throw new InvalidArgumentError('That id is given twice.');
  const read = numberInput({ maxDecimals: 8 });
  return [...earlier, { fillId, quantity: read(quantity), price: read(price) }];
}

function report(outcome: Outcome, change: string) {
  const words = { posted: `Done: ${change}.`, dry_run: `Dry run, nothing changed: ${change}.` };
  console.log(outcome === 'already_posted' ? ALREADY_POSTED : words[outcome]);
}

const order = correctionCommand(
  'order',
  'book the fills that the venue confirms, and end the order',
)
  .argument('<id>', "the order's id", idInput)
  .option(
    '--fill <id=quantity@price>',
    "a fill, under the venue's own id; may be repeated",
    fillInput,
  )
  .action((orderId: string, options: CorrectionOptions & { fill?: Fill[] }) =>
    withBackend(options, async ({ operations }) => {
      const { fill: fills = [] } = options;
      const outcome = await operations.resolveOrder({ orderId, fills }, postingOf(options));
      report(
        outcome,
        `the order ends with ${fills.length} confirmed fills, and its hold is released`,
      );
    }),
  );

const transfer = correctionCommand(
  'transfer',
  'end a deposit, withdrawal or conversion as the bank confirms',
)
  .argument('<id>', "the transfer's id", idInput)
  .addArgument(new Argument('<outcome>').choices(['done', 'failed']))
  .action((id: string, status: 'done' | 'failed', options: CorrectionOptions) =>
    withBackend(options, async ({ operations }) =>
      report(
        await operations.resolveTransfer(id, status, postingOf(options)),
        `the transfer ends as ${status}`,
      ),
    ),
  );

export const resolveCommand = new Command('resolve')
  .description('settle an order or a transfer that its venue never answered')
  .addCommand(order)
  .addCommand(transfer);
