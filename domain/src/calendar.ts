/** `2027-01-06`: a day on the wall calendar, in no time zone. These sort as text. */
export type CalendarDate = string;
/** An ISO 8601 timestamp in UTC with milliseconds. These sort as text. */
export type Instant = string;

export const DAY_MS = 86_400_000;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** `06 Jan 2027` */
export function showDate(date: CalendarDate): string {
  return `${date.slice(8, 10)} ${MONTHS[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;
}
