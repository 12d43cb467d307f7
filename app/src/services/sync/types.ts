import type { Records, Resource } from '@quotation/domain/api';
import type { Problem } from '@quotation/domain/errors';
import type { CustomerInput, CustomerPatch } from '@quotation/domain/schemas/customer';
import type { ProductInput, ProductPatch } from '@quotation/domain/schemas/product';
import type { PurchaseOrderInput, PurchaseOrderPatch } from '@quotation/domain/schemas/purchaseOrder';
import type { QuotationInput, QuotationPatch } from '@quotation/domain/schemas/quotation';
import type { ShopPatch } from '@quotation/domain/schemas/shop';

/** Quotations and orders are listed without their lines, which stay on disk until one is opened. */
export type LinedResource = 'quotations' | 'purchase-orders';
export type Row<R extends Resource> = R extends LinedResource ? Omit<Records[R], 'lines'> : Records[R];

export interface Creates {
  products: ProductInput;
  customers: CustomerInput;
  quotations: QuotationInput;
  'purchase-orders': PurchaseOrderInput;
}

export interface Patches {
  shops: ShopPatch;
  products: ProductPatch;
  customers: CustomerPatch;
  quotations: QuotationPatch;
  'purchase-orders': PurchaseOrderPatch;
}

/** `offline`: the device lacks the record and cannot ask. `missing`: the server has none either. */
export type Lookup<T> = { state: 'ready'; record: T } | { state: 'offline' } | { state: 'missing' };

export type WriteState = { state: 'synced' } | { state: 'waiting' } | { state: 'failed'; problem: Problem };

export type PhotoSize = 'thumb' | 'full';

/** A JPEG on this device: a `file:` URI on the phone, a `blob:` or `data:` URL on the web. */
export interface PreparedPhoto {
  /** At most 1600 px and 1 MB. */
  fullUri: string;
  /** At most 400 px. */
  thumbUri: string;
}

export interface PhotoLibrary {
  /** Keeps the photo on the device, queues its upload and gives its path, `<uuid>.jpg`. */
  add(photo: PreparedPhoto): Promise<string>;
  /** A URI to show, fetched if the device lacks it. Null when it cannot be had now. */
  uri(path: string, size: PhotoSize): Promise<string | null>;
  /** The thumbnail's JPEG bytes in base64, for documents. Null when it cannot be had now. */
  thumbBase64(path: string): Promise<string | null>;
  uploadState(path: string): WriteState;
  retry(path: string): void;
}

/** Text that belongs to one user in one shop and never leaves the device. It outlasts signing out. */
export interface PrivateNotes {
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** One user's view of one shop: the server's rows with this device's unsent writes laid over them. */
export interface ShopStore {
  readonly photos: PhotoLibrary;
  readonly notes: PrivateNotes;
  /** In no order. The array and each row keep their identity until they change. */
  rows<R extends Resource>(resource: R): readonly Row<R>[];
  row<R extends Resource>(resource: R, id: string): Row<R> | undefined;
  /** The whole record, from the device or else from the server. */
  lookUp<R extends Resource>(resource: R, id: string): Promise<Lookup<Records[R]>>;
  /** Resolves once the write is stored on the device. Rejects with a RuleError for bad input, or when storage fails. */
  create<R extends keyof Creates>(resource: R, input: Creates[R]): Promise<Records[R]>;
  /** As `create`. Only the fields that differ are sent. A draft's content carries the `baseUpdatedAt` that it was edited from. */
  update<R extends keyof Patches>(resource: R, id: string, patch: Patches[R]): Promise<Records[R]>;
  /** The quotation's number, or null if the server has given none within `ms`. At once when offline. */
  awaitNumber(id: string, ms: number): Promise<string | null>;
  writeState(resource: Resource, id: string): WriteState;
  /** Sends what waits and pulls what changed. */
  refresh(): Promise<void>;
  subscribe(listener: () => void): () => void;
}
