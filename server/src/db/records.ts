import type { Records, Resource } from '@quotation/domain/api';
import { sql } from 'kysely';
import { prepared } from './prepared';
import type { Db, RecordRow, Tables } from './tables';

export const TABLE_OF = {
  shops: 'shops',
  members: 'members',
  products: 'products',
  customers: 'customers',
  quotations: 'quotations',
  'purchase-orders': 'purchase_orders',
} as const satisfies Record<Resource, keyof Tables>;

/** The columns that a resource's table has beyond those of every record. */
export type OwnColumns<R extends Resource> = Omit<Tables[(typeof TABLE_OF)[R]], keyof RecordRow>;

/** Queries here use only the columns of every record, which are all that `customers` has. */
function tableOf(resource: Resource): 'customers' {
  return TABLE_OF[resource] as 'customers';
}

function forEachTable<T>(make: (table: 'customers') => T): Record<Resource, T> {
  const resources = Object.keys(TABLE_OF) as Resource[];
  return Object.fromEntries(resources.map((resource) => [resource, make(tableOf(resource))])) as Record<Resource, T>;
}

const selectDoc = forEachTable((table) =>
  prepared((db, { shopId, id }: { shopId: string; id: string }) =>
    db.selectFrom(table).select('doc').where('id', '=', id).where('shop_id', '=', shopId),
  ),
);

const insertUnlessTaken = forEachTable((table) =>
  prepared((db, row: RecordRow) =>
    db
      .insertInto(table)
      .values(row)
      .onConflict((clash) => clash.column('id').doNothing())
      .returning('id'),
  ),
);

const setColumns = forEachTable((table) =>
  prepared((db, { shopId, id, ...columns }: Partial<RecordRow> & { shopId: string; id: string }) =>
    db.updateTable(table).set(columns).where('id', '=', id).where('shop_id', '=', shopId),
  ),
);

export async function findRecord<R extends Resource>(
  db: Db,
  resource: R,
  shopId: string,
  id: string,
): Promise<Records[R] | undefined> {
  const [row] = await selectDoc[resource](db, { shopId, id });
  return row && JSON.parse(row.doc);
}

export async function hasAnyRecord(db: Db, resource: Resource, shopId: string): Promise<boolean> {
  return !!(await db.selectFrom(tableOf(resource)).select('id').where('shop_id', '=', shopId).limit(1).executeTakeFirst());
}

/** False when the id is taken, in any shop. */
export async function insertRow(db: Db, resource: Resource, row: RecordRow): Promise<boolean> {
  return (await insertUnlessTaken[resource](db, row)).length > 0;
}

export async function updateRow(
  db: Db,
  resource: Resource,
  shopId: string,
  id: string,
  columns: Partial<RecordRow>,
): Promise<void> {
  await setColumns[resource](db, { shopId, id, ...columns });
}

export function changedRows(
  db: Db,
  resource: Resource,
  shopId: string,
  since: number,
  limit: number,
): Promise<Pick<RecordRow, 'doc' | 'updated_at'>[]> {
  return db
    .selectFrom(tableOf(resource))
    .select(['doc', 'updated_at'])
    .where('shop_id', '=', shopId)
    .where('updated_at', '>', since)
    .orderBy('updated_at')
    .limit(sql.lit(limit))
    .execute();
}

export async function productWithSku(db: Db, shopId: string, key: string): Promise<Records['products'] | undefined> {
  const row = await db
    .selectFrom('products')
    .select('doc')
    .where('shop_id', '=', shopId)
    .where('sku_key', '=', key)
    .executeTakeFirst();
  return row && JSON.parse(row.doc);
}

export async function membersWithEmail(db: Db, shopId: string, email: string): Promise<Records['members'][]> {
  const rows = await db.selectFrom('members').select('doc').where('shop_id', '=', shopId).where('email', '=', email).execute();
  return rows.map(({ doc }) => JSON.parse(doc));
}
