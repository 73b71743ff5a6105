import type { AlertCondition } from '@sft/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database';

/** An alert is active until it has a `fired_at`. */
export const alerts = pgTable(
  'alerts',
  {
    id: uuid('id').primaryKey(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid('user_id').notNull(),
    instrumentId: uuid('instrument_id').notNull(),
    condition: text('condition').$type<AlertCondition>().notNull(),
    price: numeric('price').notNull(),
    createdAt: instant('created_at').notNull(),
    firedAt: instant('fired_at'),
  },
  (table) => [
    index('alerts_of_user').on(table.userId, table.sequence),
    index('alerts_active_by_price')
      .on(table.instrumentId, table.condition, table.price)
      .where(sql`fired_at is null`),
  ],
);
