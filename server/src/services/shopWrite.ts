import type { Records, Resource, ShopChange } from '@quotation/domain/api';
import type { Instant } from '@quotation/domain/calendar';
import type { Writer } from '@quotation/domain/records/record';
import type { Shop } from '@quotation/domain/records/shop';
import { dropSessions } from '../db/sessions';
import type { DocumentResource } from '../db/documents';
import { findRecord, insertRow, updateRow, type OwnColumns } from '../db/records';
import { lockShop, saveShop } from '../db/shops';
import type { Db, ShopRow } from '../db/tables';
import type { Backend } from './backend';
import { idTaken, notSignedIn } from './refusals';

export type Tallies = Partial<Record<DocumentResource, Record<string, number>>>;
type Owned = Exclude<Resource, 'shops'>;

/** A record with its JSON, which is made once for the row, the idempotency key and the reply. */
export interface Saved<T> {
  record: T;
  json: string;
  /** It is a quotation whose lines follow from the request's alone. */
  linesFromRequest?: boolean;
}

export function saved<T>(record: T): Saved<T> {
  return { record, json: JSON.stringify(record) };
}

/** One transaction on one locked shop. Each row that it changes gets a stamp of its own, later than any before it. */
export class ShopWrite implements Writer {
  shop: Shop;
  readonly now: Instant;
  readonly changes: ShopChange[] = [];
  readonly endedSessions: string[] = [];
  readonly #tallies: Tallies;
  readonly #lockedAt: number;
  #clock: number;

  constructor(
    readonly tx: Db,
    readonly uid: string,
    readonly nowMs: number,
    locked: Pick<ShopRow, 'clock' | 'tallies' | 'doc'>,
  ) {
    this.shop = JSON.parse(locked.doc);
    this.now = new Date(nowMs).toISOString();
    this.#tallies = JSON.parse(locked.tallies);
    this.#lockedAt = this.#clock = locked.clock;
  }

  nextStamp(): number {
    this.#clock = Math.max(this.#clock + 1, this.nowMs);
    return this.#clock;
  }

  #restamped<R extends Resource>(resource: R, record: Records[R]): Records[R] {
    this.changes.push({ resource, id: record.id });
    return { ...record, updatedAt: new Date(this.nextStamp()).toISOString() };
  }

  find<R extends Resource>(resource: R, id: string): Promise<Records[R] | undefined> {
    return findRecord(this.tx, resource, this.shop.id, id);
  }

  async insert<R extends Owned>(resource: R, record: Records[R], columns: OwnColumns<R>): Promise<Saved<Records[R]>> {
    const result = saved(this.#restamped(resource, record));
    const row = {
      id: record.id,
      shop_id: this.shop.id,
      created_at: Date.parse(record.createdAt),
      updated_at: this.#clock,
      doc: result.json,
      ...columns,
    };
    if (!(await insertRow(this.tx, resource, row))) throw idTaken();
    return result;
  }

  async update<R extends Owned>(resource: R, record: Records[R], columns: Partial<OwnColumns<R>>): Promise<Saved<Records[R]>> {
    const result = saved(this.#restamped(resource, record));
    await updateRow(this.tx, resource, this.shop.id, record.id, { updated_at: this.#clock, doc: result.json, ...columns });
    return result;
  }

  changeShop(shop: Shop): Shop {
    this.shop = this.#restamped('shops', shop);
    return this.shop;
  }

  takeNumber(counter: 'nextQuoteNo' | 'nextOrderNo'): number {
    const taken = this.shop[counter];
    this.changeShop({ ...this.shop, [counter]: taken + 1 });
    return taken;
  }

  countStatus(resource: DocumentResource, from: string | null, to: string): void {
    const tally = (this.#tallies[resource] ??= {});
    if (from) tally[from] = (tally[from] ?? 0) - 1;
    tally[to] = (tally[to] ?? 0) + 1;
  }

  async signOutEverywhere(accountId: string): Promise<void> {
    this.endedSessions.push(...(await dropSessions(this.tx, 'account_id', accountId)));
  }

  async finish(): Promise<void> {
    if (this.#clock === this.#lockedAt) return;
    await saveShop(this.tx, {
      id: this.shop.id,
      clock: this.#clock,
      tallies: JSON.stringify(this.#tallies),
      time_zone: this.shop.timeZone,
      updated_at: Date.parse(this.shop.updatedAt),
      doc: JSON.stringify(this.shop),
    });
  }
}

/** `work` may be run twice, so it must have no effect outside the transaction. */
export async function writeInShop<T>(
  backend: Backend,
  { shopId, uid }: { shopId: string; uid: string },
  work: (write: ShopWrite) => Promise<T>,
): Promise<T> {
  const { write, result } = await backend.commit(shopId, async (tx) => {
    const locked = await lockShop(tx, shopId);
    if (!locked) throw notSignedIn();
    const write = new ShopWrite(tx, uid, backend.now(), locked);
    const result = await work(write);
    await write.finish();
    return { write, result };
  });
  backend.announcements.emit('signedOut', write.endedSessions);
  for (const change of write.changes) backend.announcements.emit('changed', shopId, change);
  return result;
}
