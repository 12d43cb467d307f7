import { useContext } from 'react';
import { StoreContext } from '@/context/sessionContexts';
import type { ShopApi } from '@/services/api/shopApi';

/** For what needs the server: staff and analytics. Everything else goes through the store. */
export function useApi(): ShopApi {
  const store = useContext(StoreContext);
  if (!store) throw new Error('No shop is open');
  return store.api;
}
