import { randomUUID } from 'node:crypto';
import type { BankAccount, CaseKind, CaseStatus, PersonalDetails } from '@sft/contract';
import { and, desc, eq } from 'drizzle-orm';
import type { Session, Tx } from '../database';
import { ApiError } from '../http';
import type { KycContext } from './deps';
import { kycSubmissions, type ImageRefs } from './schema';

/** What a reviewer is shown. A change repeats the identity that opened the account. */
export interface CaseFile {
  details: PersonalDetails;
  bankAccount: BankAccount | null;
  newPhone: string | null;
}

export type Submission = typeof kycSubmissions.$inferSelect;

export const fullName = ({ firstName, lastName }: PersonalDetails) => `${firstName} ${lastName}`;

export function createSubmissions({ clock, secrets }: KycContext) {
  return {
    fileOf: ({ userId, sealed }: Submission) => secrets.openJson<CaseFile>(userId, sealed),

    /** The user's newest submission of each kind. */
    latest: (session: Session, userId: string): Promise<Submission[]> =>
      session.orm
        .selectDistinctOn([kycSubmissions.kind])
        .from(kycSubmissions)
        .where(eq(kycSubmissions.userId, userId))
        .orderBy(kycSubmissions.kind, desc(kycSubmissions.sequence)),

    async add(
      tx: Tx,
      {
        file,
        status = 'pending',
        ...about
      }: { userId: string; kind: CaseKind; file: CaseFile; images: ImageRefs; status?: CaseStatus },
    ) {
      const sealed = secrets.sealJson(about.userId, file);
      const added = await tx.orm
        .insert(kycSubmissions)
        .values({ ...about, id: randomUUID(), status, sealed, submittedAt: clock.now() })
        .onConflictDoNothing()
        .returning({ id: kycSubmissions.id });
      if (added.length === 0) throw new ApiError(409, 'change_under_review');
    },

    async remove(tx: Tx, userId: string, status?: CaseStatus) {
      await tx.orm
        .delete(kycSubmissions)
        .where(and(eq(kycSubmissions.userId, userId), status && eq(kycSubmissions.status, status)));
    },
  };
}
