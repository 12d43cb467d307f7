import { sql } from 'kysely';
import { prepared } from './prepared';
import type { Db, ShopRow } from './tables';

type ShopState = Pick<ShopRow, 'clock' | 'tallies' | 'doc'>;
type SavedShop = ShopState & Pick<ShopRow, 'id' | 'time_zone' | 'updated_at'>;

const touchClock = prepared((db, { id }: { id: string }) =>
  db
    .updateTable('shops')
    .set({ clock: sql`clock` })
    .where('id', '=', id)
    .returning(['clock', 'tallies', 'doc']),
);

const setState = prepared((db, { id, ...columns }: SavedShop) => db.updateTable('shops').set(columns).where('id', '=', id));

/** Writes that share a commit find the shop as the one before left it, without asking the database. */
const lastSaved = new WeakMap<Db, SavedShop>();

/** Other writers to this shop wait until the transaction ends, so its rows are committed in the order of their stamps. */
export async function lockShop(transaction: Db, id: string): Promise<ShopState | undefined> {
  const held = lastSaved.get(transaction);
  return held?.id === id ? held : (await touchClock(transaction, { id }))[0];
}

export async function saveShop(transaction: Db, shop: SavedShop): Promise<void> {
  await setState(transaction, shop);
  lastSaved.set(transaction, shop);
}

export function shopProgress(db: Db, shopId: string): Promise<Pick<ShopRow, 'clock' | 'tallies'> | undefined> {
  return db.selectFrom('shops').select(['clock', 'tallies']).where('id', '=', shopId).executeTakeFirst();
}
