import { eq } from 'drizzle-orm';
import type { Session, Tx } from '../database';
import type { Actor } from '../staff';
import { OperationRefused } from './correction';
import { corrections } from './schema';

export interface Posting {
  reference: string;
  reason: string;
  by: Actor;
  dryRun?: boolean;
}

export type Outcome = 'posted' | 'dry_run' | 'already_posted';

/** Whether this same correction was posted before. Another one under its reference is refused. */
export async function isPosted(session: Session, reference: string, fingerprint: string) {
  const [earlier] = await session.orm
    .select()
    .from(corrections)
    .where(eq(corrections.reference, reference));
  if (earlier && earlier.fingerprint !== fingerprint) {
    throw new OperationRefused(`The reference ${reference} was used for a different correction.`);
  }
  return earlier !== undefined;
}

/** The primary key fails the later of two that were posted at once. */
export async function useReference(tx: Tx, reference: string, fingerprint: string) {
  await tx.orm.insert(corrections).values({ reference, fingerprint });
}
