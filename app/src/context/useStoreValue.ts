import { useSyncExternalStore } from 'react';
import type { DeviceStore } from '@/services/sync/DeviceStore';

function noStore(): () => void {
  return () => undefined;
}

/** Redraws when what `read` gives changes its identity. Undefined while no store is open. */
export function useStoreValue<T>(store: DeviceStore | null, read: (store: DeviceStore) => T): T | undefined {
  return useSyncExternalStore(store?.subscribe ?? noStore, () => (store ? read(store) : undefined));
}
