import { expect, test } from 'vitest';
import { createdOn } from './homeFigures';

test("a day runs from midnight to midnight in the shop's zone, also when the clocks change", () => {
  const quotations = [
    { createdAt: '2027-03-14T04:59:59.999Z', total: 1000 },
    { createdAt: '2027-03-14T05:00:00.000Z', total: 0.1 },
    { createdAt: '2027-03-15T03:59:59.999Z', total: 0.2 },
    { createdAt: '2027-03-15T04:00:00.000Z', total: 1000 },
  ];
  expect(createdOn(quotations, '2027-03-14', 'America/New_York')).toEqual({ count: 2, value: 0.3 });
});
