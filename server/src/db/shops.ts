import { sql } from 'kysely';
import { prepared } from './prepared';
import type { Db, ShopRow } from './tables';

type ShopState = Pick<ShopRow, 'clock' | 'tallies' | 'doc'>;

const touchClock = prepared((db, { id }: { id: string }) =>
  db
    .updateTable('shops')
    .set({ clock: sql`clock` })
    .where('id', '=', id)
    .returning(['clock', 'tallies', 'doc']),
);

/** Other writers to this shop wait until the transaction ends, so its rows are committed in the order of their stamps. */
export async function lockShop(transaction: Db, id: string): Promise<ShopState | undefined> {
  return (await touchClock(transaction, { id }))[0];
}

export const saveShop = prepared((db, { id, ...columns }: ShopState & Pick<ShopRow, 'id' | 'time_zone' | 'updated_at'>) =>
  db.updateTable('shops').set(columns).where('id', '=', id),
);

export function shopProgress(db: Db, shopId: string): Promise<Pick<ShopRow, 'clock' | 'tallies'> | undefined> {
  return db.selectFrom('shops').select(['clock', 'tallies']).where('id', '=', shopId).executeTakeFirst();
}
