import { newQuotation } from '@quotation/domain/records/quotation';
import { parseInput } from '@quotation/domain/schemas/parse';
import { quotationInputSchema } from '@quotation/domain/schemas/quotation';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentOfCopy, readCopy } from '@/services/editor/readCopy';
import { readLine } from '@/services/editor/readLine';
import type { WorkingCopy } from '@/services/editor/workingCopy';
import { newId } from '@/services/newId';
import { editedCopy, linesIn, type Edit } from './reducer';
import { add, after, enter, product, TAP, TILE, type, writer } from './testing/samples';

const PRODUCTS = [
  TILE,
  TAP,
  product({ unit: 'sqft', price: 58, coverageSqftPerBox: 15.5 }),
  product({ unit: 'sqm', price: 700.55, coverageSqftPerBox: 9.69, taxPct: 5 }),
  product({ category: 'tile', unit: 'sqft' }),
];
const GOOD = ['1', '7', '14.4', '45,50', ' 12 ', '.5', '१२'];
const BAD = ['', '0', '-1', '12abc', '1.2.3', '.', '1e9', '999999999999'];
const FIELDS = ['amount', 'wastagePct', 'qtyOverride', 'unitPrice', 'lineDiscountPct', 'taxPct'];
const NAMES = ['Kitchen', 'kitchen', 'Hall', 'Bath'];
const RUNS = { seed: 20270106, numRuns: 300 };

/** Each step picks what it acts on from the copy as it then stands. */
function editsFor(copy: WorkingCopy, n: number, texts: string[]): Edit[] {
  const pick = <T>(items: readonly T[], salt = 1): T => items[Math.floor(n / salt) % items.length]!;
  const id = pick(copy.lines)?.id ?? 'none';
  const room = pick([null, ...copy.rooms]);
  const name = pick(NAMES, 3);
  const by = pick([-1, 1] as const, 5);
  const text = pick(texts, 7);
  const added = newId();
  return [
    [add(added, pick(PRODUCTS)), type(added, { amount: text })],
    [add(added, pick(PRODUCTS)), type(added, { amount: text })],
    [type(id, { [pick(FIELDS, 11)]: text })],
    [type(id, { entry: pick(['qty', 'sqft', 'sqm'], 11) })],
    [{ type: 'measure', id, measurements: { unit: 'ft', parts: [{ length: text, width: '9', count: '', deduct: false }] } }],
    [{ type: 'swapProduct', id, product: pick(PRODUCTS, 11) }],
    [{ type: 'copyLine', id, newId: added }],
    [{ type: 'shiftLine', id, by }],
    [{ type: 'moveLine', id, room: name }],
    [{ type: 'removeLine', id }],
    [enter(name)],
    [{ type: 'renameRoom', room, name }],
    [{ type: 'copyRoom', room, name, newIds: linesIn(copy, room).map(newId) }],
    [{ type: 'shiftRoom', room: room ?? name, by }],
    [{ type: 'discountRoom', room, discount: text }],
    [{ type: 'removeRoom', room }],
    [{ type: 'set', changes: { discount: text, discountKind: pick(['percent', 'amount'] as const), roundTotal: by > 0 } }],
  ][Math.floor(n / 1000) % 17] as Edit[];
}

const copies = (texts: string[]) =>
  fc
    .array(fc.noBias(fc.nat(1e6)), { maxLength: 25, size: 'max' })
    .map((steps) => steps.reduce((copy, n) => after(editsFor(copy, n, texts), copy), after([])));

test('lines stay unique, in rooms that exist, and in the order of the rooms', () => {
  fc.assert(
    fc.property(copies(GOOD), ({ lines, rooms, currentRoom }) => {
      const places = lines.map((line) => [null, ...rooms].indexOf(line.room));
      expect(places).toEqual(places.filter((place) => place >= 0).sort((a, b) => a - b));
      expect(new Set(lines.map((line) => line.id)).size).toBe(lines.length);
      expect(new Set(rooms.map((room) => room.toLowerCase())).size).toBe(rooms.length);
      expect([null, ...rooms]).toContain(currentRoom);
    }),
    RUNS,
  );
});

test('whatever is typed, the live footer is the one that is stored, or else a field says why not', () => {
  let saved = 0;
  fc.assert(
    fc.property(fc.oneof(copies(GOOD), copies([...GOOD, ...BAD])), (copy) => {
      const { footer, waiting } = readCopy(copy);
      expect(readCopy(JSON.parse(JSON.stringify(copy))).footer).toEqual(footer);
      expect(JSON.stringify(footer ?? {})).not.toContain('null');
      if (!footer || waiting > 0)
        return void expect(() => contentOfCopy(copy)).toThrow(expect.objectContaining({ kind: 'invalid' }));
      const input = parseInput(quotationInputSchema, { id: copy.id, ...contentOfCopy(copy) });
      expect(newQuotation(input, writer)).toMatchObject(footer);
      saved += 1;
    }),
    RUNS,
  );
  expect(saved).toBeGreaterThan(50);
});

test('Undo of a removed line or room gives back the same lines and rooms', () => {
  fc.assert(
    fc.property(copies(GOOD), (from) => {
      const same = { lines: from.lines, rooms: from.rooms };
      for (const { id } of from.lines)
        expect(
          after(
            [
              { type: 'removeLine', id },
              { type: 'restore', from, ids: [id] },
            ],
            from,
          ),
        ).toMatchObject(same);
      for (const room of [null, ...from.rooms]) {
        const ids = linesIn(from, room).map((line) => line.id);
        expect(
          after(
            [
              { type: 'removeRoom', room },
              { type: 'restore', from, ids, room },
            ],
            from,
          ),
        ).toMatchObject(same);
      }
    }),
    { ...RUNS, numRuns: 100 },
  );
});

test('a keystroke prices one line of 200', () => {
  const ids = Array.from({ length: 200 }, newId);
  const before = after(ids.flatMap((id) => [add(id), type(id, { amount: '100' })]));
  const next = editedCopy(before, type(ids[77]!, { amount: '1000' }));
  const repriced = next.lines.filter((line, index) => readLine(line, 18) !== readLine(before.lines[index]!, 18));
  expect(repriced.map((line) => line.id)).toEqual([ids[77]]);
});
