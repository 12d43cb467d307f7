import type { Resource } from '@quotation/domain/api';
import type { WriteState } from '@/services/sync/types';
import { useFromStore } from './useShopStore';

export function useWriteState(resource: Resource, id: string): WriteState {
  return useFromStore((store) => store.writeState(resource, id));
}
