import type { Expression, SqlBool } from 'kysely';
import type { Relay } from './relay';
import type { Db } from './tables';

/** An open database, and the few things that SQLite and PostgreSQL do differently. */
export interface Engine {
  kind: 'sqlite' | 'postgres';
  db: Db;
  /** For the long reads of analytics and of broad searches, which must not hold up other requests, or each other. */
  readers: Record<'analytics' | 'search', Db>;
  /** Set on PostgreSQL, where server processes tell each other of changes through it. */
  relay?: Relay;
  /** Set on SQLite. A quick condition that every document with these words meets, if its index can give one. */
  narrowSearch?(shopId: string, words: string[]): Promise<Expression<SqlBool> | undefined>;
  /** Holds other processes back until this transaction ends. */
  lockSchema(transaction: Db): Promise<void>;
  /** Clears deleted rows out of the database's files. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
