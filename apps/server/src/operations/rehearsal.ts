const rehearsed = new Error('A dry run does everything and then rolls back');

/** Call it last in a transaction: on a dry run it rolls the transaction back. */
export function endRehearsal(dryRun: boolean | undefined) {
  if (dryRun) throw rehearsed;
}

export const isRehearsalEnd = (error: unknown) => error === rehearsed;
