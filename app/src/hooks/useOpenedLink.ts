import { useSyncExternalStore } from 'react';
import { openedLink } from '@/platform/openedLink';

export function useOpenedLink(): string {
  return useSyncExternalStore(openedLink.watch, openedLink.read);
}
