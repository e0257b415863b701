import fc from 'fast-check';

import {
  addCalendarDays,
  countDaysBetween,
  getNextMidnight,
  isLocalDate,
  toLocalDate,
  toTimestamp,
} from './local-date';
import { HOUR_MS } from './units';

const TIME_ZONES = ['Europe/Berlin', 'America/Santiago', 'Asia/Kolkata', 'Pacific/Kiritimati'];
const dateArbitrary = fc
  .integer({ min: 0, max: 4000 })
  .map((dayCount) => addCalendarDays('2026-01-01', dayCount));

test('a timestamp just after midnight belongs to the local date, not the UTC date', () => {
  setTimeZone('Asia/Kolkata');

  expect(toLocalDate(Date.parse('2027-02-09T18:40:00Z'))).toBe('2027-02-10');
});

test('the day that daylight saving starts lasts 23 hours', () => {
  const dayStart = toTimestamp('2027-03-28');

  expect(getNextMidnight(dayStart) - dayStart).toBe(23 * HOUR_MS);
});

test('adding days crosses 29 February in a leap year', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['2027-02-29', '2027-13-01', '2027-2-1', '', 'tomorrow'])(
  '"%s" is not a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test.each(TIME_ZONES)('the start of a date is on that date in %s', (timeZone) => {
  setTimeZone(timeZone);

  fc.assert(fc.property(dateArbitrary, (date) => toLocalDate(toTimestamp(date)) === date));
});

test('counting days reverses adding them', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    }),
  );
});
