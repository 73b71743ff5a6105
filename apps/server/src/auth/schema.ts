import type { AnswerScore, AtsStatus, KycStatus, Language } from '@sft/contract';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  phone: text('phone').unique(),
  email: text('email').unique(),
  name: text('name').notNull().default(''),
  language: text('language').$type<Language>().notNull(),
  kycStatus: text('kyc_status').$type<KycStatus>().notNull().default('draft'),
  /** Keeps one account per person. The number itself is only in the encrypted KYC record. */
  nationalIdDigest: text('national_id_digest').unique(),
  riskLevel: integer('risk_level'),
  riskAnswers: jsonb('risk_answers').$type<AnswerScore[]>(),
  riskScoredAt: instant('risk_scored_at'),
  /** These four are the bank link. */
  bankCode: text('bank_code'),
  accountMasked: text('account_masked'),
  atsStatus: text('ats_status').$type<AtsStatus>(),
  mandateRef: text('mandate_ref'),
  passwordHash: text('password_hash'),
  pinHash: text('pin_hash'),
  pinMisses: integer('pin_misses').notNull().default(0),
  suspended: boolean('suspended').notNull().default(false),
  deletionRequestedAt: instant('deletion_requested_at'),
  createdAt: instant('created_at').notNull(),
});

const owner = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    userId: owner(),
    tokenDigest: text('token_digest').notNull(),
    refreshDigest: text('refresh_digest').notNull(),
    previousRefreshDigest: text('previous_refresh_digest'),
    /** False only for tokens that code issues to scripts; no route makes one. */
    expires: boolean('expires').notNull(),
    createdAt: instant('created_at').notNull(),
    refreshedAt: instant('refreshed_at').notNull(),
    lastSeenAt: instant('last_seen_at').notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const deviceKeys = pgTable(
  'device_keys',
  {
    id: uuid('id').primaryKey(),
    userId: owner(),
    digest: text('digest').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index('device_keys_by_user').on(table.userId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  /** A digest of the purpose and the address, so the table holds nobody's contact. */
  key: text('key').primaryKey(),
  codeDigest: text('code_digest').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: instant('expires_at').notNull(),
});
