import { prepared } from './prepared';
import type { AccountRow, Db } from './tables';

export interface SessionHolder extends Pick<AccountRow, 'id' | 'uid' | 'shop_id' | 'role'> {
  used_at: number;
  time_zone: string | null;
  epoch: string | null;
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
