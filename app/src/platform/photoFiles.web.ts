import { fromByteArray } from 'base64-js';
import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { startingWith } from './keyRange.web';
import type { OpenPhotoFiles } from './photoFiles.types';

const blobs = createStore('quotation-photos', 'blobs');
const urls = new Map<string, string>();

export const openPhotoFiles: OpenPhotoFiles = (folder) => {
  const blobOf = async (name: string): Promise<Blob | null> => (await get<Blob>(folder + name, blobs)) ?? null;
  const save = (name: string, bytes: ArrayBuffer): Promise<void> =>
    set(folder + name, new Blob([bytes], { type: 'image/jpeg' }), blobs);

  return {
    async uri(name) {
      const blob = await blobOf(name);
      if (!blob) return null;
      const url = urls.get(folder + name) ?? URL.createObjectURL(blob);
      urls.set(folder + name, url);
      return url;
    },
    async base64(name) {
      const blob = await blobOf(name);
      return blob && fromByteArray(new Uint8Array(await blob.arrayBuffer()));
    },
    formFile: blobOf,
    copyIn: async (name, fromUri) => save(name, await (await fetch(fromUri)).arrayBuffer()),
    save,
    list: () =>
      blobs('readonly', async (store) => {
        const range = startingWith(folder);
        const [keys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest(store.getAll(range)),
        ]);
        return keys.map((key, index) => ({ name: String(key).slice(folder.length), bytes: values[index].size }));
      }),
    async remove(names) {
      const keys = names.map((name) => folder + name);
      await delMany(keys, blobs);
      for (const key of keys) {
        const url = urls.get(key);
        if (url) URL.revokeObjectURL(url);
        urls.delete(key);
      }
    },
  };
};
