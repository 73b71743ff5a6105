import { columnsOf, type Session } from '../database';
import { lastPrices } from './schema';

export type SavedPrice = typeof lastPrices.$inferSelect;

// Every node saves the same prices; taking the rows in one order keeps them from deadlocking.
const SAVE = `
  insert into last_prices (instrument_id, price, previous_close, as_of)
  select * from unnest($1::uuid[], $2::numeric[], $3::numeric[], $4::timestamptz[]) order by 1
  on conflict (instrument_id) do update
    set price = excluded.price, previous_close = excluded.previous_close, as_of = excluded.as_of
    where last_prices.as_of <= excluded.as_of`;

export async function savePrices(session: Session, prices: SavedPrice[]): Promise<void> {
  const rows = prices.map((price) => ({ ...price, asOf: price.asOf.toISOString() }));
  await session.query(SAVE, columnsOf(rows, ['instrumentId', 'price', 'previousClose', 'asOf']));
}

export function readSavedPrices(session: Session): Promise<SavedPrice[]> {
  return session.orm.select().from(lastPrices);
}
