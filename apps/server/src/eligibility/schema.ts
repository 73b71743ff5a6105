import type { AssetClass } from '@sft/domain';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database';

/** Asset classes that take no new orders, by the operator's decision. */
export const intakePauses = pgTable('intake_pauses', {
  assetClass: text('asset_class').$type<AssetClass>().primaryKey(),
  pausedAt: instant('paused_at').notNull(),
});
