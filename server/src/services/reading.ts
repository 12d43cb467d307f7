import type { ChangePage, NewestPage, Records, Resource } from '@quotation/domain/api';
import type { CalendarDate } from '@quotation/domain/calendar';
import { ORDER_STAGES } from '@quotation/domain/records/purchaseOrder';
import { QUOTATION_STATUSES } from '@quotation/domain/records/quotation';
import { withExpiry } from '@quotation/domain/records/quotationStatus';
import { queryWords } from '@quotation/domain/search';
import { dayOf } from '@quotation/domain/shopTime';
import {
  changedOutlines,
  countByStatus,
  countUnexpired,
  documentsOf,
  newestOutlines,
  type DocumentFilter,
  type DocumentResource,
  type NewestFilter,
  type Outline,
} from '../db/documents';
import { changedRows, findRecord } from '../db/records';
import { shopProgress } from '../db/shops';
import type { Backend } from './backend';
import { present } from './refusals';
import type { Staff } from './sessions';
import { saved, type Saved, type Tallies } from './shopWrite';

// Pages hold each record's stored JSON, which goes out without being parsed.

/** A page of documents ends early at this size, so that large ones cannot exhaust the server's memory or a phone's. */
const PAGE_BYTES = 4 * 1024 * 1024;

export const STATUSES_OF = { quotations: QUOTATION_STATUSES, 'purchase-orders': ORDER_STAGES } as const;

export interface ChangeQuery {
  updatedSince?: string;
  limit: number;
}

export interface NewestQuery extends Pick<NewestFilter, 'customerId' | 'before'> {
  q?: string;
  status?: string[];
  limit: number;
}

export function todayIn(backend: Backend, { timeZone }: Staff): CalendarDate {
  return dayOf(new Date(backend.now()).toISOString(), timeZone);
}

/** The record's JSON as it reads today: a sent quotation may have expired. */
export function jsonAsOfToday(backend: Backend, staff: Staff, { record, json }: Saved<Records[Resource]>): string {
  if (!('statusLog' in record) || record.status !== 'sent') return json;
  const shown = withExpiry(record, todayIn(backend, staff), staff.timeZone);
  return shown === record ? json : JSON.stringify(shown);
}

export async function readRecord(backend: Backend, staff: Staff, resource: Resource, id: string): Promise<string> {
  return jsonAsOfToday(backend, staff, saved(present(await findRecord(backend.db, resource, staff.shopId, id))));
}

function fittingOnPage(outlines: Outline[], limit: number): Outline[] {
  let bytes = 0;
  return outlines.slice(0, limit).filter((outline, index) => (bytes += outline.bytes) <= PAGE_BYTES || index === 0);
}

async function readDocuments(backend: Backend, staff: Staff, resource: DocumentResource, outlines: Outline[]): Promise<string[]> {
  if (outlines.length === 0) return [];
  const today = todayIn(backend, staff);
  const byId = new Map((await documentsOf(backend.db, resource, outlines)).map((row) => [row.id, row]));
  return outlines.map(({ id }) => {
    const { status, valid_until, doc } = present(byId.get(id));
    const expired = status === 'sent' && valid_until !== null && valid_until < today;
    return expired ? JSON.stringify(withExpiry(JSON.parse(doc), today, staff.timeZone)) : doc;
  });
}

export function changePage<T>(
  { epoch }: Staff,
  { updatedSince }: ChangeQuery,
  items: T[],
  lastStamp: number | undefined,
  found: number,
): ChangePage<T> {
  const nextSince = new Date(lastStamp ?? updatedSince ?? 0).toISOString();
  return { items, nextSince, hasMore: found > items.length, epoch };
}

export function sinceOf({ updatedSince }: ChangeQuery): number {
  return updatedSince ? Date.parse(updatedSince) : 0;
}

export async function readChanges(
  backend: Backend,
  staff: Staff,
  resource: Resource,
  query: ChangeQuery,
): Promise<ChangePage<string>> {
  if (resource === 'quotations' || resource === 'purchase-orders') {
    const found = await changedOutlines(backend.db, resource, staff.shopId, sinceOf(query), query.limit + 1);
    const page = fittingOnPage(found, query.limit);
    return changePage(staff, query, await readDocuments(backend, staff, resource, page), page.at(-1)?.updated_at, found.length);
  }
  const found = await changedRows(backend.db, resource, staff.shopId, sinceOf(query), query.limit + 1);
  const page = found.slice(0, query.limit);
  return changePage(
    staff,
    query,
    page.map(({ doc }) => doc),
    page.at(-1)?.updated_at,
    found.length,
  );
}

async function countsOf(
  backend: Backend,
  resource: DocumentResource,
  filter: DocumentFilter,
  tallies: Tallies,
): Promise<Record<string, number>> {
  const none = Object.fromEntries(STATUSES_OF[resource].map((status) => [status, 0]));
  if (filter.customerId || filter.words.length > 0) return { ...none, ...(await countByStatus(backend.db, resource, filter)) };
  const counts = { ...none, ...tallies[resource] };
  if (!counts.sent) return counts;
  const unexpired = await countUnexpired(backend.db, filter.shopId, filter.today);
  return { ...counts, sent: unexpired, expired: Math.max(0, counts.sent - unexpired) };
}

export async function readNewest(
  backend: Backend,
  staff: Staff,
  resource: DocumentResource,
  query: NewestQuery,
): Promise<NewestPage<string>> {
  // The clock is read first, so that syncing from it misses nothing that changes while the page is made.
  const { clock, tallies } = present(await shopProgress(backend.db, staff.shopId));
  const { customerId, before, status: statuses, limit } = query;
  const filter = { shopId: staff.shopId, today: todayIn(backend, staff), words: queryWords(query.q ?? ''), customerId };
  const found = await newestOutlines(backend.db, resource, { ...filter, statuses, before }, limit + 1);
  const page = fittingOnPage(found, limit);
  const last = found.length > page.length ? page.at(-1) : undefined;
  return {
    ...changePage(staff, query, await readDocuments(backend, staff, resource, page), clock, found.length),
    nextBefore: last ? `${new Date(last.created_at).toISOString()}_${last.id}` : null,
    counts: await countsOf(backend, resource, filter, JSON.parse(tallies)),
  };
}
