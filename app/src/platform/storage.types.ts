/** Null removes the key. */
export type StoredChange = readonly [key: string, value: string | null];

export interface DeviceStorage {
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each step is whole before the next begins. A failure or a crash can leave any part of one step. */
  write(steps: readonly (readonly StoredChange[])[]): Promise<void>;
}
