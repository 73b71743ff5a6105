import { dec, type Decimal, maxOf, minOf } from '../decimal';
import { priceBand, type PriceBand } from '../prices/band';
import { ceilToTick, floorToTick, type TickTable, tickTableFor, tickUp } from '../prices/ticks';
import { bangkokDay } from '../time/zone';
import { CLASS_RULES } from './class-rules';
import type { OrderDraft, TradeFacts } from './draft';

type PriceFacts = Pick<TradeFacts, 'instrument' | 'market' | 'now'>;

const PROTECTION = { buy: dec('1.03'), sell: dec('0.97') };

export function ticksOf({ instrument, market, now }: PriceFacts): TickTable {
  return market.ticks?.length ? market.ticks : tickTableFor(instrument.assetClass, bangkokDay(now));
}

/** The band that an order placed now will meet. After the close that is the next day's. */
export function bandOf(facts: PriceFacts): PriceBand | null {
  const { ceiling, floor, phase, price, previousClose } = facts.market;
  const { hasPriceBand } = CLASS_RULES[facts.instrument.assetClass];
  if (hasPriceBand && phase === 'closed' && price) return priceBand(ticksOf(facts), price);
  if (ceiling && floor) return { ceiling: dec(ceiling), floor: dec(floor) };
  return hasPriceBand && previousClose ? priceBand(ticksOf(facts), previousClose) : null;
}

/** Outside Thailand no band caps a market order, so it is sent with a worst price 3% away. */
export function protectionPriceOf(
  { side, type }: Pick<OrderDraft, 'side' | 'type'>,
  facts: PriceFacts,
): Decimal | null {
  const { price } = facts.market;
  if (type !== 'market' || !price || CLASS_RULES[facts.instrument.assetClass].hasPriceBand) {
    return null;
  }
  const ticks = ticksOf(facts);
  const worst = PROTECTION[side].times(price);
  return side === 'buy'
    ? maxOf(floorToTick(ticks, worst), ceilToTick(ticks, price))
    : minOf(ceilToTick(ticks, worst), floorToTick(ticks, price));
}

/** The most that a buy by quantity can pay for a unit; null when the market gives no bound. */
export function holdPriceOf(
  { type, limitPrice }: Pick<OrderDraft, 'type' | 'limitPrice'>,
  facts: PriceFacts,
): Decimal | null {
  if (type === 'limit') return limitPrice ? dec(limitPrice) : null;
  if (!CLASS_RULES[facts.instrument.assetClass].hasPriceBand) {
    return protectionPriceOf({ side: 'buy', type }, facts);
  }
  const ceiling = bandOf(facts)?.ceiling ?? null;
  // An auction can print one tick beyond the band.
  return ceiling && type !== 'market' ? tickUp(ticksOf(facts), ceiling) : ceiling;
}
