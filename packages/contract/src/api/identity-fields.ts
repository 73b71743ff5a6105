import {
  parseAccountNumber,
  parseContact,
  parseDate,
  parseEmail,
  parseNationalId,
  parsePhone,
  SUITABILITY_QUESTION_COUNT,
  withoutSeparators,
  type Parsed,
  type Refusal,
} from '@sft/domain';
import { z } from 'zod';
import { refuseInput } from '../values';

export const OTP_LENGTH = 6;
export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;
export const PASSWORD_MIN_LENGTH = 10;
/** An answer is its score, from the most careful choice to the boldest. */
export const ANSWER_SCORES = [1, 2, 3, 4] as const;

/** Text as a person types it, turned into its one stored form. */
const typed = <T>(parse: (text: string) => Parsed<T>, maxLength = 64) =>
  z
    .string()
    .max(maxLength)
    .transform((text, context) => {
      const parsed = parse(text);
      return parsed.ok ? parsed.value : refuseInput(context, parsed.refusal);
    });

const checked = (value: string, refusal: Refusal | false): Parsed<string> =>
  refusal ? { ok: false, refusal } : { ok: true, value };

const hasDigits = (text: string, length: number) => /^\d+$/.test(text) && text.length === length;

function parseOtp(text: string) {
  const code = withoutSeparators(text);
  const params = { length: OTP_LENGTH };
  return checked(code, !hasDigits(code, OTP_LENGTH) && { code: 'invalid_code', params });
}

/**
 * Something legible, with single spaces and nothing invisible. แ and ำ typed as two look-alike
 * characters become one, or the bank would not match the name.
 */
function parseWords(text: string) {
  const words = text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\u0e40\u0e40/g, 'แ')
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1ำ')
    .trim();
  const code = words ? 'invalid_field' : 'required';
  return checked(words, !/\p{L}/u.test(words) && { code, params: {} });
}

function parseNewPin(pin: string) {
  const params = { length: PIN_LENGTH };
  if (!hasDigits(pin, PIN_LENGTH)) return checked(pin, { code: 'invalid_pin', params });
  const repeatsOrRuns = /^(\d{1,3})\1+$/.test(pin) || '01234567890 09876543210'.includes(pin);
  return checked(pin, repeatsOrRuns && { code: 'guessable_pin', params: {} });
}

function parseNewPassword(password: string) {
  const params = { min: PASSWORD_MIN_LENGTH };
  return checked(
    password,
    password.length < PASSWORD_MIN_LENGTH && { code: 'short_password', params },
  );
}

export const phoneInput = typed(parsePhone);
export const emailInput = typed(parseEmail, 320);
/** A mobile number or an e-mail address. */
export const contactInput = typed(parseContact, 320);
export const otpInput = typed(parseOtp);
export const nationalIdInput = typed(parseNationalId);
export const birthDateInput = typed(parseDate);
export const wordsInput = (maxLength: number) => typed(parseWords, maxLength);
export const pinInput = z.string().max(32);
export const newPinInput = typed(parseNewPin, 32);
export const passwordInput = z.string().min(1).max(128);
export const newPasswordInput = typed(parseNewPassword, 128);

export const bankCodeSchema = z.string().max(3);

export const bankAccountInput = z
  .object({ bankCode: bankCodeSchema, accountNumber: z.string().max(64) })
  .transform(({ bankCode, accountNumber }, context) => {
    const parsed = parseAccountNumber(accountNumber, bankCode);
    if (parsed.ok) return { bankCode, accountNumber: parsed.value };
    const { code, params } = parsed.refusal;
    const path = [code === 'unknown_bank' ? 'bankCode' : 'accountNumber'];
    context.addIssue({ code: 'custom', message: code, params, path });
    return z.NEVER;
  });

export const answerSchema = z.literal(ANSWER_SCORES);
export const answersInput = z.array(answerSchema).length(SUITABILITY_QUESTION_COUNT);

export type AnswerScore = z.infer<typeof answerSchema>;
export type BankAccount = z.output<typeof bankAccountInput>;
