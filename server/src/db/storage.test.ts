import { sql } from 'kysely';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { testDatabaseUrl } from '../../../tests/support/eitherDatabase';
import { migrate, MIGRATIONS } from './migrations';
import { openStorage, withStorage } from './storage';
import { ALL_TABLES } from './tables';

async function emptyPlace() {
  const dataDir = mkdtempSync(join(tmpdir(), 'quotation-storage-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  return { dataDir, databaseUrl: await testDatabaseUrl() };
}

async function tableNames({ db }) {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  // Triggers fill SQLite's search index from the other tables.
  return names.filter((name) => !name.startsWith('search_')).sort();
}

function withFurther(...statements) {
  return [...MIGRATIONS, ...statements.map((statement) => ({ sqlite: [statement], postgres: [statement] }))];
}

test('backups know every table', async () => {
  expect(await withStorage(await emptyPlace(), tableNames)).toEqual([...ALL_TABLES, 'migrations'].sort());
});

test('a migration that fails changes nothing', async () => {
  await withStorage(await emptyPlace(), async (storage) => {
    const before = await tableNames(storage);
    await expect(migrate(storage, withFurther('create table extra (id text)', 'not sql'))).rejects.toThrow(/syntax/);
    expect(await tableNames(storage)).toEqual(before);
  });
});

test('a database from a newer release is refused', async () => {
  const place = await emptyPlace();
  await withStorage(place, (storage) => migrate(storage, withFurther('create table extra (id text)')));
  await expect(openStorage(place)).rejects.toThrow(/newer release/);
});

// Killing the process cannot show a missing sync, so the settings themselves are checked.
test('a commit is synced to disk', async () => {
  const place = await emptyPlace();
  const [query, expected] = place.databaseUrl
    ? [
        sql`select current_setting('fsync') as fsync, current_setting('synchronous_commit') as commit`,
        { fsync: 'on', commit: 'on' },
      ]
    : [sql`select * from pragma_journal_mode, pragma_synchronous`, { journal_mode: 'wal', synchronous: 2 }];
  expect((await withStorage(place, ({ db }) => query.execute(db))).rows).toEqual([expected]);
});
