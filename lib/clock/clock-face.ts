import { lightFormat } from 'date-fns/lightFormat';

import { canUseClockTheme } from '@/lib/premium/limits';
import { MINUTE_MS } from '@/lib/time/units';

import type { ClockThemeId } from './clock-preference';

const MAX_BURN_IN_OFFSET = 6;

// The periods are coprime, so the path covers the whole square before it repeats.
const HORIZONTAL_PERIOD_MINUTES = 37;
const VERTICAL_PERIOD_MINUTES = 53;

/** `period` is "AM" or "PM", and is absent on a 24-hour clock. */
export type ClockDigits = { hours: string; minutes: string; period?: string };

export function getClockDigits(timestamp: number, uses24HourClock: boolean): ClockDigits {
  const minutes = lightFormat(timestamp, 'mm');
  if (uses24HourClock) return { hours: lightFormat(timestamp, 'HH'), minutes };
  return { hours: lightFormat(timestamp, 'hh'), minutes, period: lightFormat(timestamp, 'a') };
}

/** How far the clock is shifted against OLED burn-in. It moves about a point a minute. */
export function getBurnInOffset(timestamp: number): { x: number; y: number } {
  const angle = (2 * Math.PI * timestamp) / MINUTE_MS;
  return {
    x: MAX_BURN_IN_OFFSET * Math.sin(angle / HORIZONTAL_PERIOD_MINUTES),
    y: MAX_BURN_IN_OFFSET * Math.sin(angle / VERTICAL_PERIOD_MINUTES),
  };
}

/** The theme to show. The stored choice is kept through a lapse, so it returns with Premium. */
export function resolveClockThemeId(storedThemeId: ClockThemeId, isPremium: boolean): ClockThemeId {
  return canUseClockTheme(isPremium, storedThemeId) ? storedThemeId : 'charcoal';
}
