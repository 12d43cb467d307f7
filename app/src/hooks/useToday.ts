import { addDays, type CalendarDate } from '@quotation/domain/calendar';
import { dayOf, dayStart } from '@quotation/domain/shopTime';
import { useSyncExternalStore } from 'react';
import { deviceNetwork } from '@/platform/network';
import { useFromStore } from './useShopStore';

/** Timers stand still while a phone sleeps, so the clock is looked at rather than trusted to ring at midnight. */
const LOOK_EVERY_MS = 10_000;

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;
let day = { date: '', timeZone: '', from: 0, until: 0 };

function todayIn(timeZone: string): CalendarDate {
  const now = Date.now();
  if (day.timeZone !== timeZone || now < day.from || now >= day.until) {
    const date = dayOf(new Date(now).toISOString(), timeZone);
    day = { date, timeZone, from: now, until: Date.parse(dayStart(addDays(date, 1), timeZone)) };
  }
  return day.date;
}

function startClock(): () => void {
  const look = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(look, LOOK_EVERY_MS);
  const stopWatching = deviceNetwork.watchFocus(look);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** One clock serves every row of a list. */
function watchClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** The date in the shop's time zone. It rolls over at midnight there. */
export function useToday(): CalendarDate {
  const timeZone = useFromStore((store) => store.rows('shops')[0]?.timeZone ?? 'UTC');
  return useSyncExternalStore(watchClock, () => todayIn(timeZone));
}
