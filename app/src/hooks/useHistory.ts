import { useMemo } from 'react';
import { newestFirst } from '@/services/quotations/listing';
import type { LinedResource, Row } from '@/services/sync/types';
import { useRows } from './useRows';
import { useServerSearch, type ServerSearch } from './useServerSearch';
import { useShopStore } from './useShopStore';

export interface History<R extends LinedResource> {
  /** Newest first, of every status. */
  items: readonly Row<R>[];
  older: ServerSearch<unknown>;
}

/** The device's quotations or orders, and the older ones that the server has for the filter. */
export function useHistory<R extends LinedResource>(
  resource: R,
  filter: { customerId?: string; status?: string | null },
): History<R> {
  const store = useShopStore();
  const rows: readonly Row<LinedResource>[] = useRows(resource);
  const older = useServerSearch(resource, filter);
  const { customerId } = filter;
  const items = useMemo(() => {
    const held = customerId ? rows.filter((row) => row.customerId === customerId) : rows;
    return newestFirst([...held, ...older.items.filter(({ id }) => !store.row(resource, id))]) as Row<R>[];
  }, [rows, customerId, older.items, store, resource]);
  return { items, older };
}
