import { formatCountdown, formatSpokenCountdown } from './format-countdown';

test.each([
  [0, '00:00'],
  [59, '00:59'],
  [984, '16:24'],
  [7200, '120:00'],
])('%i seconds are shown as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

test('the spoken form names its units', () => {
  expect(formatSpokenCountdown(62)).toBe('1 minute 2 seconds left');
});
