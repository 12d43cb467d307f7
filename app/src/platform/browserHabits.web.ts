import type { BrowserHabits } from './browserHabits.types';

const CONTROL = 'button, input, textarea, [tabindex]';

const backTakers: (() => void)[] = [];
const lastFocused = new Map<string, HTMLElement>();
let frontScreen = '';

// A browser without the Navigation API goes back a screen, as it does when Back is pressed twice with no tap between.
window.navigation?.addEventListener('navigate', (event) => {
  const onBack = backTakers.at(-1);
  if (!onBack || event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  onBack();
});

// Buttons only, since a text field would bring up the keyboard.
addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLButtonElement && target.closest('main')) lastFocused.set(frontScreen, target);
});

export const browserHabits: BrowserHabits = {
  takeBack(onBack) {
    backTakers.push(onBack);
    return () => void backTakers.splice(backTakers.indexOf(onBack), 1);
  },

  dropStrayTaps() {
    const listening = new AbortController();
    let first: Element | null = null;
    const check = (event: MouseEvent): void => {
      const control = (event.target as Element).closest(CONTROL);
      if (event.detail === 1 && event.type === 'mousedown') first = control;
      if (event.detail < 2 || control === first) return;
      event.preventDefault();
      event.stopPropagation();
    };
    for (const type of ['mousedown', 'click'] as const)
      addEventListener(type, check, { capture: true, signal: listening.signal });
    return () => listening.abort();
  },

  keepFocus(screenKey) {
    frontScreen = screenKey;
    for (const [key, button] of lastFocused) if (!button.isConnected) lastFocused.delete(key);
    // Someone who is moving along the tabs stays on them.
    if (document.activeElement?.role !== 'tab') lastFocused.get(screenKey)?.focus({ preventScroll: true });
  },
};
