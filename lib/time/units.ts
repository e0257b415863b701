export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. For calendar days, which vary with daylight saving, use `local-date.ts`. */
export const DAY_MS = 24 * HOUR_MS;

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The delay from `now` to `timestamp`, within the range that `setTimeout` accepts. */
export function getTimeoutDelay(timestamp: number, now: number): number {
  return Math.min(Math.max(timestamp - now, 1), MAX_TIMEOUT_MS);
}
