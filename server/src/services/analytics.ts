import type { Analytics } from '@quotation/domain/api';
import { addDays } from '@quotation/domain/calendar';
import { divideToMoney, fromMinorUnits, plain } from '@quotation/domain/decimal';
import { may } from '@quotation/domain/permissions';
import { dayStart } from '@quotation/domain/shopTime';
import { bestCustomers, bestProducts, revenueByQuarterHour, sentFigures, type Earner } from '../db/analytics';
import type { Backend } from './backend';
import { todayIn } from './reading';
import { wrongRole } from './refusals';
import type { Staff } from './sessions';

function shown({ doc, quotedName, value }: Earner): { name: string; value: number } {
  return { name: doc ? JSON.parse(doc).name : quotedName, value: fromMinorUnits(value) };
}

/** The last `days` days in the shop's time zone, today included. A salesperson gets their own quotations only. */
export async function analyticsFor(backend: Backend, staff: Staff, days: number, whose: string | undefined): Promise<Analytics> {
  const seesAll = may(staff.role, 'viewOthersFigures');
  if (!seesAll && whose && whose !== staff.uid) throw wrongRole();

  const today = todayIn(backend, staff);
  const startOf = (date: string): number => Date.parse(dayStart(date, staff.timeZone));
  const first = addDays(today, 1 - days);
  const scope = {
    shopId: staff.shopId,
    from: startOf(first),
    until: startOf(addDays(today, 1)),
    uid: seesAll ? whose : staff.uid,
  };
  const sent = await sentFigures(backend.reader, scope);
  const revenue = await revenueByQuarterHour(backend.reader, scope);
  const products = await bestProducts(backend.reader, scope);
  const customers = await bestCustomers(backend.reader, scope);

  return {
    quotationCount: sent.count,
    quotationValue: fromMinorUnits(sent.value),
    conversionPct: sent.count > 0 ? plain(divideToMoney(sent.accepted * 100, sent.count)) : null,
    revenueByDay: Array.from({ length: days }, (_, index) => {
      const date = addDays(first, index);
      const [from, until] = [startOf(date), startOf(addDays(date, 1))];
      const minor = revenue.reduce((sum, { start, value }) => (start >= from && start < until ? sum + value : sum), 0);
      return { date, revenue: fromMinorUnits(minor) };
    }),
    topProducts: products.map((earner) => ({ productId: earner.id, ...shown(earner) })),
    topCustomers: customers.map((earner) => ({ customerId: earner.id, ...shown(earner) })),
  };
}
