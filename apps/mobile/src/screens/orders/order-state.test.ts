import { canAmend, canCancel, stateOf } from './order-state';

const resting = { status: 'open', type: 'limit', filledQty: '0', planId: null };
const amend = { quantity: '200', limitPrice: '19' };

test.each([
  // the order, its state, whether it can be cancelled, whether it can be changed
  [{ status: 'submitted', queued: true }, 'queued', true, false],
  [{ status: 'submitted', pending: true }, 'pending', true, false],
  [{}, 'open', true, true],
  [{ type: 'ato' }, 'open', true, false],
  [{ type: 'amount', navDate: '2027-01-06' }, 'awaiting_nav', true, false],
  [{ planId: 'a plan' }, 'open', false, false],
  [{ status: 'partially_filled', filledQty: '100' }, 'partially_filled', true, true],
  [{ pendingAmend: amend }, 'amending', true, false],
  [{ pendingAmend: amend, cancelRequested: true }, 'cancelling', false, false],
  [{ status: 'filled', cancelRequested: true }, 'filled', false, false],
  [{ status: 'cancelled' }, 'cancelled', false, false],
  [{ status: 'cancelled', filledQty: '100' }, 'part_cancelled', false, false],
  [{ status: 'rejected' }, 'rejected', false, false],
])('%j reads as %s', (changes, ...expected) => {
  const order = { ...resting, ...changes };
  expect([stateOf(order), canCancel(order), canAmend(order)]).toEqual(expected);
});
