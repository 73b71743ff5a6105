import type { AtsStatus, CaseKind, CaseStatus, KycImageKind } from '@sft/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

/** Image ids by kind. */
export type ImageRefs = Partial<Record<KycImageKind, string>>;

const sequence = () => bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity();

// Every `sealed` column is encrypted, and bound to its user.

export const kycDrafts = pgTable('kyc_drafts', {
  userId: uuid('user_id').primaryKey(),
  sealed: text('sealed').notNull(),
  images: jsonb('images').$type<ImageRefs>().notNull(),
});

export const kycImages = pgTable(
  'kyc_images',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id').notNull(),
    mediaType: text('media_type').notNull(),
    sealed: text('sealed').notNull(),
  },
  (table) => [index('kyc_images_by_user').on(table.userId)],
);

export const kycSubmissions = pgTable(
  'kyc_submissions',
  {
    id: uuid('id').primaryKey(),
    sequence: sequence(),
    userId: uuid('user_id').notNull(),
    kind: text('kind').$type<CaseKind>().notNull(),
    status: text('status').$type<CaseStatus>().notNull(),
    sealed: text('sealed').notNull(),
    images: jsonb('images').$type<ImageRefs>().notNull(),
    reviewerId: uuid('reviewer_id'),
    reviewerNote: text('reviewer_note'),
    submittedAt: instant('submitted_at').notNull(),
    decidedAt: instant('decided_at'),
  },
  (table) => [
    index('kyc_queue').on(table.status, table.sequence),
    index('kyc_submissions_by_user').on(table.userId, table.kind, table.sequence),
    uniqueIndex('kyc_one_pending')
      .on(table.userId, table.kind)
      .where(sql`status = 'pending'`),
  ],
);

/** A `revoking` row is deleted once the bank has ended the mandate. */
export const mandates = pgTable(
  'mandates',
  {
    id: uuid('id').primaryKey(),
    sequence: sequence(),
    userId: uuid('user_id').notNull(),
    status: text('status').$type<AtsStatus | 'revoking'>().notNull(),
    sealed: text('sealed').notNull(),
    /** When to ask the bank again; null once nothing is awaited. */
    dueAt: instant('due_at'),
  },
  (table) => [
    index('mandates_by_user').on(table.userId, table.sequence),
    index('mandates_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
