import { addDays, dec, instantAt, ZERO, type Position } from '@sft/domain';
import type { Session } from '../database';
import { MAIN_BOOK } from '../ledger';
import type { Correction } from './correction';

export interface Holder extends Position {
  userId: string;
  book: string;
}

type HolderRow = Record<keyof Holder, string>;

const HOLDING_NOW = `
  select user_id as "userId", book, available + held as quantity, cost, cost_thb as "costThb"
  from balances
  where asset = $1 and ($2::uuid is null or user_id = $2) and available + held > 0
  order by user_id, book`;

const HOLDING_THEN = `
  select user_id as "userId", book, sum(amount) as quantity, 0::numeric as cost, 0::numeric as "costThb"
  from entries
  where asset = $1 and ($2::uuid is null or user_id = $2) and at < $3
    and pocket in ('available', 'held', 'owed')
  group by user_id, book having sum(amount) > 0
  order by user_id, book`;

/** The books that a correction reaches, with what each holds. */
export async function holdersOf(session: Session, correction: Correction): Promise<Holder[]> {
  const empty = { book: MAIN_BOOK, quantity: ZERO, cost: ZERO, costThb: ZERO };
  if (correction.kind === 'cash') return [{ ...empty, userId: correction.userId }];

  const params = [correction.instrument.id, correction.userId ?? null];
  const heldOn = 'heldOn' in correction && correction.heldOn;
  const rows = heldOn
    ? await session.query<HolderRow>(HOLDING_THEN, [...params, instantAt(addDays(heldOn, 1))])
    : await session.query<HolderRow>(HOLDING_NOW, params);
  const holders = rows.map((row) => ({
    ...row,
    quantity: dec(row.quantity),
    cost: dec(row.cost),
    costThb: dec(row.costThb),
  }));
  if (correction.kind !== 'units') return holders;
  return [
    holders.find(({ book }) => book === MAIN_BOOK) ?? { ...empty, userId: correction.userId },
  ];
}
