import { areaPath, extentOf, linePath, verticalScale } from './plot';

export interface PerformancePoint {
  /** Milliseconds since the epoch. */
  time: number;
  value: number;
}

const EDGE_ROOM = 8;

/** Spaces points by their time, so a gap in the record shows as a gap. */
export function layOutPerformance(
  points: readonly PerformancePoint[],
  width: number,
  height: number,
) {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || width <= 0) return undefined;

  const extent = extentOf(points.map((point) => point.value));
  const yOf = verticalScale(extent, EDGE_ROOM, height - EDGE_ROOM);
  const span = last.time - first.time;
  const placed =
    span > 0
      ? points.map(({ time, value }) => ({
          x: ((time - first.time) / span) * width,
          y: yOf(value),
        }))
      : [0, width].map((x) => ({ x, y: yOf(last.value) }));
  return {
    line: linePath(placed),
    area: areaPath(placed, height),
    startY: yOf(first.value),
    isRising: last.value >= first.value,
  };
}
