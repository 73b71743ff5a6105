import {
  ceilToTick,
  dec,
  type Decimal,
  floorToTick,
  maxOf,
  minOf,
  type PriceBand,
  tickDown,
  type TickTable,
  tickUp,
} from '@sft/domain';

export const DEPTH_LEVELS = 10;

export interface Ladder {
  buy: Decimal[];
  sell: Decimal[];
}

/** Prices on each side, best first, with the best offer at `price` or the round figure under it. */
export function ladderAt(
  ticks: TickTable,
  price: Decimal,
  band: PriceBand | null,
  levels = DEPTH_LEVELS,
): Ladder {
  // Where a tick is a speck of the price, as for bitcoin, traders stand on round figures instead.
  const gap = dec(`1e${Math.floor(Math.log10(price.toNumber() / 2000))}`);
  const ladder: Ladder = { buy: [], sell: [] };
  let offer = floorToTick(ticks, price.minus(price.mod(gap)));
  let bid = offer;
  for (let level = 0; level < levels; level++) {
    if (!band || offer.lte(band.ceiling)) ladder.sell.push(offer);
    offer = maxOf(tickUp(ticks, offer), ceilToTick(ticks, offer.plus(gap)));
    const lower = minOf(tickDown(ticks, bid), floorToTick(ticks, bid.minus(gap)));
    if (lower.gt('0') && lower.lt(bid) && (!band || lower.gte(band.floor))) {
      ladder.buy.push(lower);
      bid = lower;
    }
  }
  return ladder;
}
