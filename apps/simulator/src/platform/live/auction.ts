import { dec, type Decimal, maxOf, minOf, tickDown, type TickTable, tickUp } from '@sft/domain';
import { accepts, type Entry, type OrderBook } from './order-book';

interface Candidate {
  price: Decimal;
  volume: Decimal;
  /** Positive when buyers are left over. */
  surplus: Decimal;
}

function quantityAt(queue: Entry[], price: Decimal): Decimal {
  return queue.reduce(
    (sum, entry) => (accepts(entry, price) ? sum.plus(entry.remaining) : sum),
    dec('0'),
  );
}

function least(candidates: Candidate[], measure: (candidate: Candidate) => Decimal): Candidate[] {
  const best = candidates.map(measure).reduce((a, b) => minOf(a, b));
  return candidates.filter((candidate) => measure(candidate).eq(best));
}

/**
 * SET's rule: the most volume; then the least left over; then the highest price if only buyers are
 * left over, or the lowest if only sellers; then the nearest to the last trade. Null if nothing crosses.
 */
export function auctionPrice(book: OrderBook, ticks: TickTable, last: Decimal): Decimal | null {
  const limits = [...book.buy, ...book.sell].flatMap(({ price }) => price ?? []);
  // An ATO or ATC order counts as one tick beyond the boldest limit.
  const highest = tickUp(
    ticks,
    limits.reduce((a, b) => maxOf(a, b), limits[0] ?? last),
  );
  const lowest = tickDown(
    ticks,
    limits.reduce((a, b) => minOf(a, b), limits[0] ?? last),
  );

  const candidates: Candidate[] = [];
  for (let price = lowest; price.lte(highest); price = tickUp(ticks, price)) {
    const demand = quantityAt(book.buy, price);
    const supply = quantityAt(book.sell, price);
    const volume = minOf(demand, supply);
    if (volume.gt('0')) candidates.push({ price, volume, surplus: demand.minus(supply) });
  }
  if (candidates.length === 0) return null;

  const best = least(
    least(candidates, ({ volume }) => volume.neg()),
    ({ surplus }) => surplus.abs(),
  );
  if (best.every(({ surplus }) => surplus.gt('0'))) return best.at(-1)?.price ?? null;
  if (best.every(({ surplus }) => surplus.lt('0'))) return best[0]?.price ?? null;
  return least(best, ({ price }) => price.minus(last).abs())[0]?.price ?? null;
}
