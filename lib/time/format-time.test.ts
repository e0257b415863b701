import { formatMinutes, formatNearbyDate, formatTimeOfDay } from './format-time';

test.each([
  [0, '0m'],
  [25, '25m'],
  [120, '2h'],
  [85, '1h 25m'],
])('%i minutes read as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
  [true, '00:05'],
  [false, '12:05 am'],
])('with uses24HourClock %s, five past midnight reads as %s', (uses24HourClock, expected) => {
  expect(formatTimeOfDay(Date.parse('2027-02-01T00:05'), uses24HourClock)).toBe(expected);
});

test.each([
  ['2027-05-14', '14 May'],
  ['2028-05-14', '14 May 2028'],
])('in 2027, %s reads as %s', (date, expected) => {
  expect(formatNearbyDate(date, '2027-02-01')).toBe(expected);
});
