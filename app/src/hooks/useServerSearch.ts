import type { Records } from '@quotation/domain/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { problemOf } from '@/services/problemOf';
import type { LinedResource } from '@/services/sync/types';
import { useApi } from './useApi';
import { useFromStore } from './useShopStore';

export interface ServerSearch<T> {
  /** Newest first. Many are also on the device, whose row should be the one shown. */
  items: readonly T[];
  /** By status, of all that match `q` and `customerId`. Null until the server has answered. */
  counts: Record<string, number> | null;
  loading: boolean;
  /** Why the server's results are missing. */
  problem: string | null;
  /** Fetches the next page, or tries again after a problem. */
  loadMore(): void;
}

const PAGE_SIZE = 50;
const TYPING_PAUSE_MS = 250;

/** Finds quotations or orders that are older than those that the device holds. */
export function useServerSearch<R extends LinedResource>(
  resource: R,
  { q = '', status, customerId }: { q?: string; status?: string | null; customerId?: string },
): ServerSearch<Records[R]> {
  const api = useApi();
  const enabled = useFromStore((store) => !store.status().holdsAllHistory);
  const offline = useFromStore((store) => store.status().offline);
  const typed = q.trim();
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const filter = { q: typed || undefined, status: status ?? undefined, customerId };
  const search = useInfiniteQuery({
    queryKey: ['search', resource, filter],
    queryFn: ({ pageParam }) => api.records.newest(resource, { ...filter, before: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextBefore,
    enabled: enabled && !offline && settled === typed,
  });
  const pages = enabled ? search.data?.pages : undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const failure = search.error ? problemOf(search.error).message : null;
  const problem = offline ? 'Older records need a connection' : failure;

  return {
    items,
    counts: pages?.[0]?.counts ?? null,
    loading: enabled && !problem && (search.isPending || search.isFetchingNextPage),
    problem: enabled ? problem : null,
    loadMore() {
      if (!enabled || search.isFetching) return;
      if (search.hasNextPage) void search.fetchNextPage();
      else if (search.isError) void search.refetch();
    },
  };
}
