import type { WatchTypedScans } from './typedScans.types';

// A scanner is a fast keyboard. Keys that may be the start of a tag are held back, so that no field ever sees a tag,
// and are typed after all as soon as they turn out to be something else.

const START_OF_TAG = /^q(t(:([pq](:[0-9a-f:-]*)?)?)?)?$/i;
/** Nobody types this much of a tag by hand. */
const SURELY_A_TAG = 12;
const PAUSE_MS = { unsure: 250, sure: 800 };
const MODIFIERS = ['Shift', 'CapsLock'];
const INPUT_METHOD = 229;
const ENDINGS = ['Enter', 'Tab'];

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

export const watchTypedScans: WatchTypedScans = (onScan) => {
  let held = '';
  let pause: ReturnType<typeof setTimeout> | undefined;

  function release(): void {
    const keys = held;
    held = '';
    clearTimeout(pause);
    if (keys.length >= SURELY_A_TAG) onScan(keys);
    // No other call types into the focused field as a key does, with its events and its undo.
    else if (keys) document.execCommand('insertText', false, keys);
  }

  function hear(event: KeyboardEvent): void {
    if (MODIFIERS.includes(event.key)) return;
    // An input method types for itself, so its keys cannot be held back.
    const composing = event.isComposing || event.keyCode === INPUT_METHOD;
    const character = event.key?.length === 1 && !composing && !event.ctrlKey && !event.metaKey && !event.altKey;
    if (held.length >= SURELY_A_TAG && ENDINGS.includes(event.key)) swallow(event);
    if (!character || !START_OF_TAG.test(held + event.key)) release();
    if (!character || !START_OF_TAG.test(held + event.key)) return;
    swallow(event);
    held += event.key;
    clearTimeout(pause);
    pause = setTimeout(release, held.length > 2 ? PAUSE_MS.sure : PAUSE_MS.unsure);
  }

  window.addEventListener('keydown', hear, true);
  window.addEventListener('pointerdown', release, true);
  return () => {
    clearTimeout(pause);
    window.removeEventListener('keydown', hear, true);
    window.removeEventListener('pointerdown', release, true);
  };
};
