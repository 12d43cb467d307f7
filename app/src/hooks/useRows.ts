import type { Resource } from '@quotation/domain/api';
import type { Row } from '@/services/sync/types';
import { useFromStore } from './useShopStore';

/** In no order. A quotation's status is as stored: apply `withExpiry` or `statusOn`. */
export function useRows<R extends Resource>(resource: R): readonly Row<R>[] {
  return useFromStore((store) => store.rows(resource));
}
