import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine';
import { relayThrough } from './relay';
import { ALL_TABLES, type Db } from './tables';

const CONNECT_TIMEOUT_MS = 5000;
const SCHEMA_LOCK = 7_368_001;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString: string): Engine {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true });
  // A lost connection fails its own query. With no listener, it would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    kind: 'postgres',
    db,
    readers: { analytics: db, search: db },
    relay: relayThrough(pool),
    async lockSchema(transaction) {
      await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(transaction);
    },
    async scrub() {
      await sql`vacuum ${sql.join(ALL_TABLES.map((table) => sql.table(table)))}`.execute(db);
    },
    close: () => pool.end(),
  };
}
