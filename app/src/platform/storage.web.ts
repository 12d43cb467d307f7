import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import { startingWith } from './keyRange.web';
import type { DeviceStorage } from './storage.types';

const texts = createStore('quotation-data', 'texts');

export const deviceStorage: DeviceStorage = {
  keys: (prefix) =>
    texts('readonly', async (store) => (await promisifyRequest(store.getAllKeys(startingWith(prefix)))).map(String)),
  entries: (prefix) =>
    texts('readonly', async (store) => {
      const range = startingWith(prefix);
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest(store.getAll(range)),
      ]);
      return keys.map((key, index): [string, string] => [String(key), values[index]]);
    }),
  read: async (keys) => (await getMany<string | undefined>([...keys], texts)).map((value) => value ?? null),
  write: (steps) =>
    texts('readwrite', (store) => {
      for (const [key, value] of steps.flat()) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      return promisifyRequest(store.transaction);
    }),
};
