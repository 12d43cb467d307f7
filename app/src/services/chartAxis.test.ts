import { expect, test } from 'vitest';
import { valueAxis } from './chartAxis';

test.each([
  [0.5, 'INR', 4, '0 1 2 3 4'],
  [1000, 'INR', 1000, '0 250 500 750 1k'],
  [183_400, 'INR', 200_000, '0 50k 1L 1.5L 2L'],
  [31_000_000, 'INR', 40_000_000, '0 1Cr 2Cr 3Cr 4Cr'],
  [1_700_000, 'USD', 2_000_000, '0 500k 1M 1.5M 2M'],
])('the axis for %d %s', (highest, currency, top, labels) => {
  expect(valueAxis(highest, 4, currency)).toEqual({ top, labels: labels.split(' ') });
});
