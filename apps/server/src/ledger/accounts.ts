import { ZERO, type Decimal } from '@sft/domain';

export const MAIN_BOOK = 'main';

export interface Account {
  userId: string;
  /** `MAIN_BOOK`, or a plan's id. */
  book: string;
  /** `THB`, `USD` or an instrument's id. */
  asset: string;
}

export interface Balance {
  available: Decimal;
  held: Decimal;
  owed: Decimal;
  cost: Decimal;
  costThb: Decimal;
}

export const EMPTY_BALANCE: Balance = {
  available: ZERO,
  held: ZERO,
  owed: ZERO,
  cost: ZERO,
  costThb: ZERO,
};

/** The other side of a movement. These have entries but no balance row to fight over. */
export type House = 'venue' | 'fees' | 'bank' | 'fx' | 'books' | 'adjustments';
export type Pocket = 'available' | 'held' | 'owed' | House;

/** `order` is a hold or its release; `buy` and `sale` are fills. All three carry the order's id. */
export type CauseKind =
  'order' | 'buy' | 'sale' | 'deposit' | 'withdrawal' | 'conversion' | 'plan' | 'adjustment';

export interface Cause {
  kind: CauseKind;
  id: string;
  /** Unless it is a buy, what this movement brings in cannot be withdrawn before that day. */
  settlesOn?: string | null;
}

export const mainAccount = (userId: string, asset: string): Account => ({
  userId,
  book: MAIN_BOOK,
  asset,
});
