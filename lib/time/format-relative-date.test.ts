import { formatRelativeDate } from './format-relative-date';

test.each([
  ['2027-01-10', 'today'],
  ['2027-01-11', 'tomorrow'],
  ['2027-01-09', 'yesterday'],
  ['2027-02-02', 'in 23 days'],
  ['2027-03-10', 'in 59 days'],
  ['2027-03-11', 'in 2 months'],
  ['2028-01-10', 'in 1 year'],
  ['2028-07-10', 'in 18 months'],
  ['2030-07-01', 'in 3 years'],
  ['2037-01-10', 'in 10 years'],
  ['2026-09-14', '4 months ago'],
])('on 2027-01-10, %s is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-10')).toBe(expectedText);
});
