type Stop = () => void;

/** What a phone's own navigation does, and a browser has to be taught. */
export interface BrowserHabits {
  /** Until stopped, the browser's Back calls this and keeps the screen. The latest caller is the one that is told. */
  takeBack(onBack: () => void): Stop;
  /** Keeps the second half of a double tap from whatever the first half has put under the finger. */
  dropStrayTaps(): Stop;
  /** Call it as each screen comes to the front. One that was open before gets the focus where it had it. */
  keepFocus(screenKey: string): void;
}
