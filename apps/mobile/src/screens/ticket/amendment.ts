import type { Order } from '@sft/contract';
import { checkAmend, dec, estimateOrder, ZERO, type AmendCheck, type Amendment } from '@sft/domain';
import type { TicketFacts } from './use-order-facts';

/** The API does not give an order's fixed rates, so today's stand in for them. The server decides. */
export function checkAmendOf(
  order: Order,
  change: Amendment,
  facts: TicketFacts,
): AmendCheck | null {
  const terms = estimateOrder(order, facts)?.terms;
  if (!terms) return null;
  const { limitPrice, filledQty } = order;
  const filledValue = dec(filledQty).times(order.avgPrice ?? ZERO);
  return checkAmend({ ...terms, limitPrice, filledQty, filledValue }, change, facts);
}
