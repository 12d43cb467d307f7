import { afterEach, expect, test, vi } from 'vitest';
import { isTimeZone, showMoment } from './shopTime';

afterEach(() => vi.restoreAllMocks());

test("an engine that knows only Calcutta still tells an Indian shop's time", () => {
  const RealFormat = Intl.DateTimeFormat;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    return new RealFormat(locale, options);
  });
  expect(showMoment('2027-01-05T18:35:00.000Z', 'Asia/Kolkata')).toBe('06 Jan 2027, 12:05 am');
  expect(isTimeZone('Asia/Nowhere')).toBe(false);
});
