import { useContext, useSyncExternalStore } from 'react';
import { StoreContext } from '@/context/sessionContexts';
import type { ShopStore } from '@/services/sync/types';

/** Only for screens that are shown in the `inShop` phase. */
export function useShopStore(): ShopStore {
  const store = useContext(StoreContext);
  if (!store) throw new Error('No shop is open');
  return store;
}

/** Redraws only when what `read` gives changes its identity. */
export function useFromStore<T>(read: (store: ShopStore) => T): T {
  const store = useShopStore();
  return useSyncExternalStore(store.subscribe, () => read(store));
}
