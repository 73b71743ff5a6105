import { payCurrencyOf } from '@sft/domain';
import type { Account } from '../ledger';
import type { OrderRow } from './schema';

type Placed = Pick<OrderRow, 'userId' | 'book' | 'instrumentId' | 'currency'>;

export const cashAccountOf = ({ userId, book, currency }: Placed): Account => ({
  userId,
  book,
  asset: payCurrencyOf(currency),
});

export const unitsAccountOf = ({ userId, book, instrumentId }: Placed): Account => ({
  userId,
  book,
  asset: instrumentId,
});

/** The account that an order's hold is in. */
export const heldAccountOf = (order: Placed & Pick<OrderRow, 'side'>) =>
  order.side === 'buy' ? cashAccountOf(order) : unitsAccountOf(order);

export const accountsOf = (order: Placed) => [cashAccountOf(order), unitsAccountOf(order)];
