import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from './useIsWide';
import { useKeyboardShown } from './useKeyboardShown';

/** Room for the home bar, unless the keyboard covers it. A wide window already ends above it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  return useKeyboardShown() || wide ? 0 : bottom;
}
