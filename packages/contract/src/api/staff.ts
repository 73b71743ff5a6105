import { z } from 'zod';
import { defineRoute } from '../route';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  okSchema,
  pageOf,
  pageQuerySchema,
} from '../values';
import { bankCodeSchema, emailInput, otpInput, passwordInput, wordsInput } from './identity-fields';
import { caseKindSchema, caseStatusSchema, kycImageKindSchema, kycImageSchema } from './kyc';

export const staffMemberSchema = z.object({ id: idSchema, email: z.string(), name: z.string() });

export const kycCaseSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: caseKindSchema,
  status: caseStatusSchema,
  name: z.string(),
  submittedAt: instantSchema,
});

const accountSchema = z.object({ bankCode: bankCodeSchema, accountNumber: z.string() });

export const kycCaseSchema = kycCaseSummarySchema.extend({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  riskLevel: z.number().int().nullable(),
  /** From this application or, for a change, from the one that opened the account. */
  details: z
    .object({
      firstName: z.string(),
      lastName: z.string(),
      nationalId: z.string(),
      birthDate: dateSchema,
      address: z.string(),
    })
    .nullable(),
  images: z.array(kycImageKindSchema),
  /** The account to link, for an opening or a bank change. */
  bankAccount: accountSchema.nullable(),
  newPhone: z.string().nullable(),
  reviewerNote: z.string().nullable(),
  reviewerName: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
});

export const kycDecisionInput = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve') }),
  z.object({ decision: z.literal('reject'), note: wordsInput(500) }),
]);

export const staffRoutes = {
  signInStaff: defineRoute({
    method: 'POST',
    path: '/staff/sign-in',
    access: 'public',
    summary: 'Sign in to the console with a password and an authenticator code',
    body: z.object({ email: emailInput, password: passwordInput, totp: otpInput }),
    response: z.object({ token: z.string(), member: staffMemberSchema }),
  }),
  signOutStaff: defineRoute({
    method: 'POST',
    path: '/staff/sign-out',
    access: 'staff',
    summary: 'End this console session',
    response: okSchema,
  }),
  getStaffMember: defineRoute({
    method: 'GET',
    path: '/staff/me',
    access: 'staff',
    summary: 'The signed-in member of staff',
    response: staffMemberSchema,
  }),
  listKycCases: defineRoute({
    method: 'GET',
    path: '/staff/kyc',
    access: 'staff',
    summary: 'The KYC queue: pending cases oldest first, decided ones newest first',
    query: pageQuerySchema.extend({ status: caseStatusSchema.default('pending') }),
    response: pageOf(kycCaseSummarySchema),
  }),
  getKycCase: defineRoute({
    method: 'GET',
    path: '/staff/kyc/:id',
    access: 'staff',
    summary: 'One case; the viewing is recorded',
    params: idParamsSchema,
    response: kycCaseSchema,
  }),
  getKycCaseImage: defineRoute({
    method: 'GET',
    path: '/staff/kyc/:id/images/:kind',
    access: 'staff',
    summary: "A case's ID photo or selfie",
    params: idParamsSchema.extend({ kind: kycImageKindSchema }),
    response: kycImageSchema,
  }),
  decideKycCase: defineRoute({
    method: 'POST',
    path: '/staff/kyc/:id/decision',
    access: 'staff',
    summary: 'Approve a case, or reject it with a note; 409 `case_decided` for a second reviewer',
    params: idParamsSchema,
    body: kycDecisionInput,
    response: kycCaseSchema,
  }),
};

export type StaffMember = z.infer<typeof staffMemberSchema>;
export type KycCase = z.infer<typeof kycCaseSchema>;
export type KycDecision = z.output<typeof kycDecisionInput>;
