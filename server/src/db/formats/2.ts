// Format 2 adds indexes for searching and for analytics, and changes no row.

const DOCUMENT_TABLES = ['quotations', 'purchase_orders'];

/** Each holds every column that its query reads, since a row is mostly `doc` and costs a page to reach. */
const FOR_ANALYTICS = [
  'drop index quotations_by_sending',
  'create index quotations_by_sending on quotations (shop_id, sent_at, created_by, accepted_at, total) where sent_at is not null',
  'drop index quotations_by_acceptance',
  `create index quotations_by_acceptance on quotations (shop_id, accepted_at, created_by, id, customer_id, taxable)
     where accepted_at is not null`,
  'drop index sales_by_quotation',
  'create index sales_by_quotation on sales (quotation_id, product_id, value)',
  "create index orders_cancelled on purchase_orders (shop_id, quotation_id) where status = 'cancelled'",
];

const COLUMNS = 'search, id, created_at, shop_id';
const indexAllOf = (table: string): string => `insert into search_index select ${COLUMNS}, substr(shop_id, 1, 3) from ${table}`;
const ADD_NEW_TEXT = 'insert into search_waiting values (new.search, new.id, new.created_at, new.shop_id)';

/**
 * A trigram index of the documents' search texts, which triggers keep. `shop_tag` is one trigram that tells most shops apart.
 * New texts wait in a plain table and are indexed 64 at a time, which costs a write far less than one at a time.
 */
const SQLITE_SEARCH = [
  `create virtual table search_index using fts5(search, id unindexed, created_at unindexed, shop_id unindexed, shop_tag,
     tokenize = trigram, detail = none, columnsize = 0)`,
  // Small pages let a lookup skip through a trigram that most texts have.
  "insert into search_index (search_index, rank) values ('pgsz', 256)",
  `create table search_waiting (${COLUMNS})`,
  `create trigger search_waiting_full after insert on search_waiting when new.rowid >= 64 begin
     ${indexAllOf('search_waiting')};
     delete from search_waiting;
   end`,
  `create trigger shops_erased after delete on shops begin
     delete from search_waiting where shop_id = old.id;
     delete from search_index where shop_id = old.id;
   end`,
  ...DOCUMENT_TABLES.flatMap((table) => [
    indexAllOf(table),
    `create trigger ${table}_added after insert on ${table} begin ${ADD_NEW_TEXT}; end`,
    // A search text holds the start of its document's id, so the index finds its own entry.
    `create trigger ${table}_renamed after update of search on ${table} when new.search <> old.search begin
       delete from search_waiting where id = old.id;
       delete from search_index where search like '%' || substr(old.id, 1, 8) || '%' and id = old.id;
       ${ADD_NEW_TEXT};
     end`,
  ]),
];

/** A database that cannot have pg_trgm must still open. Its searches find the same, by reading every text of the shop. */
const POSTGRES_SEARCH = DOCUMENT_TABLES.map(
  (table) => `do $$ begin
    create extension if not exists pg_trgm;
    create index ${table}_by_text on ${table} using gin (search gin_trgm_ops) with (gin_pending_list_limit = 64);
  exception when insufficient_privilege or undefined_file or undefined_object or feature_not_supported then null;
  end $$`,
);

export const FORMAT_2 = { sqlite: [...FOR_ANALYTICS, ...SQLITE_SEARCH], postgres: [...FOR_ANALYTICS, ...POSTGRES_SEARCH] };
