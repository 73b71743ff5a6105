import { addMonths, type Day, dayParts } from '../time/day';

/**
 * A plan's first monthly date after `after`. Counting from the start day each time brings a plan
 * begun on the 31st back to the 31st after a short month.
 */
export function nextPlanDate(startedOn: Day, after: Day): Day {
  const start = dayParts(startedOn);
  const now = dayParts(after);
  const months = Math.max(1, (now.year - start.year) * 12 + now.month - start.month);
  const candidate = addMonths(startedOn, months);
  return candidate > after ? candidate : addMonths(startedOn, months + 1);
}
