import type { Db, LinkRow } from './tables';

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

export async function dropInvitations(db: Db, shopId: string): Promise<void> {
  await db.deleteFrom('links').where('shop_id', '=', shopId).execute();
}
