import { z } from 'zod';
import { defineRoute } from '../route';
import { confirmationSchema, instantSchema } from '../values';

/** What must be settled before an account can close, in the order in which to do it. */
export const CLOSING_STEPS = ['plans', 'orders', 'holdings', 'owed', 'cash', 'transfers'] as const;

export const closingChecklistSchema = z.array(
  z.object({ step: z.enum(CLOSING_STEPS), count: z.number().int() }),
);

export const deletionRoutes = {
  getClosingChecklist: defineRoute({
    method: 'GET',
    path: '/me/deletion',
    access: 'investor',
    summary: 'What still blocks deletion, and how long records are kept afterwards',
    response: z.object({ checklist: closingChecklistSchema, retentionYears: z.number() }),
  }),
  requestDeletion: defineRoute({
    method: 'POST',
    path: '/me/deletion',
    access: 'investor',
    summary: 'Close the account and erase its data; 409 with `checklist` while blocked',
    /** Only an applicant who has not yet set a PIN may leave the confirmation out. */
    body: z.object({ confirmation: confirmationSchema.optional() }),
    response: z.object({ deletionRequestedAt: instantSchema }),
  }),
};

export type ClosingStep = (typeof CLOSING_STEPS)[number];
export type ClosingChecklist = z.infer<typeof closingChecklistSchema>;
