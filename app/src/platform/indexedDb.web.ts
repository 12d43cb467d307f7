import { promisifyRequest, type UseStore } from 'idb-keyval';

export function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export function entriesUnder<T>(table: UseStore, prefix: string): Promise<[key: string, value: T][]> {
  return table('readonly', async (store) => {
    const range = startingWith(prefix);
    const [keys, values] = await Promise.all([promisifyRequest(store.getAllKeys(range)), promisifyRequest(store.getAll(range))]);
    return keys.map((key, index): [string, T] => [String(key), values[index]]);
  });
}

/** One transaction. Null deletes. A `durable` one resolves only once it would outlast a power cut, which browsers do not promise unasked. */
export function putAll(
  table: UseStore,
  changes: readonly (readonly [key: string, value: unknown])[],
  durable: boolean,
): Promise<void> {
  return table('readonly', ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, 'readwrite', { durability: durable ? 'strict' : 'relaxed' });
    const store = transaction.objectStore(name);
    for (const [key, value] of changes) {
      if (value === null) store.delete(key);
      else store.put(value, key);
    }
    return promisifyRequest(transaction);
  });
}
