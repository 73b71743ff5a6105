import {
  applicationInput,
  CONSENT_TOPICS,
  KYC_IMAGE_KINDS,
  refusalOfIssue,
  routes,
  type CaseKind,
  type KycState,
} from '@sft/contract';
import { bangkokDay } from '@sft/domain';
import { isRefusalCode } from '@sft/messages';
import { isApplying, riskProfileFrom, type UserRow } from '../auth';
import { isUniqueViolation, type Tx } from '../database';
import { ApiError, type Api } from '../http';
import type { Application } from './drafts';
import { kindsIn } from './images';
import type { KycParts } from './parts';
import { kycImages } from './schema';
import { fullName, type CaseFile } from './submissions';

export function serveApplicants(api: Api, parts: KycParts) {
  const { database, clock, auth, disclosures, drafts, images, submissions, mandates } = parts;

  async function stateOf(userId: string): Promise<KycState> {
    const [user, application, latest, mandate] = await Promise.all([
      auth.readUser(database, userId),
      drafts.read(database, userId),
      submissions.latest(database, userId),
      mandates.latestLink(userId),
    ]);
    return {
      status: user.kycStatus,
      draft: isApplying(user) ? application.draft : null,
      uploadedImages: kindsIn(application.images),
      submissions: latest.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() })),
      mandate,
    };
  }

  function whileApplying<Result>(
    userId: string,
    work: (tx: Tx, application: Application, user: UserRow) => Promise<Result>,
  ) {
    return database.transaction(async (tx) => {
      const user = await auth.lockUser(tx, userId);
      if (user.deletionRequestedAt) throw new ApiError(409, 'account_closing');
      if (!isApplying(user)) throw new ApiError(409, 'application_submitted');
      return work(tx, await drafts.read(tx, userId), user);
    });
  }

  function checkForm({ draft }: Application) {
    const form = applicationInput(bangkokDay(clock.now())).safeParse(draft, { reportInput: true });
    if (form.success) return form.data;
    const [first, ...others] = form.error.issues.map(refusalOfIssue);
    const code = first && isRefusalCode(first.code) ? first.code : 'invalid_field';
    throw new ApiError(422, code, { ...first, others });
  }

  async function submit(tx: Tx, application: Application, user: UserRow) {
    const { details, answers, bank } = checkForm(application);
    const acked = await disclosures.acked(tx, user.id);
    if (!user.phone) throw new ApiError(422, 'phone_required', { field: 'phone' });
    if (!CONSENT_TOPICS.every((topic) => acked.includes(topic))) {
      throw new ApiError(422, 'consent_required', { field: 'consent' });
    }
    if (!KYC_IMAGE_KINDS.every((kind) => application.images[kind])) {
      throw new ApiError(422, 'photo_required', { field: 'images' });
    }
    if (!user.pinHash) throw new ApiError(422, 'pin_not_set', { field: 'pin' });

    await auth.updateUser(tx, user.id, {
      kycStatus: 'pending',
      name: fullName(details),
      nationalIdDigest: auth.digestNationalId(details.nationalId),
      ...riskProfileFrom(answers, clock.now()),
    });
    const file = { details, bankAccount: bank, newPhone: null };
    await submissions.add(tx, {
      userId: user.id,
      kind: 'opening',
      file,
      images: application.images,
    });
  }

  async function requestChange(userId: string, kind: CaseKind, change: Partial<CaseFile>) {
    await database.transaction(async (tx) => {
      const user = await auth.lockUser(tx, userId);
      const opening = (await submissions.latest(tx, userId)).find((row) => row.kind === 'opening');
      if (user.kycStatus !== 'approved' || user.deletionRequestedAt || !opening) {
        throw new ApiError(403, 'account_not_open');
      }
      const { details } = submissions.fileOf(opening);
      const file = { details, bankAccount: null, newPhone: null, ...change };
      await submissions.add(tx, { userId, kind, file, images: opening.images });
    });
    return stateOf(userId);
  }

  api.serve(routes.getKyc, ({ userId }) => stateOf(userId));

  api.serve(routes.saveKycDraft, ({ userId, body }) =>
    whileApplying(userId, async (tx, application) => {
      const draft = { ...application.draft, ...body };
      await drafts.save(tx, userId, { ...application, draft });
      return draft;
    }),
  );

  api.serve(routes.uploadKycImage, async ({ userId, params, body }) => {
    const image = await images.prepare(userId, Buffer.from(body.base64, 'base64'));
    await whileApplying(userId, async (tx, { draft, images: refs }) => {
      await tx.orm.insert(kycImages).values(image);
      await drafts.save(tx, userId, { draft, images: { ...refs, [params.kind]: image.id } });
      await images.deleteUnused(tx, userId);
    });
    return stateOf(userId);
  });

  api.serve(routes.getKycImage, async ({ userId, params }) =>
    images.read((await drafts.read(database, userId)).images[params.kind]),
  );

  api.serve(routes.submitKyc, async ({ userId }) => {
    await whileApplying(userId, submit).catch((error: unknown) => {
      if (!isUniqueViolation(error)) throw error;
      throw new ApiError(409, 'national_id_taken', { field: 'details.nationalId' });
    });
    return stateOf(userId);
  });

  api.serve(routes.retryMandate, async ({ userId }) => {
    await database.transaction((tx) => mandates.retry(tx, userId));
    return stateOf(userId);
  });

  api.serve(routes.requestPhoneChange, async ({ userId, body: { phone, code, pin } }) => {
    await auth.confirm(userId, { pin });
    await auth.provePhone(phone, code);
    if (await auth.findUser(phone)) throw new ApiError(409, 'contact_taken', { field: 'phone' });
    return requestChange(userId, 'phone_change', { newPhone: phone });
  });

  api.serve(routes.requestBankChange, async ({ userId, body: { account, pin } }) => {
    await auth.confirm(userId, { pin });
    return requestChange(userId, 'bank_change', { bankAccount: account });
  });
}
