import { expect, test } from 'vitest';
import { joinFeetAndInches, splitFeetAndInches } from './feetAndInches';
import { readLength } from './measure';

test.each([
  ['12', '6', 150],
  ['12.5', '', 150],
  [`12'6"`, '', 150],
  ['12 ft 6 in', '', 150],
  ['', '9', 9],
  ['१२', '6,5', 150.5],
])('%j feet and %j inches are %d inches, and stay in their boxes', (feet, inches, total) => {
  const length = joinFeetAndInches(feet, inches);
  const reading = readLength(length, 'ft', 'Length');
  expect(reading.ok && reading.value?.toNumber()).toBe(total);
  expect(splitFeetAndInches(length)).toEqual([feet, inches]);
});

test('inches given twice are refused', () => {
  expect(readLength(joinFeetAndInches(`12'6`, '3'), 'ft', 'Length').ok).toBe(false);
});
