import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { workingCopiesOf } from '@/services/editor/WorkingCopies';
import type { WorkingCopy } from '@/services/editor/workingCopy';
import { useShopStore } from './useShopStore';

function ignoreChanges(): () => void {
  return () => undefined;
}

/** This device's unsaved quotations, newest first. A screen that lies beneath the editor does not follow its keystrokes. */
export function useWorkingCopies(): readonly WorkingCopy[] {
  const copies = workingCopiesOf(useShopStore().notes);
  return useSyncExternalStore(useIsFocused() ? copies.subscribe : ignoreChanges, copies.unsaved);
}

export function useIsKept(copyId: string): boolean {
  const copies = workingCopiesOf(useShopStore().notes);
  return useSyncExternalStore(copies.subscribe, () => copies.isKept(copyId));
}
