import { parseAmount } from '@sft/domain';
import { z } from 'zod';
import { refuseInput } from '../values';

export const typedSchema = z.union([z.string().max(64), z.number().transform(String)]);

export function readAmount(typed: string, context: z.RefinementCtx): string {
  const parsed = parseAmount(typed);
  return parsed.ok ? parsed.value.toFixed(2) : refuseInput(context, parsed.refusal);
}

/** A sum of money as a person types it. */
export const amountSchema = typedSchema.transform(readAmount);
