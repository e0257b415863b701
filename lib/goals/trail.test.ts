import fc from 'fast-check';

import { createTrailPath, getTrailPosition } from './trail';

test('progress 0 is the start of the trail', () => {
  expect(getTrailPosition(0)).toMatchObject({ x: 70, y: 452, direction: 1 });
});

test('progress 1 is the summit', () => {
  expect(getTrailPosition(1)).toMatchObject({ x: expect.closeTo(205), y: expect.closeTo(122) });
});

test('the direction reverses after a bend', () => {
  expect(getTrailPosition(0.3).direction).toBe(-1);
});

test('the path runs through the bends that are passed and ends at the position', () => {
  expect(createTrailPath(getTrailPosition(0.62))).toMatch(
    /^M70 452L292 404L120 346L249\.6\d* 302\.1\d*$/,
  );
});

test('more progress is never lower on the mountain', () => {
  const progress = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(progress, progress, (...values) => {
      const lowerY = getTrailPosition(Math.min(...values)).y;
      expect(getTrailPosition(Math.max(...values)).y).toBeLessThanOrEqual(lowerY);
    }),
  );
});
