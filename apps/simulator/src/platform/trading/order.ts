import type { PlatformMessage } from '@sft/contract/protocols';
import { dec, type Decimal } from '@sft/domain';

/** The platform's record of an order: what was asked, where it stands, and every fill. */
export interface PlatformOrder {
  place: PlatformMessage<'place'>;
  /** Replaced, never changed, as the same object may be waiting to be sent. */
  update: PlatformMessage<'order_update'>;
  fills: PlatformMessage<'fill'>[];
  /** Null for an order that outlives the day. */
  expiresAt: number | null;
}

export function unfilled({ update }: PlatformOrder): Decimal {
  return dec(update.quantity ?? '0').minus(update.filledQuantity);
}
