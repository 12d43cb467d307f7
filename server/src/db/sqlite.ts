import Sqlite from 'better-sqlite3';
import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { existsSync, writeFileSync } from 'node:fs';
import type { Engine } from './engine';
import { ReaderDriver } from './readerDriver';
import { rebuildSearchIndex, searchCandidates } from './searchIndex';
import type { Db } from './tables';

const CACHED_STATEMENTS = 300;
const CACHE_KB = 8000;
/** Most commits touch the same few index pages, which a longer log copies into the database less often. */
const CHECKPOINT_PAGES = 4000;

/** Kysely's driver, with prepared statements kept and the write lock taken as a transaction begins. */
class WriterDriver extends SqliteDriver {
  readonly #connection: Sqlite.Database;

  constructor(connection: Sqlite.Database) {
    const statements = new LRUCache<string, Sqlite.Statement>({
      max: CACHED_STATEMENTS,
      memoMethod: (text) => connection.prepare(text),
    });
    super({ database: { prepare: (text) => statements.memo(text), close: () => connection.close() } });
    this.#connection = connection;
  }

  override async beginTransaction(_: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    this.#connection.exec(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate');
  }

  /** A full disk ends the transaction by itself, and a second rollback would hide that error behind its own. */
  override async rollbackTransaction(): Promise<void> {
    if (this.#connection.inTransaction) this.#connection.exec('rollback');
  }
}

function kyselyOn(driver: Driver): Db {
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

/** With no file, the database lives in memory. */
export function openSqlite(file?: string): Engine {
  // SQLite would create it readable by everyone. Its side files take this one's mode.
  if (file && !existsSync(file)) writeFileSync(file, '', { mode: 0o600, flag: 'a' });
  const connection = new Sqlite(file ?? ':memory:');
  connection.pragma('journal_mode = wal');
  connection.pragma('synchronous = full');
  connection.pragma('fullfsync = on');
  connection.pragma(`cache_size = -${CACHE_KB}`);
  connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  const db = kyselyOn(new WriterDriver(connection));
  const newReader = (): Db => (file ? kyselyOn(new ReaderDriver(file)) : db);
  const readers = { analytics: newReader(), search: newReader() };
  return {
    kind: 'sqlite',
    db,
    readers,
    narrowSearch: (shopId, words) => searchCandidates(db, shopId, words),
    lockSchema: async () => {},
    async scrub() {
      await rebuildSearchIndex(db);
      await sql`vacuum`.execute(db);
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
      if (rows[0]?.busy) throw Object.assign(new Error('A reader still needs the write-ahead log'), { code: 'SQLITE_BUSY' });
    },
    async close() {
      if (file) for (const reader of Object.values(readers)) await reader.destroy();
      await db.destroy();
      connection.close();
    },
  };
}
