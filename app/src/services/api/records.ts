import type { ChangePage, NewestPage, Records, Resource } from '@quotation/domain/api';
import type { Instant } from '@quotation/domain/calendar';
import type { Call } from './client';

export interface NewestQuery {
  q?: string;
  /** One status, or several with commas between. */
  status?: string;
  customerId?: string;
  before?: string;
  limit?: number;
}

/** The routes that every kept resource shares. `key` makes a repeated write harmless. */
export interface RecordsApi {
  changes<R extends Resource>(resource: R, updatedSince: Instant | undefined, limit: number): Promise<ChangePage<Records[R]>>;
  newest<R extends 'quotations' | 'purchase-orders'>(resource: R, query: NewestQuery): Promise<NewestPage<Records[R]>>;
  get<R extends Resource>(resource: R, id: string): Promise<Records[R]>;
  create<R extends Resource>(resource: R, body: object, key: string): Promise<Records[R]>;
  update<R extends Resource>(resource: R, id: string, body: object, key: string): Promise<Records[R]>;
}

export function recordsApi(call: Call): RecordsApi {
  const at = (resource: Resource, id: string): string => `/${resource}/${encodeURIComponent(id)}`;
  return {
    changes: (resource, updatedSince, limit) => call({ url: `/${resource}`, params: { updatedSince, limit } }),
    newest: (resource, query) => call({ url: `/${resource}`, params: { order: 'newest', ...query } }),
    get: (resource, id) => call({ url: at(resource, id) }),
    create: (resource, data, key) => call({ method: 'POST', url: `/${resource}`, data, headers: { 'Idempotency-Key': key } }),
    update: (resource, id, data, key) =>
      call({ method: 'PATCH', url: at(resource, id), data, headers: { 'Idempotency-Key': key } }),
  };
}
