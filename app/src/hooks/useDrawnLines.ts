import { startTransition, useEffect, useState } from 'react';

/** More than fit a screen. */
const FIRST_LINES = 10;
/** React cannot pause while it puts rows on the screen, so it gets few at a time. */
const LINES_A_STEP = 10;

/** The ids to draw now. A long quotation shows its first lines at once, and the rest follow without holding up a tap or a key. */
export function useDrawnLines(idsFromTheTop: readonly string[]): ReadonlySet<string> {
  const [count, setCount] = useState(FIRST_LINES);
  const behind = count < idsFromTheTop.length;
  // From then on a line that is added is drawn at once.
  if (!behind && count !== Infinity) setCount(Infinity);
  useEffect(() => {
    if (behind) startTransition(() => setCount(count + LINES_A_STEP));
  }, [behind, count]);
  return new Set(idsFromTheTop.slice(0, count));
}
