import type { Records, Resource } from '@quotation/domain/api';
import { may } from '@quotation/domain/permissions';
import { sameContent, type Quotation } from '@quotation/domain/records/quotation';
import { unlessAbsent } from '@/services/api/ApiError';
import type { RecordsApi } from '@/services/api/records';
import { ServerRestored, type Cursor, type PageReader } from './cursor';
import type { Change, Step } from './Ledger';
import { extendedLineage } from './lineage';
import type { Intent } from './queuedWrite';
import { belongsTo, noticeAbout, type Replica } from './replica';
import { RESCUES, withoutCounters } from './rescueIntents';
import { isLined, RESOURCES, sameValue, type AnyRecord, type Fields } from './resources';

interface Restored {
  resource: Resource;
  records: Map<string, AnyRecord>;
  cursor: Cursor;
}

export function renumberingNotice(replica: Replica, resource: Resource, before: object, after: AnyRecord): Change[] {
  const [was, now] = [(before as Fields).number, (after as Fields & AnyRecord).number];
  if (!isLined(resource) || !was || was === now) return [];
  return [noticeAbout(replica, { resource, id: after.id }, `The server was restored from a backup, and ${was} is now ${now}`)];
}

async function readAgain(replica: Replica, api: RecordsApi, pages: PageReader, resource: Resource): Promise<Restored> {
  const records = new Map<string, AnyRecord>();
  let reading = await pages.read(resource, undefined);
  const { epoch } = reading.cursor;
  for (;;) {
    if (reading.cursor.epoch !== epoch) throw new ServerRestored();
    for (const record of reading.items) records.set(record.id, record);
    if (!reading.more) break;
    reading = await pages.read(resource, reading.cursor);
  }
  // What lies outside the window may still be on the server.
  for (const id of reading.cursor.partial ? [...replica.cache.rows(resource).keys()] : []) {
    const record = records.get(id) ?? (await unlessAbsent(api.get(resource, id)));
    if (record) records.set(id, record);
  }
  return { resource, records, cursor: reading.cursor };
}

function numberOrder(record: object): string {
  return String((record as Fields).number ?? '').padStart(40);
}

async function rescuesOf<R extends Resource>(
  { cache, queue }: Replica,
  resource: R,
  { records, cursor }: Restored,
): Promise<Intent[]> {
  const differing = [...cache.rows(resource).values()].filter((row) => row.updatedAt !== records.get(row.id)?.updatedAt);
  // Given back in the order of their numbers, most get the same number again.
  differing.sort((a, b) => (numberOrder(a) < numberOrder(b) ? -1 : 1));
  const intents: Intent[] = [];
  for (const { id } of differing) {
    const mine = await cache.whole(resource, id);
    // Queued by an earlier try that was cut short.
    const queued = queue.of(resource, id).filter((write) => write.rescueFor === cursor.epoch).length;
    if (mine) intents.push(...RESCUES[resource](mine, records.get(id) as Records[R] | undefined).slice(queued));
  }
  return intents.map((intent) => ({ ...intent, rescueFor: cursor.epoch }));
}

/** A draft that a colleague gave back unchanged has a new stamp. That must not make this device's edits of it stale. */
async function carriedLineages({ cache, lineages }: Replica, { resource, records }: Restored): Promise<Change[]> {
  const changes: Change[] = [];
  for (const { id, status, updatedAt } of resource === 'quotations' ? cache.rows(resource).values() : []) {
    const theirs = records.get(id) as Quotation | undefined;
    if (status !== 'draft' || !theirs || theirs.updatedAt === updatedAt) continue;
    const [mine, lineage] = [await cache.whole('quotations', id), lineages.get(id)];
    if (mine && sameContent(mine, theirs))
      changes.push(lineages.put(id, extendedLineage(lineage, updatedAt, theirs.updatedAt, lineage?.key ?? '')));
  }
  return changes;
}

/** Each number taken stamps the shop, so after one the device cannot tell whether its settings or the server's are the later. */
function settingsNotice(replica: Replica, { records }: Restored): Change[] {
  const id = replica.owner.shopId;
  const [mine, theirs] = [replica.cache.rows('shops').get(id), records.get(id)];
  if (!mine || !theirs || mine.updatedAt > theirs.updatedAt || sameValue(withoutCounters(mine), withoutCounters(theirs)))
    return [];
  const message = "The server was restored from a backup, and the shop's settings changed. Check them";
  return [noticeAbout(replica, { resource: 'shops', id }, message)];
}

function replacement(replica: Replica, { resource, records }: Restored): Step[] {
  const held = replica.cache.rows(resource);
  const changed = [...records.values()].filter((record) => record.updatedAt !== held.get(record.id)?.updatedAt);
  const renumbered = changed.flatMap((record) => renumberingNotice(replica, resource, held.get(record.id) ?? {}, record));
  const lost = [...held.keys()].filter((id) => !records.has(id));
  return [renumbered, ...replica.cache.change(resource, changed, lost)];
}

/** A colleague may have given a product back without its photos, so every row that differs offers those that it cites. */
function photosToOffer({ cache }: Replica, { resource, records }: Restored): string[] {
  return [...cache.rows(resource).values()]
    .filter((row) => row.updatedAt !== records.get(row.id)?.updatedAt)
    .flatMap((row) => ('photoPaths' in row ? row.photoPaths : ('logoPath' in row && row.logoPath) || []));
}

/**
 * After a backup was restored: reads everything again, queues what the server lost ahead of all other writes, and only then
 * takes the server's rows in place of its own. The cursors go last, so an attempt that is cut short is made again.
 */
export async function recoverFromRestore(replica: Replica, api: RecordsApi, pages: PageReader): Promise<void> {
  const { ledger, queue, cursors, uploads, cache, owner } = replica;
  const all = await Promise.all(RESOURCES.map((resource) => readAgain(replica, api, pages, resource)));
  const epoch = all[0]?.cursor.epoch;
  if (all.some(({ cursor }) => cursor.epoch !== epoch)) throw new ServerRestored();
  await ledger.transact(async () => {
    if (belongsTo(replica, epoch)) return;
    const editsShop = may(cache.rows('members').get(owner.uid)?.role ?? null, 'editShop');
    const rescues: Intent[] = [];
    for (const restored of all) {
      if (restored.resource !== 'shops' || editsShop) rescues.push(...(await rescuesOf(replica, restored.resource, restored)));
    }
    const waiting = queue.all();
    const until = waiting.find((write) => write.rescueFor !== epoch)?.order ?? 0;
    const after = waiting.filter((write) => write.order < until).pop()?.order ?? until - 1;
    await ledger.commit([
      all.flatMap((restored) => (restored.resource === 'shops' && editsShop ? settingsNotice(replica, restored) : [])),
      all.flatMap((restored) => photosToOffer(replica, restored)).map((path) => uploads.put(path, {})),
      ...rescues.map((intent, index) => [queue.add(intent, after + ((until - after) * (index + 1)) / (rescues.length + 1))]),
      ...(await Promise.all(all.map((restored) => carriedLineages(replica, restored)))),
      ...all.flatMap((restored) => replacement(replica, restored)),
      all.map(({ resource, cursor }) => cursors.put(resource, cursor)),
    ]);
  });
}
