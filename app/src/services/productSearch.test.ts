import { newProduct, type Product } from '@quotation/domain/records/product';
import type { Writer } from '@quotation/domain/records/record';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { findProducts } from './productSearch';
import { rowSearch } from './rowSearch';

const writer = { shop: { id: randomUUID() }, now: '2027-01-01T00:00:00.000Z' } as Writer;
const product = (name: string, sku: string, fields: Partial<Product> = {}) =>
  newProduct({ id: randomUUID(), name, sku, price: 1, ...fields }, writer);
const products = [
  product('Zinc hinge', 'H-1', { category: 'hardware' }),
  product('onyx Mist', 'T-2', { category: 'tile', size: '300 × 450' }),
  product('Brass hinge', 'H-10', { category: 'hardware' }),
  product('Onyx', 'T-1', { category: 'tile' }),
  product('Old hinge', 'H-11', { category: 'hardware', archived: true }),
];

test.each([
  ['', {}, ['Brass hinge', 'Onyx', 'onyx Mist', 'Zinc hinge']],
  ['hinge', {}, ['Brass hinge', 'Zinc hinge']],
  [' h-1 ', {}, ['Zinc hinge', 'Brass hinge']],
  ['300x450 ONYX', {}, ['onyx Mist']],
  ['', { category: 'tile' as const }, ['Onyx', 'onyx Mist']],
  ['hinge', { archived: true }, ['Old hinge']],
])('"%s" with %o', (query, filter, names) => {
  expect(findProducts(products, query, filter).map(({ name }) => name)).toEqual(names);
});

test('a long list shows at once, and a search finds its last row before and after the rest is prepared', async () => {
  vi.useFakeTimers();
  const rows = Array.from({ length: 1000 }, (_, n) => ({ name: `row ${1000 + n}` }));
  const textOf = vi.fn(({ name }: { name: string }) => name);
  expect(rowSearch(textOf)(rows, '1999 row')).toEqual([{ name: 'row 1999' }]);
  const search = rowSearch(textOf.mockClear());
  expect(search(rows, '')).toEqual(rows);
  expect(textOf.mock.calls.length).toBeLessThan(rows.length);
  await vi.runAllTimersAsync();
  expect(textOf).toHaveBeenCalledTimes(rows.length);
  expect(search(rows, '1999 row')).toEqual([{ name: 'row 1999' }]);
  vi.useRealTimers();
});

test("a row's text is worked out once, and again only when the row changes", () => {
  const textOf = vi.fn(({ name }: { name: string }) => name);
  const search = rowSearch(textOf);
  const rows = [{ name: 'b' }, { name: 'ab' }];
  expect(search(rows, 'a')).toEqual([{ name: 'ab' }]);
  expect(search([rows[0]!, { name: 'cb' }], 'b')).toEqual([{ name: 'b' }, { name: 'cb' }]);
  expect(textOf).toHaveBeenCalledTimes(3);
});
