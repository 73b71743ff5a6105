import { dec, type Decimal, maxOf, minOf, type Numeric } from '../decimal';
import { ceilToTick, floorToTick, tickDown, type TickTable, tickUp } from './ticks';

export interface PriceBand {
  ceiling: Decimal;
  floor: Decimal;
}

/** SET's daily limits: 30% either way, rounded inward, and at least one tick from the close. */
export function priceBand(ticks: TickTable, previousClose: Numeric): PriceBand {
  const close = dec(previousClose);
  return {
    ceiling: maxOf(floorToTick(ticks, close.times('1.3')), tickUp(ticks, close)),
    floor: minOf(ceilToTick(ticks, close.times('0.7')), tickDown(ticks, close)),
  };
}
