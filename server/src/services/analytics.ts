import type { Analytics } from '@quotation/domain/api';
import { addDays, type CalendarDate } from '@quotation/domain/calendar';
import { divideToMoney, fromMinorUnits, plain } from '@quotation/domain/decimal';
import { may } from '@quotation/domain/permissions';
import { dayStart } from '@quotation/domain/shopTime';
import { bestCustomers, bestProducts, revenueByQuarterHour, sentFigures, type Earner, type QuarterHour } from '../db/analytics';
import type { Backend } from './backend';
import { todayIn } from './reading';
import { wrongRole } from './refusals';
import type { Staff } from './sessions';

function shown({ doc, quotedName, value }: Earner): { name: string; value: number } {
  return { name: doc ? JSON.parse(doc).name : (quotedName ?? ''), value: fromMinorUnits(value) };
}

function startOf(date: CalendarDate, timeZone: string): number {
  return Date.parse(dayStart(date, timeZone));
}

function byDay(sums: QuarterHour[], dates: CalendarDate[], timeZone: string): Analytics['revenueByDay'] {
  let next = 0;
  return dates.map((date) => {
    const end = startOf(addDays(date, 1), timeZone);
    let minor = 0;
    for (let sum = sums[next]; sum && sum.start < end; sum = sums[++next]) minor += sum.value;
    return { date, revenue: fromMinorUnits(minor) };
  });
}

/** The last `days` days in the shop's time zone, today included. A salesperson gets their own quotations only. */
export async function analyticsFor(backend: Backend, staff: Staff, days: number, whose: string | undefined): Promise<Analytics> {
  const seesAll = may(staff.role, 'viewOthersFigures');
  if (!seesAll && whose && whose !== staff.uid) throw wrongRole();

  const today = todayIn(backend, staff);
  const dates = Array.from({ length: days }, (_, index) => addDays(today, index + 1 - days));
  const scope = {
    shopId: staff.shopId,
    from: startOf(addDays(today, 1 - days), staff.timeZone),
    until: startOf(addDays(today, 1), staff.timeZone),
    uid: seesAll ? whose : staff.uid,
  };
  const db = backend.readers.analytics;
  const [sent, revenue, products, customers] = await Promise.all([
    sentFigures(db, scope),
    revenueByQuarterHour(db, scope),
    bestProducts(db, scope),
    bestCustomers(db, scope),
  ]);

  return {
    quotationCount: sent.count,
    quotationValue: fromMinorUnits(sent.value),
    conversionPct: sent.count > 0 ? plain(divideToMoney(sent.accepted * 100, sent.count)) : null,
    revenueByDay: byDay(revenue, dates, staff.timeZone),
    topProducts: products.map((earner) => ({ productId: earner.id, ...shown(earner) })),
    topCustomers: customers.map((earner) => ({ customerId: earner.id, ...shown(earner) })),
  };
}
