import { dec, ZERO } from '@sft/domain';
import { mainAccount, type Books, type Cause } from '../ledger';
import { otherCurrency } from './records';
import type { TransferRow } from './schema';

const CAUSE_KINDS = { deposit: 'deposit', withdraw: 'withdrawal', convert: 'conversion' } as const;

export const causeOf = ({ id, direction }: TransferRow): Cause => ({
  kind: CAUSE_KINDS[direction],
  id,
});

/** What a transfer takes from the customer's cash, and what it adds, when it is done. */
function sidesOf({ userId, direction, currency, amount, proceeds }: TransferRow) {
  const own = { account: mainAccount(userId, currency), amount: dec(amount) };
  if (direction === 'deposit') return { added: own };
  const bought = proceeds && {
    account: mainAccount(userId, otherCurrency(currency)),
    amount: dec(proceeds),
  };
  return { taken: own, added: bought || undefined };
}

/** Moves the money of a live transfer, or of one that had ended the other way. Any shortfall is owed. */
export async function postEnding(books: Books, transfer: TransferRow, status: 'done' | 'failed') {
  const { taken, added } = sidesOf(transfer);
  const house = transfer.direction === 'convert' ? 'fx' : 'bank';
  const cause = causeOf(transfer);
  await books.load([taken, added].flatMap((side) => side?.account ?? []));

  if (status === 'done') {
    const held = taken && !transfer.finishedAt ? taken.amount : ZERO;
    if (taken) books.pay(taken.account, taken.amount, house, cause, held);
    if (added) books.receive(added.account, added.amount, house, cause);
  } else if (transfer.status === 'done') {
    if (added) books.pay(added.account, added.amount, house, cause);
    if (taken) books.receive(taken.account, taken.amount, house, cause);
  } else if (taken) {
    books.release(taken.account, taken.amount, cause);
  }
}
