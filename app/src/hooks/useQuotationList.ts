import { QUOTATION_STATUSES, type QuotationStatus } from '@quotation/domain/records/quotation';
import { statusOn } from '@quotation/domain/records/quotationStatus';
import { useMemo } from 'react';
import { countByStatus, matching, newestFirst, type StatusCounts } from '@/services/quotations/listing';
import type { Row } from '@/services/sync/types';
import { useRows } from './useRows';
import { useServerSearch, type ServerSearch } from './useServerSearch';
import { useShopStore } from './useShopStore';
import { useToday } from './useToday';

export interface QuotationListing {
  items: readonly Row<'quotations'>[];
  /** Of all that match the query, whatever their status. */
  counts: StatusCounts;
  /** The search for quotations older than the device holds. */
  older: ServerSearch<unknown>;
}

export function useQuotationList(query: string, status: QuotationStatus | null): QuotationListing {
  const store = useShopStore();
  const today = useToday();
  const rows = useRows('quotations');
  const customers = useRows('customers');
  const older = useServerSearch('quotations', { q: query, status });

  const sorted = useMemo(() => newestFirst(rows), [rows]);
  const customersById = useMemo(() => new Map(customers.map((customer) => [customer.id, customer])), [customers]);
  const found = useMemo(() => matching(sorted, query, (id) => customersById.get(id)), [sorted, query, customersById]);
  const items = useMemo(() => {
    const fromServer = older.items.filter(({ id }) => !store.row('quotations', id));
    const all = fromServer.length > 0 ? newestFirst([...found, ...fromServer]) : found;
    return status ? all.filter((row) => statusOn(row, today) === status) : all;
  }, [found, older.items, store, status, today]);
  const counts = useMemo(() => {
    const counted = countByStatus(found, today);
    // The server knows of older quotations, and the device of those that it has not sent yet.
    for (const each of QUOTATION_STATUSES) counted[each] = Math.max(counted[each], older.counts?.[each] ?? 0);
    return counted;
  }, [found, today, older.counts]);

  return { items, counts, older };
}
