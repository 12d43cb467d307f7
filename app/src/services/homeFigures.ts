import { addDays, type CalendarDate } from '@quotation/domain/calendar';
import { sumMoney } from '@quotation/domain/decimal';
import { dayStart } from '@quotation/domain/shopTime';
import type { Row } from './sync/types';

/** Compares instants as text, since turning each into a date takes far longer. */
export function createdOn(
  quotations: readonly Pick<Row<'quotations'>, 'createdAt' | 'total'>[],
  day: CalendarDate,
  timeZone: string,
): { count: number; value: number } {
  const from = dayStart(day, timeZone);
  const until = dayStart(addDays(day, 1), timeZone);
  const totals = quotations.filter(({ createdAt }) => createdAt >= from && createdAt < until).map(({ total }) => total);
  return { count: totals.length, value: sumMoney(totals) };
}
