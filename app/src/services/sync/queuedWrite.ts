import type { Resource } from '@quotation/domain/api';
import type { Instant } from '@quotation/domain/calendar';
import type { Problem } from '@quotation/domain/errors';
import type { Quotation } from '@quotation/domain/records/quotation';
import type { Fields } from './resources';

/** What a save asks of the server, and how it shows until the server has it. */
export interface Intent {
  resource: Resource;
  id: string;
  kind: 'create' | 'update';
  /** A quotation's lines are stored once, in `effect`. Here `lines: true` stands for them. */
  body: Fields;
  /**
   * The fields to lay over the record: all of them for a create. A quotation's content is always here whole, so that it can be
   * kept whatever becomes of the write, with the `updatedAt` that it was edited from.
   */
  effect: Fields;
  /** The effect shows only while the record has this status. */
  from?: string;
  /** The epoch of the restored server to which this gives back what it lost. */
  rescueFor?: string;
}

export interface QueuedWrite extends Intent {
  /** Its name in storage. */
  slot: string;
  /** The Idempotency-Key. A write that is changed gets a new one. */
  key: string;
  /** Writes are sent in rising order of this. */
  order: number;
  savedAt: Instant;
  /** Why the server refused it. */
  problem?: Problem;
}

export function holdsContent(write: Intent): boolean {
  return write.resource === 'quotations' && write.effect.lines !== undefined;
}

/** Only for a write that `holdsContent`. */
export function contentIn(write: Intent): Quotation {
  return write.effect as unknown as Quotation;
}

export function isDraftEdit(write: Intent): boolean {
  return write.kind === 'update' && holdsContent(write) && write.body.status === undefined;
}

export function isSending(write: Intent): boolean {
  return holdsContent(write) && write.body.status === 'sent';
}

/** The server refuses such an edit whatever is typed next: only the user can say whose version stays. */
export function isDraftClash(problem: Problem | undefined): boolean {
  return problem?.code === 'stale' || problem?.code === 'not_a_draft';
}

export function recordKey(resource: Resource, id: unknown): string {
  return `${resource}/${id}`;
}
