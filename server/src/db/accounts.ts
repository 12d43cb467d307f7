import { sql } from 'kysely';
import type { AccountRow, Db } from './tables';

export function findAccount(db: Db, column: 'id' | 'uid' | 'email', value: string): Promise<AccountRow | undefined> {
  return db.selectFrom('accounts').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Reads the account, and holds other changes to it back until the transaction ends. */
export function lockAccount(transaction: Db, id: string): Promise<AccountRow | undefined> {
  return transaction
    .updateTable('accounts')
    .set({ role: sql`role` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** False when the address has an account. */
export async function insertAccount(db: Db, account: AccountRow): Promise<boolean> {
  const result = await db
    .insertInto('accounts')
    .values(account)
    .onConflict((clash) => clash.column('email').doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function changeAccount(db: Db, id: string, changes: Partial<AccountRow>): Promise<void> {
  await db.updateTable('accounts').set(changes).where('id', '=', id).execute();
}
