import type { AlertCondition } from '@sft/contract';
import { dec, formatPrice, formatTime } from '@sft/domain';
import { inBothLanguages, translate } from '@sft/messages';
import type { Catalog } from '../catalog';
import type { Foundation } from '../foundation';
import type { NewNotification, Notifications } from '../notifications';
import { CONDITIONS, reaches, type Trigger, type Triggers } from './triggers';

const ALERTS_PER_TRANSACTION = 1_000;

interface FiringDeps extends Foundation {
  catalog: Catalog;
  notifications: Notifications;
}

/** A tick that reached at least one alert. */
interface Crossing extends Trigger {
  at: Date;
}

interface Fired {
  userId: string;
  price: string;
}

// A second node waits on the row locks, then finds `fired_at` set and fires nothing.
const fire = (comparison: string) => `
  update alerts set fired_at = $4 where id in (
    select id from alerts
    where fired_at is null and instrument_id = $1 and condition = $2 and price ${comparison} $3
      and created_at <= $4
    order by price, sequence limit ${ALERTS_PER_TRANSACTION} for update
  ) returning user_id as "userId", price`;
const FIRE: Record<AlertCondition, string> = { above: fire('<='), below: fire('>=') };

export function createFiring(deps: FiringDeps, triggers: Triggers) {
  const { database, catalog, notifications, clock, log } = deps;
  /** The furthest crossing of each instrument and direction, kept until it has been recorded. */
  const waiting = new Map<string, Crossing>();
  let draining: Promise<void> | undefined;

  function notificationOf(crossing: Crossing, alert: Fired): NewNotification {
    const instrument = catalog.require(crossing.instrumentId);
    const params = {
      symbol: instrument.symbol,
      target: formatPrice(alert.price),
      price: formatPrice(crossing.price),
      time: formatTime(crossing.at),
    };
    const title = crossing.condition === 'above' ? 'market.alertAbove' : 'market.alertBelow';
    return {
      userId: alert.userId,
      type: 'alert',
      title: inBothLanguages((language) => translate(language, title, params)),
      body: inBothLanguages((language) => translate(language, 'market.alertFired', params)),
      subject: { kind: 'instrument', id: instrument.id },
    };
  }

  async function record(crossing: Crossing) {
    const { instrumentId, condition, price, at } = crossing;
    let fired: Fired[];
    do {
      fired = await database.transaction(async (tx) => {
        const rows = await tx.query<Fired>(FIRE[condition], [instrumentId, condition, price, at]);
        await notifications.add(
          tx,
          rows.map((alert) => notificationOf(crossing, alert)),
        );
        return rows;
      });
    } while (fired.length === ALERTS_PER_TRANSACTION);
    await triggers.reload(instrumentId, condition);
  }

  function keep(key: string, crossing: Crossing) {
    const other = waiting.get(key);
    if (!other) return void waiting.set(key, crossing);
    if (reaches(dec(crossing.price), crossing.condition, other.price)) other.price = crossing.price;
    if (crossing.at > other.at) other.at = crossing.at;
  }

  async function recordWaiting() {
    for (const [key, crossing] of waiting) {
      waiting.delete(key);
      try {
        await record(crossing);
      } catch (err) {
        keep(key, crossing);
        log.error({ err }, 'could not fire price alerts');
        return false;
      }
    }
    return true;
  }

  /** After a failure the crossings stay for the next call. */
  function drain(): Promise<void> {
    return (draining ??= recordWaiting().then((succeeded) => {
      draining = undefined;
      return succeeded && waiting.size > 0 ? drain() : undefined;
    }));
  }

  return {
    drain,
    onTick(instrumentId: string, price: string): void {
      for (const condition of CONDITIONS) {
        if (!triggers.isReached(instrumentId, condition, price)) continue;
        keep(`${instrumentId}/${condition}`, { instrumentId, condition, price, at: clock.now() });
        void drain();
      }
    },
  };
}
