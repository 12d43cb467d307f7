import type { ChangePage, Records, Resource } from '@quotation/domain/api';
import type { CalendarDate } from '@quotation/domain/calendar';
import { statusOn, withExpiry } from '@quotation/domain/records/quotationStatus';
import { dayOf } from '@quotation/domain/shopTime';
import { changedOutlines, documentsOf, type DocumentResource, type Outline } from '../db/documents';
import { changedRows, findRecord } from '../db/records';
import type { Backend } from './backend';
import { present } from './refusals';
import type { Staff } from './sessions';
import { saved, type Saved } from './shopWrite';

// Pages hold each record's stored JSON, which goes out without being parsed.

/** A page of documents ends early at this size, so that large ones cannot exhaust the server's memory or a phone's. */
const PAGE_BYTES = 2 * 1024 * 1024;

export interface ChangeQuery {
  updatedSince?: string;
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

export function fittingOnPage(outlines: Outline[], limit: number): Outline[] {
  let bytes = 0;
  return outlines.slice(0, limit).filter((outline, index) => (bytes += outline.bytes) <= PAGE_BYTES || index === 0);
}

export async function readDocuments(
  backend: Backend,
  staff: Staff,
  resource: DocumentResource,
  outlines: Outline[],
): Promise<string[]> {
  if (outlines.length === 0) return [];
  const today = todayIn(backend, staff);
  const byId = new Map((await documentsOf(backend.db, resource, outlines)).map((row) => [row.id, row]));
  return outlines.map(({ id }) => {
    const { status, valid_until, doc } = present(byId.get(id));
    const expired = status === 'sent' && statusOn({ status, validUntil: valid_until ?? today }, today) === 'expired';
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
