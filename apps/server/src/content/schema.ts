import type { InsightKind, InsightStatus } from '@sft/contract';
import type { Wording } from '@sft/messages';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

export const insights = pgTable(
  'insights',
  {
    id: uuid('id').primaryKey(),
    kind: text('kind').$type<InsightKind>().notNull(),
    status: text('status').$type<InsightStatus>().notNull(),
    title: jsonb('title').$type<Wording>().notNull(),
    /** Markdown. */
    body: jsonb('body').$type<Wording>().notNull(),
    /** Kept beside the body, so that a list parses nothing. */
    summary: jsonb('summary').$type<Wording>().notNull(),
    instrumentIds: jsonb('instrument_ids').$type<string[]>().notNull(),
    sample: boolean('sample').notNull(),
    version: integer('version').notNull(),
    updatedAt: instant('updated_at').notNull(),
    /** The first publication. Withdrawing does not clear it. */
    publishedAt: instant('published_at'),
  },
  (table) => [
    index('insights_published').on(table.status, table.publishedAt, table.id),
    index('insights_changed').on(table.updatedAt, table.id),
  ],
);

export type InsightRow = typeof insights.$inferSelect;
