import {
  calculateChangePercent,
  formatChange,
  formatHour,
  formatPeriodLabel,
  formatSessionStart,
} from './format-stats';

test.each([
  ['day', '2027-01-10', '2027-01-10', 'Today'],
  ['day', '2027-01-09', '2027-01-09', 'Yesterday'],
  ['day', '2026-12-31', '2026-12-31', 'Thu 31 December 2026'],
  ['week', '2027-01-04', '2027-01-10', '4 – 10 January'],
  ['week', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['week', '2026-12-21', '2026-12-27', '21 – 27 December 2026'],
  ['month', '2027-01-01', '2027-01-31', 'January 2027'],
] as const)('labels the %s from %s to %s', (period, startDate, endDate, expectedLabel) => {
  expect(formatPeriodLabel(period, { startDate, endDate }, '2027-01-10')).toBe(expectedLabel);
});

test.each([
  [0, false, '12 am'],
  [12, false, '12 pm'],
  [20, false, '8 pm'],
  [24, false, '12 am'],
  [6, true, '06:00'],
])('formats hour %i with uses24HourClock %s', (hour, uses24HourClock, expectedText) => {
  expect(formatHour(hour, uses24HourClock)).toBe(expectedText);
});

test.each([
  [118, 100, 0, '+18% vs this time last week'],
  [50, 100, 1, '−50% vs the week before'],
  [999, 1000, 0, 'Level with this time last week'],
  [25, 0, 0, 'No sessions by this time last week'],
  [0, 0, 1, 'No sessions the week before'],
])('describes %i minutes after %i', (minutes, previousMinutes, offset, expectedText) => {
  expect(formatChange(calculateChangePercent(minutes, previousMinutes), 'week', offset)).toBe(
    expectedText,
  );
});

test('a session keeps the start time of the place where it was recorded', () => {
  setTimeZone('Asia/Kolkata');

  expect(formatSessionStart({ localDate: '2027-02-01', localHour: 8, localMinute: 15 }, true)).toBe(
    '08:15',
  );
});
