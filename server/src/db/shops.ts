import { sql } from 'kysely';
import type { Db, ShopRow } from './tables';

type ShopState = Pick<ShopRow, 'clock' | 'tallies' | 'doc'>;

/** Other writers to this shop wait until the transaction ends, so its rows are committed in the order of their stamps. */
export function lockShop(transaction: Db, shopId: string): Promise<ShopState | undefined> {
  return transaction
    .updateTable('shops')
    .set({ clock: sql`clock` })
    .where('id', '=', shopId)
    .returning(['clock', 'tallies', 'doc'])
    .executeTakeFirst();
}

export async function saveShop(transaction: Db, shopId: string, columns: Partial<ShopRow>): Promise<void> {
  await transaction.updateTable('shops').set(columns).where('id', '=', shopId).execute();
}

export function shopProgress(db: Db, shopId: string): Promise<Pick<ShopRow, 'clock' | 'tallies'> | undefined> {
  return db.selectFrom('shops').select(['clock', 'tallies']).where('id', '=', shopId).executeTakeFirst();
}
