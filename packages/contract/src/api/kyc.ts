import { ageOn, SUITABILITY_QUESTION_COUNT, type Day } from '@sft/domain';
import { z } from 'zod';
import { defineRoute } from '../route';
import { idSchema, instantSchema, refuseInput } from '../values';
import { bankLinkSchema, kycStatusSchema } from './auth';
import {
  answerSchema,
  answersInput,
  bankAccountInput,
  bankCodeSchema,
  birthDateInput,
  nationalIdInput,
  otpInput,
  phoneInput,
  pinInput,
  wordsInput,
} from './identity-fields';

export const ONBOARDING_STEPS = [
  'details',
  'photos',
  'questionnaire',
  'bank',
  'pin',
  'review',
] as const;
export const KYC_IMAGE_KINDS = ['idCard', 'selfie'] as const;
export const KYC_IMAGE_MAX_BYTES = 2 * 1024 * 1024;
/** The age of majority in Thailand. */
export const MINIMUM_AGE = 20;
export const NAME_MAX_LENGTH = 90;
export const ADDRESS_MAX_LENGTH = 300;

export const kycImageKindSchema = z.enum(KYC_IMAGE_KINDS);
export const caseKindSchema = z.enum(['opening', 'phone_change', 'bank_change']);
export const caseStatusSchema = z.enum(['pending', 'approved', 'rejected']);

const answeredInput = z
  .array(answerSchema.nullable())
  .transform(
    (answers, context) =>
      answersInput.safeParse(answers).data ??
      refuseInput(context, { code: 'answers_required', params: {} }),
  );

/** What a draft must be to go for review. `today` is the date in Bangkok. */
export const applicationInput = (today: Day) =>
  z.object({
    details: z.object({
      firstName: wordsInput(NAME_MAX_LENGTH),
      lastName: wordsInput(NAME_MAX_LENGTH),
      nationalId: nationalIdInput,
      birthDate: birthDateInput.transform((day, context) =>
        ageOn(day, today) >= MINIMUM_AGE
          ? day
          : refuseInput(context, { code: 'under_age', params: { age: MINIMUM_AGE } }),
      ),
      address: wordsInput(ADDRESS_MAX_LENGTH),
    }),
    answers: answeredInput,
    bank: bankAccountInput,
  });

/** The form as typed so far. It is checked when submitted, so that a slip never costs the draft. */
export const kycDraftSchema = z.object({
  step: z.enum(ONBOARDING_STEPS),
  details: z.object({
    firstName: z.string().max(NAME_MAX_LENGTH),
    lastName: z.string().max(NAME_MAX_LENGTH),
    nationalId: z.string().max(64),
    birthDate: z.string().max(64),
    address: z.string().max(ADDRESS_MAX_LENGTH),
  }),
  answers: z.array(answerSchema.nullable()).length(SUITABILITY_QUESTION_COUNT),
  bank: z.object({ bankCode: bankCodeSchema, accountNumber: z.string().max(64) }),
});

export const kycSubmissionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: caseKindSchema,
  status: caseStatusSchema,
  reviewerNote: z.string().nullable(),
  submittedAt: instantSchema,
});

export const kycStateSchema = z.object({
  status: kycStatusSchema,
  /** Null while the application is under review and once it is approved. */
  draft: kycDraftSchema.nullable(),
  uploadedImages: z.array(kycImageKindSchema),
  /** The latest submission of each kind. */
  submissions: z.array(kycSubmissionSchema),
  /** The latest account put to the bank. The user's link changes only once this is active. */
  mandate: bankLinkSchema.nullable(),
});

export const kycImageSchema = z.object({ mediaType: z.string(), base64: z.string() });

export const kycRoutes = {
  getKyc: defineRoute({
    method: 'GET',
    path: '/kyc',
    access: 'investor',
    summary: 'The draft, the review and the bank mandate',
    response: kycStateSchema,
  }),
  saveKycDraft: defineRoute({
    method: 'PATCH',
    path: '/kyc/draft',
    access: 'investor',
    summary: 'Save parts of the application',
    body: kycDraftSchema.partial(),
    response: kycDraftSchema,
  }),
  uploadKycImage: defineRoute({
    method: 'PUT',
    path: '/kyc/images/:kind',
    access: 'investor',
    summary: 'Upload the ID photo or the selfie: JPEG, PNG or WebP, up to 2 MiB',
    params: z.object({ kind: kycImageKindSchema }),
    body: z.object({ base64: z.string() }),
    bodyLimit: Math.ceil(KYC_IMAGE_MAX_BYTES / 3) * 4 + 1024,
    response: kycStateSchema,
  }),
  getKycImage: defineRoute({
    method: 'GET',
    path: '/kyc/images/:kind',
    access: 'investor',
    summary: 'A photo of the draft',
    params: z.object({ kind: kycImageKindSchema }),
    response: kycImageSchema,
  }),
  submitKyc: defineRoute({
    method: 'POST',
    path: '/kyc',
    access: 'investor',
    summary: 'Check the draft and send it for review',
    response: kycStateSchema,
  }),
  retryMandate: defineRoute({
    method: 'POST',
    path: '/kyc/mandate/retry',
    access: 'investor',
    summary: 'Put the same account to the bank again after a failed mandate',
    response: kycStateSchema,
  }),
  requestPhoneChange: defineRoute({
    method: 'POST',
    path: '/kyc/phone-change',
    access: 'investor',
    summary: 'Ask staff to move the account to a new phone; the code is from /me/contacts/request',
    body: z.object({ phone: phoneInput, code: otpInput, pin: pinInput }),
    response: kycStateSchema,
  }),
  requestBankChange: defineRoute({
    method: 'POST',
    path: '/kyc/bank-change',
    access: 'investor',
    summary: 'Ask staff to link another bank account',
    body: z.object({ account: bankAccountInput, pin: pinInput }),
    response: kycStateSchema,
  }),
};

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
export type KycImageKind = z.infer<typeof kycImageKindSchema>;
export type KycImage = z.infer<typeof kycImageSchema>;
export type CaseKind = z.infer<typeof caseKindSchema>;
export type CaseStatus = z.infer<typeof caseStatusSchema>;
export type PersonalDetails = z.output<ReturnType<typeof applicationInput>>['details'];
export type KycDraft = z.infer<typeof kycDraftSchema>;
export type KycSubmission = z.infer<typeof kycSubmissionSchema>;
export type KycState = z.infer<typeof kycStateSchema>;
