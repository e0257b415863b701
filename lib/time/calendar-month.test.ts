import fc from 'fast-check';

import { addCalendarMonths, listMonthGridDates } from './calendar-month';
import { addCalendarDays } from './local-date';

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2028-02-29', 48, '2032-02-29'],
  ['2027-01-01', -1, '2026-12-01'],
])('%s plus %d months is %s', (date, monthCount, expectedDate) => {
  expect(addCalendarMonths(date, monthCount)).toBe(expectedDate);
});

test.each([
  [1, '2027-02-01'],
  [0, '2027-01-31'],
  [6, '2027-01-30'],
] as const)('with weeks from weekday %d, February 2027 starts at %s', (weekday, expectedDate) => {
  expect(listMonthGridDates('2027-02', weekday)[0]).toBe(expectedDate);
});

test('the grid starts on the right day when that day has no midnight', () => {
  setTimeZone('America/Asuncion');

  expect(listMonthGridDates('2023-10', 0)[0]).toBe('2023-10-01');
});

test('the grid starts on the first weekday and holds the whole month', () => {
  const weekday = fc.constantFrom(0, 1, 2, 3, 4, 5, 6);
  fc.assert(
    fc.property(fc.nat(240), weekday, (monthCount, firstWeekday) => {
      const firstDate = addCalendarMonths('2027-01-01', monthCount);
      const lastDate = addCalendarDays(addCalendarMonths(firstDate, 1), -1);
      const dates = listMonthGridDates(firstDate.slice(0, 7), firstWeekday);
      expect(new Date(dates[0] ?? '').getUTCDay()).toBe(firstWeekday);
      expect(dates).toEqual(expect.arrayContaining([firstDate, lastDate]));
    }),
  );
});
