import { routes, type KycCase, type KycDecision } from '@sft/contract';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import { accountChanged, users } from '../auth';
import { isUniqueViolation, type Tx } from '../database';
import { ApiError, pageFrom, readCursor, type Api } from '../http';
import { staffMembers } from '../staff';
import { kindsIn } from './images';
import type { KycParts } from './parts';
import { kycSubmissions as cases } from './schema';
import { fullName, type Submission } from './submissions';

export function serveReviewers(api: Api, parts: KycParts) {
  const { database, clock, events, auth, staff, drafts, images, submissions, mandates } = parts;

  async function findCase(id: string) {
    const [found] = await database.orm
      .select({ submission: cases, user: users, reviewerName: staffMembers.name })
      .from(cases)
      .innerJoin(users, eq(users.id, cases.userId))
      .leftJoin(staffMembers, eq(staffMembers.id, cases.reviewerId))
      .where(eq(cases.id, id));
    if (!found) throw new ApiError(404, 'not_found');
    return found;
  }

  async function present(id: string): Promise<KycCase> {
    const { submission, user, reviewerName } = await findCase(id);
    const { name, phone, email, riskLevel } = user;
    return {
      ...submission,
      ...submissions.fileOf(submission),
      name,
      phone,
      email,
      riskLevel,
      reviewerName,
      images: kindsIn(submission.images),
      submittedAt: submission.submittedAt.toISOString(),
      decidedAt: submission.decidedAt?.toISOString() ?? null,
    };
  }

  async function approve(tx: Tx, submission: Submission) {
    const { userId, kind } = submission;
    const { details, bankAccount, newPhone } = submissions.fileOf(submission);
    if (kind === 'opening') {
      await auth.updateUser(tx, userId, { kycStatus: 'approved' });
      await drafts.discard(tx, userId);
    }
    if (newPhone) await auth.updateUser(tx, userId, { phone: newPhone });
    if (bankAccount) {
      const holder = { accountName: fullName(details), idNumber: details.nationalId };
      await mandates.request(tx, userId, { ...bankAccount, ...holder });
    }
  }

  async function reject(tx: Tx, { userId, kind }: Submission) {
    if (kind !== 'opening') return;
    // The ID is freed, so that a false application cannot lock its real owner out.
    await auth.updateUser(tx, userId, { kycStatus: 'rejected', nationalIdDigest: null });
  }

  async function decide(tx: Tx, { id, userId }: Submission, staffId: string, verdict: KycDecision) {
    await auth.lockUser(tx, userId);
    const approved = verdict.decision === 'approve';
    const [decided] = await tx.orm
      .update(cases)
      .set({
        status: approved ? 'approved' : 'rejected',
        reviewerId: staffId,
        reviewerNote: approved ? null : verdict.note,
        decidedAt: clock.now(),
      })
      .where(and(eq(cases.id, id), eq(cases.status, 'pending')))
      .returning();
    if (!decided) throw new ApiError(409, 'case_decided');
    await (approved ? approve : reject)(tx, decided);
    events.publish(tx, accountChanged, [userId]);
    await staff.record(tx, {
      staffId,
      action: `kyc.${verdict.decision}`,
      subject: userId,
      detail: { caseId: id },
    });
  }

  api.serve(routes.listKycCases, async ({ query: { status, cursor, limit } }) => {
    const position = readCursor(cursor, z.int());
    const oldestFirst = status === 'pending';
    const beyond =
      position === undefined ? undefined : (oldestFirst ? gt : lt)(cases.sequence, position);
    const { id, sequence, userId, kind, submittedAt } = cases;
    const found = await database.orm
      .select({ id, sequence, userId, kind, submittedAt, name: users.name })
      .from(cases)
      .innerJoin(users, eq(users.id, userId))
      .where(and(eq(cases.status, status), beyond))
      .orderBy(oldestFirst ? sequence : desc(sequence))
      .limit(limit + 1);
    const { rows, nextCursor } = pageFrom(found, limit, (row) => row.sequence);
    const items = rows.map((row) => ({
      ...row,
      status,
      submittedAt: row.submittedAt.toISOString(),
    }));
    return { items, nextCursor };
  });

  api.serve(routes.getKycCase, async ({ staffId, params: { id } }) => {
    const shown = await present(id);
    await staff.record(database, {
      staffId,
      action: 'kyc.view',
      subject: shown.userId,
      detail: { caseId: id },
    });
    return shown;
  });

  api.serve(routes.getKycCaseImage, async ({ staffId, params: { id, kind } }) => {
    const { submission } = await findCase(id);
    const image = await images.read(submission.images[kind]);
    const detail = { caseId: id, kind };
    await staff.record(database, {
      staffId,
      action: 'kyc.view_image',
      subject: submission.userId,
      detail,
    });
    return image;
  });

  api.serve(routes.decideKycCase, async ({ staffId, params: { id }, body }) => {
    const { submission } = await findCase(id);
    await database
      .transaction((tx) => decide(tx, submission, staffId, body))
      .catch((error: unknown) => {
        // Somebody registered the new phone while the case waited.
        throw isUniqueViolation(error) ? new ApiError(409, 'contact_taken') : error;
      });
    return present(id);
  });
}
