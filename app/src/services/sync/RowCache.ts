import type { Records, Resource } from '@quotation/domain/api';
import type { Quotation } from '@quotation/domain/records/quotation';
import { withoutExpiry } from '@quotation/domain/records/quotationStatus';
import type { Stamped } from '@quotation/domain/records/record';
import { AREAS } from './device';
import type { Change, Ledger, Step } from './Ledger';
import { isLined, perResource, rowOf, type AnyRecord } from './resources';
import type { Row } from './types';

/** Few enough that changing a row rewrites little, and enough that start-up reads few keys. */
const ROWS_PER_CHUNK = 100;

interface Table {
  rows: Map<string, Stamped>;
  /** A row stays in the chunk that it first went into. */
  homes: Map<string, number>;
  chunks: Map<number, readonly Stamped[]>;
  lastChunk: number;
  version: number;
}

/** The server's records as last seen. Rows are in memory. A record with lines is also stored whole, and read when opened. */
export class RowCache {
  private readonly tables = perResource<Table>(() => ({
    rows: new Map(),
    homes: new Map(),
    chunks: new Map(),
    lastChunk: 0,
    version: 0,
  }));

  constructor(private readonly ledger: Ledger) {
    ledger.follow<Stamped[]>(AREAS.rows, (name, rows) => {
      const [resource, chunk] = name.split('/');
      absorb(this.tables[resource as Resource], Number(chunk), rows ?? []);
    });
  }

  rows<R extends Resource>(resource: R): ReadonlyMap<string, Row<R>> {
    return this.tables[resource].rows as Map<string, Row<R>>;
  }

  /** Rises whenever a row of the resource changes. */
  version(resource: Resource): number {
    return this.tables[resource].version;
  }

  async whole<R extends Resource>(resource: R, id: string): Promise<Records[R] | undefined> {
    const row = this.tables[resource].rows.get(id);
    return row && isLined(resource) ? this.ledger.read(wholeKey(resource, id)) : (row as Records[R] | undefined);
  }

  /** Replies can overtake one another, so only a record newer than the one held is taken. */
  putNewer(resource: Resource, records: readonly AnyRecord[]): Step[] {
    const { rows } = this.tables[resource];
    return this.change(
      resource,
      records.filter((record) => record.updatedAt > (rows.get(record.id)?.updatedAt ?? '')),
    );
  }

  /** In this order no row is ever on disk without its whole record. */
  change(resource: Resource, records: readonly AnyRecord[], removedIds: readonly string[] = []): Step[] {
    const table = this.tables[resource];
    // The server derives expiry on each read, and so do the screens.
    const kept = resource === 'quotations' ? records.map((record) => withoutExpiry(record as Quotation)) : records;
    const edited = new Map<number, Map<string, Stamped>>();
    const chunkAt = (chunk: number): Map<string, Stamped> => {
      const rows = edited.get(chunk) ?? new Map(table.chunks.get(chunk)?.map((row) => [row.id, row]));
      edited.set(chunk, rows);
      return rows;
    };
    let open = table.lastChunk;
    for (const record of kept) {
      const home = table.homes.get(record.id);
      if (home === undefined && (edited.get(open)?.size ?? table.chunks.get(open)?.length ?? 0) >= ROWS_PER_CHUNK) open++;
      chunkAt(home ?? open).set(record.id, rowOf(record));
    }
    for (const id of removedIds) {
      const home = table.homes.get(id);
      if (home !== undefined) chunkAt(home).delete(id);
    }
    const chunks = [...edited].map(([chunk, rows]): Change => [
      `${AREAS.rows}${resource}/${chunk}`,
      rows.size > 0 ? [...rows.values()] : null,
    ]);
    if (!isLined(resource)) return [chunks];
    return [
      kept.map((record) => [wholeKey(resource, record.id), record]),
      chunks,
      removedIds.map((id) => [wholeKey(resource, id), null]),
    ];
  }
}

function wholeKey(resource: Resource, id: string): string {
  return `${AREAS.wholes}${resource}/${id}`;
}

function absorb(table: Table, chunk: number, stored: readonly Stamped[]): void {
  const rows = stored.map((row) => {
    const held = table.rows.get(row.id);
    return held?.updatedAt === row.updatedAt ? held : row;
  });
  for (const { id } of table.chunks.get(chunk) ?? []) if (table.homes.get(id) === chunk) table.homes.delete(id);
  for (const row of rows) {
    table.rows.set(row.id, row);
    table.homes.set(row.id, chunk);
  }
  for (const { id } of table.chunks.get(chunk) ?? []) if (!table.homes.has(id)) table.rows.delete(id);
  table.chunks.set(chunk, rows);
  table.lastChunk = Math.max(table.lastChunk, chunk);
  table.version++;
}
