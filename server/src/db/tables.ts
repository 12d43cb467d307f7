import type { Role } from '@quotation/domain/permissions';
import type { Kysely } from 'kysely';

// Times are milliseconds since 1970 and money is in hundredths, so that both databases compare and add them alike.

/** A record as the API sends it, in `doc`, beside the columns that it is found by. */
export interface RecordRow {
  id: string;
  shop_id: string;
  created_at: number;
  updated_at: number;
  doc: string;
}

export interface ShopRow extends RecordRow {
  /** The latest stamp given to any of the shop's rows. */
  clock: number;
  epoch: string;
  time_zone: string;
  /** JSON: how many quotations and orders have each stored status, so that lists need not count them. */
  tallies: string;
}

export interface DocumentRow extends RecordRow {
  status: string;
  /** Null for an order, which never expires. */
  valid_until: string | null;
  customer_id: string | null;
  search: string;
}

interface QuotationRow extends DocumentRow {
  created_by: string;
  sent_at: number | null;
  accepted_at: number | null;
  total: number;
  taxable: number;
}

/** What one product earned in one accepted quotation. */
export interface SaleRow {
  id: string;
  shop_id: string;
  quotation_id: string;
  product_id: string;
  name: string;
  value: number;
}

export interface AccountRow {
  id: string;
  /** The id of the account's member row, or the one that it will have as an owner. It changes with the shop. */
  uid: string;
  email: string;
  password_hash: string;
  shop_id: string | null;
  role: Role | null;
}

/** Sessions and links are keyed by their token's hash. */
interface SessionRow {
  id: string;
  account_id: string;
  used_at: number;
}

export interface LinkRow {
  id: string;
  purpose: 'invite' | 'reset';
  /** The invited member, or the account to reset. */
  subject_id: string;
  shop_id: string | null;
  expires_at: number;
}

export interface WriteKeyRow {
  id: string;
  shop_id: string;
  fingerprint: string;
  record_id: string;
  stamp: number;
  reply: string | null;
}

export interface DeletionRow {
  id: string;
  shop_id: string | null;
  uid: string;
  requested_at: number;
  updated_at: number;
  status: 'pending' | 'done';
  /** 1 once the database's free space has been cleared of what was erased. */
  scrubbed: number;
}

export interface Tables {
  shops: ShopRow;
  members: RecordRow & { email: string; account_id: string | null };
  products: RecordRow & { sku_key: string };
  customers: RecordRow;
  quotations: QuotationRow;
  purchase_orders: DocumentRow & { quotation_id: string };
  sales: SaleRow;
  accounts: AccountRow;
  sessions: SessionRow;
  links: LinkRow;
  write_keys: WriteKeyRow;
  deletion_requests: DeletionRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** The tables that hold a shop's data, each with a `shop_id`. */
export const SHOP_TABLES = [
  'shops',
  'members',
  'products',
  'customers',
  'quotations',
  'purchase_orders',
  'sales',
  'links',
  'write_keys',
] as const;

export const ALL_TABLES = [...SHOP_TABLES, 'accounts', 'sessions', 'deletion_requests'] as const;
