import type { WriteState } from '@/services/sync/types';
import { SYNCED } from '@/services/sync/writeStates';
import { useFromStore } from './useShopStore';

export function usePhotoUpload(path: string | null | undefined): WriteState {
  return useFromStore((store) => (path ? store.photos.uploadState(path) : SYNCED));
}
