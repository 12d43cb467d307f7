import type { ReactElement } from 'react';
import { EmptyState, Loading } from './EmptyState';

/** What a detail screen shows until it has its record. `what` is a noun such as "quotation". */
export function NotHere({ state, what }: { state: 'loading' | 'offline' | 'missing'; what: string }): ReactElement {
  if (state === 'loading') return <Loading />;
  if (state === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not synced to this device yet"
        hint={`This ${what} will open once the server can be reached.`}
      />
    );
  }
  return <EmptyState icon="help-circle-outline" title={`No such ${what}`} hint="This shop has none with that link or code." />;
}
