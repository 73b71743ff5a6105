import type { PlatformMessage, PlatformReason } from '@sft/contract/protocols';
import { canSendIn, dec, isOnTick } from '@sft/domain';
import type { Board } from '../market/board';
import { type Instrument, isHalted } from '../market/instrument';

type Place = PlatformMessage<'place'>;

function checkFundOrder({ orderType, side, amount, quantity }: Place): PlatformReason | null {
  const size = side === 'buy' ? amount : (amount ?? quantity);
  return orderType === 'amount' && size ? null : 'invalid_order';
}

function checkLimit(board: Board, { band }: Instrument, limitPrice: string): PlatformReason | null {
  if (!isOnTick(board.today().ticks, limitPrice)) return 'tick_size';
  return band && (band.ceiling.lt(limitPrice) || band.floor.gt(limitPrice)) ? 'price_band' : null;
}

/** Why the platform would not take this order now, if anything. An amend is checked as its result. */
export function checkOrder(board: Board, place: Place): PlatformReason | null {
  const instrument = board.instruments.get(place.symbol);
  if (!instrument) return 'unknown_symbol';
  if (isHalted(instrument)) return 'halted';
  if (board.kind.dealing === 'nav') return checkFundOrder(place);

  const { orderType, side, quantity, limitPrice } = place;
  const { phase } = board.today();
  if (!quantity || orderType === 'amount') return 'invalid_order';
  if (phase === 'closed' || phase === 'intermission') return 'market_closed';
  if (!canSendIn(board.assetClass, orderType, phase)) return 'wrong_phase';
  // A sale may close out a remainder of less than a lot.
  if (side === 'buy' && !dec(quantity).mod(instrument.quantityStep).eq('0')) return 'lot_size';
  if (orderType !== 'limit') return null;
  return limitPrice ? checkLimit(board, instrument, limitPrice) : 'invalid_order';
}
