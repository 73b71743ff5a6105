import { BUDDHIST_ERA_OFFSET, type Day, dayParts, weekdayOf } from '../time/day';
import { SHORT_MONTHS, SHORT_WEEKDAYS } from '../time/month-names';
import { bangkokDay, localTime } from '../time/zone';

export type Language = 'th' | 'en';

/** A day (`2027-01-06`), or an instant as a Date or ISO string. Instants show in Bangkok time. */
export type DateLike = Date | string;

function toDay(when: DateLike): Day {
  return typeof when === 'string' && when.length === 10 ? when : bangkokDay(new Date(when));
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function shownYear(day: Day, language: Language): number {
  return dayParts(day).year + (language === 'th' ? BUDDHIST_ERA_OFFSET : 0);
}

/** "6 Jan" or "6 ม.ค." */
export function formatDayMonth(when: DateLike, language: Language): string {
  const { month, dayOfMonth } = dayParts(toDay(when));
  return `${dayOfMonth} ${SHORT_MONTHS[language][month - 1]}`;
}

/** "6 Jan 2027" or "6 ม.ค. 2570" */
export function formatDate(when: DateLike, language: Language): string {
  return `${formatDayMonth(when, language)} ${shownYear(toDay(when), language)}`;
}

/** "06/01/2027" or "06/01/2570": what a date field shows, and `parseDate` reads back. */
export function formatNumericDate(when: DateLike, language: Language): string {
  const day = toDay(when);
  const { month, dayOfMonth } = dayParts(day);
  return `${twoDigits(dayOfMonth)}/${twoDigits(month)}/${shownYear(day, language)}`;
}

/** "10:30", or "10:30:05" with seconds. */
export function formatTime(when: DateLike, { seconds = false } = {}): string {
  const instant = new Date(when);
  const { minute } = localTime(instant);
  const clock = `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
  return seconds ? `${clock}:${twoDigits(instant.getUTCSeconds())}` : clock;
}

function timeInWords(when: DateLike, language: Language): string {
  return language === 'th' ? `${formatTime(when)} น.` : formatTime(when);
}

/** "6 Jan 2027 10:30" or "6 ม.ค. 2570 10:30 น." */
export function formatDateTime(when: DateLike, language: Language): string {
  return `${formatDate(when, language)} ${timeInWords(when, language)}`;
}

/** "Thu 7 Jan 09:30" or "พฤ. 7 ม.ค. 09:30 น.": for moments within days, such as the next session. */
export function formatWeekdayTime(when: DateLike, language: Language): string {
  const weekday = SHORT_WEEKDAYS[language][weekdayOf(toDay(when))];
  return `${weekday} ${formatDayMonth(when, language)} ${timeInWords(when, language)}`;
}
