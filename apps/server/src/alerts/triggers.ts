import type { AlertCondition } from '@sft/contract';
import { dec, type Decimal } from '@sft/domain';
import type { Session } from '../database';

export interface Trigger {
  instrumentId: string;
  condition: AlertCondition;
  price: string;
}

export const CONDITIONS = ['above', 'below'] as const;

export const reaches = (price: Decimal, condition: AlertCondition, target: Decimal | string) =>
  condition === 'above' ? price.gte(target) : price.lte(target);

const NEAREST_OF_ALL = `
  select instrument_id as "instrumentId", condition,
    case condition when 'above' then min(price) else max(price) end as price
  from alerts where fired_at is null group by instrument_id, condition`;

const nearestOfOne = (direction: string) => `
  select instrument_id as "instrumentId", condition, price from alerts
  where fired_at is null and instrument_id = $1 and condition = $2 order by price ${direction} limit 1`;
const NEAREST_OF_ONE = { above: nearestOfOne('asc'), below: nearestOfOne('desc') };

export type Triggers = ReturnType<typeof createTriggers>;

/**
 * For each instrument, only the lowest `above` and the highest `below` among its active alerts.
 * A tick is compared with these two, however many alerts there are. One that is out of date
 * because its alert has gone costs one query that fires nothing.
 */
export function createTriggers(database: Session) {
  const nearest = { above: new Map<string, Decimal>(), below: new Map<string, Decimal>() };
  /** Alerts set while a read is under way, which that read may have missed. */
  const addedDuringReads = new Set<Trigger[]>();

  function include({ instrumentId, condition, price }: Trigger) {
    const current = nearest[condition].get(instrumentId);
    if (!current || reaches(current, condition, price)) {
      nearest[condition].set(instrumentId, dec(price));
    }
  }

  function add(trigger: Trigger): void {
    include(trigger);
    for (const added of addedDuringReads) added.push(trigger);
  }

  return {
    add,

    isReached(instrumentId: string, condition: AlertCondition, price: string): boolean {
      const target = nearest[condition].get(instrumentId);
      return target !== undefined && reaches(dec(price), condition, target);
    },

    async loadAll(): Promise<void> {
      (await database.query<Trigger>(NEAREST_OF_ALL)).forEach(add);
    },

    async reload(instrumentId: string, condition: AlertCondition): Promise<void> {
      const added: Trigger[] = [];
      addedDuringReads.add(added);
      try {
        const found = await database.query<Trigger>(NEAREST_OF_ONE[condition], [
          instrumentId,
          condition,
        ]);
        nearest[condition].delete(instrumentId);
        [...found, ...added].forEach(include);
      } finally {
        addedDuringReads.delete(added);
      }
    },
  };
}
