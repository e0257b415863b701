import { calculateGoalProgress, countElapsedDays } from './daily-goal';
import { summarizePeriod } from './period-summary';

const WEEK = { startDate: '2027-02-01', endDate: '2027-02-07' };

test.each([
  ['2027-02-03', 3],
  ['2027-03-01', 7],
])('on %s the week has %i elapsed days', (today, expectedCount) => {
  expect(countElapsedDays(WEEK, today)).toBe(expectedCount);
});

test.each([
  ['is the share of the goal for the whole period', 420, 120, 0.5],
  ['stops at 1', 900, 120, 1],
  ['counts study days when the goal is off', 420, 0, 1 / 7],
])('goal progress %s', (_, minutes, dailyGoalMin, expectedProgress) => {
  const summary = summarizePeriod(
    [{ barIndex: 0, subjectId: null, sessionCount: 1, minutes }],
    7,
    null,
  );

  expect(calculateGoalProgress({ ...summary, range: WEEK }, dailyGoalMin)).toBe(expectedProgress);
});
