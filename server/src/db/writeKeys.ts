import { prepared } from './prepared';
import type { Db, WriteKeyRow } from './tables';

export const findWriteKey = prepared((db, { shopId, id }: { shopId: string; id: string }) =>
  db.selectFrom('write_keys').selectAll().where('id', '=', id).where('shop_id', '=', shopId),
);

export const insertWriteKey = prepared((db, row: WriteKeyRow) => db.insertInto('write_keys').values(row));

/** The keys themselves stay as long as the shop: a device may come back with an old write at any time. */
export async function dropRepliesBefore(db: Db, stamp: number): Promise<void> {
  await db.updateTable('write_keys').set({ reply: null }).where('reply', 'is not', null).where('stamp', '<', stamp).execute();
}
