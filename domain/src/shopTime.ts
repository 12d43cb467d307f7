import { DAY_MS, showDate, type CalendarDate, type Instant } from './calendar';

// The one place where instants become days in a shop's time zone.

const QUARTER_HOUR_MS = 900_000;
const REMEMBERED_DAYS = 5000;
const formats = new Map<string, Intl.DateTimeFormat>();
const dayStarts = new Map<string, Instant>();

/** Hermes has been known to refuse the newer name of a zone: Kolkata on iOS, and Kyiv on Android. */
const FORMER_NAMES = new Map([
  ['asia/kolkata', 'Asia/Calcutta'],
  ['europe/kyiv', 'Europe/Kiev'],
]);

function newFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: true,
    });
  } catch (error) {
    const formerName = FORMER_NAMES.get(timeZone.toLowerCase());
    if (!formerName) throw error;
    return newFormat(formerName);
  }
}

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const format = formats.get(key) ?? newFormat(timeZone);
  formats.set(key, format);
  return format;
}

function wallClock(epochMs: number, timeZone: string): { date: CalendarDate; time: string } {
  const text = formatFor(timeZone).format(epochMs);
  const [month, day, year = '', hour, minute] = text.match(/\d+/g) ?? [];
  return {
    date: `${year.padStart(4, '0')}-${month}-${day}`,
    time: `${Number(hour)}:${minute} ${/pm/i.test(text) ? 'pm' : 'am'}`,
  };
}

export function isTimeZone(name: string): boolean {
  try {
    formatFor(name);
    return true;
  } catch {
    return false;
  }
}

export function dayOf(instant: Instant, timeZone: string): CalendarDate {
  return wallClock(Date.parse(instant), timeZone).date;
}

/** The first instant of a day. It is searched for, since daylight saving can skip midnight. */
export function dayStart(date: CalendarDate, timeZone: string): Instant {
  const key = date + timeZone;
  const known = dayStarts.get(key);
  if (known) return known;
  let before = (Date.parse(date) - DAY_MS) / QUARTER_HOUR_MS;
  let within = (Date.parse(date) + DAY_MS) / QUARTER_HOUR_MS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (wallClock(middle * QUARTER_HOUR_MS, timeZone).date < date) before = middle;
    else within = middle;
  }
  const start = new Date(within * QUARTER_HOUR_MS).toISOString();
  if (dayStarts.size >= REMEMBERED_DAYS) dayStarts.clear();
  dayStarts.set(key, start);
  return start;
}

/** `06 Jan 2027` */
export function showDay(instant: Instant, timeZone: string): string {
  return showDate(dayOf(instant, timeZone));
}

/** `06 Jan 2027, 4:05 pm` */
export function showMoment(instant: Instant, timeZone: string): string {
  const { date, time } = wallClock(Date.parse(instant), timeZone);
  return `${showDate(date)}, ${time}`;
}
