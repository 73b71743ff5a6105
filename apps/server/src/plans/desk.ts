import { isDeepStrictEqual } from 'node:util';
import type { Instrument, PlanEventKind } from '@sft/contract';
import {
  bangkokDay,
  type Day,
  dec,
  type Decimal,
  formatMoney,
  minOf,
  type Refusal,
  type Side,
} from '@sft/domain';
import { inBothLanguages, translate } from '@sft/messages';
import { and, eq } from 'drizzle-orm';
import { accountChanged } from '../auth';
import type { Session, Tx } from '../database';
import { ApiError } from '../http';
import { type Books, mainAccount } from '../ledger';
import { contentsOf } from './contents';
import type { PlansDeps } from './deps';
import { planEvents, type PlanRow, plans } from './schema';

type Notice = 'rebalanced' | 'contributed' | 'cashShort' | 'blocked' | 'closed';

export async function readOwnPlan(session: Session, userId: string, id: string): Promise<PlanRow> {
  const [plan] = await session.orm
    .select()
    .from(plans)
    .where(and(eq(plans.id, id), eq(plans.userId, userId)));
  if (!plan) throw new ApiError(404, 'not_found');
  return plan;
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;

/** All that can be done to one plan while its user is locked. Change `plan` in place, then `save`. */
export async function openDesk(deps: PlansDeps, books: Books, tx: Tx, plan: PlanRow) {
  const { ledger, orders, notifications, events } = deps;
  const { userId, id } = plan;
  const now = deps.clock.now();
  const today: Day = bangkokDay(now);
  const main = mainAccount(userId, 'THB');
  const own = { ...main, book: id };
  const cause = { kind: 'plan', id } as const;
  await books.load([main, own]);

  return {
    plan,
    tx,
    now,
    today,
    mainCash: () => books.balance(main).available,
    freeCash: () => books.balance(own).available,

    async contents() {
      books.save();
      return contentsOf(deps, plan, await ledger.balancesOf(tx, [userId]));
    },

    payIn(amount: Decimal) {
      books.pay(main, amount, 'books', cause);
      books.receive(own, amount, 'books', cause);
      plan.contributed = amount.plus(plan.contributed).toFixed(2);
    },

    /** Proceeds keep their settlement dates, so that closing is no way to withdraw them early. */
    async payOutCash() {
      let left = books.balance(own).available;
      books.pay(own, left, 'books', cause);
      plan.returned = left.plus(plan.returned).toFixed(2);
      const { byDate } = await ledger.unsettled(tx, own, today);
      for (const { settlesOn, amount } of byDate.toReversed()) {
        const part = minOf(amount, left);
        books.receive(main, part, 'books', { ...cause, settlesOn });
        left = left.minus(part);
      }
      books.receive(main, left, 'books', cause);
    },

    /** Without an amount, a sale is of everything. */
    async order(
      side: Side,
      instrument: Instrument,
      amount: Decimal | null,
    ): Promise<Refusal | null> {
      const ticket = { side, type: 'amount', amount, sellAll: amount === null } as const;
      const placed = await orders.placeInBook(books, tx, { userId, book: id, instrument, ticket });
      if (!('code' in placed)) return null;
      deps.log.warn(
        { planId: id, symbol: instrument.symbol, code: placed.code },
        'plan order refused',
      );
      return placed;
    },

    async record(kind: PlanEventKind, amount: string | null = null) {
      await tx.orm.insert(planEvents).values({ planId: id, kind, amount, at: now });
    },

    notify(notice: Notice, amount = '0') {
      const text = (part: 'Title' | 'Body') =>
        inBothLanguages((language) =>
          translate(language, `plans.${notice}${part}`, {
            name: plan.name[language],
            amount: formatMoney(dec(amount), 'THB'),
          }),
        );
      return notifications.add(tx, [
        {
          userId,
          type: 'rebalance',
          title: text('Title'),
          body: text('Body'),
          subject: { kind: 'plan', id },
        },
      ]);
    },

    async save() {
      const { sequence: _generated, ...columns } = plan;
      await tx.orm.update(plans).set(columns).where(eq(plans.id, id));
      events.publish(tx, accountChanged, [userId]);
    },
  };
}

/** The user's lock makes each change happen once, however many nodes attempt it. */
export function changePlan(
  deps: PlansDeps,
  { userId, id }: Pick<PlanRow, 'userId' | 'id'>,
  change: (desk: Desk) => Promise<void>,
): Promise<PlanRow> {
  return deps.ledger.transact([userId], async (books, tx) => {
    const desk = await openDesk(deps, books, tx, await readOwnPlan(tx, userId, id));
    const before = { ...desk.plan };
    await change(desk);
    // A waiting plan is looked at every second, and must not make its app refetch each time.
    if (!isDeepStrictEqual(before, desk.plan)) await desk.save();
    return desk.plan;
  });
}
