import { operatorActor, operatorCommand, type OperatorOptions } from './operator';
import { textInput } from './operator-input';

export const ALREADY_POSTED = 'Already posted under this reference. Nothing changed.';

export interface CorrectionOptions extends OperatorOptions {
  reference: string;
  reason: string;
  dryRun?: boolean;
}

/** A command that changes the books, once for each reference. */
export const correctionCommand = (name: string, description: string) =>
  operatorCommand(name)
    .description(description)
    .requiredOption('--reference <text>', 'your own id; the same one never posts twice', textInput)
    .requiredOption(
      '--reason <text>',
      "recorded; an adjustment's is on the customer's statement",
      textInput,
    )
    .option('--dry-run', 'check everything, and post nothing');

export const postingOf = ({ reference, reason, dryRun }: CorrectionOptions) => ({
  reference,
  reason,
  dryRun,
  by: operatorActor(),
});
