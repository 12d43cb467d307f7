import { useCallback, useSyncExternalStore } from 'react';
import type { PhotoSize } from '@/services/sync/types';
import { useShopStore } from './useShopStore';

/** A URI to show, or null until the device has the photo. A recycled row never shows its last photo. */
export function usePhoto(path: string | null | undefined, size: PhotoSize): string | null {
  const { photos } = useShopStore();
  const watch = useCallback(
    (listener: () => void) => (path ? photos.watch(path, size, listener) : () => undefined),
    [photos, path, size],
  );
  return useSyncExternalStore(watch, () => (path ? photos.knownUri(path, size) : null));
}
