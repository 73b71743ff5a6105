import { z } from 'zod';

// The bank's HTTP protocol, described in docs/bank-protocol.md. Every write is a PUT under an id
// of ours, so sending it again is always safe.

const id = z.string().regex(/^[\w-]{1,64}$/);
const positive = (pattern: RegExp) => z.string().regex(pattern).regex(/[1-9]/);
const money = positive(/^\d{1,15}(\.\d{1,2})?$/);
const rate = positive(/^\d{1,6}(\.\d{1,8})?$/);
const instant = z.iso.datetime({ offset: true });
const cashCurrency = z.enum(['THB', 'USD']);

export const bankIdParams = z.object({ id });

export const bankMandateRequest = z.object({
  bankCode: z.string().regex(/^\d{3}$/),
  accountNumber: z.string().regex(/^\d{10,14}$/),
  accountName: z.string().min(1).max(200),
  idNumber: z.string().regex(/^\d{13}$/),
});
export type BankMandateRequest = z.infer<typeof bankMandateRequest>;

export const bankMandate = z.discriminatedUnion('status', [
  z.object({ id, status: z.literal('requested') }),
  z.object({ id, status: z.literal('active'), mandateRef: id }),
  z.object({
    id,
    status: z.literal('failed'),
    reason: z.enum(['account_not_found', 'name_mismatch', 'revoked', 'refused']).catch('refused'),
  }),
]);
export type BankMandate = z.infer<typeof bankMandate>;

export const bankTransferRequest = z.discriminatedUnion('direction', [
  z.object({
    direction: z.enum(['deposit', 'withdraw']),
    amount: money,
    currency: cashCurrency,
    mandateRef: id,
  }),
  z.object({
    direction: z.literal('convert'),
    amount: money,
    currency: cashCurrency,
    quoteId: id,
  }),
]);
export type BankTransferRequest = z.infer<typeof bankTransferRequest>;

export const bankFailureReason = z.enum([
  'insufficient_funds',
  'mandate_inactive',
  'currency_not_supported',
  'quote_expired',
  'refused',
]);
export type BankFailureReason = z.infer<typeof bankFailureReason>;

const transferFacts = { id, amount: money, currency: cashCurrency };

export const bankTransfer = z.discriminatedUnion('status', [
  z.object({ ...transferFacts, status: z.enum(['processing', 'done']) }),
  z.object({
    ...transferFacts,
    status: z.literal('failed'),
    reason: bankFailureReason.catch('refused'),
  }),
]);
export type BankTransfer = z.infer<typeof bankTransfer>;

export const bankRate = z.object({ currency: z.string(), rateThb: rate, asOf: instant });
export type BankRate = z.infer<typeof bankRate>;

export const bankRates = z.object({ rates: z.array(bankRate) });

/** Sells `amount` of `currency` for the other cash currency. */
export const bankQuoteRequest = z.object({ amount: money, currency: cashCurrency });
export type BankQuoteRequest = z.infer<typeof bankQuoteRequest>;

export const bankQuote = z.object({
  id,
  /** Baht per dollar, whichever is sold. */
  rateThb: rate,
  /** Zero when the amount is worth less than the other currency's smallest coin. */
  proceeds: z.string().regex(/^\d{1,17}(\.\d{1,2})?$/),
  expiresAt: instant,
});
export type BankQuote = z.infer<typeof bankQuote>;

/** Says only that something changed. The outcome is always read back from the bank. */
export const bankCallback = z.object({
  subject: z.enum(['transfer', 'mandate']),
  id,
  sentAt: instant,
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});
export type BankCallback = z.infer<typeof bankCallback>;

/** The text whose HMAC-SHA256, in hex, is a callback's signature. */
export function bankCallbackText(callback: Omit<BankCallback, 'signature'>): string {
  return `${callback.subject}\n${callback.id}\n${callback.sentAt}`;
}
