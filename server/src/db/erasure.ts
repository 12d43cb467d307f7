import { SHOP_TABLES, type Db, type DeletionRow } from './tables';

/** False when the id is taken. */
export async function insertDeletion(db: Db, row: DeletionRow): Promise<boolean> {
  const inserted = await db
    .insertInto('deletion_requests')
    .values(row)
    .onConflict((clash) => clash.column('id').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export function findDeletion(db: Db, shopId: string, id: string): Promise<DeletionRow | undefined> {
  return db.selectFrom('deletion_requests').selectAll().where('shop_id', '=', shopId).where('id', '=', id).executeTakeFirst();
}

export function changedDeletions(db: Db, shopId: string, since: number, limit: number): Promise<DeletionRow[]> {
  return db
    .selectFrom('deletion_requests')
    .selectAll()
    .where('shop_id', '=', shopId)
    .where('updated_at', '>', since)
    .orderBy('updated_at')
    .limit(limit)
    .execute();
}

export function unscrubbedDeletions(db: Db): Promise<DeletionRow[]> {
  return db.selectFrom('deletion_requests').selectAll().where('scrubbed', '=', 0).execute();
}

export async function markDeletion(db: Db, id: string, changes: Partial<DeletionRow>): Promise<void> {
  await db.updateTable('deletion_requests').set(changes).where('id', '=', id).execute();
}

/** Erases one account or all of a shop's, with their links, and gives the ids of the sessions that it ended. */
export async function eraseAccounts(transaction: Db, column: 'id' | 'shop_id', value: string): Promise<string[]> {
  const erased = await transaction.deleteFrom('accounts').where(column, '=', value).returning('id').execute();
  const ids = erased.map(({ id }) => id);
  if (ids.length === 0) return [];
  await transaction.deleteFrom('links').where('subject_id', 'in', ids).execute();
  const ended = await transaction.deleteFrom('sessions').where('account_id', 'in', ids).returning('id').execute();
  return ended.map(({ id }) => id);
}

/** Member rows that still show the address of an account that is gone. */
export function membersOfErasedAccounts(db: Db): Promise<{ shopId: string; uid: string }[]> {
  return db
    .selectFrom('members')
    .leftJoin('accounts', 'accounts.id', 'members.account_id')
    .select(['members.shop_id as shopId', 'members.id as uid'])
    .where('members.account_id', 'is not', null)
    .where('accounts.id', 'is', null)
    .execute();
}

/** `shops` goes first: that waits for any write in progress, and refuses those after it. */
export async function eraseShopRows(transaction: Db, shopId: string): Promise<void> {
  for (const table of SHOP_TABLES) await transaction.deleteFrom(table).where('shop_id', '=', shopId).execute();
}
