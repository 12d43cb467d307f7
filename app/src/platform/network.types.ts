/** Each watcher returns the way to stop it. */
export interface DeviceNetwork {
  /** The server that the web app came from. Null on the phone, which is told an address. */
  origin: string | null;
  watchLink(listener: (up: boolean) => void): () => void;
  /** The app came to the front. */
  watchFocus(listener: () => void): () => void;
}
