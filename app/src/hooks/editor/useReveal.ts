import { createContext, useCallback, useContext, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '@/constants/theme';

type Reveal = (view: View | null) => void;

export const RevealContext = createContext<Reveal>(() => undefined);

/** Scrolls the editor's page just far enough to show a view. It does nothing inside a sheet. */
export function useReveal(): Reveal {
  return useContext(RevealContext);
}

interface Revealing {
  reveal: Reveal;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one view that holds all of the content. */
  contentRef: RefObject<View | null>;
}

export function useRevealingScroll(): Revealing {
  const ref = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const frame = useRef({ top: 0, height: 0 });
  const last = useRef<View>(null);

  const reveal = useCallback<Reveal>((view) => {
    last.current = view;
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const { top, height: room } = frame.current;
      const wanted = Math.min(Math.max(top, y + height + space.md - room), y - space.md);
      if (room > 0 && wanted !== top) ref.current?.scrollTo({ y: Math.max(0, wanted), animated: false });
    });
  }, []);

  const scrollProps: Revealing['scrollProps'] = {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (frame.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) => {
      const grew = frame.current.height > 0 && layout.height >= frame.current.height;
      frame.current.height = layout.height;
      // The keyboard has come up over what was being shown.
      if (!grew) reveal(last.current);
    },
  };
  return { reveal, scrollProps, contentRef };
}
