import { expect, test } from 'vitest';
import { readTag, tagPayload } from './qr';
import { customerSearchText, documentSearchText, matchesAll, productSearchText, queryWords } from './search';

const finds = (text, query) => matchesAll(text, queryWords(query));
const id = '3f9a21c7-0000-4000-8000-000000000001';
const shopId = 'aaaaaaaa-0000-4000-8000-000000000002';

test.each(['600x1200', '600 X 1200', '600×1200', '600 x', 'gloss STATUARIO', 'tl-001', 'tl001', 'creme 1200'])(
  '%s finds the tile',
  (query) => {
    expect(
      finds(productSearchText({ name: 'Statuario', sku: 'TL-001', brand: 'Crème', size: '600 × 1200', finish: 'Gloss' }), query),
    ).toBe(true);
  },
);

test('signs are searched as they are', () => {
  const hinge = productSearchText({ name: 'Hinge 4" <SS> & 5% extra', sku: 'H/4"-SS', brand: null, size: null, finish: null });
  expect(['4"', '4”', '5%', '<ss>', '4%', 'hinge brass'].map((query) => finds(hinge, query))).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
});

test.each(['+91 98765-43210', '098765 43210', '6543', '९८७६५', 'meera'])('%s finds the customer', (query) => {
  expect(finds(customerSearchText({ name: 'Meera Nair', phone: '98765 43210' }), query)).toBe(true);
});

test.each(['qt-0042', '42', '3F9A-21C7', '3f9a21c7', 'AAAA-AAAA', 'nair'])('%s finds the quotation', (query) => {
  expect(
    finds(documentSearchText({ id, number: 'QT-0042', printedAsId: shopId }, { name: 'Meera Nair', phone: '' }), query),
  ).toBe(true);
});

test('a tag is read only in its own shop', () => {
  const payload = tagPayload(shopId, { kind: 'product', id });
  expect(payload).toBe(`qt:p:${shopId}:${id}`);
  expect(readTag(`${payload.toUpperCase()}\n`, shopId)).toEqual({ kind: 'product', id });
  expect(readTag(`qt:q:${shopId}:${id}`, shopId)).toEqual({ kind: 'quotation', id });
  expect([readTag(payload, id), readTag('https://example.com', shopId)]).toEqual([null, null]);
});
