import type { NewestPage } from '@quotation/domain/api';
import { ORDER_STAGES } from '@quotation/domain/records/purchaseOrder';
import { QUOTATION_STATUSES } from '@quotation/domain/records/quotation';
import { queryWords } from '@quotation/domain/search';
import {
  countByStatus,
  countUnexpired,
  newestOutlines,
  type DocumentFilter,
  type DocumentResource,
  type NewestFilter,
} from '../db/documents';
import { shopProgress } from '../db/shops';
import type { Db } from '../db/tables';
import type { Backend } from './backend';
import { changePage, fittingOnPage, readDocuments, todayIn } from './reading';
import { present } from './refusals';
import type { Staff } from './sessions';
import type { Tallies } from './shopWrite';

// Quotations and orders, newest first, searched and counted by status.

export const STATUSES_OF = { quotations: QUOTATION_STATUSES, 'purchase-orders': ORDER_STAGES } as const;

export interface NewestQuery extends Pick<NewestFilter, 'customerId' | 'before'> {
  q?: string;
  status?: string[];
  limit: number;
}

async function countsOf(
  db: Db,
  resource: DocumentResource,
  filter: DocumentFilter,
  tallies: Tallies,
): Promise<Record<string, number>> {
  const none = Object.fromEntries(STATUSES_OF[resource].map((status) => [status, 0]));
  if (filter.customerId || filter.words.length > 0) return { ...none, ...(await countByStatus(db, resource, filter)) };
  const counts = { ...none, ...tallies[resource] };
  if (!counts.sent) return counts;
  const unexpired = await countUnexpired(db, filter.shopId, filter.today);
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
  const words = queryWords(query.q ?? '');
  const narrowed = customerId ? undefined : await backend.narrowSearch?.(staff.shopId, words);
  const filter = { shopId: staff.shopId, today: todayIn(backend, staff), words, customerId, narrowed };
  const readsEveryText = words.length > 0 && !customerId && !narrowed;
  const db = readsEveryText ? backend.readers.search : backend.db;
  const found = await newestOutlines(db, resource, { ...filter, statuses, before }, limit + 1);
  const page = fittingOnPage(found, limit);
  const last = found.length > page.length ? page.at(-1) : undefined;
  return {
    ...changePage(staff, query, await readDocuments(backend, staff, resource, page), clock, found.length),
    nextBefore: last ? `${new Date(last.created_at).toISOString()}_${last.id}` : null,
    counts: await countsOf(db, resource, filter, JSON.parse(tallies)),
  };
}
