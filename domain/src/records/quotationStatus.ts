import { addDays, daysBetween, showDate, type CalendarDate, type Instant } from '../calendar';
import type { FieldErrors } from '../errors';
import { dayStart } from '../shopTime';
import type { Quotation, QuotationContent, QuotationStatus } from './quotation';

/** The changes that a person can make. Time alone takes a sent quotation to expired. */
const NEXT: Record<QuotationStatus, readonly QuotationStatus[]> = {
  draft: ['sent'],
  sent: ['accepted', 'rejected'],
  accepted: [],
  rejected: [],
  expired: [],
};
const EXPIRY_WARNING_DAYS = 3;

type Expiring = Pick<Quotation, 'status' | 'validUntil'>;
type Logged = Expiring & Pick<Quotation, 'statusLog'>;

export function mayBecome(from: QuotationStatus, to: QuotationStatus): boolean {
  return NEXT[from].includes(to);
}

/** Expiry is never stored: it follows from the day on which the quotation is read. */
export function statusOn({ status, validUntil }: Expiring, today: CalendarDate): QuotationStatus {
  if (status !== 'sent' && status !== 'expired') return status;
  return today > validUntil ? 'expired' : 'sent';
}

export function withoutExpiry<Q extends Logged>(quotation: Q): Q {
  if (quotation.status !== 'expired') return quotation;
  return { ...quotation, status: 'sent', statusLog: quotation.statusLog.filter((entry) => entry.status !== 'expired') };
}

/** The quotation as read on `today`. It is the same object when its status holds. */
export function withExpiry<Q extends Logged>(quotation: Q, today: CalendarDate, timeZone: string): Q {
  const status = statusOn(quotation, today);
  if (status === quotation.status) return quotation;
  if (status === 'sent') return withoutExpiry(quotation);
  const at = dayStart(addDays(quotation.validUntil, 1), timeZone);
  return { ...quotation, status, statusLog: [...quotation.statusLog, { status, at, by: null }] };
}

/** Days left (0 on the last day) for a sent quotation that is about to expire, else null. */
export function daysToExpiry(quotation: Expiring, today: CalendarDate): number | null {
  const days = daysBetween(today, quotation.validUntil);
  return statusOn(quotation, today) === 'sent' && days <= EXPIRY_WARNING_DAYS ? days : null;
}

export function reachedAt({ statusLog }: Pick<Quotation, 'statusLog'>, status: QuotationStatus): Instant | null {
  return statusLog.find((entry) => entry.status === status)?.at ?? null;
}

/** What stands in the way of Mark sent, by field. */
export function sendingProblems(
  content: Pick<QuotationContent, 'customerId' | 'validUntil'> & { lines: readonly unknown[] },
  today: CalendarDate,
): FieldErrors {
  const problems: FieldErrors = {};
  if (!content.customerId) problems.customerId = 'Choose a customer before sending';
  if (content.lines.length === 0) problems.lines = 'Add at least one line before sending';
  if (content.validUntil < today) problems.validUntil = `The validity date, ${showDate(content.validUntil)}, has passed`;
  return problems;
}
