import type { Resource } from '@quotation/domain/api';
import type { Row } from '@/services/sync/types';
import { useFromStore } from './useShopStore';

export function useRow<R extends Resource>(resource: R, id: string | null | undefined): Row<R> | undefined {
  return useFromStore((store) => (id ? store.row(resource, id) : undefined));
}
