import type { Feature, Foundation } from '../foundation';
import { CHECKS } from './checks';

const MAX_VIOLATIONS_PER_RULE = 1000;

export interface Violation {
  rule: (typeof CHECKS)[number]['rule'];
  userId: string;
  /** An order's id, an asset, or an account as `book/asset`. */
  subject: string;
  detail: string;
}

export interface Audit extends Feature {
  /** Recomputes the books from their records. It locks nothing, so it is safe beside live trading. */
  run(onRule?: (rule: Violation['rule']) => void): Promise<Violation[]>;
}

export function createAudit({ database }: Pick<Foundation, 'database'>): Audit {
  return {
    async run(onRule) {
      const violations: Violation[] = [];
      for (const { rule, sql } of CHECKS) {
        onRule?.(rule);
        const found = await database.query<Omit<Violation, 'rule'>>(
          `select user_id as "userId", subject, detail from (${sql}) as found
           order by user_id, subject limit ${MAX_VIOLATIONS_PER_RULE}`,
        );
        violations.push(...found.map((row) => ({ rule, ...row })));
      }
      return violations;
    },
  };
}
