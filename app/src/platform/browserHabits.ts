import type { BrowserHabits } from './browserHabits.types';

const nothing = (): (() => void) => () => undefined;

export const browserHabits: BrowserHabits = { takeBack: nothing, dropStrayTaps: nothing, keepFocus: nothing };
