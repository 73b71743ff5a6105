import { ASSET_CLASSES, type Refusal } from '@sft/domain';
import { z } from 'zod';

/** An exact decimal in a reply or an outside protocol. */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);
export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const idSchema = z.guid();
export const assetClassSchema = z.enum(ASSET_CLASSES);
export const cashCurrencySchema = z.enum(['THB', 'USD']);
export const languageSchema = z.enum(['th', 'en']);
export const requestKeySchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);
export const okSchema = z.object({ ok: z.literal(true) });
export const idParamsSchema = z.object({ id: idSchema });

/** Proof that the account holder asked for a money request. It is never stored. */
export const confirmationSchema = z.union([
  z.object({ pin: z.string().max(32) }),
  z.object({ deviceKey: z.string().max(256) }),
]);

export const pageQuerySchema = z.object({
  cursor: z.string().max(512).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(25),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** A message for each input at fault. */
  fields: z.record(z.string(), z.string()).optional(),
});

/** Fails a schema with a rule's own refusal, so that the form and the 422 say the same thing. */
export function refuseInput(context: z.RefinementCtx, { code, params }: Refusal): never {
  context.addIssue({ code: 'custom', message: code, params });
  return z.NEVER;
}

/** What a failed schema check means to the user. */
export function refusalOfIssue(issue: z.core.$ZodIssue): Refusal {
  const field = issue.path.join('.') || undefined;
  if (issue.code === 'custom') return { code: issue.message, params: issue.params ?? {}, field };
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return { code: 'too_long', params: { max: Number(issue.maximum) }, field };
  }
  const missing = issue.input === undefined || issue.input === '';
  return { code: missing ? 'required' : 'invalid_field', params: {}, field };
}

export type CashCurrency = z.infer<typeof cashCurrencySchema>;
export type Language = z.infer<typeof languageSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;
export type ErrorBody = z.infer<typeof errorSchema>;
