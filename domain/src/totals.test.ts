import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import house from '../../tests/cases/house.json';
import cases from '../../tests/cases/totals.json';
import { coverOf, quantityOf } from './area';
import { sumMoney } from './decimal';
import { footerRows } from './footerRows';
import { showWorking } from './lineText';
import { newQuotation } from './records/quotation';
import { newShop } from './records/shop';
import { parseInput } from './schemas/parse';
import { quotationInputSchema } from './schemas/quotation';
import { boxCount, figureLine, footerOf, rateBeforeTax, savingOf, termsForFinalPrice } from './totals';

const id = '3f9a21c7-0000-4000-8000-000000000001';
const now = '2027-01-06T06:00:00.000Z';
const writer = { shop: newShop({ id, name: 'Test Tiles' }, now), uid: id, now };
const quote = (input) =>
  newQuotation(
    parseInput(quotationInputSchema, { id, ...input, lines: input.lines.map((line) => ({ nameSnapshot: 'Tile', ...line })) }),
    writer,
  );
const tile = { unit: 'box', unitPrice: 100, coverageSqftPerBox: 15.5 };

test.each([...cases, house])('$name', ({ quotation, expected }) => {
  const priced = quote(quotation);
  expect(priced).toMatchObject(expected);
  expect(quote(JSON.parse(JSON.stringify(priced)))).toEqual(priced);
});

test('a unit is read in any letter case', () => {
  expect(quote({ lines: [{ ...tile, unit: ' Box ', areaSqft: 100 }] }).lines).toMatchObject([{ unit: 'box', qty: 7 }]);
});

describe('refusals name their field', () => {
  test.each([
    [{ lines: [{ ...tile, qty: 0 }] }, 'lines.0.qty', /above 0/],
    [{ lines: [tile] }, 'lines.0.qty', /quantity or an area/],
    [{ lines: [{ unit: 'box', unitPrice: 1, areaSqft: 10 }] }, 'lines.0.areaSqft', /coverage per box/],
    [{ lines: [{ ...tile, unit: 'piece', areaSqm: 10 }] }, 'lines.0.areaSqm', /pieces per box/],
    [{ lines: [{ ...tile, coverageSqftPerBox: 0.001, areaSqft: 1e6 }] }, 'lines.0.areaSqft', /1,000,000/],
    [{ lines: [{ ...tile, unitPrice: 1.005, qty: 1 }] }, 'lines.0.unitPrice', /2 decimals/],
    [{ lines: [{ ...tile, qty: 1, lineDiscountPct: 101 }] }, 'lines.0.lineDiscountPct', /between 0 and 100/],
    [{ lines: [{ ...tile, qty: 1, note: 'a\0b' }] }, 'lines.0.note', /NUL/],
    [{ lines: [{ ...tile, qty: 1 }], discountAmount: 100.01 }, 'discountAmount', /more than the subtotal/],
    [{ lines: [{ ...tile, qty: 1 }], discountAmount: 1, discountPct: 1 }, 'discountAmount', /not both/],
    [{ lines: [{ ...tile, unitPrice: 1e6, qty: 1e6 }] }, 'lines', /total must be under/],
    [{ lines: Array(501).fill(tile) }, 'lines', /at most 500 lines/],
    [{ lines: [], validUntil: '2027-02-30' }, 'validUntil', /a date/],
  ])('%# %s', (input, field, message) => {
    expect(() => quote(input)).toThrow(expect.objectContaining({ field, message: expect.stringMatching(message) }));
  });
});

test("the house's working, boxes and saving", () => {
  const { lines } = quote(house.quotation);
  expect(showWorking(lines[0])).toBe('330 sq ft + 8% → 23 boxes, 356.5 sq ft');
  expect(showWorking(lines[1])).toBe('62 sq ft + 10% → 8 boxes, 77.52 sq ft');
  expect(showWorking(lines[3])).toBeNull();
  expect(boxCount(lines)).toBe(75);
  expect(savingOf(lines, house.quotation)).toBe(4523.94);
  expect(rateBeforeTax(lines[10], 18)).toBe(5000);
});

test('a barely used last box can be dropped, and the line then says what is short', () => {
  const [line] = quote({ lines: [{ ...tile, unit: 'sqft', areaSqft: 155.5 }] }).lines;
  expect(coverOf(line)).toEqual({ areaUnit: 'sqft', covered: 170.5, spare: 15, qtyWithoutLastBox: 155 });
  const [dropped] = quote({ lines: [{ ...line, qtyOverride: 155 }] }).lines;
  expect(coverOf(dropped)).toEqual({ areaUnit: 'sqft', covered: 155, spare: -0.5, qtyWithoutLastBox: null });
  expect(showWorking(dropped)).toBe('155.5 sq ft → 10 boxes, 155 sq ft');
  expect(coverOf(quote({ lines: [{ ...tile, areaSqft: 155.775 }] }).lines[0]).qtyWithoutLastBox).toBeNull();
});

describe('laws', () => {
  const seeded = { seed: 2027, numRuns: 1000 };
  const scaled = (min, max, per) => fc.integer({ min, max }).map((n) => n / per);
  const rate = fc.constantFrom(0, 5, 12, 18, 28, 7.25);
  const line = fc.record({
    unit: fc.constant('box'),
    unitPrice: scaled(0, 9_999_999, 100),
    qty: scaled(1, 999_999, 1000),
    lineDiscountPct: scaled(0, 10_000, 100),
    taxPct: rate,
    priceIncludesTax: fc.boolean(),
  });
  const figured = fc.array(line, { minLength: 1, maxLength: 8 }).map((lines) => lines.map((each) => figureLine(each, 0)));

  test('the footer adds up, and only rounding moves it by more than a few paise', () => {
    fc.assert(
      fc.property(figured, scaled(0, 10_000, 100), fc.boolean(), (lines, discountPct, roundTotal) => {
        const footer = footerOf(lines, { discountPct, roundTotal });
        const parts = footerRows({ ...footer, discountPct }, 'GST').filter((row) => row.role === 'part');
        expect(sumMoney(parts.map((row) => row.amount))).toBe(footer.total);
        expect(Math.abs(footer.roundOff)).toBeLessThan(roundTotal ? 0.6 : 0.1);
      }),
      seeded,
    );
  });

  test('boxes cover the need and one fewer would not', () => {
    fc.assert(
      fc.property(
        scaled(1, 500_000, 100),
        scaled(1, 5000, 100),
        scaled(0, 300, 10),
        (areaSqft, coverageSqftPerBox, wastagePct) => {
          const { boxes } = quantityOf({ unit: 'box', areaSqft, coverageSqftPerBox, wastagePct });
          const need = new Big(wastagePct).plus(100).times(areaSqft).div(100);
          expect(need.lte(new Big(boxes).times(coverageSqftPerBox))).toBe(true);
          expect(need.gt(new Big(boxes - 1).times(coverageSqftPerBox))).toBe(true);
        },
      ),
      seeded,
    );
  });

  test('a final price is met exactly, up to the undiscounted total', () => {
    fc.assert(
      fc.property(figured, scaled(0, 100, 100), (lines, share) => {
        const full = footerOf(lines, { roundTotal: true }).total;
        const target = Math.floor(full * share);
        expect(footerOf(lines, termsForFinalPrice(lines, target)).total).toBe(target);
        expect(() => termsForFinalPrice(lines, full + 1)).toThrow(/more than the total/);
      }),
      seeded,
    );
  });
});
