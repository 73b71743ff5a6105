import type { KycDraft } from '@sft/contract';
import { SUITABILITY_QUESTION_COUNT } from '@sft/domain';
import { eq } from 'drizzle-orm';
import type { Session, Tx } from '../database';
import type { KycContext } from './deps';
import { kycDrafts, type ImageRefs } from './schema';

const BLANK: KycDraft = {
  step: 'details',
  details: { firstName: '', lastName: '', nationalId: '', birthDate: '', address: '' },
  answers: Array.from({ length: SUITABILITY_QUESTION_COUNT }, () => null),
  bank: { bankCode: '', accountNumber: '' },
};

export interface Application {
  draft: KycDraft;
  images: ImageRefs;
}

export function createDrafts({ secrets }: KycContext) {
  return {
    async read(session: Session, userId: string): Promise<Application> {
      const [row] = await session.orm.select().from(kycDrafts).where(eq(kycDrafts.userId, userId));
      if (!row) return { draft: BLANK, images: {} };
      return { draft: secrets.openJson(userId, row.sealed), images: row.images };
    },

    async save(tx: Tx, userId: string, { draft, images }: Application) {
      const content = { sealed: secrets.sealJson(userId, draft), images };
      await tx.orm
        .insert(kycDrafts)
        .values({ userId, ...content })
        .onConflictDoUpdate({ target: kycDrafts.userId, set: content });
    },

    async discard(tx: Tx, userId: string) {
      await tx.orm.delete(kycDrafts).where(eq(kycDrafts.userId, userId));
    },
  };
}
