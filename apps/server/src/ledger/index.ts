import { dec, maxOf, ZERO, type Decimal } from '@sft/domain';
import type { Session, Tx, TxOptions } from '../database';
import type { Feature, Foundation } from '../foundation';
import type { Account, Balance } from './accounts';
import { BALANCE_COLUMNS, openBooks, toBalance, type BalanceRow, type Books } from './books';

export * from './accounts';
export type { Books } from './books';
export { adjustments, balances, entries, type AdjustmentKind } from './schema';

const LOCK_SPACE = 1;
/** Users share this many locks, so that even a split for every holder fits PostgreSQL's lock table. */
const LOCK_STRIPES = 4096;

const lockStripeOf = (userId: string) => parseInt(userId.slice(-6), 16) % LOCK_STRIPES;

export interface Unsettled {
  amount: Decimal;
  /** What settles on each coming day, soonest first. */
  byDate: { settlesOn: string; amount: Decimal }[];
}

export interface Ledger extends Feature {
  /**
   * The only way to change balances. It locks the users, always in the same order, so that whatever
   * `work` then reads of their money, orders and request keys stays true until it commits.
   */
  transact<Result>(
    userIds: Iterable<string>,
    work: (books: Books, tx: Tx) => Promise<Result>,
    options?: TxOptions,
  ): Promise<Result>;
  /** Every account of these users that is not empty, in all their books. */
  balancesOf(session: Session, userIds: string[]): Promise<(Account & Balance)[]>;
  /** Proceeds in this account that settle after `today`, a Bangkok date. */
  unsettled(session: Session, account: Account, today: string): Promise<Unsettled>;
}

export function createLedger({ database, clock }: Foundation): Ledger {
  return {
    transact(userIds, work, options) {
      const locked = new Set(userIds);
      const stripes = [...locked].map(lockStripeOf).sort((a, b) => a - b);
      return database.transaction(async (tx) => {
        tx.send(
          `select count(pg_advisory_xact_lock(${LOCK_SPACE}, stripe)) from unnest($1::int[]) as stripe`,
          [stripes],
        );
        const books = openBooks(tx, locked, () => clock.now());
        const result = await work(books, tx);
        books.save();
        return result;
      }, options);
    },

    async balancesOf(session, userIds) {
      const rows = await session.query<BalanceRow>(
        `select ${BALANCE_COLUMNS} from balances
         where user_id = any($1::uuid[]) and available + held + owed > 0`,
        [userIds],
      );
      return rows.map((row) => ({ ...row, ...toBalance(row) }));
    },

    async unsettled(session, { userId, book, asset }, today) {
      const rows = await session.query<{ settlesOn: string; amount: string }>(
        `select settles_on as "settlesOn", sum(amount) as amount from entries
         where user_id = $1 and settles_on > $2 and cause_kind <> 'buy'
           and book = $3 and asset = $4 and pocket in ('available', 'held', 'owed')
         group by settles_on order by settles_on`,
        [userId, today, book, asset],
      );
      const byDate = rows.map(({ settlesOn, amount }) => ({
        settlesOn,
        amount: maxOf(ZERO, dec(amount)),
      }));
      return { amount: byDate.reduce((sum, day) => sum.plus(day.amount), ZERO), byDate };
    },
  };
}
