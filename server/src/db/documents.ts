import type { CalendarDate } from '@quotation/domain/calendar';
import type { Quotation } from '@quotation/domain/records/quotation';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { TABLE_OF } from './records';
import type { Db, DocumentRow, SaleRow } from './tables';

// Quotations and purchase orders. They can be large, so a page is chosen from their outlines before any is read.

export type DocumentResource = 'quotations' | 'purchase-orders';
export type Outline = Pick<DocumentRow, 'id' | 'created_at' | 'updated_at'> & { bytes: number };
export type StoredDocument = Pick<DocumentRow, 'id' | 'status' | 'valid_until' | 'doc'>;

export interface DocumentFilter {
  shopId: string;
  today: CalendarDate;
  words: string[];
  customerId?: string;
  /** Leaves out no match: it only lets the database skip the rest. */
  narrowed?: Expression<SqlBool>;
}

export interface NewestFilter extends DocumentFilter {
  statuses?: string[];
  before?: { createdAt: number; id: string };
}

const OUTLINE = ['id', 'created_at', 'updated_at', sql<number>`octet_length(doc)`.as('bytes')] as const;

function tableOf(resource: DocumentResource): 'quotations' {
  return TABLE_OF[resource] as 'quotations';
}

function statusOnDay(today: CalendarDate): RawBuilder<string> {
  return sql`case when status = 'sent' and valid_until < ${today} then 'expired' else status end`;
}

function matching({ shopId, words, customerId, narrowed }: DocumentFilter): Expression<SqlBool> {
  const conditions = [
    sql`shop_id = ${shopId}`,
    ...(customerId ? [sql`customer_id = ${customerId}`] : []),
    ...(narrowed ? [narrowed] : []),
    ...words.map((word) => sql`search like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`),
  ];
  return sql`${sql.join(conditions, sql` and `)}`;
}

export function changedOutlines(
  db: Db,
  resource: DocumentResource,
  shopId: string,
  since: number,
  limit: number,
): Promise<Outline[]> {
  return db
    .selectFrom(tableOf(resource))
    .select(OUTLINE)
    .where('shop_id', '=', shopId)
    .where('updated_at', '>', since)
    .orderBy('updated_at')
    .limit(sql.lit(limit))
    .execute();
}

export function newestOutlines(db: Db, resource: DocumentResource, filter: NewestFilter, limit: number): Promise<Outline[]> {
  const { statuses, before, today } = filter;
  let query = db.selectFrom(tableOf(resource)).select(OUTLINE).where(matching(filter));
  if (statuses) query = query.where(statusOnDay(today), 'in', statuses);
  if (before) query = query.where(sql<SqlBool>`(created_at, id) < (${before.createdAt}, ${before.id})`);
  return query.orderBy('created_at', 'desc').orderBy('id', 'desc').limit(sql.lit(limit)).execute();
}

/** In no order. The ids come from outlines, which were chosen within one shop. */
export function documentsOf(db: Db, resource: DocumentResource, outlines: Outline[]): Promise<StoredDocument[]> {
  const ids = outlines.map(({ id }) => id);
  return db.selectFrom(tableOf(resource)).select(['id', 'status', 'valid_until', 'doc']).where('id', 'in', ids).execute();
}

export async function countByStatus(db: Db, resource: DocumentResource, filter: DocumentFilter): Promise<Record<string, number>> {
  const rows = await db
    .selectFrom(tableOf(resource))
    .select([statusOnDay(filter.today).as('shown'), sql<number>`count(*)`.as('count')])
    .where(matching(filter))
    .groupBy('shown')
    .execute();
  return Object.fromEntries(rows.map(({ shown, count }) => [shown, count]));
}

export async function countUnexpired(db: Db, shopId: string, today: CalendarDate): Promise<number> {
  const { count } = await db
    .selectFrom('quotations')
    .select(sql<number>`count(*)`.as('count'))
    .where('shop_id', '=', shopId)
    .where('status', '=', sql.lit('sent'))
    .where('valid_until', '>=', today)
    .executeTakeFirstOrThrow();
  return count;
}

export async function draftIdsOfCustomer(db: Db, shopId: string, customerId: string): Promise<Quotation['id'][]> {
  const rows = await db
    .selectFrom('quotations')
    .select('id')
    .where('customer_id', '=', customerId)
    .where('shop_id', '=', shopId)
    .where('status', '=', 'draft')
    .execute();
  return rows.map(({ id }) => id);
}

export async function setSearchText(db: Db, shopId: string, id: string, search: string): Promise<void> {
  await db.updateTable('quotations').set({ search }).where('id', '=', id).where('shop_id', '=', shopId).execute();
}

export async function insertSales(db: Db, sales: SaleRow[]): Promise<void> {
  if (sales.length > 0) await db.insertInto('sales').values(sales).execute();
}
