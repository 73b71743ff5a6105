import type { Candle } from '@sft/contract';
import { dec, maxOf, minOf } from '@sft/domain';

/** History is fetched now and then; between fetches the last candle follows the live price. */
export function withLivePrice(candles: readonly Candle[], price: string | undefined) {
  const last = candles.at(-1);
  if (!last || price === undefined || dec(price).eq(last.close)) return candles;
  const high = maxOf(dec(last.high), dec(price)).toString();
  const low = minOf(dec(last.low), dec(price)).toString();
  return [...candles.slice(0, -1), { ...last, high, low, close: price }];
}
