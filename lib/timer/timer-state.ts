import { type Countdown, startCountdown } from './countdown';
import type { TimerSettings } from './timer-settings';

export type TimerPhase = 'work' | 'shortBreak' | 'longBreak';
export type TimerStatus = 'stopped' | 'running' | 'paused';

export type TimerState = {
  phase: TimerPhase;
  /** Work phases completed since the last long break. */
  cycleSessionCount: number;
  /** Phases of any kind that have reached zero. It only grows, so it identifies a completion. */
  completedPhaseCount: number;
  /** Sessions saved by the latest completion; null once the user has acted on the next phase. */
  savedSessionCount: number | null;
  subjectId: string | null;
  /** Null until the phase starts. Until then its length follows the settings. */
  countdown: Countdown | null;
};

export const INITIAL_TIMER_STATE: TimerState = {
  phase: 'work',
  cycleSessionCount: 0,
  completedPhaseCount: 0,
  savedSessionCount: null,
  subjectId: null,
  countdown: null,
};

export const PHASE_LABELS: Record<TimerPhase, string> = {
  work: 'Focus',
  shortBreak: 'Short break',
  longBreak: 'Long break',
};

const LENGTH_SETTINGS = { work: 'workMin', shortBreak: 'shortMin', longBreak: 'longMin' } as const;

export function getTimerStatus({ countdown }: TimerState): TimerStatus {
  if (countdown === null) return 'stopped';
  return countdown.resumedAt === null ? 'paused' : 'running';
}

export function getPhaseLengthMin(timer: TimerState, settings: TimerSettings): number {
  return timer.countdown?.actualMin ?? settings[LENGTH_SETTINGS[timer.phase]];
}

/** Starts the stopped phase of `timer`. */
export function startPhase(timer: TimerState, settings: TimerSettings, now: number): TimerState {
  return { ...timer, countdown: startCountdown(getPhaseLengthMin(timer, settings), now) };
}

/** The next phase, stopped. Only a completed work phase advances the cycle. */
export function advancePhase(
  timer: TimerState,
  { longEvery }: TimerSettings,
  outcome: 'completed' | 'skipped',
): TimerState {
  const stopped = { ...timer, countdown: null };
  if (timer.phase === 'longBreak') return { ...stopped, phase: 'work', cycleSessionCount: 0 };
  if (timer.phase === 'shortBreak') return { ...stopped, phase: 'work' };
  if (outcome === 'skipped') return { ...stopped, phase: 'shortBreak' };

  const cycleSessionCount = timer.cycleSessionCount + 1;
  const phase = cycleSessionCount >= longEvery ? 'longBreak' : 'shortBreak';
  return { ...stopped, phase, cycleSessionCount };
}
