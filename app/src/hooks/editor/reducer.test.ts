import { newQuotation } from '@quotation/domain/records/quotation';
import { describe, expect, test } from 'vitest';
import { copyOfDraft, duplicateOfQuotation } from '@/services/editor/openings';
import { contentOfCopy, editorField, readCopy } from '@/services/editor/readCopy';
import { differsFromCatalogue, readLine } from '@/services/editor/readLine';
import { holdsWork, type WorkingCopy } from '@/services/editor/workingCopy';
import { newId } from '@/services/newId';
import house from '../../../../tests/cases/house.json';
import cases from '../../../../tests/cases/totals.json';
import type { Edit } from './reducer';
import { add, after, enter, now, product, shop, TAP, TILE, type, writer } from './testing/samples';

const first = (copy: WorkingCopy) => readLine(copy.lines[0]!, copy.taxPct);
const layout = (copy: WorkingCopy) => copy.lines.map((line) => `${line.room ?? ''}:${line.id}`).join(' ');
const stored = (content) =>
  newQuotation({ id: newId(), ...content, lines: content.lines.map((line) => ({ nameSnapshot: 'Tile', ...line })) }, writer);
const part = (length: string, width: string, more = {}) => ({ length, width, count: '', deduct: false, ...more });
const measure = (parts, unit: 'ft' | 'm' = 'ft'): Edit => ({ type: 'measure', id: 'a', measurements: { unit, parts } });

test.each([...cases, house])('$name shows its stored figures, and saves unchanged', ({ quotation }) => {
  const draft = stored(quotation);
  const copy = JSON.parse(JSON.stringify(copyOfDraft(draft)));
  expect(draft).toMatchObject(readCopy(copy).footer!);
  expect(newQuotation({ id: draft.id, ...contentOfCopy(copy) }, writer)).toEqual(draft);
});

describe('a line', () => {
  test("waits for its area with the shop's wastage if it is a tile, and otherwise starts at one", () => {
    const copy = after([add('a', TILE, 5), add('b', TAP, 5)]);
    expect(copy.lines).toMatchObject([
      { entry: 'sqft', amount: '', wastagePct: '5' },
      { entry: 'qty', amount: '1' },
    ]);
    expect(readCopy(copy)).toMatchObject({ waiting: 1, footer: { total: 2360 } });
    expect(() => contentOfCopy(copy)).toThrow('Enter the area');
  });

  test('takes the unit of area that was last used', () => {
    expect(after([add('a'), type('a', { entry: 'sqm' }), add('b')]).lines[1]!.entry).toBe('sqm');
  });

  test.each([
    ['45,50', 45.5],
    ['1,250', 1250],
    ['1,25,000.50', 125000.5],
  ])('reads a rate of %s as %d', (unitPrice, total) => {
    expect(first(after([add('a'), type('a', { amount: '15', unitPrice })])).priced?.lineTotal).toBe(total);
  });

  test.each([
    [{ unitPrice: '12abc' }, { unitPrice: 'Rate is not a number' }],
    [{ amount: '0' }, { amount: 'Area must be above 0 and at most 1,000,000' }],
    [{ lineDiscountPct: '101' }, { lineDiscountPct: 'Discount must be between 0 and 100' }],
    [{ wastagePct: '.' }, { wastagePct: 'Wastage is not a number' }],
  ])('with %j marks that field and withholds the total', (changes, wrong) => {
    const copy = after([add('a'), type('a', { amount: '100' }), type('a', changes)]);
    expect(first(copy).wrong).toEqual(wrong);
    expect(readCopy(copy).footer).toBeNull();
  });

  test('with no coverage says why it takes no area', () => {
    const copy = after([add('a', product({ category: 'tile', unit: 'box' })), type('a', { entry: 'sqft', amount: '100' })]);
    expect(first(copy)).toMatchObject({ priced: null, wrong: { amount: expect.stringContaining('coverage per box') } });
  });

  const dropped = after([add('a'), type('a', { amount: '100' }), type('a', { qtyOverride: '6' })]);
  test.each<[string, Edit, string]>([
    ['area', type('a', { amount: '101' }), ''],
    ['unit of area', type('a', { entry: 'sqm' }), ''],
    ['wastage', type('a', { wastagePct: '5' }), ''],
    ['measurements', measure([part('10', '11')]), ''],
    ['product', { type: 'swapProduct', id: 'a', product: product({ coverageSqftPerBox: 10 }) }, ''],
    ['discount', type('a', { lineDiscountPct: '5' }), '6'],
    ['catalogue price', { type: 'updatePrices', products: [{ ...TILE, price: 55 }] }, '6'],
  ])('keeps or clears its override with a new %s', (_what, edit, override) => {
    expect(after([edit], dropped).lines[0]!.qtyOverride).toBe(override);
  });

  test('keeps its area through a swap, and never turns boxes into pieces', () => {
    const plank = product({ name: 'Plank', price: 80, coverageSqftPerBox: 10 });
    expect(first(after([{ type: 'swapProduct', id: 'a', product: plank }], dropped)).priced?.lineTotal).toBe(800);
    const byBox = after([add('a'), type('a', { entry: 'qty', amount: '7' }), { type: 'swapProduct', id: 'a', product: TAP }]);
    expect(first(byBox).missing).toEqual({ amount: 'Enter the quantity' });
  });

  test('is refused past 500', () => {
    const full = after(Array.from({ length: 500 }, (_, index) => add(`l${index}`)));
    expect(() => after([add('more')], full)).toThrow('at most 500 lines');
  });
});

