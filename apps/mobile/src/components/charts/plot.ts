export interface Point {
  x: number;
  y: number;
}

interface Extent {
  min: number;
  max: number;
}

/** The lowest and highest value, opened up a little when they meet so a flat line sits mid-chart. */
export function extentOf(values: readonly number[]): Extent {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  if (min < max) return { min, max };
  const level = values[0] ?? 0;
  const margin = Math.abs(level) * 0.01 || 1;
  return { min: level - margin, max: level + margin };
}

/** Maps a value to its pixel row: the highest value at `top`, the lowest at `bottom`. */
export function verticalScale({ min, max }: Extent, top: number, bottom: number) {
  return (value: number) => bottom - ((value - min) / (max - min)) * (bottom - top);
}

export const pixel = (value: number) => Math.round(value * 100) / 100;

export function linePath(points: readonly Point[]): string {
  return points.map(({ x, y }, i) => `${i === 0 ? 'M' : 'L'}${pixel(x)} ${pixel(y)}`).join('');
}

export function areaPath(points: readonly Point[], bottom: number): string {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return '';
  return `${linePath(points)}L${pixel(last.x)} ${bottom}L${pixel(first.x)} ${bottom}Z`;
}

export function boxPath(left: number, top: number, width: number, height: number): string {
  return `M${pixel(left)} ${pixel(top)}h${pixel(width)}v${pixel(height)}h${pixel(-width)}Z`;
}
