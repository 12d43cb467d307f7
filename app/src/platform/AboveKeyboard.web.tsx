import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import type { AboveKeyboardView } from './AboveKeyboard.types';

function watchViewport(listener: () => void): () => void {
  const watching = new AbortController();
  for (const event of ['resize', 'scroll']) window.visualViewport?.addEventListener(event, listener, watching);
  return () => watching.abort();
}

/** Safari lays its keyboard over the page. Other browsers shrink the page, which gives 0 here. */
function coveredHeight(): number {
  const viewport = window.visualViewport;
  if (!viewport || viewport.scale !== 1) return 0;
  return Math.max(0, Math.round(window.innerHeight - viewport.height - viewport.offsetTop));
}

export const AboveKeyboard: AboveKeyboardView = ({ children }) => {
  const paddingBottom = useSyncExternalStore(watchViewport, coveredHeight);
  return <View style={{ flex: 1, paddingBottom }}>{children}</View>;
};
