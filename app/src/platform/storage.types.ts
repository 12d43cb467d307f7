/** Null removes the key. */
export type StoredChange = readonly [key: string, value: string | null];

export interface DeviceStorage {
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /**
   * Each step is whole before the next begins. A failure or a crash can leave any part of one step.
   * A `replaceable` write holds only what the server can give again, so it need not wait for the disk.
   */
  write(steps: readonly (readonly StoredChange[])[], options?: { replaceable: boolean }): Promise<void>;
}
