import {
  KYC_IMAGE_KINDS,
  type BankAccount,
  type KycImageKind,
  type PersonalDetails,
} from '@sft/contract';
import type { Tx } from '../database';
import type { Feature } from '../foundation';
import { serveApplicants } from './applicant-routes';
import type { KycDeps } from './deps';
import { createParts } from './parts';
import { serveReviewers } from './review-routes';
import { kycImages, type ImageRefs } from './schema';

export interface Opening {
  details: PersonalDetails;
  bankAccount: BankAccount;
  images?: Partial<Record<KycImageKind, Buffer>>;
}

export interface Kyc extends Feature {
  /** Files the opening case of a user made outright, in the status that the user already has. */
  recordOpening(userId: string, opening: Opening): Promise<void>;
  /** Drops the draft and undecided cases, and ends the user's mandates at the bank. */
  withdraw(tx: Tx, userId: string): Promise<void>;
  /** Deletes the decided cases and their images too. */
  erase(tx: Tx, userId: string): Promise<void>;
}

export function createKyc(deps: KycDeps): Kyc {
  const parts = createParts(deps);
  const { database, auth, drafts, images, submissions, mandates } = parts;

  return {
    routes(api) {
      serveApplicants(api, parts);
      serveReviewers(api, parts);
    },
    runDue: mandates.runDue,
    idle: mandates.idle,
    stop: mandates.idle,

    recordOpening: (userId, { details, bankAccount, images: photos = {} }) =>
      database.transaction(async (tx) => {
        const { kycStatus: status } = await auth.lockUser(tx, userId);
        if (status === 'draft') return;
        const refs: ImageRefs = {};
        for (const kind of KYC_IMAGE_KINDS) {
          const image = photos[kind] && (await images.prepare(userId, photos[kind]));
          if (image) await tx.orm.insert(kycImages).values(image);
          refs[kind] = image?.id;
        }
        const file = { details, bankAccount, newPhone: null };
        await submissions.add(tx, { userId, kind: 'opening', status, file, images: refs });
      }),

    async withdraw(tx, userId) {
      await drafts.discard(tx, userId);
      await submissions.remove(tx, userId, 'pending');
      await images.deleteUnused(tx, userId);
      await mandates.revokeAll(tx, userId);
    },

    async erase(tx, userId) {
      await submissions.remove(tx, userId);
      await images.deleteUnused(tx, userId);
    },
  };
}
