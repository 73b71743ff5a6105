import {
  canSendIn,
  checkEligibility,
  checkTrade,
  dec,
  phaseAt,
  queuedUntil,
  type AssetClass,
  type Investor,
} from '@sft/domain';
import { NIL } from 'uuid';
import { investorIn } from '../eligibility';
import type { Books } from '../ledger';
import { heldAccountOf } from './accounts';
import { openChanges } from './changes';
import type { OrdersDeps } from './deps';
import { freeBalances, tradeFacts } from './facts';
import { createGroupCommit } from './group-commit';
import { close, leaveQueue, requeue } from './requests';
import type { OrderRow } from './schema';
import type { Step } from './step';
import { readOrders } from './store';
import { createWorker } from './worker';

const PAGE = 500;

type Due = Pick<OrderRow, 'id' | 'userId' | 'assetClass' | 'type' | 'sendAt'>;

const DUE = `
  select id, user_id as "userId", asset_class as "assetClass", type, send_at as "sendAt" from orders
  where send_at <= $1 and asset_class = any($2::text[]) and (send_at, id) > ($3, $4)
  order by send_at, id limit ${PAGE}`;

/** Sends queued orders when their time comes, oldest first. */
export function createQueue(deps: OrdersDeps, leased: () => AssetClass[]) {
  const { database, clock, log, catalog, eligibility, ledger, quotes } = deps;

  /** By the calendar it is time, but the venue has yet to open or the operator has paused orders. */
  function isHeldUp({ assetClass, type }: Due, now: Date): boolean {
    if (eligibility.checkIntake(assetClass)) return true;
    const byCalendar = phaseAt(catalog.calendarOf(assetClass), now);
    const byVenue = quotes.marketOf(assetClass).phase;
    return canSendIn(assetClass, type, byCalendar) && !canSendIn(assetClass, type, byVenue);
  }

  function decide(order: OrderRow, investor: Investor, books: Books, now: Date): Step {
    const instrument = catalog.require(order.instrumentId);
    const free = freeBalances(books, order);
    // The order competes with nothing for what it holds already.
    const balances =
      order.side === 'buy'
        ? { ...free, cash: dec(order.held).plus(free.cash) }
        : { ...free, units: dec(order.held).plus(free.units) };
    const facts = tradeFacts(deps, instrument, balances, now);
    const later = queuedUntil(order, facts.market, now);
    if (later) return requeue(order, later, now);

    const barred = checkEligibility(investor, instrument, order.side, now);
    if (barred) return close(order, 'reject', barred, now);
    const check = checkTrade({ ...order, quantity: order.amount ? null : order.quantity }, facts);
    return check.ok
      ? leaveQueue(order, instrument, check.estimate, now)
      : close(order, 'reject', check.refusal, now);
  }

  const releases = createGroupCommit((batch: Due[]) => {
    const userIds = batch.map(({ userId }) => userId);
    return ledger.transact(userIds, async (books, tx) => {
      const orders = await readOrders(
        tx,
        batch.map(({ id }) => id),
      );
      const standingOf = await eligibility.standings(tx, userIds);
      await books.load(orders.map(heldAccountOf));
      const now = clock.now();
      const changes = openChanges(deps, books, tx);
      for (const order of orders) {
        // It may have been cancelled since it was listed.
        if (!order.sendAt || order.sendAt > now || isHeldUp(order, now)) continue;
        const investor = investorIn(standingOf(order.userId), order.assetClass);
        changes.take(decide(order, investor, books, now));
      }
      await changes.save();
      return batch;
    });
  });

  const failed = (err: unknown) => log.error({ err }, 'could not send queued orders');

  return createWorker(async () => {
    let page: Due[] = [];
    do {
      const [now, last] = [clock.now(), page.at(-1)];
      const after = [last?.sendAt ?? new Date(0), last?.id ?? NIL];
      page = await database.query<Due>(DUE, [now, leased(), ...after]);
      const ready = page.filter((due) => !isHeldUp(due, now));
      const outcomes = await Promise.allSettled(ready.map(releases.add));
      const failure = outcomes.find((outcome) => outcome.status === 'rejected');
      if (failure) failed(failure.reason);
    } while (page.length === PAGE);
  }, failed);
}
