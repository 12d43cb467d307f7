import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heightOf, paginate } from './paginate';

const heights = (pages: { height: number }[][]) => pages.map((page) => page.map(({ height }) => height));

test('every block is placed once and in order, on pages that are neither overfull nor blank', () => {
  const block = fc.record({ height: fc.integer({ min: 1, max: 80 }), keepWithNext: fc.boolean() });
  fc.assert(
    fc.property(fc.array(block, { maxLength: 60, size: 'max' }), (rest) => {
      const blocks = [{ height: 30 }, ...rest];
      const pages = paginate(blocks, 100, () => 80);
      expect(pages.flat()).toEqual(blocks);
      pages.forEach((page, index) => {
        expect(heightOf(page)).toBeGreaterThan(0);
        expect(heightOf(page)).toBeLessThanOrEqual(index === 0 ? 100 : 80);
      });
    }),
    { seed: 1 },
  );
});

test('a heading moves to the next page with its first row', () => {
  const blocks = [{ height: 70 }, { height: 10, keepWithNext: true }, { height: 25 }];
  expect(heights(paginate(blocks, 100, () => 100))).toEqual([[70], [10, 25]]);
});

test('what no page could hold starts where it is and runs on', () => {
  const blocks = [{ height: 30 }, ...[60, 60].map((height) => ({ height, keepWithNext: true })), { height: 10 }];
  expect(heights(paginate(blocks, 100, () => 100))).toEqual([
    [30, 60],
    [60, 10],
  ]);
});
