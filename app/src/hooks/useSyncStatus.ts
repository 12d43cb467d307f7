import { useContext } from 'react';
import { StoreContext } from '@/context/sessionContexts';
import { useStoreValue } from '@/context/useStoreValue';
import type { SyncStatus } from '@/services/sync/types';

const NO_SHOP: SyncStatus = {
  offline: false,
  waiting: 0,
  failed: 0,
  firstSync: null,
  holdsAllHistory: true,
  syncProblem: null,
  storageProblem: null,
  notices: [],
};

/** Safe in every phase. */
export function useSyncStatus(): SyncStatus {
  return useStoreValue(useContext(StoreContext), (store) => store.status()) ?? NO_SHOP;
}
