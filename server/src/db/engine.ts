import type { Relay } from './relay';
import type { Db } from './tables';

/** An open database, and the few things that SQLite and PostgreSQL do differently. */
export interface Engine {
  db: Db;
  /** For long reads, which must not hold up other requests. */
  reader: Db;
  /** Set on PostgreSQL, where server processes tell each other of changes through it. */
  relay?: Relay;
  /** Holds other processes back until this transaction ends. */
  lockSchema(transaction: Db): Promise<void>;
  /** Clears deleted rows out of the database's files. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
