import type { Records, Resource } from '@quotation/domain/api';
import type { LinedResource, Row } from './types';

export const RESOURCES: readonly Resource[] = ['shops', 'members', 'products', 'customers', 'quotations', 'purchase-orders'];

export type AnyRecord = Records[Resource];
export type Fields = Record<string, unknown>;

export function isLined(resource: Resource): resource is LinedResource {
  return resource === 'quotations' || resource === 'purchase-orders';
}

export function rowOf<R extends Resource>(record: Records[R] | Row<R>): Row<R> {
  if (!('lines' in record)) return record as Row<R>;
  const { lines, ...row } = record;
  return row as Row<R>;
}

export function perResource<T>(make: (resource: Resource) => T): Record<Resource, T> {
  return Object.fromEntries(RESOURCES.map((resource) => [resource, make(resource)])) as Record<Resource, T>;
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** The fields that `next` gives and that differ from those of `before`. */
export function differences<T extends object>(before: object, next: T): Partial<T> {
  const differing = Object.entries(next).filter(
    ([field, value]) => value !== undefined && !sameValue(value, (before as Fields)[field]),
  );
  return Object.fromEntries(differing) as Partial<T>;
}
