import { MINUTE_MS } from '@sft/domain';
import type { Foundation } from '../foundation';
import { ApiError } from '../http';

export interface Allowance {
  attempts: number;
  perMinutes: number;
}

export const PASSWORD_ALLOWANCE: Allowance = { attempts: 5, perMinutes: 15 };

const COUNT = `
  insert into throttles as old (key, attempts, resets_at) values ($1, 1, $3)
  on conflict (key) do update set
    attempts = case when old.resets_at <= $2 then 1 else old.attempts + 1 end,
    resets_at = case when old.resets_at <= $2 then $3 else old.resets_at end
  returning attempts, resets_at as "resetsAt"`;

export type Throttle = ReturnType<typeof createThrottle>;

/** Counts attempts in the database, so that a limit holds across nodes and restarts. */
export function createThrottle({ database, clock }: Foundation) {
  return {
    /** Call it before the attempt is judged: parallel attempts then cannot outrun the count. */
    async spend(key: string, { attempts, perMinutes }: Allowance): Promise<void> {
      const now = clock.now();
      const resetsAt = new Date(now.getTime() + perMinutes * MINUTE_MS);
      const [count] = await database.query<{ attempts: number; resetsAt: Date }>(COUNT, [
        key,
        now,
        resetsAt,
      ]);
      if (!count || count.attempts <= attempts) return;
      const minutes = Math.ceil((count.resetsAt.getTime() - now.getTime()) / MINUTE_MS);
      throw new ApiError(429, 'too_many_attempts', { params: { minutes } });
    },
    async reset(key: string): Promise<void> {
      await database.query('delete from throttles where key = $1', [key]);
    },
    async purge(now: Date): Promise<void> {
      await database.query('delete from throttles where resets_at <= $1', [now]);
    },
  };
}
