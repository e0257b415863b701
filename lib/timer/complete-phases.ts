import { SECOND_MS } from '@/lib/time/units';

import { type Countdown, getEndTime, isAheadOfClock, resumeCountdown } from './countdown';
import type { TimerSettings } from './timer-settings';
import { advancePhase, startPhase, type TimerPhase, type TimerState } from './timer-state';

type PhaseEnd = {
  phase: TimerPhase;
  countdown: Countdown;
  endedAt: number;
  nextTimer: TimerState;
};

// An open app completes a phase on its next tick, so a longer delay means that it was not open.
const MAX_FOREGROUND_DELAY_MS = 5 * SECOND_MS;

/**
 * The phases that reach zero by `until` with no input from the user. Auto-start passes the end of
 * a long break only in the foreground, so the list is finite even when `until` is Infinity.
 */
export function listPhaseEnds(
  timer: TimerState,
  settings: TimerSettings,
  until: number,
): PhaseEnd[] {
  const { phase, countdown } = timer;
  const endedAt = getEndTime(countdown);
  if (countdown === null || endedAt === null || endedAt > until) return [];

  const isInForeground = until - endedAt <= MAX_FOREGROUND_DELAY_MS;
  const shouldStart = settings.autoStart && (phase !== 'longBreak' || isInForeground);
  const stoppedTimer = advancePhase(timer, settings, 'completed');
  const nextTimer = shouldStart ? startPhase(stoppedTimer, settings, endedAt) : stoppedTimer;
  return [{ phase, countdown, endedAt, nextTimer }, ...listPhaseEnds(nextTimer, settings, until)];
}

/**
 * Brings `timer` up to `now`. Each of `workPhaseEnds` is one session to save. Returns the same
 * `timer` object when nothing has changed.
 */
export function completePhases(
  timer: TimerState,
  settings: TimerSettings,
  now: number,
): { timer: TimerState; workPhaseEnds: PhaseEnd[] } {
  if (timer.countdown && isAheadOfClock(timer.countdown, now)) {
    const countdown = resumeCountdown(timer.countdown, now);
    return { timer: { ...timer, countdown }, workPhaseEnds: [] };
  }

  const phaseEnds = listPhaseEnds(timer, settings, now);
  const workPhaseEnds = phaseEnds.filter(({ phase }) => phase === 'work');
  const lastEnd = phaseEnds.at(-1);
  if (!lastEnd) return { timer, workPhaseEnds };
  return {
    timer: {
      ...lastEnd.nextTimer,
      completedPhaseCount: timer.completedPhaseCount + phaseEnds.length,
      savedSessionCount: workPhaseEnds.length,
    },
    workPhaseEnds,
  };
}
