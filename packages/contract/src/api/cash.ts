import { z } from 'zod';
import { bankCallback, bankFailureReason } from '../protocols/bank';
import { defineRoute } from '../route';
import {
  cashCurrencySchema,
  confirmationSchema,
  dateSchema,
  decimalSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  okSchema,
  pageOf,
  pageQuerySchema,
} from '../values';
import { amountSchema, readAmount, typedSchema } from './typed-amount';

export const cashBalanceSchema = z.object({
  currency: cashCurrencySchema,
  /** What can buy now, unsettled proceeds included. */
  available: decimalSchema,
  onHold: decimalSchema,
  /** The part of `onHold` that waits for the bank. Orders hold the rest. */
  heldForTransfers: decimalSchema,
  /** What can be withdrawn or converted today. */
  withdrawable: decimalSchema,
  /** Sale proceeds that have not settled, earliest first. */
  unsettled: z.array(z.object({ date: dateSchema, amount: decimalSchema })),
  owed: decimalSchema,
});

export const transferSchema = z.object({
  id: idSchema,
  userId: idSchema,
  direction: z.enum(['deposit', 'withdraw', 'convert']),
  /** For a conversion, what is sold. */
  amount: decimalSchema,
  currency: cashCurrencySchema,
  /** `requested` until the bank has answered at all. */
  status: z.enum(['requested', 'processing', 'done', 'failed']),
  failureReason: bankFailureReason.nullable(),
  /** For a conversion, what is bought. */
  conversion: z
    .object({ proceeds: decimalSchema, currency: cashCurrencySchema, rateThb: decimalSchema })
    .nullable(),
  createdAt: instantSchema,
  finishedAt: instantSchema.nullable(),
});

export const rateSchema = z.object({
  currency: z.enum(['USD', 'HKD']),
  rateThb: decimalSchema,
  asOf: instantSchema,
  stale: z.boolean(),
});

export const conversionQuoteSchema = z.object({
  id: idSchema,
  amount: decimalSchema,
  currency: cashCurrencySchema,
  proceeds: decimalSchema,
  proceedsCurrency: cashCurrencySchema,
  /** Baht per dollar, whichever is sold. */
  rateThb: decimalSchema,
  expiresAt: instantSchema,
});

export type CashBalance = z.infer<typeof cashBalanceSchema>;
export type Transfer = z.infer<typeof transferSchema>;
export type ConversionQuote = z.infer<typeof conversionQuoteSchema>;

export const cashRoutes = {
  getCash: defineRoute({
    method: 'GET',
    path: '/cash',
    access: 'investor',
    summary: 'What can buy, what is held and what can be withdrawn, in THB and USD',
    response: z.object({ THB: cashBalanceSchema, USD: cashBalanceSchema }),
  }),
  listRates: defineRoute({
    method: 'GET',
    path: '/rates',
    access: 'investor',
    summary: "The bank's latest indicative rates",
    response: z.object({ items: z.array(rateSchema) }),
  }),
  createTransfer: defineRoute({
    method: 'POST',
    path: '/transfers',
    access: 'investor',
    summary: 'Deposit from, or withdraw to, the linked bank account',
    idempotent: true,
    body: z.object({
      direction: z.enum(['deposit', 'withdraw']),
      amount: amountSchema,
      currency: cashCurrencySchema,
      confirmation: confirmationSchema,
    }),
    response: transferSchema,
  }),
  listTransfers: defineRoute({
    method: 'GET',
    path: '/transfers',
    access: 'investor',
    summary: 'Deposits, withdrawals and conversions, newest first',
    query: pageQuerySchema,
    response: pageOf(transferSchema),
  }),
  getTransfer: defineRoute({
    method: 'GET',
    path: '/transfers/:id',
    access: 'investor',
    summary: 'One deposit, withdrawal or conversion',
    params: idParamsSchema,
    response: transferSchema,
  }),
  quoteConversion: defineRoute({
    method: 'POST',
    path: '/conversions/quotes',
    access: 'investor',
    summary: 'A firm, expiring price for selling an amount of one currency, or "all" of it',
    body: z.object({
      currency: cashCurrencySchema,
      amount: typedSchema.transform((typed, context) =>
        typed === 'all' ? typed : readAmount(typed, context),
      ),
    }),
    response: conversionQuoteSchema,
  }),
  createConversion: defineRoute({
    method: 'POST',
    path: '/conversions',
    access: 'investor',
    summary: 'Convert at a quoted price',
    idempotent: true,
    body: z.object({ quoteId: idSchema, confirmation: confirmationSchema }),
    response: transferSchema,
  }),
  receiveBankCallback: defineRoute({
    method: 'POST',
    path: '/bank/callbacks',
    access: 'public',
    summary: "The bank's signed notice that a transfer or mandate changed",
    body: bankCallback,
    response: okSchema,
  }),
};
