import { sameContent, type Quotation } from '@quotation/domain/records/quotation';
import { ApiError, unlessAbsent } from '@/services/api/ApiError';
import type { RecordsApi } from '@/services/api/records';
import type { Change, Step } from './Ledger';
import { currentBase, extendedLineage } from './lineage';
import { contentIn, holdsContent, isDraftEdit, isSending, recordKey, type QueuedWrite } from './queuedWrite';
import { planSentElsewhere } from './quotationPlans';
import type { Replica } from './replica';
import type { AnyRecord, Fields } from './resources';
import { renumberingNotice } from './restore';

/** One write that the server keeps failing on must not stop the rest. This many in a row mean that the server is unwell. */
const SERVER_FAULTS_PER_PASS = 3;

/** Sends the queue in order. Only one tab may run it at a time. */
export class QueueSender {
  constructor(
    private readonly replica: Replica,
    private readonly api: RecordsApi,
    /** Rejects with ServerRestored if the server has gone back to a backup. */
    private readonly checkEpoch: () => Promise<void>,
  ) {}

  /** Resolves when only failed writes, and those that they hold back, are left. Rejects when the rest must wait for later. */
  async sendAll(): Promise<void> {
    await this.replica.ledger.sync();
    // A reply that is stored before any epoch is known could not be told from a restored server's.
    if (!this.replica.cursors.get('shops')) await this.checkEpoch();
    while (await this.pass());
  }

  /** True if it settled anything, since that can free or add other writes. */
  private async pass(): Promise<boolean> {
    const { queue } = this.replica;
    const held = new Set<string>();
    const faults: ApiError[] = [];
    let settled = false;
    for (const listed of queue.all()) {
      const write = queue.at(listed.slot);
      if (!write) continue;
      // The rest of the list may be out of date too.
      if (write.key !== listed.key) return true;
      if (!write.problem && !this.waitsFor(write, held)) {
        try {
          await this.send(write);
          settled = true;
        } catch (error) {
          if (!(error instanceof ApiError && error.status === 500) || faults.push(error) >= SERVER_FAULTS_PER_PASS) throw error;
        }
      }
      if (queue.at(write.slot)) held.add(recordKey(write.resource, write.id));
    }
    if (faults[0]) throw faults[0];
    return settled;
  }

  /** A quotation needs only its customer to exist, since its lines carry snapshots. An order needs its quotation accepted. */
  private waitsFor(write: QueuedWrite, held: Set<string>): boolean {
    const { queue } = this.replica;
    if (queue.of(write.resource, write.id)[0] !== write) return true;
    if (write.resource === 'purchase-orders') return held.has(recordKey('quotations', write.body.quotationId));
    const customerId = holdsContent(write) && contentIn(write).customerId;
    return Boolean(customerId && queue.of('customers', customerId)[0]?.kind === 'create');
  }

  private bodyOf(write: QueuedWrite): Fields {
    if (!holdsContent(write)) return write.body;
    const { lines, updatedAt } = contentIn(write);
    const base = (write.body.baseUpdatedAt as string | undefined) ?? currentBase(this.replica.lineages.get(write.id), updatedAt);
    return { ...write.body, lines: write.body.lines && lines, baseUpdatedAt: write.kind === 'update' ? base : undefined };
  }

  private async send(write: QueuedWrite): Promise<void> {
    const { resource, id, key } = write;
    // The reply was taken in just before a crash. Sent again it would have another base, under the same key.
    if (this.replica.lineages.get(id)?.key === key) return this.settle(write, () => this.replica.queue.drop([write]));
    const body = this.bodyOf(write);
    let record: AnyRecord;
    try {
      record = await (write.kind === 'create' ? this.api.create(resource, body, key) : this.api.update(resource, id, body, key));
    } catch (error) {
      if (error instanceof ApiError && error.refused) return this.refused(write, error);
      throw error;
    }
    return this.settle(write, () => this.stored(write, record));
  }

  private settle(write: QueuedWrite, steps: () => Step[]): Promise<void> {
    const { ledger, queue } = this.replica;
    return ledger.transact(async () => {
      if (queue.at(write.slot)?.key === write.key) await ledger.commit(steps());
    });
  }

  private stored(write: QueuedWrite, record: AnyRecord): Step[] {
    const { cache, queue, lineages } = this.replica;
    const notes: Change[] = write.rescueFor ? renumberingNotice(this.replica, write.resource, write.effect, record) : [];
    // A repeated write can be answered with a later version, which may be a colleague's.
    if (leavesDraftAs(write, record)) {
      const lineage = extendedLineage(lineages.get(write.id), contentIn(write).updatedAt, record.updatedAt, write.key);
      notes.push(lineages.put(write.id, lineage));
    }
    return [...cache.putNewer(write.resource, [record]), notes, ...queue.drop([write])];
  }

  private async refused(write: QueuedWrite, { status, code, message, field }: ApiError): Promise<void> {
    const { cache, queue } = this.replica;
    const theirs = status === 409 && write.kind === 'update' ? await unlessAbsent(this.api.get(write.resource, write.id)) : null;
    await this.checkEpoch();
    return this.settle(write, () => {
      if (theirs && alreadyDone(write, code, theirs)) return this.stored(write, theirs);
      const shown = theirs ? cache.putNewer(write.resource, [theirs]) : [];
      if (code === 'sent_elsewhere' && isSending(write)) return [...shown, ...planSentElsewhere(this.replica, write)];
      const writes = queue.of(write.resource, write.id);
      // Mark sent carries the whole content, so the edits before it no longer matter.
      if (isDraftEdit(write) && writes.some(isSending)) return [...shown, ...queue.drop(writes.filter(isDraftEdit))];
      return [...shown, [queue.put({ ...write, problem: { code, message, field } })]];
    });
  }
}

function leavesDraftAs(write: QueuedWrite, record: AnyRecord): boolean {
  return holdsContent(write) && !isSending(write) && sameContent(contentIn(write), record as Quotation);
}

function alreadyDone(write: QueuedWrite, code: string, theirs: AnyRecord): boolean {
  // After a restore, another device may have given back a later status first.
  if (write.rescueFor && code === 'status_forbids') return true;
  return code === 'status_repeated' || leavesDraftAs(write, theirs);
}
