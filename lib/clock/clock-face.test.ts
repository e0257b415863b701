import fc from 'fast-check';

import { MINUTE_MS } from '@/lib/time/units';

import { getBurnInOffset, getClockDigits, resolveClockThemeId } from './clock-face';

test.each([
  ['00:00', { hours: '12', minutes: '00', period: 'AM' }],
  ['09:41', { hours: '09', minutes: '41', period: 'AM' }],
  ['12:00', { hours: '12', minutes: '00', period: 'PM' }],
  ['23:59', { hours: '11', minutes: '59', period: 'PM' }],
])('%s on a 12-hour clock is %j', (time, expectedDigits) => {
  expect(getClockDigits(new Date(`2027-02-01T${time}`).getTime(), false)).toEqual(expectedDigits);
});

test('midnight on a 24-hour clock is 00, with no period', () => {
  const midnight = new Date('2027-02-01T00:05').getTime();
  expect(getClockDigits(midnight, true)).toEqual({ hours: '00', minutes: '05' });
});

test('the burn-in offset stays within 6 points and moves a little every minute', () => {
  fc.assert(
    fc.property(fc.nat(50_000_000), (minuteIndex) => {
      const { x, y } = getBurnInOffset(minuteIndex * MINUTE_MS);
      const next = getBurnInOffset((minuteIndex + 1) * MINUTE_MS);
      const distance = Math.hypot(next.x - x, next.y - y);
      expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThanOrEqual(6);
      expect(distance).toBeGreaterThan(0);
      expect(distance).toBeLessThan(1.5);
    }),
  );
});

test.each([
  ['paper', false, 'paper'],
  ['dusk', false, 'charcoal'],
  ['dusk', true, 'dusk'],
] as const)('stored theme %s with isPremium %s shows %s', (themeId, isPremium, expectedThemeId) => {
  expect(resolveClockThemeId(themeId, isPremium)).toBe(expectedThemeId);
});
