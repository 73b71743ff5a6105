import type { Confirmation, PlaceOrderBody } from '@sft/contract';
import type { TicketForm } from './use-ticket-form';

export function orderBody(
  { facts, draft, sellAll }: TicketForm,
  confirmation: Confirmation,
): PlaceOrderBody {
  const { side, type, quantity, amount, limitPrice, acceptRisk } = draft;
  return {
    instrumentId: facts.instrument.id,
    side,
    type,
    ...(sellAll ? { sellAll } : { quantity: quantity?.toString(), amount: amount?.toString() }),
    limitPrice: limitPrice?.toString(),
    acceptRisk: acceptRisk === true,
    confirmation,
  };
}
