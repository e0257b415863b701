import fc from 'fast-check';

import { addCalendarDays } from '@/lib/time/local-date';

import { calculateStreaks } from './streaks';

const TODAY = '2027-02-03';
const dayOffsets = fc.array(fc.integer({ min: -20, max: 5 }), { maxLength: 40 });

function toDates(offsets: number[]) {
  return offsets.map((offset) => addCalendarDays(TODAY, offset));
}

function countRunEndingAt(offsets: number[], endOffset: number): number {
  return offsets.includes(endOffset) ? 1 + countRunEndingAt(offsets, endOffset - 1) : 0;
}

test.each([
  ['no study days', [], 0, 0],
  ['a run that ends today', ['2027-02-01', '2027-02-02', '2027-02-03'], 3, 3],
  ['a run that ends yesterday', ['2027-01-31', '2027-02-01', '2027-02-02'], 3, 3],
  ['a run that ended two days ago', ['2027-01-30', '2027-01-31', '2027-02-01'], 0, 3],
  ['a longer run before a gap', ['2027-01-30', '2027-01-31', '2027-02-03'], 1, 2],
  ['a date after today', ['2027-02-03', '2027-02-07'], 1, 1],
  ['a run across a new year', ['2025-12-31', '2026-01-01'], 0, 2],
  ['a run across a leap day', ['2024-02-28', '2024-02-29', '2024-03-01'], 0, 3],
])('calculates the streaks of %s', (_, dates, currentStreak, bestStreak) => {
  expect(calculateStreaks(dates, TODAY)).toEqual({ currentStreak, bestStreak });
});

test.each([
  ['23', ['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29'],
  ['25', ['2027-10-30', '2027-10-31', '2027-11-01'], '2027-11-01'],
])('a day of %s hours does not break a streak', (_, dates, today) => {
  expect(calculateStreaks(dates, today).currentStreak).toBe(3);
});

test('the current streak is the run that ends today, or else yesterday', () => {
  fc.assert(
    fc.property(dayOffsets, (offsets) => {
      expect(calculateStreaks(toDates(offsets), TODAY).currentStreak).toBe(
        countRunEndingAt(offsets, 0) || countRunEndingAt(offsets, -1),
      );
    }),
  );
});

test('the best streak is the longest run, whatever the order and repetition of dates', () => {
  fc.assert(
    fc.property(dayOffsets, (offsets) => {
      expect(calculateStreaks(toDates(offsets), TODAY).bestStreak).toBe(
        Math.max(0, ...offsets.map((offset) => countRunEndingAt(offsets, offset))),
      );
    }),
  );
});
