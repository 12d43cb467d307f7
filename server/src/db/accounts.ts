import { sql } from 'kysely';
import { prepared } from './prepared';
import type { AccountRow, Db, LinkRow } from './tables';

export interface SessionHolder extends Pick<AccountRow, 'id' | 'uid' | 'shop_id' | 'role'> {
  used_at: number;
  time_zone: string | null;
  epoch: string | null;
}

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

export async function insertSession(db: Db, id: string, accountId: string, now: number): Promise<void> {
  await db.insertInto('sessions').values({ id, account_id: accountId, used_at: now }).execute();
}

const selectHolder = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .leftJoin('shops', 'shops.id', 'accounts.shop_id')
    .select(['accounts.id', 'accounts.uid', 'accounts.shop_id', 'accounts.role', 'used_at', 'time_zone', 'epoch'])
    .where('sessions.id', '=', sessionId),
);

export async function findSessionHolder(db: Db, sessionId: string): Promise<SessionHolder | undefined> {
  return (await selectHolder(db, { sessionId }))[0];
}

export async function touchSession(db: Db, id: string, now: number): Promise<void> {
  await db.updateTable('sessions').set({ used_at: now }).where('id', '=', id).execute();
}

/** Gives the ids of the sessions that it ended. */
export async function dropSessions(db: Db, column: 'id' | 'account_id', value: string): Promise<string[]> {
  const ended = await db.deleteFrom('sessions').where(column, '=', value).returning('id').execute();
  return ended.map(({ id }) => id);
}

export async function dropSessionsUnusedSince(db: Db, time: number): Promise<string[]> {
  const ended = await db.deleteFrom('sessions').where('used_at', '<', time).returning('id').execute();
  return ended.map(({ id }) => id);
}

export async function insertLink(db: Db, link: LinkRow): Promise<void> {
  await db.insertInto('links').values(link).execute();
}

export function findLink(db: Db, id: string, purpose: LinkRow['purpose'], now: number): Promise<LinkRow | undefined> {
  return db
    .selectFrom('links')
    .selectAll()
    .where('id', '=', id)
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now)
    .executeTakeFirst();
}

/** Ends every link of this purpose for the member or account, and gives their ids. */
export async function dropLinks(db: Db, purpose: LinkRow['purpose'], subjectId: string): Promise<string[]> {
  const ended = await db
    .deleteFrom('links')
    .where('purpose', '=', purpose)
    .where('subject_id', '=', subjectId)
    .returning('id')
    .execute();
  return ended.map(({ id }) => id);
}

export async function dropExpiredLinks(db: Db, now: number): Promise<void> {
  await db.deleteFrom('links').where('expires_at', '<=', now).execute();
}
