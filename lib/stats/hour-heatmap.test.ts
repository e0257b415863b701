import { createHourGrid, findPeakHour } from './hour-heatmap';

test('the peak hour is summed over all weekdays', () => {
  const totals = [
    { weekday: 1, hour: 9, minutes: 60 },
    { weekday: 1, hour: 20, minutes: 40 },
    { weekday: 2, hour: 20, minutes: 40 },
  ];

  expect(findPeakHour(createHourGrid(totals, 1))).toBe(20);
});

test('a grid without sessions has no peak hour', () => {
  expect(findPeakHour(createHourGrid([], 1))).toBeNull();
});
