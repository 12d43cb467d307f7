import type { Records, Resource } from '@quotation/domain/api';
import { pricedContent } from '@quotation/domain/records/quotation';
import { saved, type Saved } from './shopWrite';

// Lines are most of a quotation, and a replayed request brings the same ones again. So they are not stored a second time.

export function replyToKeep({ record, json, linesFromRequest }: Saved<Records[Resource]>): string {
  return linesFromRequest ? JSON.stringify({ ...record, lines: null }) : json;
}

/** `request` is the replay's checked body, which is known to equal the first one. */
export function replyFromKept<T>(kept: string, request: object): Saved<T> {
  const record = JSON.parse(kept);
  if (record.lines === null && 'lines' in request)
    record.lines = pricedContent(record.id, { ...record, lines: request.lines }).lines;
  return saved(record);
}
