import { AREAS, scopeOf } from './device';
import type { Replica } from './replica';
import { asStorageError } from './StorageError';
import type { PrivateNotes } from './types';

export function privateNotes({ device: { storage }, owner }: Replica, isErased: () => boolean): PrivateNotes {
  const area = scopeOf(owner) + AREAS.notes;
  // These still work after a 401 has closed the store, so that an editor which is closing can keep its last keystrokes.
  const write = async (key: string, value: string | null): Promise<void> => {
    if (!isErased()) await storage.write([[[area + key, value]]]).catch(asStorageError);
  };
  return {
    entries: async (prefix) =>
      (await storage.entries(area + prefix).catch(asStorageError)).map(([key, value]) => [key.slice(area.length), value]),
    set: write,
    remove: (key) => write(key, null),
  };
}
