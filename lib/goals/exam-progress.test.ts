import fc from 'fast-check';

import { addCalendarDays } from '@/lib/time/local-date';

import { calculateExamProgress } from './exam-progress';

function calculateProgress(createdTime: string, examDate: string, currentTime: string) {
  const createdAt = new Date(createdTime).getTime();
  return calculateExamProgress({ createdAt, examDate }, new Date(currentTime).getTime());
}

test.each([
  ['2027-02-01T23:59', 0],
  ['2027-02-02T00:00', 0.1],
  ['2027-02-06T10:00', 0.5],
  ['2027-02-11T00:00', 1],
])('an exam set 10 days ahead, seen at %s, is at %d', (currentTime, expectedProgress) => {
  expect(calculateProgress('2027-02-01T10:00', '2027-02-11', currentTime)).toBe(expectedProgress);
});

test('an exam created for today is at 1', () => {
  expect(calculateProgress('2027-02-01T10:00', '2027-02-01', '2027-02-01T10:00')).toBe(1);
});

test('progress stays at 1 after the exam', () => {
  expect(calculateProgress('2027-02-01T10:00', '2027-02-11', '2028-01-01T10:00')).toBe(1);
});

test('progress is 0 when the clock is set before the creation date', () => {
  expect(calculateProgress('2027-02-01T10:00', '2027-02-11', '2027-01-20T10:00')).toBe(0);
});

test('the 23-hour day of the spring clock change counts as one day', () => {
  expect(calculateProgress('2027-03-27T23:30', '2027-03-31', '2027-03-29T00:00')).toBe(0.5);
});

test('the 25-hour day of the autumn clock change counts as one day', () => {
  expect(calculateProgress('2027-10-30T00:00', '2027-11-03', '2027-10-31T23:59')).toBe(0.25);
});

test('a day whose midnight is skipped counts as one day', () => {
  setTimeZone('America/Santiago');

  expect(calculateProgress('2027-09-04T12:00', '2027-09-06', '2027-09-05T01:00')).toBe(0.5);
});

test('29 February counts in a leap year', () => {
  expect(calculateProgress('2028-02-28T10:00', '2028-03-01', '2028-02-29T10:00')).toBe(0.5);
});

test('the creation date is the local date, not the UTC date', () => {
  setTimeZone('Asia/Kolkata');

  expect(calculateProgress('2027-02-10T00:10', '2027-02-12', '2027-02-11T12:00')).toBe(0.5);
});

test('progress lies between 0 and 1 and never falls as time passes', () => {
  const timestamp = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2038, 0) });
  fc.assert(
    fc.property(timestamp, fc.nat(3653), timestamp, timestamp, (createdAt, dayCount, ...times) => {
      const exam = { createdAt, examDate: addCalendarDays('2027-01-01', dayCount) };
      const earlierProgress = calculateExamProgress(exam, Math.min(...times));
      const laterProgress = calculateExamProgress(exam, Math.max(...times));
      expect(earlierProgress).toBeGreaterThanOrEqual(0);
      expect(laterProgress).toBeGreaterThanOrEqual(earlierProgress);
      expect(laterProgress).toBeLessThanOrEqual(1);
    }),
  );
});
