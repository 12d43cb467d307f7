import pLimit from 'p-limit';
import { inlinePhoto } from '@/platform/documentPhoto';
import type { PhotoFiles } from '@/platform/photoFiles.types';
import type { DeviceStorage, StoredChange } from '@/platform/storage.types';
import type { OtherTabs } from '@/platform/tabs.types';

type Steps = readonly (readonly StoredChange[])[];

/** What outlasts a restart of the app. */
export class Disk {
  readonly texts = new Map<string, string>();
  readonly files = new Map<string, Buffer>();
  charactersWritten = 0;
  private readonly locks = new Map<string, pLimit.Limit>();

  /** `cutShort` gives the part of a write that is stored before it fails, or nothing to let it succeed. */
  storage(cutShort: (steps: Steps) => StoredChange[] | undefined, beforeRead: () => void): DeviceStorage {
    const keys = (prefix: string): string[] => [...this.texts.keys()].filter((key) => key.startsWith(prefix));
    const reading = async <T>(read: () => T): Promise<T> => {
      beforeRead();
      return read();
    };
    return {
      keys: (prefix) => reading(() => keys(prefix)),
      entries: (prefix) => reading(() => keys(prefix).map((key): [string, string] => [key, this.texts.get(key) ?? ''])),
      read: (wanted) => reading(() => wanted.map((key) => this.texts.get(key) ?? null)),
      write: async (steps) => {
        const part = cutShort(steps);
        for (const [key, value] of part ?? steps.flat()) {
          if (value === null) this.texts.delete(key);
          else this.texts.set(key, value);
          this.charactersWritten += value?.length ?? 0;
        }
        if (part) throw new Error('The disk is full');
      },
    };
  }

  /** Tabs that never hear one another's announcements, so that only the locks keep them in step. */
  tabs(): OtherTabs {
    return {
      exclusive: (name, work) => {
        const lock = this.locks.get(name) ?? pLimit(1);
        this.locks.set(name, lock);
        return lock(work);
      },
      announce: () => undefined,
      listen: () => () => undefined,
    };
  }

  readonly openPhotoFiles = (folder: string): PhotoFiles => {
    const { files } = this;
    const save = async (name: string, bytes: ArrayBuffer): Promise<void> => void files.set(folder + name, Buffer.from(bytes));
    return {
      forDocument: async (name) => {
        const bytes = files.get(folder + name);
        return bytes ? inlinePhoto(bytes.toString('base64')) : null;
      },
      save,
      uri: async (name) => (files.has(folder + name) ? `file:///${name}` : null),
      formFile: async (name) => {
        const bytes = files.get(folder + name);
        return bytes ? new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }) : null;
      },
      copyIn: async (name, fromUri) => save(name, await (await fetch(fromUri)).arrayBuffer()),
      list: async () =>
        [...files]
          .filter(([key]) => key.startsWith(folder))
          .map(([key, { length }]) => ({ name: key.slice(folder.length), bytes: length })),
      remove: async (names) => names.forEach((name) => files.delete(folder + name)),
    };
  };
}
