import type { CalendarDate } from '@quotation/domain/calendar';
import type { Addressee } from '@quotation/domain/records/customer';
import type { QuotationStatus } from '@quotation/domain/records/quotation';
import { statusOn } from '@quotation/domain/records/quotationStatus';
import { documentSearchText, matchesAll, queryWords } from '@quotation/domain/search';
import type { Row } from '@/services/sync/types';

type Listed = Row<'quotations'>;
export type StatusCounts = Record<QuotationStatus, number>;

/** Rows keep their identity until they change, so each one's text is folded once. */
const searchTexts = new WeakMap<Listed, { customer: Addressee | undefined; text: string }>();

function searchTextOf(row: Listed, customer: Addressee | undefined): string {
  const known = searchTexts.get(row);
  if (known && known.customer === customer) return known.text;
  const text = documentSearchText(row, row.customerSnapshot ?? customer);
  searchTexts.set(row, { customer, text });
  return text;
}

export function newestFirst<T extends Pick<Listed, 'createdAt'>>(rows: readonly T[]): T[] {
  return [...rows].sort((a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt));
}

/** By number, short reference, or the customer's name or phone. */
export function matching(
  rows: readonly Listed[],
  query: string,
  customerOf: (id: string) => Addressee | undefined,
): readonly Listed[] {
  const words = queryWords(query);
  if (words.length === 0) return rows;
  return rows.filter((row) => matchesAll(searchTextOf(row, row.customerId ? customerOf(row.customerId) : undefined), words));
}

export function countByStatus(rows: readonly Listed[], today: CalendarDate): StatusCounts {
  const counts: StatusCounts = { draft: 0, sent: 0, accepted: 0, rejected: 0, expired: 0 };
  for (const row of rows) counts[statusOn(row, today)]++;
  return counts;
}

/** The other quotations whose PDFs carry this one's QR, because two devices sent one draft with different content. */
export function printedAlike(rows: readonly Listed[], quotation: Listed): Listed[] {
  const printedId = quotation.printedAsId ?? quotation.id;
  return rows.filter((row) => row.id !== quotation.id && (row.printedAsId ?? row.id) === printedId);
}
