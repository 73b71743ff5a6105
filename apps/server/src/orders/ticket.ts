import type { Instrument, PlaceOrderBody } from '@sft/contract';
import { bondUnitsOf, parseNumber, type Decimal, type OrderDraft } from '@sft/domain';
import { refusalError } from '../eligibility';
import { ApiError } from '../http';

export type OrderBody = Omit<PlaceOrderBody, 'confirmation'>;

/** A draft whose size may still be "everything", which only the locked books can tell. */
export interface Ticket extends OrderDraft {
  sellAll?: boolean;
}

export function readNumber(field: string, typed?: string | number | null): Decimal | null {
  if (typed === undefined || typed === null) return null;
  const parsed = parseNumber(String(typed));
  if (!parsed.ok) throw refusalError({ ...parsed.refusal, field });
  return parsed.value;
}

export function readTicket(body: OrderBody, instrument: Instrument): Ticket {
  const { side, type, acceptRisk, sellAll = false } = body;
  const quantity = readNumber('quantity', body.quantity);
  const amount = readNumber('amount', body.amount);
  const faceValue = readNumber('faceValue', body.faceValue);
  const limitPrice = readNumber('limitPrice', body.limitPrice);

  if (faceValue && instrument.assetClass !== 'bond') {
    throw new ApiError(422, 'invalid_field', { field: 'faceValue' });
  }
  if (sellAll && side === 'buy') throw new ApiError(422, 'invalid_field', { field: 'sellAll' });
  if (sellAll ? (quantity ?? amount ?? faceValue) : quantity && faceValue) {
    throw new ApiError(422, 'order_size_twice', { field: sellAll ? 'sellAll' : 'faceValue' });
  }
  return {
    side,
    type,
    quantity: faceValue ? bondUnitsOf(faceValue) : quantity,
    amount,
    limitPrice,
    acceptRisk,
    sellAll,
  };
}
