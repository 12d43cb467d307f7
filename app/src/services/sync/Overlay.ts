import type { Records, Resource } from '@quotation/domain/api';
import type { QueuedWrite } from './queuedWrite';
import { perResource, rowOf, type Fields } from './resources';
import type { RowCache } from './RowCache';
import type { Row } from './types';
import type { WriteQueue } from './WriteQueue';

interface Laid {
  stored: object | undefined;
  writes: readonly QueuedWrite[];
  orderId: string | undefined;
  row: object | undefined;
}

function laidOver(stored: object | undefined, writes: readonly QueuedWrite[], orderId: string | undefined): Fields | undefined {
  let record = stored && ({ ...stored } as Fields);
  for (const { kind, effect, from } of writes) {
    // The server can have the record while its create still waits, when the reply was lost.
    if (kind === 'create') record ??= { ...effect };
    else if (record && (from === undefined || record.status === from)) Object.assign(record, effect);
  }
  if (record && orderId) record.purchaseOrderId ??= orderId;
  return record;
}

/** What the screens see: the server's records with the queue laid over them. */
export class Overlay {
  private readonly laid = perResource(() => new Map<string, Laid>());
  private readonly lists = new Map<Resource, { version: number; rows: readonly object[] }>();
  private orders = { version: -1, byQuotation: new Map<unknown, string>() };

  constructor(
    private readonly cache: RowCache,
    private readonly queue: WriteQueue,
  ) {}

  row<R extends Resource>(resource: R, id: string): Row<R> | undefined {
    const stored = this.cache.rows(resource).get(id);
    const writes = this.queue.of(resource, id);
    const orderId = this.unsentOrderOf(resource, id);
    const memo = this.laid[resource];
    if (writes.length === 0 && !orderId) {
      memo.delete(id);
      return stored;
    }
    let laid = memo.get(id);
    if (!laid || laid.stored !== stored || laid.writes !== writes || laid.orderId !== orderId) {
      const record = laidOver(stored, writes, orderId) as Records[R] | undefined;
      laid = { stored, writes, orderId, row: record && rowOf<R>(record) };
      memo.set(id, laid);
    }
    return laid.row as Row<R> | undefined;
  }

  rows<R extends Resource>(resource: R): readonly Row<R>[] {
    const orders = resource === 'quotations' ? this.queue.version('purchase-orders') : 0;
    const version = this.cache.version(resource) + this.queue.version(resource) + orders;
    let list = this.lists.get(resource);
    if (list?.version !== version) {
      const fresh = this.list(resource);
      const held = list?.rows;
      const unchanged = held?.length === fresh.length && fresh.every((row, index) => row === held[index]);
      list = { version, rows: unchanged ? held : fresh };
      this.lists.set(resource, list);
    }
    return list.rows as readonly Row<R>[];
  }

  /** Only inside a transaction, since it reads the disk and the queue together. */
  async whole<R extends Resource>(resource: R, id: string): Promise<Records[R] | undefined> {
    const stored = await this.cache.whole(resource, id);
    return laidOver(stored, this.queue.of(resource, id), this.unsentOrderOf(resource, id)) as Records[R] | undefined;
  }

  private list<R extends Resource>(resource: R): Row<R>[] {
    const stored = this.cache.rows(resource);
    const queued = this.queue.byRecord(resource);
    const changed = [...stored.values()].map((row) =>
      queued.has(row.id) || this.unsentOrderOf(resource, row.id) ? this.row(resource, row.id) : row,
    );
    const added = [...queued.keys()].filter((id) => !stored.has(id)).map((id) => this.row(resource, id));
    return changed.concat(added).filter((row) => row !== undefined);
  }

  private unsentOrderOf(resource: Resource, id: string): string | undefined {
    if (resource !== 'quotations') return undefined;
    const version = this.queue.version('purchase-orders');
    if (this.orders.version !== version) {
      const creates = [...this.queue.byRecord('purchase-orders').values()].flat().filter((write) => write.kind === 'create');
      this.orders = { version, byQuotation: new Map(creates.map((write) => [write.body.quotationId, write.id])) };
    }
    return this.orders.byQuotation.get(id);
  }
}
