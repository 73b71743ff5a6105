import { dayParts, makeDay, type Day } from '@sft/domain';

export const PERIODS = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export type Period = (typeof PERIODS)[number];

/** The period's first and last day. An end that is left out is open. */
export function daysOf(period: Period, today: Day): { from?: Day; to?: Day } {
  const { year, month } = dayParts(today);
  return {
    all: {},
    thisMonth: { from: makeDay(year, month, 1) },
    lastMonth: { from: makeDay(year, month - 1, 1), to: makeDay(year, month, 0) },
    thisYear: { from: makeDay(year, 1, 1) },
    lastYear: { from: makeDay(year - 1, 1, 1), to: makeDay(year - 1, 12, 31) },
  }[period];
}
