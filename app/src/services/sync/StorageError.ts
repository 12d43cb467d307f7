/** The device could not read or write its own storage. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super("Can't save on this device. Free some storage space and try again", { cause });
    this.name = 'StorageError';
  }
}

export function asStorageError(cause: unknown): never {
  throw new StorageError(cause);
}
