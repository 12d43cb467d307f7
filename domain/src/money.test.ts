import { expect, test } from 'vitest';
import { amountInWords } from './amountInWords';
import { showMoney, showQuantity } from './money';

test.each([
  [1234567.5, 'INR', '₹12,34,567.50'],
  [999, 'INR', '₹999.00'],
  [-0.01, 'INR', '−₹0.01'],
  [999999999999.99, 'INR', '₹9,99,99,99,99,999.99'],
  [1234567.5, 'USD', '$1,234,567.50'],
  [1000, 'AED', 'AED\u00A01,000.00'],
])('%d %s shows as %s', (amount, currency, shown) => {
  expect(showMoney(amount, currency)).toBe(shown);
});

test('quantities keep their decimals and agree in number', () => {
  expect([showQuantity(1, 'box'), showQuantity(1200.1234, 'sqft'), showQuantity(2, 'piece')]).toEqual([
    '1 box',
    '1,200.1234 sq ft',
    '2 pieces',
  ]);
});

test.each([
  [0.57, 'INR', 'Fifty-seven paise only'],
  [1062.29, 'INR', 'One thousand sixty-two rupees and twenty-nine paise only'],
  [125000.05, 'INR', 'One lakh twenty-five thousand rupees and five paise only'],
  [1.01, 'INR', 'One rupee and one paisa only'],
  [0, 'INR', 'Zero rupees only'],
  [12_340_000_000, 'INR', 'One thousand two hundred thirty-four crore rupees only'],
  [1_250_000, 'USD', 'One million two hundred fifty thousand dollars only'],
])('%d %s in words', (amount, currency, words) => {
  expect(amountInWords(amount, currency)).toBe(words);
});
