import { DAY_MS } from '@sft/domain';
import { noise } from '../noise';

/** An instrument's fair value at any time. It is only ever shown or traded after rounding to a tick. */
export type PriceCurve = (at: number) => number;

/** Waves from twenty seconds to a year long; the longer, the larger. */
const WAVES = Array.from({ length: 14 }, (_, index) => {
  const periodMs = 20_000 * 3 ** index;
  return { periodMs, size: (periodMs / DAY_MS) ** 0.38 };
});

function wander(key: number, at: number): number {
  let sum = 0;
  for (const [index, { periodMs, size }] of WAVES.entries()) {
    const position = at / periodMs;
    const knot = Math.floor(position);
    const before = noise(key + index, knot);
    const after = noise(key + index, knot + 1);
    sum += size * (before + (after - before) * (position - knot) - 0.5);
  }
  return 2 * sum;
}

/** The two times, perhaps the same, at which a curve is exactly at the listed price. */
export interface CurvePins {
  from: number;
  to: number;
}

/**
 * A function of time alone, so a year of history needs no storage, joins the live price, and is
 * the same after a restart.
 */
export function createPriceCurve(
  key: number,
  price: number,
  volatility: number,
  pins: CurvePins,
): PriceCurve {
  const first = wander(key, pins.from);
  const last = wander(key, pins.to);
  return (at) => {
    const progress = Math.min(1, Math.max(0, (at - pins.from) / (pins.to - pins.from || 1)));
    return price * Math.exp(volatility * (wander(key, at) - first - (last - first) * progress));
  };
}
