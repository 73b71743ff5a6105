import type { Order } from '@sft/contract';
import {
  checkAmend,
  dec,
  estimateOrder,
  isLive,
  refusalOf,
  ZERO,
  type Amendment,
  type Refusal,
} from '@sft/domain';
import type { TicketFacts } from './facts';

const refused = (code: string) => ({ refusal: refusalOf(code), extraHold: '0' });

/** The API does not give an order's fixed rates, so today's stand in for them. The server decides. */
export function checkAmendOf(
  order: Order,
  change: Amendment | null,
  facts: TicketFacts,
): { refusal: Refusal | null; extraHold: string } {
  if (!isLive(order.status)) return refused('order_finished');
  if (order.type !== 'limit') return refused('amend_not_open');
  if (!change) return refused('required');
  const terms = estimateOrder(order, facts)?.terms;
  if (!terms) return refused('fx_rate_unavailable');
  const { limitPrice, filledQty } = order;
  const filledValue = dec(filledQty).times(order.avgPrice ?? ZERO);
  const amendable = { ...terms, limitPrice, filledQty, filledValue };
  const { refusal, extraHold } = checkAmend(amendable, change, facts);
  return { refusal, extraHold: extraHold.toString() };
}
