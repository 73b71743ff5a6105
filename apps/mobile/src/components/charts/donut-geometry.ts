import { pixel } from './plot';

const GAP_DEGREES = 1.5;
/** A holding of a few baht among millions still gets a visible sliver. */
const THINNEST_DEGREES = 2;

interface Arc<Slice> {
  slice: Slice;
  startDegrees: number;
  endDegrees: number;
}

/** Shares the circle among the slices that have a value, clockwise from twelve o'clock. */
export function layOutDonut<Slice extends { value: number }>(
  slices: readonly Slice[],
): Arc<Slice>[] {
  const drawn = slices.filter((slice) => slice.value > 0);
  const total = drawn.reduce((sum, slice) => sum + slice.value, 0);
  const gap = drawn.length > 1 ? GAP_DEGREES : 0;
  const shared = 360 - drawn.length * (gap + THINNEST_DEGREES);
  let cursor = gap / 2;
  return drawn.map((slice) => {
    const startDegrees = cursor;
    const endDegrees = startDegrees + THINNEST_DEGREES + (slice.value / total) * shared;
    cursor = endDegrees + gap;
    return { slice, startDegrees, endDegrees };
  });
}

/** Drawn in two halves, since SVG draws nothing for an arc that ends where it starts. */
export function arcPath(arc: Omit<Arc<unknown>, 'slice'>, centre: number, radius: number): string {
  const at = (degrees: number) => {
    const radians = (degrees * Math.PI) / 180;
    const x = centre + radius * Math.sin(radians);
    const y = centre - radius * Math.cos(radians);
    return `${pixel(x)} ${pixel(y)}`;
  };
  const turnTo = (degrees: number) => `A${radius} ${radius} 0 0 1 ${at(degrees)}`;
  const middle = (arc.startDegrees + arc.endDegrees) / 2;
  return `M${at(arc.startDegrees)}${turnTo(middle)}${turnTo(arc.endDegrees)}`;
}
