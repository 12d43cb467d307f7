/** What it takes for the app itself to start with no network. Neither call rejects: the app works on without them. */
export interface AppShell {
  /** `onNewVersion` is called when a restart would bring a newer app. It is given the way to restart. */
  keepOnDevice(onNewVersion: (restart: () => void) => void): Promise<void>;
  /** Asks that stored data not be thrown away when the device runs short of space. */
  protectStorage(): Promise<void>;
}
