import { type Listing, listingSchema } from '@sft/contract';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Tx } from '../database';
import { instrumentIdOf } from './instrument-id';
import { instruments } from './schema';

/** Keeps a statement well under PostgreSQL's limit on parameters. */
const ROWS_PER_STATEMENT = 500;

const FIELDS = listingSchema.keyof().options;
const COLUMNS = getTableColumns(instruments);
const TAKE_NEW_VALUES = Object.fromEntries(
  FIELDS.map((field) => [field, sql`excluded.${sql.identifier(COLUMNS[field].name)}`]),
);

export function changedFields(before: Listing, after: Listing): (keyof Listing)[] {
  return FIELDS.filter((field) => before[field] !== after[field]);
}

/** Adds or overwrites each listing, and leaves the operator's control as it is. */
export async function writeListings(tx: Tx, listings: readonly Listing[]): Promise<void> {
  const rows = listings.map((listing) => ({
    ...listing,
    id: instrumentIdOf(listing.assetClass, listing.symbol),
  }));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await tx.orm
      .insert(instruments)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({ target: instruments.id, set: TAKE_NEW_VALUES });
  }
}
