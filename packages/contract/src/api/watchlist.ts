import { z } from 'zod';
import { defineRoute } from '../route';
import { idSchema } from '../values';
import { instrumentSchema } from './catalog';

export const MAX_WATCHLIST_ITEMS = 100;

export const watchlistItemSchema = z.object({
  instrumentId: idSchema,
  position: z.number().int(),
  instrument: instrumentSchema,
});

export type WatchlistItem = z.infer<typeof watchlistItemSchema>;

const watchlistSchema = z.object({ items: z.array(watchlistItemSchema) });
const itemParamsSchema = z.object({ instrumentId: idSchema });

export const watchlistRoutes = {
  getWatchlist: defineRoute({
    method: 'GET',
    path: '/watchlist',
    access: 'investor',
    summary: "The watchlist, in the investor's order",
    response: watchlistSchema,
  }),
  addToWatchlist: defineRoute({
    method: 'PUT',
    path: '/watchlist/:instrumentId',
    access: 'investor',
    summary: 'Add an instrument at the end. Adding it again changes nothing',
    params: itemParamsSchema,
    response: watchlistSchema,
  }),
  removeFromWatchlist: defineRoute({
    method: 'DELETE',
    path: '/watchlist/:instrumentId',
    access: 'investor',
    summary: 'Remove an instrument',
    params: itemParamsSchema,
    response: watchlistSchema,
  }),
  reorderWatchlist: defineRoute({
    method: 'PUT',
    path: '/watchlist',
    access: 'investor',
    summary: 'Put the listed instruments first, in this order. It adds and removes nothing',
    body: z.object({ instrumentIds: z.array(idSchema).max(MAX_WATCHLIST_ITEMS) }),
    response: watchlistSchema,
  }),
};
