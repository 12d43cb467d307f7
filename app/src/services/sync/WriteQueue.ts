import type { Resource } from '@quotation/domain/api';
import { AREAS, type Device } from './device';
import type { Change, Ledger, Step } from './Ledger';
import type { Intent, QueuedWrite } from './queuedWrite';
import { perResource } from './resources';

const NONE: readonly QueuedWrite[] = [];

function byOrder(a: QueuedWrite, b: QueuedWrite): number {
  return a.order - b.order;
}

/** The writes that the server has not stored, one key each. Changes are described here, for the caller to commit. */
export class WriteQueue {
  private readonly slots = new Map<string, QueuedWrite>();
  private readonly records = perResource(() => new Map<string, readonly QueuedWrite[]>());
  private readonly versions = perResource(() => 0);
  private lastOrder = 0;

  constructor(
    ledger: Ledger,
    private readonly device: Device,
  ) {
    ledger.follow<QueuedWrite>(AREAS.writes, (slot, write) => {
      const old = this.slots.get(slot);
      if (old) this.regroup(old, (writes) => writes.filter((other) => other !== old));
      this.slots.delete(slot);
      if (!write) return;
      this.slots.set(slot, write);
      this.regroup(write, (writes) => [...writes, write].sort(byOrder));
      this.lastOrder = Math.max(this.lastOrder, write.order);
    });
  }

  all(): QueuedWrite[] {
    return [...this.slots.values()].sort(byOrder);
  }

  at(slot: string): QueuedWrite | undefined {
    return this.slots.get(slot);
  }

  /** In order. The array keeps its identity until it changes. */
  of(resource: Resource, id: string): readonly QueuedWrite[] {
    return this.records[resource].get(id) ?? NONE;
  }

  byRecord(resource: Resource): ReadonlyMap<string, readonly QueuedWrite[]> {
    return this.records[resource];
  }

  /** The record's failed write, followed by those that it holds back. */
  stuck(resource: Resource, id: string): readonly QueuedWrite[] {
    const writes = this.of(resource, id);
    const failed = writes.findIndex((write) => write.problem);
    return failed < 0 ? NONE : writes.slice(failed);
  }

  /** Rises whenever a write to the resource changes. */
  version(resource: Resource): number {
    return this.versions[resource];
  }

  add(intent: Intent, order: number = ++this.lastOrder): Change {
    const key = this.device.newId();
    return this.put({ ...intent, slot: key, key, order, savedAt: this.device.now() });
  }

  put(write: QueuedWrite): Change {
    return [AREAS.writes + write.slot, write];
  }

  /** Only for a write that was refused or never tried. It keeps its place in the queue. */
  rewrite(write: QueuedWrite, changes: Partial<Intent>): Change {
    return this.put({ ...write, ...changes, key: this.device.newId(), problem: undefined });
  }

  /** The first goes last: if this is cut short, what is left is still held back by it. */
  drop(writes: readonly QueuedWrite[]): Step[] {
    const changes = writes.map((write): Change => [AREAS.writes + write.slot, null]);
    return [changes.slice(1), changes.slice(0, 1)];
  }

  private regroup({ resource, id }: QueuedWrite, change: (writes: readonly QueuedWrite[]) => QueuedWrite[]): void {
    const writes = change(this.of(resource, id));
    if (writes.length > 0) this.records[resource].set(id, writes);
    else this.records[resource].delete(id);
    this.versions[resource]++;
  }
}
