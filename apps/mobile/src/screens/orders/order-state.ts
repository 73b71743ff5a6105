import type { Order } from '@sft/contract';
import { CLASS_RULES, isLive, ZERO } from '@sft/domain';
import { countOf } from '@sft/messages';
import type { StatusTone } from '@/components/ui';

const TONES = {
  queued: 'caution',
  pending: 'caution',
  cancelling: 'caution',
  amending: 'caution',
  awaiting_nav: 'link',
  open: 'link',
  partially_filled: 'link',
  filled: 'gain',
  cancelled: 'neutral',
  part_cancelled: 'neutral',
  rejected: 'loss',
} satisfies Record<string, StatusTone>;

export type OrderState = keyof typeof TONES;

/** The one word for an order: its status, refined by its flags. */
export function stateOf(order: Order): OrderState {
  const { status } = order;
  if (status === 'cancelled') return ZERO.lt(order.filledQty) ? 'part_cancelled' : status;
  if (status === 'filled' || status === 'rejected') return status;
  if (order.cancelRequested) return 'cancelling';
  if (order.pendingAmend) return 'amending';
  if (status === 'draft' || status === 'submitted') return order.queued ? 'queued' : 'pending';
  return status === 'open' && order.navDate ? 'awaiting_nav' : status;
}

export const toneOfState = (state: OrderState): StatusTone => TONES[state];

export const canCancel = (order: Order): boolean =>
  isLive(order.status) && !order.cancelRequested && order.planId === null;

export function canAmend(order: Order): boolean {
  const state = stateOf(order);
  const isResting = state === 'open' || state === 'partially_filled';
  return isResting && order.type === 'limit' && order.planId === null;
}

/** The ticket that would place a rejected order again, or null. */
export function ticketToRetry(order: Order) {
  const { status, planId, instrumentId, side, quantity, amount, limitPrice } = order;
  if (status !== 'rejected' || planId) return null;
  const isByAmount = CLASS_RULES[order.assetClass].entry === 'amount';
  const size = isByAmount ? amount : quantity && countOf(order, quantity).toString();
  return { instrumentId, side, size: size ?? undefined, price: limitPrice ?? undefined };
}
