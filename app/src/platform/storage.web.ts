import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import { entriesUnder, putAll, startingWith } from './indexedDb.web';
import type { DeviceStorage } from './storage.types';

const texts = createStore('quotation-data', 'texts');

export const deviceStorage: DeviceStorage = {
  keys: (prefix) =>
    texts('readonly', async (store) => (await promisifyRequest(store.getAllKeys(startingWith(prefix)))).map(String)),
  entries: (prefix) => entriesUnder(texts, prefix),
  read: async (keys) => (await getMany<string | undefined>([...keys], texts)).map((value) => value ?? null),
  write: (steps, options) => putAll(texts, steps.flat(), !options?.replaceable),
};
