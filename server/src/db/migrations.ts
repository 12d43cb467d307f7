import { sql } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Engine } from './engine';

const RECORD = 'id text primary key, shop_id text not null, created_at bigint not null, updated_at bigint not null';
const DOCUMENT = `${RECORD}, status text not null, valid_until text, customer_id text, search text not null`;

/**
 * One entry for each version of the stored format, in SQL that both databases take. A released entry never changes.
 * `doc` comes last in its table, so that SQLite reaches the other columns without reading it.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table shops (${RECORD}, clock bigint not null, epoch text not null, time_zone text not null,
       tallies text not null, doc text not null)`,
    'create index shops_by_shop on shops (shop_id)',
    `create table members (${RECORD}, email text not null, account_id text, doc text not null)`,
    'create index members_by_change on members (shop_id, updated_at)',
    `create table products (${RECORD}, sku_key text not null, doc text not null)`,
    'create index products_by_change on products (shop_id, updated_at)',
    'create unique index products_by_sku on products (shop_id, sku_key)',
    `create table customers (${RECORD}, doc text not null)`,
    'create index customers_by_change on customers (shop_id, updated_at)',
    `create table quotations (${DOCUMENT}, created_by text not null, sent_at bigint, accepted_at bigint,
       total bigint not null, taxable bigint not null, doc text not null)`,
    'create index quotations_by_change on quotations (shop_id, updated_at)',
    'create index quotations_by_age on quotations (shop_id, created_at, id, status, valid_until, search)',
    'create index quotations_by_customer on quotations (customer_id, shop_id, created_at, id)',
    'create index quotations_by_sending on quotations (shop_id, sent_at) where sent_at is not null',
    'create index quotations_by_acceptance on quotations (shop_id, accepted_at) where accepted_at is not null',
    "create index quotations_by_expiry on quotations (shop_id, valid_until) where status = 'sent'",
    `create table purchase_orders (${DOCUMENT}, quotation_id text not null unique, doc text not null)`,
    'create index orders_by_change on purchase_orders (shop_id, updated_at)',
    'create index orders_by_age on purchase_orders (shop_id, created_at, id, status, valid_until, search)',
    'create index orders_by_customer on purchase_orders (customer_id, shop_id, created_at, id)',
    `create table sales (id text primary key, shop_id text not null, quotation_id text not null, product_id text not null,
       name text not null, value bigint not null)`,
    'create index sales_by_quotation on sales (quotation_id)',
    `create table accounts (id text primary key, uid text not null unique, email text not null unique,
       password_hash text not null, shop_id text, role text)`,
    'create table sessions (id text primary key, account_id text not null, used_at bigint not null)',
    'create index sessions_by_account on sessions (account_id)',
    `create table links (id text primary key, purpose text not null, subject_id text not null, shop_id text,
       expires_at bigint not null)`,
    `create table write_keys (id text primary key, shop_id text not null, fingerprint text not null, record_id text not null,
       stamp bigint not null, reply text)`,
    'create index write_keys_with_reply on write_keys (stamp) where reply is not null',
    `create table deletion_requests (id text primary key, shop_id text, uid text not null, requested_at bigint not null,
       updated_at bigint not null, status text not null, scrubbed integer not null)`,
  ],
];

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
    for (const [index, statements] of migrations.slice(stored).entries()) {
      for (const statement of statements) await sql.raw(statement).execute(tx);
      await sql`insert into migrations (version) values (${stored + index + 1})`.execute(tx);
    }
  });
}
