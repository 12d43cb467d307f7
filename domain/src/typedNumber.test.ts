import { expect, test } from 'vitest';
import { measuredArea, readLength } from './measure';
import { readNumber } from './typedNumber';

test.each([
  ['45,50', 45.5],
  ['1,250', 1250],
  ['1,25,000.50', 125000.5],
  ['1,250,000', 1250000],
  ['1.250,50', 1250.5],
  ['1 250', 1250],
  ['₹ 450', 450],
  ['Rs. 1,250/-', 1250],
  ['rs.99', 99],
  ['INR 5', 5],
  [' 12 ', 12],
  ['.5', 0.5],
  ['12.', 12],
  ['45.500', 45.5],
  ['१२३.५', 123.5],
  ['૪૫', 45],
  ['0', 0],
  ['', null],
])('the price %j is %j', (typed, value) => {
  expect(readNumber(typed, 'price', 'Price')).toEqual({ ok: true, value });
});

test.each([
  ['12abc', 'Price is not a number'],
  ['1.2.3', 'Price is not a number'],
  ['1e3', 'Price is not a number'],
  ['1,2,3', 'Price is not a number'],
  ['10%', 'Price is not a number'],
  ['.', 'Price is not a number'],
  ['₹', 'Price is not a number'],
  ['12 6', 'Price is not a number'],
  ['1.005', 'Price can have at most 2 decimals'],
  ['-5', 'Price must be 0 or more and under 100,000,000'],
  ['10,00,00,000', 'Price must be 0 or more and under 100,000,000'],
])('the price %j is refused', (typed, message) => {
  expect(readNumber(typed, 'price', 'Price')).toEqual({ ok: false, message });
});

test('each kind has its own sign and range', () => {
  expect(readNumber('10 %', 'percent', 'Discount')).toEqual({ ok: true, value: 10 });
  expect(readNumber('0,125', 'quantity', 'Quantity')).toEqual({ ok: true, value: 0.125 });
  expect(readNumber('₹10', 'percent', 'Discount').ok).toBe(false);
  expect(readNumber('100.5', 'percent', 'Discount').ok).toBe(false);
  expect(readNumber('0', 'quantity', 'Quantity').ok).toBe(false);
  expect(readNumber('2.5', 'count', 'Pieces')).toEqual({ ok: false, message: 'Pieces must be a whole number' });
});

test.each([`12'6"`, '12 ft 6 in', '12’6”', `12' 6`, `12'-6"`, `12'6''`, '12.5', '12,5 FT', '150"', '१२ ft ६ in'])(
  '%s is 150 inches',
  (typed) => {
    expect(readLength(typed, 'ft', 'Length').value.toNumber()).toBe(150);
  },
);

test.each(['3.6', '3,6 m', '3,600', '360 cm', '3,600mm'])('%s is 360 centimetres', (typed) => {
  expect(readLength(typed, 'm', 'Length').value.toNumber()).toBe(360);
});

test.each(['12 6', '12abc', `'`, '0', '3 m', '1.2.3'])('%s is not a length in feet', (typed) => {
  expect(readLength(typed, 'ft', 'Length').ok).toBe(false);
});

test('measurements are exact in inches, less the openings', () => {
  const part = (length, width, count = 1, deduct = false) => ({ length, width, count, deduct });
  expect(measuredArea({ unit: 'ft', parts: [part(`12'8"`, '9')] })).toBe(114);
  expect(measuredArea({ unit: 'ft', parts: [part('8', '7', 4), part(`2'6"`, '7', 1, true)] })).toBe(206.5);
  expect(measuredArea({ unit: 'm', parts: [part('3.6', '400 cm')] })).toBe(14.4);
  expect(measuredArea({ unit: 'm', parts: [part('3.6', '')] })).toBeNull();
});
