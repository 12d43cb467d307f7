import type { Instant } from '../calendar';
import type { Shop } from './shop';

// The server and the device's write queue make and change records with the same functions.
// None of them stamps `updatedAt` on a change or gives a number: only the server does.

export interface Stamped {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface ShopRecord extends Stamped {
  shopId: string;
}

/** Who is writing, where and when. */
export interface Writer {
  shop: Shop;
  uid: string;
  now: Instant;
}

export function stamped(input: { id: string; createdAt?: Instant }, now: Instant): Stamped {
  return { id: input.id, createdAt: input.createdAt && input.createdAt < now ? input.createdAt : now, updatedAt: now };
}

/** Copies the named fields that the changes give. `undefined` keeps a field and `null` clears it. */
export function withChanges<T extends object, K extends keyof T>(
  record: T,
  changes: { [P in K]?: T[P] },
  fields: readonly K[],
): T {
  const changed = { ...record };
  for (const field of fields) {
    const value = changes[field];
    if (value !== undefined) changed[field] = value;
  }
  return changed;
}
