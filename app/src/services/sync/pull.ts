import type { Records, Resource } from '@quotation/domain/api';
import { unlessAbsent } from '@/services/api/ApiError';
import type { RecordsApi } from '@/services/api/records';
import { ServerRestored, type Cursor, type PageReader, type Reading } from './cursor';
import { belongsTo, type Replica } from './replica';
import { sameValue } from './resources';

function ahead(reading: Promise<Reading>): Promise<Reading> {
  // Nobody awaits it when the page before it could not be stored.
  reading.catch(() => undefined);
  return reading;
}

/** False when the cursor has moved since the page was asked for, by another tab or a restore. */
function storePage(replica: Replica, resource: Resource, from: Cursor | undefined, { items, cursor }: Reading): Promise<boolean> {
  const { ledger, cursors, cache } = replica;
  return ledger.transact(async () => {
    if (!sameValue(cursors.get(resource), from)) return false;
    if (!belongsTo(replica, cursor.epoch)) throw new ServerRestored();
    await ledger.commit([...cache.putNewer(resource, items), sameValue(cursor, from) ? [] : [cursors.put(resource, cursor)]]);
    return true;
  });
}

/** Reads what changed. Each page is stored while the next is on its way. */
export async function pullResource(replica: Replica, pages: PageReader, resource: Resource): Promise<void> {
  let from = replica.cursors.get(resource);
  let next: Promise<Reading> | undefined = pages.read(resource, from);
  while (next) {
    const reading: Reading = await next;
    next = reading.more ? ahead(pages.read(resource, reading.cursor)) : undefined;
    if (!(await storePage(replica, resource, from, reading))) return pullResource(replica, pages, resource);
    from = reading.cursor;
  }
}

/** Fetches one record into the device's copy. Null when the server has none. */
export async function pullRecord<R extends Resource>(
  { ledger, cache, cursors }: Replica,
  api: RecordsApi,
  resource: R,
  id: string,
): Promise<Records[R] | null> {
  const epoch = cursors.get('shops')?.epoch;
  const record = await unlessAbsent(api.get(resource, id));
  if (!record) return null;
  await ledger.transact(async () => {
    if (cursors.get('shops')?.epoch !== epoch) return;
    const held = await cache.whole(resource, id);
    await ledger.commit(held ? cache.putNewer(resource, [record]) : cache.change(resource, [record]));
  });
  return record;
}
