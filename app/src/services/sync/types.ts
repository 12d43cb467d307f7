import type { Records, Resource } from '@quotation/domain/api';
import type { Instant } from '@quotation/domain/calendar';
import type { Problem } from '@quotation/domain/errors';
import type { CustomerInput, CustomerPatch } from '@quotation/domain/schemas/customer';
import type { ProductInput, ProductPatch } from '@quotation/domain/schemas/product';
import type { PurchaseOrderInput, PurchaseOrderPatch } from '@quotation/domain/schemas/purchaseOrder';
import type { QuotationInput, QuotationPatch } from '@quotation/domain/schemas/quotation';
import type { ShopPatch } from '@quotation/domain/schemas/shop';
import type { DocumentPhoto } from '@/platform/documentPhoto';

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
  /** The URI, if it was already given once. */
  knownUri(path: string, size: PhotoSize): string | null;
  /** Calls `listener` once the URI is known, however many tries that takes. Returns the way to stop. */
  watch(path: string, size: PhotoSize, listener: () => void): () => void;
  /** The thumbnail. Null when it cannot be had now. */
  forDocument(path: string): Promise<DocumentPhoto | null>;
  uploadState(path: string): WriteState;
  retry(path: string): void;
  /** Gives up on a failed upload. */
  discard(path: string): Promise<void>;
  unsent(): { path: string; state: WriteState }[];
}

/** Text that belongs to one user in one shop and never leaves the device. It outlasts signing out. */
export interface PrivateNotes {
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A record that has writes which the server has not stored. */
export interface UnsentRecord {
  resource: Resource;
  id: string;
  /** The server does not have the record at all. */
  isNew: boolean;
  savedAt: Instant;
  state: WriteState;
  /** It failed, and it holds a quotation's content that `keepAsCopy` can save. */
  copyable: boolean;
}

/** Something that the device did by itself, which the user should know. It stays until dismissed. */
export interface SyncNotice {
  id: string;
  message: string;
  about: { resource: Resource; id: string };
}

export interface SyncStatus {
  /** The link is down, or the last call went unanswered. */
  offline: boolean;
  /** These two count records and photos. */
  waiting: number;
  failed: number;
  /** Records read so far, until the device has all that it should hold. */
  firstSync: { done: number } | null;
  /** When false, older quotations and orders are found through the server. */
  holdsAllHistory: boolean;
  /** Why the last exchange with the server did not finish. */
  syncProblem: string | null;
  /** Set while the device's storage is refusing writes. */
  storageProblem: string | null;
  notices: readonly SyncNotice[];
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
  /**
   * As `create`. Only the fields that differ are sent. A draft's content carries the `baseUpdatedAt` that it was edited from.
   * Content for a quotation that was sent meanwhile becomes a quotation of its own, so go by the id of the record returned.
   */
  update<R extends keyof Patches>(resource: R, id: string, patch: Patches[R]): Promise<Records[R]>;
  /** The quotation's number, or null if the server has given none within `ms`. At once when offline. */
  awaitNumber(id: string, ms: number): Promise<string | null>;
  writeState(resource: Resource, id: string): WriteState;
  /** Oldest first. The array keeps its identity until it changes, as does `status()`. */
  unsent(): readonly UnsentRecord[];
  status(): SyncStatus;
  /** These three act on a record whose write failed. */
  retry(resource: Resource, id: string): Promise<void>;
  discard(resource: Resource, id: string): Promise<void>;
  /** Moves a quotation's unsent content to a new draft, and gives that draft's id. */
  keepAsCopy(id: string): Promise<string>;
  dismissNotice(id: string): Promise<void>;
  /** Sends what waits and pulls what changed. Never rejects: `status()` says how it went. */
  refresh(): Promise<void>;
  subscribe(listener: () => void): () => void;
}
