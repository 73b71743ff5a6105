import type { PlanEventKind, RoboPlan } from '@sft/contract';
import type { Wording } from '@sft/messages';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database';

export interface Weight {
  instrumentId: string;
  /** Relative to the other weights of the same model. */
  weight: string;
}

/** What a plan does next, once none of its orders is live. */
export type PlanStep = 'rest' | 'review' | 'invest' | 'close';

export const planModels = pgTable('plan_models', {
  id: text('id').primaryKey(),
  riskLevel: integer('risk_level').notNull(),
  name: text('name').notNull(),
  nameTh: text('name_th').notNull(),
  minAmount: numeric('min_amount').notNull(),
  weights: jsonb('weights').$type<Weight[]>().notNull(),
});

/** A plan's cash and units are in the ledger, in the book that its id names. */
export const plans = pgTable(
  'plans',
  {
    id: uuid('id').primaryKey(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid('user_id').notNull(),
    modelId: text('model_id').notNull(),
    themeId: uuid('theme_id'),
    name: jsonb('name').$type<Wording>().notNull(),
    riskLevel: integer('risk_level').notNull(),
    /** A theme's are fixed at the start. A model's are taken afresh each month. */
    weights: jsonb('weights').$type<Weight[]>().notNull(),
    initialAmount: numeric('initial_amount').notNull(),
    monthlyAmount: numeric('monthly_amount'),
    contributed: numeric('contributed').notNull(),
    returned: numeric('returned').notNull(),
    status: text('status').$type<RoboPlan['status']>().notNull(),
    step: text('step').$type<PlanStep>().notNull(),
    nextRebalance: date('next_rebalance').notNull(),
    /** The day on which closing last placed sales, so that a refused sale is tried once a day. */
    soldOn: date('sold_on'),
    /** The next daily visit. Null once closed. */
    dueAt: instant('due_at'),
    createdAt: instant('created_at').notNull(),
    closedAt: instant('closed_at'),
  },
  (table) => [
    index('plans_by_user').on(table.userId, table.sequence),
    index('plans_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('plans_in_progress')
      .on(table.id)
      .where(sql`step <> 'rest'`),
  ],
);

export const planEvents = pgTable(
  'plan_events',
  {
    planId: uuid('plan_id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    kind: text('kind').$type<PlanEventKind>().notNull(),
    amount: numeric('amount'),
    at: instant('at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId, table.sequence] })],
);

export const planValues = pgTable(
  'plan_values',
  {
    planId: uuid('plan_id').notNull(),
    day: date('day').notNull(),
    value: numeric('value').notNull(),
    gain: numeric('gain').notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId, table.day] })],
);

export type PlanRow = typeof plans.$inferSelect;
export type PlanModel = typeof planModels.$inferSelect;
