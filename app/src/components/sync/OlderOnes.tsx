import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { ServerSearch } from '@/hooks/useServerSearch';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Ends a list whose older records come from the server. */
export function OlderOnes({ older, what }: { older: ServerSearch<unknown>; what: string }): ReactElement {
  const { offline } = useSyncStatus();
  if (older.loading) return <Loading what={`Looking for older ${what}`} />;
  return (
    <Notice tone={offline ? 'grey' : 'red'} message={older.problem}>
      {!offline && <Button compact kind="outline" title="Try again" onPress={older.loadMore} />}
    </Notice>
  );
}
