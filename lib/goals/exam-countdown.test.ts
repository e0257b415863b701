import { formatRemainingDays, getExamCountdown } from './exam-countdown';

const EXAM = { createdAt: new Date('2027-02-01T10:00').getTime(), examDate: '2028-03-01' };

test.each([
  ['2028-02-28', 'upcoming', 2],
  ['2028-03-01', 'today', 0],
  ['2028-03-02', 'completed', -1],
])('on %s the status is %s with %d days remaining', (today, status, remainingDayCount) => {
  expect(getExamCountdown(EXAM, today)).toMatchObject({ status, remainingDayCount });
});

test('the percentage stays below 100 until exam day', () => {
  expect(getExamCountdown(EXAM, '2028-02-29').percent).toBe(99);
});

test.each([
  [-1, 'completed'],
  [0, 'today'],
  [1, 'tomorrow'],
  [3653, 'in 3,653 days'],
])('%d remaining days read "%s"', (remainingDayCount, expectedText) => {
  expect(formatRemainingDays(remainingDayCount)).toBe(expectedText);
});
