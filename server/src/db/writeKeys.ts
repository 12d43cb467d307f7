import type { Db, WriteKeyRow } from './tables';

export function findWriteKey(db: Db, shopId: string, id: string): Promise<WriteKeyRow | undefined> {
  return db.selectFrom('write_keys').selectAll().where('id', '=', id).where('shop_id', '=', shopId).executeTakeFirst();
}

export async function insertWriteKey(db: Db, row: WriteKeyRow): Promise<void> {
  await db.insertInto('write_keys').values(row).execute();
}

/** The keys themselves stay as long as the shop: a device may come back with an old write at any time. */
export async function dropRepliesBefore(db: Db, stamp: number): Promise<void> {
  await db.updateTable('write_keys').set({ reply: null }).where('reply', 'is not', null).where('stamp', '<', stamp).execute();
}
