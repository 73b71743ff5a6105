import type { AmendOrderBody } from '@sft/contract';
import { checkAmend, checkEligibility, dec, isLive, ZERO, type Amendment } from '@sft/domain';
import { investorIn, refusalError } from '../eligibility';
import { ApiError } from '../http';
import { MAIN_BOOK } from '../ledger';
import { heldAccountOf } from './accounts';
import { openChanges } from './changes';
import type { OrdersDeps } from './deps';
import { freeBalances, tradeFacts } from './facts';
import { readOwnOrder } from './reads';
import { requestAmend } from './requests';
import type { OrderRow } from './schema';
import { readNumber } from './ticket';

const isSame = (a: Amendment, b: Amendment) =>
  dec(a.quantity).eq(b.quantity) && dec(a.limitPrice).eq(b.limitPrice);

function termsOfAmendable(order: OrderRow): Amendment {
  const { status, quantity, limitPrice } = order;
  if (!isLive(status)) throw new ApiError(409, 'order_finished');
  if (order.book !== MAIN_BOOK) throw new ApiError(409, 'order_in_plan');
  if (status === 'submitted' || !quantity || !limitPrice) throw new ApiError(409, 'amend_not_open');
  return { quantity, limitPrice };
}

export async function amend(
  deps: OrdersDeps,
  userId: string,
  orderId: string,
  body: AmendOrderBody,
): Promise<OrderRow> {
  const { auth, catalog, clock, eligibility, ledger } = deps;
  const quantity = readNumber('quantity', body.quantity);
  const limitPrice = readNumber('limitPrice', body.limitPrice);
  if (!quantity && !limitPrice) throw new ApiError(422, 'amend_unchanged');
  await auth.confirm(userId, body.confirmation);

  return ledger.transact([userId], async (books, tx) => {
    const order = await readOwnOrder(tx, userId, orderId);
    const current = termsOfAmendable(order);
    const wanted = {
      quantity: quantity ?? current.quantity,
      limitPrice: limitPrice ?? current.limitPrice,
    };
    // A retry finds its own amend, on its way or done.
    if (isSame(wanted, order.amend ?? current)) return order;
    if (order.amend || order.cancelRequested) throw new ApiError(409, 'amend_in_progress');

    const now = clock.now();
    const instrument = catalog.require(order.instrumentId);
    const investor = investorIn(await eligibility.standingOf(tx, userId), order.assetClass);
    await books.load([heldAccountOf(order)]);
    const facts = tradeFacts(deps, instrument, freeBalances(books, order), now);
    const check = checkAmend(order, wanted, facts);
    const refusal =
      checkEligibility(investor, instrument, order.side, now) ??
      eligibility.checkIntake(order.assetClass) ??
      check.refusal;
    if (refusal) throw refusalError(refusal);

    const hold = check.extraHold.gt(ZERO) ? check.extraHold.plus(order.held) : dec(order.held);
    const changes = openChanges(deps, books, tx);
    const amended = changes.take(requestAmend(order, wanted, hold, now));
    await changes.save();
    return amended;
  });
}
