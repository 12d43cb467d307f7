import { createStore, delMany, get } from 'idb-keyval';
import type { DocumentPhoto } from './documentPhoto';
import { entriesUnder, putAll } from './indexedDb.web';
import type { OpenPhotoFiles } from './photoFiles.types';

const blobs = createStore('quotation-photos', 'blobs');
const open = new Map<string, DocumentPhoto>();

export const openPhotoFiles: OpenPhotoFiles = (folder) => {
  const blobOf = async (name: string): Promise<Blob | null> => (await get<Blob>(folder + name, blobs)) ?? null;
  const save = (name: string, bytes: ArrayBuffer, durable: boolean): Promise<void> =>
    putAll(blobs, [[folder + name, new Blob([bytes], { type: 'image/jpeg' })]], durable);

  async function opened(name: string): Promise<DocumentPhoto | null> {
    const key = folder + name;
    const file = open.has(key) ? null : await blobOf(name);
    if (file && !open.has(key)) open.set(key, { src: URL.createObjectURL(file), bytes: file.size, file });
    return open.get(key) ?? null;
  }

  return {
    uri: async (name) => (await opened(name))?.src ?? null,
    forDocument: opened,
    formFile: blobOf,
    copyIn: async (name, fromUri) => save(name, await (await fetch(fromUri)).arrayBuffer(), true),
    save: (name, bytes) => save(name, bytes, false),
    list: async () =>
      (await entriesUnder<Blob>(blobs, folder)).map(([key, blob]) => ({ name: key.slice(folder.length), bytes: blob.size })),
    async remove(names) {
      const keys = names.map((name) => folder + name);
      await delMany(keys, blobs);
      for (const key of keys) {
        const photo = open.get(key);
        if (photo) URL.revokeObjectURL(photo.src);
        open.delete(key);
      }
    },
  };
};
