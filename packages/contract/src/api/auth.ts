import { z } from 'zod';
import { defineRoute } from '../route';
import { idParamsSchema, idSchema, instantSchema, languageSchema, okSchema } from '../values';
import {
  answersInput,
  bankCodeSchema,
  contactInput,
  nationalIdInput,
  newPasswordInput,
  newPinInput,
  otpInput,
  passwordInput,
  pinInput,
} from './identity-fields';

export * from './identity-fields';

/** The server ends a session after this long without a request or a heartbeat. */
export const SESSION_IDLE_MS = 15 * 60_000;

export const kycStatusSchema = z.enum(['draft', 'pending', 'approved', 'rejected']);
export const atsStatusSchema = z.enum(['requested', 'active', 'failed']);

export const bankLinkSchema = z.object({
  bankCode: bankCodeSchema,
  accountMasked: z.string(),
  atsStatus: atsStatusSchema,
});

export const userSchema = z.object({
  id: idSchema,
  /** `+66812345678`. Null until someone who registered by e-mail verifies a phone. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Empty until the application is submitted. */
  name: z.string(),
  language: languageSchema,
  kycStatus: kycStatusSchema,
  /** Null until the application is approved. */
  bankLink: bankLinkSchema.nullable(),
  riskLevel: z.number().int().nullable(),
  riskScoredAt: instantSchema.nullable(),
  hasPassword: z.boolean(),
  hasPin: z.boolean(),
  pinLocked: z.boolean(),
  /** Some phone of this user holds a device key. */
  biometric: z.boolean(),
  suspended: z.boolean(),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export const sessionSchema = z.object({
  token: z.string(),
  /** Works once; each refresh returns the next. */
  refreshToken: z.string(),
  user: userSchema,
});

export const otpSentSchema = z.object({
  /** The address in its stored form. */
  to: z.string(),
  channel: z.enum(['sms', 'email']),
  expiresInSeconds: z.number(),
  resendAfterSeconds: z.number(),
});

export const authRoutes = {
  requestOtp: defineRoute({
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Send a sign-in code to a phone or e-mail address',
    body: z.object({ to: contactInput }),
    response: otpSentSchema,
  }),
  verifyOtp: defineRoute({
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in with the code; an unknown address is registered',
    body: z.object({ to: contactInput, code: otpInput }),
    response: sessionSchema,
  }),
  signInWithPassword: defineRoute({
    method: 'POST',
    path: '/auth/password',
    access: 'public',
    summary: 'Sign in with a phone or e-mail address and a password',
    body: z.object({ login: contactInput, password: passwordInput }),
    response: sessionSchema,
  }),
  refreshSession: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for a new pair of tokens',
    body: z.object({ refreshToken: z.string().max(256) }),
    response: sessionSchema,
  }),
  requestRecoveryCode: defineRoute({
    method: 'POST',
    path: '/auth/recovery/request',
    access: 'public',
    summary: 'Send a code for resetting a forgotten PIN or password',
    body: z.object({ to: contactInput }),
    response: otpSentSchema,
  }),
  recoverAccount: defineRoute({
    method: 'POST',
    path: '/auth/recovery',
    access: 'public',
    summary: 'Reset the PIN or password by code and national ID; ends all sessions and device keys',
    body: z.object({
      to: contactInput,
      code: otpInput,
      nationalId: nationalIdInput,
      secret: z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('pin'), value: newPinInput }),
        z.object({ kind: z.literal('password'), value: newPasswordInput }),
      ]),
    }),
    response: sessionSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'investor',
    summary: 'End this session',
    response: okSchema,
  }),
  heartbeat: defineRoute({
    method: 'POST',
    path: '/auth/heartbeat',
    access: 'investor',
    summary: 'Keep the session alive while the app is in the foreground',
    response: okSchema,
  }),
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    access: 'investor',
    summary: 'The signed-in user and the state of their account',
    response: userSchema,
  }),
  setLanguage: defineRoute({
    method: 'PUT',
    path: '/me/language',
    access: 'investor',
    summary: 'Choose the language of notifications and codes',
    body: z.object({ language: languageSchema }),
    response: userSchema,
  }),
  retakeQuestionnaire: defineRoute({
    method: 'PUT',
    path: '/me/risk-profile',
    access: 'investor',
    summary: 'Score the suitability questionnaire again',
    body: z.object({ answers: answersInput }),
    response: userSchema,
  }),
  requestContactCode: defineRoute({
    method: 'POST',
    path: '/me/contacts/request',
    access: 'investor',
    summary: 'Send a code to a phone or e-mail address that the user wants on the account',
    body: z.object({ to: contactInput }),
    response: otpSentSchema,
  }),
  addContact: defineRoute({
    method: 'POST',
    path: '/me/contacts',
    access: 'investor',
    summary: 'Add the missing phone or e-mail address while applying',
    body: z.object({ to: contactInput, code: otpInput }),
    response: userSchema,
  }),
  setPassword: defineRoute({
    method: 'PUT',
    path: '/me/password',
    access: 'investor',
    summary: 'Set or change the password; ends the other sessions',
    body: z.object({ password: newPasswordInput, pin: pinInput }),
    response: userSchema,
  }),
  setPin: defineRoute({
    method: 'POST',
    path: '/me/pin',
    access: 'investor',
    summary: 'Set the first PIN',
    body: z.object({ newPin: newPinInput }),
    response: userSchema,
  }),
  changePin: defineRoute({
    method: 'PUT',
    path: '/me/pin',
    access: 'investor',
    summary: 'Change the PIN',
    body: z.object({ pin: pinInput, newPin: newPinInput }),
    response: userSchema,
  }),
  checkPin: defineRoute({
    method: 'POST',
    path: '/me/pin/check',
    access: 'investor',
    summary: 'Check the PIN before a longer form; a miss counts toward the lock',
    body: z.object({ pin: pinInput }),
    response: okSchema,
  }),
  requestPinUnlock: defineRoute({
    method: 'POST',
    path: '/me/pin/unlock/request',
    access: 'investor',
    summary: "Send an unlock code to the account's phone",
    response: otpSentSchema,
  }),
  unlockPin: defineRoute({
    method: 'POST',
    path: '/me/pin/unlock',
    access: 'investor',
    summary: 'Lift the PIN lock with the code',
    body: z.object({ code: otpInput }),
    response: userSchema,
  }),
  addDeviceKey: defineRoute({
    method: 'POST',
    path: '/me/device-keys',
    access: 'investor',
    summary: 'Issue a key for the phone to keep behind its biometric check; it is shown once',
    body: z.object({ pin: pinInput }),
    response: z.object({ id: idSchema, deviceKey: z.string() }),
  }),
  removeDeviceKey: defineRoute({
    method: 'DELETE',
    path: '/me/device-keys/:id',
    access: 'investor',
    summary: 'Revoke a device key',
    params: idParamsSchema,
    response: okSchema,
  }),
};

export type KycStatus = z.infer<typeof kycStatusSchema>;
export type AtsStatus = z.infer<typeof atsStatusSchema>;
export type BankLink = z.infer<typeof bankLinkSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type OtpSent = z.infer<typeof otpSentSchema>;
