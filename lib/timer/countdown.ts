import { type LocalDate, toLocalDate } from '@/lib/time/local-date';
import { MINUTE_MS } from '@/lib/time/units';

export const EXTENSION_MIN = 5;
export const MAX_PHASE_MIN = 120;

type CountdownStart = {
  startedAt: number;
  localDate: LocalDate;
  localHour: number;
  localMinute: number;
};

/** A phase that has started. The passing of time changes none of these fields. */
export type Countdown = CountdownStart & {
  plannedMin: number;
  /** `plannedMin` plus any extensions. */
  actualMin: number;
  /** When the countdown last started or resumed; null while it is paused. */
  resumedAt: number | null;
  /** The time left at `resumedAt`, or at the pause. */
  remainingMs: number;
};

// The local date and time are fixed at the start, because the time zone can change before the end.
function createStart(startedAt: number): CountdownStart {
  return {
    startedAt,
    localDate: toLocalDate(startedAt),
    localHour: new Date(startedAt).getHours(),
    localMinute: new Date(startedAt).getMinutes(),
  };
}

export function startCountdown(lengthMin: number, now: number): Countdown {
  return {
    ...createStart(now),
    plannedMin: lengthMin,
    actualMin: lengthMin,
    resumedAt: now,
    remainingMs: lengthMin * MINUTE_MS,
  };
}

/** Null unless `countdown` is running. */
export function getEndTime(countdown: Countdown | null): number | null {
  if (countdown === null || countdown.resumedAt === null) return null;
  return countdown.resumedAt + countdown.remainingMs;
}

export function getRemainingMs({ resumedAt, remainingMs }: Countdown, now: number): number {
  const elapsedMs = Math.max(now - (resumedAt ?? now), 0);
  return Math.max(remainingMs - elapsedMs, 0);
}

export function hasReachedZero(countdown: Countdown | null, now: number): boolean {
  return countdown !== null && getRemainingMs(countdown, now) === 0;
}

/** True when the device clock has moved back to before `resumedAt`. */
export function isAheadOfClock(countdown: Countdown | null, now: number): boolean {
  return now < (countdown?.resumedAt ?? now);
}

export function pauseCountdown(countdown: Countdown, now: number): Countdown {
  return { ...countdown, resumedAt: null, remainingMs: getRemainingMs(countdown, now) };
}

/** Runs from `now` with the time that is left. */
export function resumeCountdown(countdown: Countdown, now: number): Countdown {
  const remainingMs = getRemainingMs(countdown, now);
  // If the clock has moved back, the start moves with it, so that it stays before the end.
  const latestStart = now - (countdown.actualMin * MINUTE_MS - remainingMs);
  const start = countdown.startedAt > latestStart ? createStart(latestStart) : null;
  return { ...countdown, ...start, resumedAt: now, remainingMs };
}

export function extendCountdown(countdown: Countdown): Countdown {
  const addedMin = Math.min(EXTENSION_MIN, MAX_PHASE_MIN - countdown.actualMin);
  return {
    ...countdown,
    actualMin: countdown.actualMin + addedMin,
    remainingMs: countdown.remainingMs + addedMin * MINUTE_MS,
  };
}
