import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { formatDueDay, formatDueTime, formatInterval } from './format-due';

test.each([
  [10 * MINUTE_MS, '10 min'],
  [DAY_MS, '1 day'],
  [364 * DAY_MS, '364 days'],
  [365 * DAY_MS, '1 year'],
  [550 * DAY_MS, '1.5 years'],
])('an interval of %d ms reads "%s"', (intervalMs, expectedLabel) => {
  expect(formatInterval(intervalMs)).toBe(expectedLabel);
});

test.each([
  ['2027-02-01T23:59', 'later today', 'today at 23:59'],
  ['2027-02-02T00:00', 'tomorrow', 'tomorrow at 00:00'],
  ['2027-02-09T08:00', 'in 8 days', 'on 9 February at 08:00'],
])('on 1 February, %s reads "%s" or "%s"', (dueTime, expectedDay, expectedTime) => {
  const dueAt = new Date(dueTime).getTime();

  expect(formatDueDay(dueAt, '2027-02-01')).toBe(expectedDay);
  expect(formatDueTime(dueAt, '2027-02-01', true)).toBe(expectedTime);
});
