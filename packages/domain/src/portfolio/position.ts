import { dec, type Decimal, minOf, type Numeric, roundHalfUp, roundMoney, ZERO } from '../decimal';

/** Total cost is kept rather than an average, so that selling everything leaves exactly zero. */
export interface Position {
  quantity: Decimal;
  /** In the instrument's currency, without fees. */
  cost: Decimal;
  /** At the rate of each purchase. */
  costThb: Decimal;
}

export const NO_POSITION: Position = { quantity: ZERO, cost: ZERO, costThb: ZERO };

export function averageCost({ quantity, cost }: { quantity: Numeric; cost: Numeric }): Decimal {
  return ZERO.eq(quantity) ? ZERO : roundHalfUp(dec(cost).div(quantity), 8);
}

export function addToPosition(position: Position, bought: Position): Position {
  return {
    quantity: position.quantity.plus(bought.quantity),
    cost: position.cost.plus(bought.cost),
    costThb: position.costThb.plus(bought.costThb),
  };
}

/** Takes units out at the average cost. The realised gain is the sale's value less `removed`. */
export function takeFromPosition(
  position: Position,
  units: Numeric,
): { left: Position; removed: Position } {
  const quantity = minOf(dec(units), position.quantity);
  if (quantity.eq(position.quantity)) return { left: NO_POSITION, removed: position };
  const shareOf = (total: Decimal) =>
    minOf(roundMoney(total.times(quantity).div(position.quantity)), total);
  const removed = { quantity, cost: shareOf(position.cost), costThb: shareOf(position.costThb) };
  return {
    removed,
    left: {
      quantity: position.quantity.minus(quantity),
      cost: position.cost.minus(removed.cost),
      costThb: position.costThb.minus(removed.costThb),
    },
  };
}
