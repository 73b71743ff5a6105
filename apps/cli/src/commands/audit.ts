import { CommandError } from '../command-error';
import { operatorActor, operatorCommand, withBackend, type OperatorOptions } from '../operator';

export const auditCommand = operatorCommand('audit')
  .description('recompute the books from their records; it fails if anything disagrees')
  .action((options: OperatorOptions) =>
    withBackend(options, async ({ audit, staff, database }) => {
      const violations = await audit.run((rule) => console.error(`Checking ${rule}…`));
      const detail = { violations: violations.length };
      await staff.record(database, { ...operatorActor(), action: 'audit', detail });
      for (const { rule, userId, subject, detail } of violations) {
        console.log(`${rule}  customer ${userId}  ${subject}: ${detail}`);
      }
      if (violations.length > 0) throw new CommandError(`${violations.length} findings.`);
      console.log('The books are clean.');
    }),
  );
