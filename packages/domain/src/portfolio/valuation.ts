import { dec, type Decimal, type Numeric, roundMoney, ZERO } from '../decimal';
import { toThb } from '../orders/fx';

/** Trades in one instrument on its market's current day, in its currency and before fees. */
export interface DayTrades {
  /** Bought less sold. */
  netQuantity: Numeric;
  /** Paid for buys less received for sales. */
  netValue: Numeric;
}

export const NO_DAY_TRADES: DayTrades = { netQuantity: ZERO, netValue: ZERO };

export interface HoldingValue {
  marketValue: Decimal;
  marketValueThb: Decimal;
  dayChangeThb: Decimal;
}

/** Day change = value now − opening quantity × previous close − today's buys + today's sales. */
export function valueHolding(holding: {
  quantity: Numeric;
  price: Numeric;
  previousClose: Numeric;
  rateThb: Numeric;
  today?: DayTrades;
}): HoldingValue {
  const { quantity, price, previousClose, rateThb, today = NO_DAY_TRADES } = holding;
  const value = dec(quantity).times(price);
  const openingValue = dec(quantity).minus(today.netQuantity).times(previousClose);
  return {
    marketValue: roundMoney(value),
    marketValueThb: toThb(value, rateThb),
    dayChangeThb: toThb(value.minus(openingValue).minus(today.netValue), rateThb),
  };
}
