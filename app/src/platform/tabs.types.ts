/** Other copies of the app that use the same storage at the same time. */
export interface OtherTabs {
  /** Runs `work` while no other tab runs work of that name. */
  exclusive<T>(name: string, work: () => Promise<T>): Promise<T>;
  announce(topic: string): void;
  /** Hears other tabs only. Returns the way to stop. */
  listen(topic: string, listener: () => void): () => void;
}
