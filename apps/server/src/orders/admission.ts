import type { Instrument } from '@sft/contract';
import {
  checkOrder,
  checkTrade,
  checkUnits,
  dec,
  ZERO,
  type Investor,
  type Refusal,
} from '@sft/domain';
import { v7 as timeOrderedId } from 'uuid';
import type { Books } from '../ledger';
import type { OrdersDeps } from './deps';
import { freeBalances, tradeFacts } from './facts';
import { place } from './requests';
import type { Step } from './step';
import type { Ticket } from './ticket';

export interface Application {
  userId: string;
  book: string;
  instrument: Instrument;
  ticket: Ticket;
}

/** Enough of an order to name its accounts before it exists. */
export const outlineOf = ({ userId, book, instrument, ticket }: Application) => ({
  userId,
  book,
  side: ticket.side,
  instrumentId: instrument.id,
  currency: instrument.currency,
});

/**
 * Checks an order against the locked books, and makes its first step. Without `investor`, the
 * caller answers for who may trade.
 */
export function admit(
  deps: OrdersDeps,
  books: Books,
  application: Application,
  investor?: Investor,
): Step | Refusal {
  const { userId, book, instrument, ticket } = application;
  const now = deps.clock.now();
  const balances = freeBalances(books, outlineOf(application));
  const draft = ticket.sellAll ? { ...ticket, quantity: balances.units } : ticket;
  const facts = tradeFacts(deps, instrument, balances, now);
  const check = investor ? checkOrder(draft, { investor, ...facts }) : checkTrade(draft, facts);

  if (!check.ok) {
    const hasNothingToSell = ticket.sellAll && check.refusal.code === 'not_positive';
    return (hasNothingToSell && checkUnits(dec(balances.units), ZERO, 'quantity')) || check.refusal;
  }
  return (
    deps.eligibility.checkIntake(instrument.assetClass) ??
    place({ id: timeOrderedId(), userId, book, instrument, draft, estimate: check.estimate }, now)
  );
}
