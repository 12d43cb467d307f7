import type { CalendarDate, Instant } from './calendar';
import type { Role } from './permissions';
import type { Customer } from './records/customer';
import type { Member } from './records/member';
import type { Product } from './records/product';
import type { PurchaseOrder } from './records/purchaseOrder';
import type { Quotation } from './records/quotation';
import type { Shop } from './records/shop';

// The shapes of the server's replies.

/** The records that devices keep, by the path that serves them. */
export interface Records {
  shops: Shop;
  members: Member;
  products: Product;
  customers: Customer;
  quotations: Quotation;
  'purchase-orders': PurchaseOrder;
}

export type Resource = keyof Records;

export interface Session {
  token: string;
  uid: string;
  shopId: string | null;
  role: Role | null;
}

/** The reply to asking for a reset link. It is the same whether or not the address has an account. */
export interface ResetAsked {
  /** False when the server has no mail set up, and its operator prints the link. */
  sendsMail: boolean;
}

export interface StoredPhoto {
  path: string;
}

/** Changes after `updatedSince`, oldest first. */
export interface ChangePage<T> {
  items: T[];
  nextSince: Instant;
  hasMore: boolean;
  /** Changes when a backup is restored. */
  epoch: string;
}

/** `order=newest`: by `createdAt`, newest first. */
export interface NewestPage<T> extends ChangePage<T> {
  /** Pass as `before` for the next page. Null on the last one. */
  nextBefore: string | null;
  /** Of all that match `q` and `customerId`, whatever their status. */
  counts: Record<string, number>;
}

/** The payload of the socket's `shop:changed` event. */
export interface ShopChange {
  resource: Resource;
  id: string;
}

export const ANALYTICS_RANGES = [7, 30, 90] as const;

export interface Analytics {
  quotationCount: number;
  quotationValue: number;
  /** Null when nothing was sent. */
  conversionPct: number | null;
  /** Every day of the range, oldest first. */
  revenueByDay: { date: CalendarDate; revenue: number }[];
  topProducts: { productId: string; name: string; value: number }[];
  topCustomers: { customerId: string; name: string; value: number }[];
}

export interface DeletionRequest {
  id: string;
  uid: string;
  shopId: string | null;
  requestedAt: Instant;
  status: 'pending' | 'done';
}
