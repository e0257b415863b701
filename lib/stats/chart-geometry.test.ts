import fc from 'fast-check';

import { calculateAxisTicks, getHeatLevel, layOutBars } from './chart-geometry';

const PLOT = { width: 280, height: 100, maxValue: 400 };

test.each([
  [0, [10, 20, 30]],
  [50, [15, 30, 45, 60]],
  [175, [60, 120, 180]],
  [600, [180, 360, 540, 720]],
])('the axis for %i minutes has round ticks', (maxMinutes, expectedTicks) => {
  expect(calculateAxisTicks(maxMinutes)).toEqual(expectedTicks);
});

test('the axis always covers the tallest bar with at most four ticks', () => {
  fc.assert(
    fc.property(fc.nat(5000), (maxMinutes) => {
      const ticks = calculateAxisTicks(maxMinutes);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(maxMinutes);
      expect(ticks.length).toBeLessThanOrEqual(4);
    }),
  );
});

test('the top of a stacked bar is at its total', () => {
  expect(layOutBars([[100, 0, 100]], PLOT)).toMatchObject([[{ y: 75 }, null, { y: 50 }]]);
});

test('every segment has a positive height and stays inside the plot', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { maxLength: 4 }), (values) => {
      const segments = layOutBars([values], PLOT).flatMap((bar) =>
        bar.flatMap((segment) => segment ?? []),
      );
      for (const { y, height } of segments) {
        expect(height).toBeGreaterThan(0);
        expect(y).toBeGreaterThanOrEqual(-1e-9);
        expect(y + height).toBeLessThanOrEqual(PLOT.height + 1e-9);
      }
    }),
  );
});

test.each([
  [0, 0, 0],
  [1, 600, 1],
  [600, 600, 4],
])('%i of at most %i minutes has heat level %i', (value, maxValue, expectedLevel) => {
  expect(getHeatLevel(value, maxValue)).toBe(expectedLevel);
});
