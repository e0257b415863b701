import fc from 'fast-check';

import { addCalendarDays } from '@/lib/time/local-date';

import { getComparisonRange, getPeriodRange, getYearRange, STATS_PERIODS } from './periods';

const dates = fc.integer({ min: 0, max: 3000 }).map((days) => addCalendarDays('2024-01-01', days));
const selections = fc.record({
  period: fc.constantFrom(...STATS_PERIODS),
  offset: fc.nat(60),
  firstWeekday: fc.nat(6),
});

test.each([
  [1, '2026-12-28', '2027-01-03'],
  [0, '2027-01-03', '2027-01-09'],
  [6, '2027-01-02', '2027-01-08'],
])('a week starts on firstWeekday %i', (firstWeekday, startDate, endDate) => {
  expect(getPeriodRange({ period: 'week', offset: 0, firstWeekday }, '2027-01-03')).toEqual({
    startDate,
    endDate,
  });
});

test('the month before 31 March 2028 ends on the leap day', () => {
  expect(getPeriodRange({ period: 'month', offset: 1, firstWeekday: 1 }, '2028-03-31')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test('the current period contains today', () => {
  fc.assert(
    fc.property(selections, dates, (selection, today) => {
      const { startDate, endDate } = getPeriodRange({ ...selection, offset: 0 }, today);
      expect(startDate <= today && today <= endDate).toBe(true);
    }),
  );
});

test('consecutive periods have no gap and no overlap', () => {
  fc.assert(
    fc.property(selections, dates, (selection, today) => {
      const previous = getPeriodRange({ ...selection, offset: selection.offset + 1 }, today);
      expect(addCalendarDays(previous.endDate, 1)).toBe(getPeriodRange(selection, today).startDate);
    }),
  );
});

test.each([
  ['today', 'day', 0, '2027-02-03', '2027-02-02', '2027-02-02', '2027-02-02T08:30:59.999Z'],
  [
    'a week in progress',
    'week',
    0,
    '2027-02-03',
    '2027-01-25',
    '2027-01-27',
    '2027-01-27T08:30:59.999Z',
  ],
  [
    'a week after the clocks go forward',
    'week',
    0,
    '2027-03-29',
    '2027-03-22',
    '2027-03-22',
    '2027-03-22T08:30:59.999Z',
  ],
  ['a past week', 'week', 1, '2027-02-03', '2027-01-18', '2027-01-24', null],
  [
    'a month in progress',
    'month',
    0,
    '2027-02-03',
    '2027-01-01',
    '2027-01-03',
    '2027-01-03T08:30:59.999Z',
  ],
  ['a month longer than the last', 'month', 0, '2027-03-30', '2027-02-01', '2027-02-28', null],
] as const)(
  'finds the comparison range for %s',
  (_, period, offset, today, startDate, endDate, cutoffTime) => {
    const now = Date.parse(`${today}T09:30`);

    expect(getComparisonRange({ period, offset, firstWeekday: 1 }, now)).toEqual({
      startDate,
      endDate,
      cutoffAt: cutoffTime && Date.parse(cutoffTime),
    });
  },
);

test('a year is the twelve months that end with the current one', () => {
  expect(getYearRange('2027-01-10', 0)).toEqual({ startDate: '2026-02-01', endDate: '2027-01-31' });
});
