/** Hears the tags that a USB or Bluetooth scanner types, until the returned function is called. */
export type WatchTypedScans = (onScan: (payload: string) => void) => () => void;
