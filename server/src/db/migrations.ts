import { sql } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Engine } from './engine';
import { FORMAT_1 } from './formats/1';
import { FORMAT_2 } from './formats/2';

type Migration = Record<Engine['kind'], readonly string[]>;

/** One entry for each version of the stored format. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [{ sqlite: FORMAT_1, postgres: FORMAT_1 }, FORMAT_2];

/** Brings the database up to this release, wholly or not at all. */
export async function migrate(engine: Engine, migrations = MIGRATIONS): Promise<void> {
  await engine.db.transaction().execute(async (tx) => {
    await engine.lockSchema(tx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(tx);
    const { rows } = await sql<{ version: number | null }>`select max(version) as version from migrations`.execute(tx);
    const stored = rows[0]?.version ?? 0;
    if (stored > migrations.length) {
      throw new OperatorError(
        `The database is from a newer release: its format is ${stored}, and this release reads up to ${migrations.length}. Install the newer release.`,
      );
    }
    for (const [index, migration] of migrations.slice(stored).entries()) {
      for (const statement of migration[engine.kind]) await sql.raw(statement).execute(tx);
      await sql`insert into migrations (version) values (${stored + index + 1})`.execute(tx);
    }
  });
}
