import { useDeferredValue } from 'react';

/** More than fit a screen. */
const FIRST_LINES = 16;

/** The ids to draw now. A long quotation shows its first lines at once, and the rest follow without holding up a tap or a key. */
export function useDrawnLines(idsFromTheTop: readonly string[]): ReadonlySet<string> {
  return new Set(idsFromTheTop.slice(0, useDeferredValue(Infinity, FIRST_LINES)));
}
