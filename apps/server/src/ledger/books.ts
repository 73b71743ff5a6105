import { dec, minOf, ZERO, type Decimal } from '@sft/domain';
import { columnsOf, type Tx } from '../database';
import {
  EMPTY_BALANCE,
  type Account,
  type Balance,
  type Cause,
  type House,
  type Pocket,
} from './accounts';

/** The locked users' balances inside one transaction. Movements are saved together at its end. */
export interface Books {
  /** Reads these accounts, in one statement. An account must be loaded before it is used. */
  load(accounts: Account[]): Promise<void>;
  balance(account: Account): Readonly<Balance>;
  /** Throws when `available` is short: check it first. */
  hold(account: Account, amount: Decimal, cause: Cause): void;
  /** Repays anything owed first. */
  release(account: Account, amount: Decimal, cause: Cause): void;
  /** Repays anything owed first. */
  receive(account: Account, amount: Decimal, from: House, cause: Cause): void;
  /** Takes up to `fromHeld` of the hold, then what is available. Any shortfall is owed. */
  pay(account: Account, amount: Decimal, to: House, cause: Cause, fromHeld?: Decimal): void;
  /** Changes a holding's total cost by these signed amounts. */
  addCost(account: Account, cost: Decimal, costThb: Decimal): void;
  /** Writes now, for a later statement of this transaction that reads entries or balances. */
  save(): void;
}

export type BalanceRow = Account & Record<keyof Balance, string>;

export const BALANCE_COLUMNS = `user_id as "userId", book, asset, available, held, owed, cost, cost_thb as "costThb"`;

export const toBalance = (row: BalanceRow): Balance => ({
  available: dec(row.available),
  held: dec(row.held),
  owed: dec(row.owed),
  cost: dec(row.cost),
  costThb: dec(row.costThb),
});

// `limit 1` keeps this an index look-up per account, whatever the planner believes of the table.
const LOAD = `
  select found.* from unnest($1::uuid[], $2::text[], $3::text[]) as wanted (user_id, book, asset),
  lateral (
    select ${BALANCE_COLUMNS} from balances
    where (user_id, book, asset) = (wanted.user_id, wanted.book, wanted.asset) limit 1
  ) as found`;

const SAVE = `
  with posted as (
    insert into entries (at, user_id, book, asset, pocket, amount, cause_kind, cause_id, settles_on)
    select $1, user_id, book, asset, side.pocket, side.amount, cause_kind, cause_id, settles_on
    from unnest($2::uuid[], $3::text[], $4::text[], $5::text[], $6::text[], $7::numeric[], $8::text[], $9::text[], $10::date[])
      as movement (user_id, book, asset, source, target, amount, cause_kind, cause_id, settles_on),
    lateral (values (source, -movement.amount), (target, movement.amount)) as side (pocket, amount)
  )
  insert into balances (user_id, book, asset, available, held, owed, cost, cost_thb)
  select * from unnest($11::uuid[], $12::text[], $13::text[], $14::numeric[], $15::numeric[], $16::numeric[], $17::numeric[], $18::numeric[])
  on conflict (user_id, book, asset) do update
  set available = excluded.available, held = excluded.held, owed = excluded.owed,
    cost = excluded.cost, cost_thb = excluded.cost_thb`;

interface Movement extends Account, Cause {
  source: Pocket;
  target: Pocket;
  amount: string;
}

const keyOf = ({ userId, book, asset }: Account) => `${userId}/${book}/${asset}`;

export function openBooks(tx: Tx, lockedUserIds: ReadonlySet<string>, now: () => Date): Books {
  const loaded = new Map<string, Balance>();
  const changed = new Map<Balance, Account>();
  let movements: Movement[] = [];

  function balance(account: Account): Balance {
    const found = loaded.get(keyOf(account));
    if (!found) throw new Error(`The account ${keyOf(account)} was not loaded`);
    return found;
  }

  function move(account: Account, source: Pocket, target: Pocket, amount: Decimal, cause: Cause) {
    if (amount.eq(ZERO)) return;
    const figures = balance(account);
    const short = (source === 'available' || source === 'held') && figures[source].lt(amount);
    if (short || amount.lt(ZERO)) {
      throw new Error(`Cannot move ${amount.toFixed()} from ${source} of ${keyOf(account)}`);
    }
    if (source === 'available' || source === 'held')
      figures[source] = figures[source].minus(amount);
    if (target === 'available' || target === 'held') figures[target] = figures[target].plus(amount);
    if (source === 'owed') figures.owed = figures.owed.plus(amount);
    if (target === 'owed') figures.owed = figures.owed.minus(amount);
    changed.set(figures, account);
    const { userId, book, asset } = account;
    const { kind, id, settlesOn } = cause;
    movements.push({
      userId,
      book,
      asset,
      kind,
      id,
      settlesOn,
      source,
      target,
      amount: amount.toFixed(),
    });
  }

  function credit(account: Account, amount: Decimal, source: Pocket, cause: Cause) {
    if (amount.lt(ZERO)) throw new Error(`Cannot credit ${amount.toFixed()}`);
    const repaid = minOf(amount, balance(account).owed);
    move(account, source, 'owed', repaid, cause);
    move(account, source, 'available', amount.minus(repaid), cause);
  }

  return {
    async load(accounts) {
      const wanted: Account[] = [];
      for (const account of accounts) {
        if (!lockedUserIds.has(account.userId)) throw new Error(`${account.userId} is not locked`);
        if (loaded.has(keyOf(account))) continue;
        loaded.set(keyOf(account), { ...EMPTY_BALANCE });
        wanted.push(account);
      }
      if (wanted.length === 0) return;
      const rows = await tx.query<BalanceRow>(LOAD, columnsOf(wanted, ['userId', 'book', 'asset']));
      for (const row of rows) loaded.set(keyOf(row), toBalance(row));
    },
    balance,
    hold: (account, amount, cause) => move(account, 'available', 'held', amount, cause),
    release: (account, amount, cause) => credit(account, amount, 'held', cause),
    receive: credit,
    pay(account, amount, to, cause, fromHeld = ZERO) {
      const covered = minOf(amount, fromHeld);
      move(account, 'held', to, covered, cause);
      const spent = minOf(amount.minus(covered), balance(account).available);
      move(account, 'available', to, spent, cause);
      move(account, 'owed', to, amount.minus(covered).minus(spent), cause);
    },
    addCost(account, cost, costThb) {
      const figures = balance(account);
      figures.cost = figures.cost.plus(cost);
      figures.costThb = figures.costThb.plus(costThb);
      changed.set(figures, account);
    },
    save() {
      if (changed.size === 0) return;
      const figures = [...changed.keys()];
      const params = [
        now(),
        ...columnsOf(movements, [
          'userId',
          'book',
          'asset',
          'source',
          'target',
          'amount',
          'kind',
          'id',
          'settlesOn',
        ]),
        ...columnsOf([...changed.values()], ['userId', 'book', 'asset']),
        ...(['available', 'held', 'owed', 'cost', 'costThb'] as const).map((name) =>
          figures.map((balance) => balance[name].toFixed()),
        ),
      ];
      movements = [];
      changed.clear();
      tx.send(SAVE, params);
    },
  };
}
