import type { Records, Resource } from '@quotation/domain/api';
import type { Backend } from './backend';
import { onlyOnce, type WriteKey } from './idempotency';
import { present } from './refusals';
import type { Staff } from './sessions';
import { saved, writeInShop, type Saved, type ShopWrite } from './shopWrite';

export type Maker<R extends Resource, I> = (write: ShopWrite, input: I) => Promise<Saved<Records[R]>>;
export type Changer<R extends Resource, P> = (write: ShopWrite, stored: Records[R], patch: P) => Promise<Saved<Records[R]>>;

export interface WriteCall<R extends Resource> {
  resource: R;
  staff: Staff;
  writeKey: WriteKey | undefined;
}

/** A repeated create gives the stored record and changes nothing. */
export function addRecord<R extends Resource, I extends { id: string }>(
  backend: Backend,
  { resource, staff, writeKey }: WriteCall<R>,
  input: I,
  make: Maker<R, I>,
): Promise<Saved<Records[R]>> {
  return writeInShop(backend, staff, (write) =>
    onlyOnce(write, resource, writeKey, input, async () => {
      const stored = await write.find(resource, input.id);
      return stored ? saved(stored) : make(write, input);
    }),
  );
}

export function changeRecord<R extends Resource, P extends object>(
  backend: Backend,
  { resource, staff, writeKey }: WriteCall<R>,
  id: string,
  patch: P,
  change: Changer<R, P>,
): Promise<Saved<Records[R]>> {
  return writeInShop(backend, staff, (write) =>
    onlyOnce(write, resource, writeKey, patch, async () => change(write, present(await write.find(resource, id)), patch)),
  );
}
