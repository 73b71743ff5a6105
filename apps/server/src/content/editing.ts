import type { InsightInput } from '@sft/contract';
import { inBothLanguages } from '@sft/messages';
import { eq } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Catalog } from '../catalog';
import type { Tx } from '../database';
import type { Foundation } from '../foundation';
import { ApiError } from '../http';
import type { Notifications } from '../notifications';
import type { Actor, Staff } from '../staff';
import { announce } from './announce';
import { requireFit } from './checks';
import { blocksIn, summaryOf } from './markdown';
import { insights, type InsightRow } from './schema';

export interface ContentDeps extends Foundation {
  catalog: Catalog;
  notifications: Notifications;
  staff: Pick<Staff, 'record'>;
}

/** A piece as its editor last saw it. */
interface Seen {
  id: string;
  version: number;
}

const columnsFrom = ({ kind, title, body, instrumentIds }: InsightInput) => ({
  kind,
  title,
  body,
  summary: inBothLanguages((language) => summaryOf(blocksIn(body[language]))),
  instrumentIds: [...new Set(instrumentIds)],
});

export function createEditing({ database, clock, catalog, notifications, staff }: ContentDeps) {
  const change = (
    { id, version }: Seen,
    by: Actor,
    action: string,
    changesTo: (piece: InsightRow, tx: Tx) => Partial<InsightRow> | Promise<Partial<InsightRow>>,
  ) =>
    database.transaction(async (tx) => {
      const [piece] = await tx.orm.select().from(insights).where(eq(insights.id, id)).for('update');
      if (!piece) throw new ApiError(404, 'not_found');
      if (piece.version !== version) throw new ApiError(409, 'insight_changed');
      const changes = {
        ...(await changesTo(piece, tx)),
        version: version + 1,
        updatedAt: clock.now(),
      };
      await tx.orm.update(insights).set(changes).where(eq(insights.id, id));
      await staff.record(tx, { ...by, action, subject: id });
      return { ...piece, ...changes };
    });

  return {
    create(input: InsightInput, by: Actor, { sample = false } = {}): Promise<InsightRow> {
      requireFit(catalog, input, { forReaders: false });
      const piece: InsightRow = {
        ...columnsFrom(input),
        id: timeOrderedId(),
        status: 'draft',
        sample,
        version: 1,
        updatedAt: clock.now(),
        publishedAt: null,
      };
      return database.transaction(async (tx) => {
        await tx.orm.insert(insights).values(piece);
        await staff.record(tx, { ...by, action: 'insight.create', subject: piece.id });
        return piece;
      });
    },

    update: (seen: Seen, input: InsightInput, by: Actor) =>
      change(seen, by, 'insight.update', (piece) => {
        if (piece.publishedAt && piece.kind !== input.kind) {
          throw new ApiError(422, 'insight_kind_fixed', { field: 'kind' });
        }
        requireFit(catalog, input, { forReaders: piece.status === 'published' });
        return columnsFrom(input);
      }),

    publish: (seen: Seen, by: Actor) =>
      change(seen, by, 'insight.publish', async (piece, tx) => {
        requireFit(catalog, piece, { forReaders: true });
        if (!piece.publishedAt) await announce(tx, notifications, piece);
        return { status: 'published', publishedAt: piece.publishedAt ?? clock.now() };
      }),

    withdraw: (seen: Seen, by: Actor) =>
      change(seen, by, 'insight.withdraw', (piece) => {
        if (piece.status !== 'published') throw new ApiError(409, 'insight_not_published');
        return { status: 'withdrawn' };
      }),
  };
}
