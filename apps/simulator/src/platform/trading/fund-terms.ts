import type { PlatformMessage } from '@sft/contract/protocols';
import { dec, fundUnitsFor, minOf, roundMoney } from '@sft/domain';

type Place = PlatformMessage<'place'>;

const SMALLEST_UNIT = '0.0001';

export function unitsAt({ side, amount, quantity }: Place, nav: string): string {
  if (!amount) return quantity ?? '0';
  const units = fundUnitsFor(amount, nav);
  return (side === 'sell' && quantity ? minOf(units, dec(quantity)) : units).toString();
}

/** The amount asked for, unless the units sold fall short of it by more than their last place. */
export function cashFor({ side, amount }: Place, units: string, nav: string): string {
  if (amount && (side === 'buy' || dec(units).plus(SMALLEST_UNIT).times(nav).gt(amount)))
    return amount;
  return roundMoney(dec(units).times(nav)).toString();
}
