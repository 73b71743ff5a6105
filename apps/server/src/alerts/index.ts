import { randomUUID } from 'node:crypto';
import { type Alert, type AlertRequest, MAX_ACTIVE_ALERTS, routes } from '@sft/contract';
import { dec } from '@sft/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Auth } from '../auth';
import type { Catalog } from '../catalog';
import type { Tx } from '../database';
import { defineTopic } from '../events';
import type { Feature, Foundation } from '../foundation';
import { ApiError, pageFrom, readCursor } from '../http';
import type { Notifications } from '../notifications';
import type { Quotes } from '../quotes';
import { createFiring } from './firing';
import { alerts } from './schema';
import { createTriggers, type Trigger } from './triggers';

export interface AlertsDeps extends Foundation {
  auth: Pick<Auth, 'lockUser'>;
  catalog: Catalog;
  notifications: Notifications;
  quotes: Quotes;
}

export interface Alerts extends Feature {
  erase(tx: Tx, userId: string): Promise<void>;
}

type Stored = typeof alerts.$inferSelect;

const alertSet = defineTopic<Trigger>('alert');

const PAGE = `
  select id, sequence, user_id as "userId", instrument_id as "instrumentId", condition, price,
    created_at as "createdAt", fired_at as "firedAt"
  from alerts where user_id = $1 and sequence < $2 and ($3::uuid is null or instrument_id = $3)
  order by sequence desc limit $4`;

export function createAlerts(deps: AlertsDeps): Alerts {
  const { database, events, clock, auth, catalog, quotes } = deps;
  const triggers = createTriggers(database);
  const firing = createFiring(deps, triggers);
  let missedEvents = false;

  quotes.changes.on('tick', firing.onTick);
  events.subscribe(alertSet, (added) => added.forEach(triggers.add));
  events.onGap(() =>
    triggers.loadAll().catch(() => {
      missedEvents = true;
    }),
  );

  const present = (row: Stored): Alert => ({
    ...row,
    active: row.firedAt === null,
    createdAt: row.createdAt.toISOString(),
    firedAt: row.firedAt?.toISOString() ?? null,
    instrument: catalog.require(row.instrumentId),
  });

  async function set(tx: Tx, userId: string, request: AlertRequest): Promise<Stored> {
    await auth.lockUser(tx, userId);
    const active = await tx.orm
      .select()
      .from(alerts)
      .where(and(eq(alerts.userId, userId), isNull(alerts.firedAt)));
    const same = active.find(
      ({ instrumentId, condition, price }) =>
        instrumentId === request.instrumentId &&
        condition === request.condition &&
        dec(price).eq(request.price),
    );
    if (same) return same;
    if (active.length >= MAX_ACTIVE_ALERTS) {
      const params = { max: MAX_ACTIVE_ALERTS };
      throw new ApiError(422, 'too_many_alerts', { params, field: 'price' });
    }
    const [added] = await tx.orm
      .insert(alerts)
      .values({ ...request, id: randomUUID(), userId, createdAt: clock.now() })
      .returning();
    events.publish(tx, alertSet, [request]);
    return added!;
  }

  return {
    load: triggers.loadAll,
    idle: firing.drain,
    async runDue() {
      if (missedEvents) await triggers.loadAll();
      missedEvents = false;
      await firing.drain();
    },
    async stop() {
      quotes.changes.off('tick', firing.onTick);
      await firing.drain();
    },
    async erase(tx, userId) {
      await tx.orm.delete(alerts).where(eq(alerts.userId, userId));
    },

    routes(api) {
      api.serve(routes.listAlerts, async ({ userId, query: { cursor, instrumentId, limit } }) => {
        const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
        const params = [userId, before, instrumentId ?? null, limit + 1];
        const found = await database.query<Stored>(PAGE, params);
        const { rows, nextCursor } = pageFrom(found, limit, ({ sequence }) => sequence);
        return { items: rows.map(present), nextCursor };
      });

      api.serve(routes.createAlert, async ({ userId, body }) => {
        catalog.require(body.instrumentId, 'instrumentId');
        return present(await database.transaction((tx) => set(tx, userId, body)));
      });

      api.serve(routes.deleteAlert, async ({ userId, params }) => {
        const removed = await database.orm
          .delete(alerts)
          .where(and(eq(alerts.id, params.id), eq(alerts.userId, userId)))
          .returning({ id: alerts.id });
        if (removed.length === 0) throw new ApiError(404, 'not_found');
        return { ok: true as const };
      });
    },
  };
}
