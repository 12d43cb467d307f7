import type { Resource } from '@quotation/domain/api';
import type { Instant } from '@quotation/domain/calendar';
import { HELD_QUOTATIONS } from '@/config/sync';
import { ApiError } from '@/services/api/ApiError';
import type { RecordsApi } from '@/services/api/records';
import { isLined, type AnyRecord } from './resources';
import type { LinedResource } from './types';

/** How far the device has read one resource. */
export interface Cursor {
  epoch: string;
  since: Instant;
  /** The first reading is over. */
  ready: boolean;
  /** Where the first reading of quotations or orders has got to: the newest, then older ones that are still in play. */
  window?: { part: 'newest' | 'inPlay'; before?: string; taken: number };
  /** The server has older records that the device does not hold. */
  partial?: boolean;
}

export interface Reading {
  items: AnyRecord[];
  /** Where to read from next. */
  cursor: Cursor;
  more: boolean;
}

/** The server's database was replaced by a backup, so the device's cursors and rows describe another history. */
export class ServerRestored extends Error {}

const IN_PLAY: Record<LinedResource, string> = { quotations: 'draft,sent', 'purchase-orders': 'open,confirmed,delivered' };
const PAGE = { plain: 1000, lined: 250, smallest: 5 };

/** Reads a resource page by page. */
export class PageReader {
  /** Pages shrink after each timeout, so that a weak link still gets through. */
  private share = 1;

  constructor(private readonly api: RecordsApi) {}

  async read(resource: Resource, cursor: Cursor | undefined): Promise<Reading> {
    const limit = Math.max(PAGE.smallest, Math.floor((isLined(resource) ? PAGE.lined : PAGE.plain) * this.share));
    try {
      const inWindow = isLined(resource) && (!cursor || cursor.window);
      const reading = await (inWindow ? this.readWindow(resource, cursor, limit) : this.readChanges(resource, cursor, limit));
      if (reading.items.length >= limit) this.share = Math.min(1, this.share * 1.25);
      return reading;
    } catch (error) {
      const bulky = resource !== 'shops' && resource !== 'members';
      if (bulky && error instanceof ApiError && error.code === 'timeout') this.share = Math.max(this.share / 2, 1 / 64);
      throw error;
    }
  }

  private async readChanges(resource: Resource, cursor: Cursor | undefined, limit: number): Promise<Reading> {
    const { items, epoch, nextSince, hasMore } = await this.api.changes(resource, cursor?.since, limit);
    return { items, more: hasMore, cursor: { ...cursor, epoch, since: nextSince, ready: cursor?.ready || !hasMore } };
  }

  /** The cursor is the first page's, so whatever changes while the later pages are read is pulled afterwards. */
  private async readWindow(resource: LinedResource, cursor: Cursor | undefined, limit: number): Promise<Reading> {
    const { part, before, taken } = cursor?.window ?? { part: 'newest', taken: 0 };
    const query = part === 'newest' ? { limit: Math.min(limit, HELD_QUOTATIONS - taken) } : { limit, status: IN_PLAY[resource] };
    const { items, epoch, nextSince, nextBefore } = await this.api.newest(resource, { ...query, before });
    const total = taken + items.length;
    const partial = part === 'inPlay' || (nextBefore !== null && total >= HELD_QUOTATIONS);
    const window = nextBefore ? ({ part: partial ? 'inPlay' : 'newest', before: nextBefore, taken: total } as const) : undefined;
    return {
      items,
      more: Boolean(cursor || window),
      cursor: { epoch, since: cursor?.since ?? nextSince, ready: !window, window, partial },
    };
  }
}
