import { ALL_TABLES, type Db } from './tables';

const BATCH_ROWS = 100;

/** Copies every table as it was at one moment, while the source goes on taking writes. */
export function copyTables(source: Db, target: Db): Promise<void> {
  const snapshot = source.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (from) => {
    for (const table of ALL_TABLES) {
      for (let after = ''; ;) {
        const rows = await from.selectFrom(table).selectAll().where('id', '>', after).orderBy('id').limit(BATCH_ROWS).execute();
        const last = rows.at(-1);
        if (!last) break;
        await target.insertInto(table).values(rows).execute();
        after = last.id;
      }
    }
  });
}

export async function isEmpty(db: Db): Promise<boolean> {
  for (const table of ALL_TABLES) if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) return false;
  return true;
}

export async function shopIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('shops').select('id').execute()).map(({ id }) => id);
}

/** Devices see the new epoch and read everything again. Links end, since any of them may have been spent since. */
export async function markRestored(db: Db, epoch: string): Promise<void> {
  await db.updateTable('shops').set({ epoch }).execute();
  await db.deleteFrom('links').execute();
}
