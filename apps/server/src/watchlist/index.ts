import { MAX_WATCHLIST_ITEMS, routes } from '@sft/contract';
import { eq } from 'drizzle-orm';
import type { Auth } from '../auth';
import type { Catalog } from '../catalog';
import type { Session, Tx } from '../database';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import { watchlistItems } from './schema';

export { watchlistItems } from './schema';

export interface WatchlistDeps extends Foundation {
  auth: Pick<Auth, 'lockUser'>;
  catalog: Catalog;
}

export interface Watchlist extends Feature {
  /** Appends those that are not on the list yet. */
  add(userId: string, instrumentIds: string[]): Promise<void>;
  erase(tx: Tx, userId: string): Promise<void>;
}

async function readIds(session: Session, userId: string): Promise<string[]> {
  const rows = await session.query<{ id: string }>(
    'select instrument_id as id from watchlist_items where user_id = $1 order by position',
    [userId],
  );
  return rows.map(({ id }) => id);
}

async function erase(tx: Tx, userId: string) {
  await tx.orm.delete(watchlistItems).where(eq(watchlistItems.userId, userId));
}

export function createWatchlist({ database, auth, catalog }: WatchlistDeps): Watchlist {
  /** The lock makes two phones' edits take turns, so that neither is lost. */
  const edit = (userId: string, change: (ids: string[]) => string[]) =>
    database.transaction(async (tx) => {
      await auth.lockUser(tx, userId);
      const ids = [...new Set(change(await readIds(tx, userId)))];
      if (ids.length > MAX_WATCHLIST_ITEMS) {
        const params = { max: MAX_WATCHLIST_ITEMS };
        throw new ApiError(422, 'watchlist_full', { params, field: 'instrumentId' });
      }
      await erase(tx, userId);
      const rows = ids.map((instrumentId, position) => ({ userId, instrumentId, position }));
      if (rows.length > 0) await tx.orm.insert(watchlistItems).values(rows);
      return ids;
    });

  const add = (userId: string, added: string[]) => edit(userId, (ids) => [...ids, ...added]);

  const present = (ids: string[]) => ({
    items: ids.flatMap((instrumentId, position) => {
      const instrument = catalog.get(instrumentId);
      return instrument ? [{ instrumentId, position, instrument }] : [];
    }),
  });

  return {
    add: async (userId, instrumentIds) => void (await add(userId, instrumentIds)),
    erase,
    routes(api) {
      api.serve(routes.getWatchlist, async ({ userId }) =>
        present(await readIds(database, userId)),
      );

      api.serve(routes.addToWatchlist, async ({ userId, params }) =>
        present(await add(userId, [catalog.require(params.instrumentId).id])),
      );

      api.serve(routes.removeFromWatchlist, async ({ userId, params }) =>
        present(await edit(userId, (ids) => ids.filter((id) => id !== params.instrumentId))),
      );

      api.serve(routes.reorderWatchlist, async ({ userId, body: { instrumentIds } }) =>
        present(
          await edit(userId, (ids) => [...instrumentIds.filter((id) => ids.includes(id)), ...ids]),
        ),
      );
    },
  };
}
