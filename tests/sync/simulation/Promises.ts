import type { Records, Resource } from '@quotation/domain/api';
import { documentNumber, ORDER_PREFIX } from '@quotation/domain/numbering';
import { reachedAt } from '@quotation/domain/records/quotationStatus';
import assert from 'node:assert/strict';

export type Everything = { [R in Resource]: Records[R][] };

interface Promised {
  device: number;
  /** The record whose failure, once the user has seen it and discarded the write, lifts the promise. */
  id: string;
  what: string;
  kept(server: Everything): boolean;
}

/** What each device told its user was saved. */
export class Promises {
  private promised: Promised[] = [];
  private readonly authors = new Map<string, Set<number>>();

  /** A restore takes edits back in time. What stays promised across one is that no record disappears. */
  constructor(private readonly recordsOnly: boolean = false) {}

  add(promise: Promised): void {
    if (!this.recordsOnly || promise.what === 'the record') this.promised.push(promise);
  }

  lift(device: number, id: string, what?: string): void {
    this.promised = this.promised.filter((one) => one.device !== device || one.id !== id || (what && one.what !== what));
  }

  noteAuthor(quotationId: string, device: number): void {
    this.authors.set(quotationId, (this.authors.get(quotationId) ?? new Set<number>()).add(device));
  }

  assertColleagueEdited(quotationId: string): void {
    assert.ok(
      this.recordsOnly || (this.authors.get(quotationId)?.size ?? 0) > 1,
      `A device conflicted with itself on ${quotationId}`,
    );
  }

  assertKept(server: Everything): void {
    for (const { device, id, what, kept } of this.promised) assert.ok(kept(server), `Device ${device} lost ${what} on ${id}`);
    if (this.recordsOnly) return;
    // Every save ends in a line of its own, so two quotations that end alike are one save stored twice.
    const saves = server.quotations.map(
      (one) => `${one.lines.at(-1)?.nameSnapshot} ${reachedAt(one, 'sent') && one.statusLog[1]?.by}`,
    );
    assert.deepEqual(saves, [...new Set(saves)], 'A quotation was doubled');
    for (const { duplicatedFromId, printedAsId } of server.quotations) {
      const source = duplicatedFromId ?? printedAsId;
      const original = server.quotations.find(({ id }) => id === source);
      if (original?.statusLog[1] && !original.printedAsId) this.assertColleagueEdited(original.id);
    }
  }
}

export function assertNumbered(server: Everything): void {
  for (const [prefix, records] of [
    ['QT-', server.quotations],
    [ORDER_PREFIX, server['purchase-orders']],
  ] as const) {
    const numbers = records.map(({ number }) => number).sort();
    assert.deepEqual(
      numbers,
      numbers.map((_, index) => documentNumber(prefix, index + 1)),
    );
  }
}
