import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    // Android has no "will" events.
    const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
    const show = Keyboard.addListener(`keyboard${tense}Show`, () => setShown(true));
    const hide = Keyboard.addListener(`keyboard${tense}Hide`, () => setShown(false));
    return () => [show, hide].forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}