describe('measuring', () => {
  const typed = after([add('a'), type('a', { amount: '100' })]);

  test('adds up walls less openings, and passes over a blank row', () => {
    const parts = [part(`12' 6"`, '8', { count: '2' }), part('', ''), part('7', '3', { deduct: true })];
    const [line] = contentOfCopy(after([measure(parts)], typed)).lines;
    expect(line).toMatchObject({ areaSqft: 179, measurements: { parts: [{ count: 2 }, { count: 1, deduct: true }] } });
    expect(contentOfCopy(after([measure([part('3.6', '400 cm')], 'm')], typed)).lines[0]).toMatchObject({ areaSqm: 14.4 });
  });

  test('leaves a typed area alone until a length is given, and shows no old area after that', () => {
    expect(after([measure([part('', '')], 'm')], typed).lines[0]).toMatchObject({ amount: '100', entry: 'sqft' });
    expect(first(after([measure([part('12', '')])], typed)).wrong).toEqual({ amount: 'Finish the measurements' });
    expect(first(after([measure([part('2', '2', { deduct: true })])], typed)).wrong.amount).toContain('leave no area');
  });

  test('ends when the area is typed over', () => {
    expect(after([measure([part('10', '11')]), type('a', { amount: '120' })], typed).lines[0]!.measurements).toBeUndefined();
  });
});

describe('rooms', () => {
  const flat = after([add('x'), enter('Kitchen'), add('a'), add('b'), enter('Hall'), add('c')]);

  test.each<[Edit[], string]>([
    [[enter('KITCHEN'), add('d')], ':x Kitchen:a Kitchen:b Kitchen:d Hall:c'],
    [[{ type: 'shiftLine', id: 'a', by: 1 }], ':x Kitchen:b Kitchen:a Hall:c'],
    [[{ type: 'shiftLine', id: 'b', by: 1 }], ':x Kitchen:a Kitchen:b Hall:c'],
    [[{ type: 'moveLine', id: 'a', room: 'Hall' }], ':x Kitchen:b Hall:c Hall:a'],
    [[{ type: 'shiftRoom', room: 'Hall', by: -1 }], ':x Hall:c Kitchen:a Kitchen:b'],
    [[{ type: 'renameRoom', room: null, name: 'Porch' }], 'Porch:x Kitchen:a Kitchen:b Hall:c'],
    [[{ type: 'renameRoom', room: 'Kitchen', name: 'kitchen' }], ':x kitchen:a kitchen:b Hall:c'],
    [[{ type: 'renameRoom', room: 'Kitchen', name: 'hall' }], ':x Hall:a Hall:b Hall:c'],
    [
      [{ type: 'copyRoom', room: 'Kitchen', name: 'Pantry', newIds: ['p', 'q'] }],
      ':x Kitchen:a Kitchen:b Hall:c Pantry:p Pantry:q',
    ],
    [[{ type: 'removeRoom', room: 'Hall' }, add('d')], ':x Kitchen:a Kitchen:b Kitchen:d'],
  ])('%j gives %s', (edits, expected) => {
    expect(layout(after(edits, flat))).toBe(expected);
  });

  test('take one discount for all their lines', () => {
    const { lines } = after([{ type: 'discountRoom', room: 'Kitchen', discount: '20' }], flat);
    expect(lines.map((line) => line.lineDiscountPct)).toEqual(['', '20', '20', '']);
  });

  test('Undo returns a line to its place, and keeps what was done since', () => {
    const since: Edit[] = [{ type: 'removeLine', id: 'b' }, { type: 'removeLine', id: 'x' }, enter('Kitchen'), add('d')];
    expect(layout(after([...since, { type: 'restore', from: flat, ids: ['b'] }], flat))).toBe(
      'Kitchen:a Kitchen:b Kitchen:d Hall:c',
    );
  });
});

test('a flat discount above the subtotal is an error on that field', () => {
  const copy = after([add('a', TAP), { type: 'set', changes: { discountKind: 'amount', discount: '2,001' } }]);
  expect(readCopy(copy)).toMatchObject({ footer: null, errors: { discount: 'The discount is more than the subtotal' } });
});

test('a duplicate keeps 500 until its prices are updated to 550, and the original stays', () => {
  const original = stored({ lines: [{ productId: TILE.id, unit: 'box', unitPrice: 500, qty: 10 }] });
  const dearer = { ...TILE, price: 550 };
  const copy = duplicateOfQuotation(original, shop, now);
  expect([readCopy(copy).footer?.subtotal, differsFromCatalogue(copy.lines[0]!, dearer)]).toEqual([5000, true]);
  expect(readCopy(after([{ type: 'updatePrices', products: [dearer] }], copy)).footer?.subtotal).toBe(5500);
  expect(original.subtotal).toBe(5000);
});

test('a copy holds work only once something in it has changed', () => {
  const draft = copyOfDraft(stored(house.quotation));
  expect(holdsWork(after([enter('Kitchen')], draft))).toBe(false);
  expect(holdsWork(after([type(draft.lines[0]!.id, { amount: '331' })], draft))).toBe(true);
  expect(holdsWork(after([add('a'), { type: 'removeLine', id: 'a' }]))).toBe(false);
});

test("the store's refusals are put on the editor's fields", () => {
  const copy = after([add('a'), add('b')]);
  const paths = ['lines.1.areaSqm', 'lines.0.measurements.parts.0.length', 'lines.0.note', 'discountAmount', 'b.amount'];
  expect(paths.map((path) => editorField(path, copy))).toEqual(['b.amount', 'a.amount', 'a.note', 'discount', 'b.amount']);
});
