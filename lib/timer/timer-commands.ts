import { type Countdown, extendCountdown, pauseCountdown, resumeCountdown } from './countdown';
import type { TimerSettings } from './timer-settings';
import { advancePhase, getTimerStatus, startPhase, type TimerState } from './timer-state';

/** Reverses the Skip or Reset that discarded `discardedTimer` at `discardedAt`. */
type UndoCommand = { type: 'undo'; discardedTimer: TimerState; discardedAt: number };

export type TimerCommand =
  | { type: 'start' | 'pause' | 'extend' | 'skip' | 'reset' }
  | { type: 'selectSubject'; subjectId: string | null }
  | UndoCommand;

function undoDiscard(
  timer: TimerState,
  { discardedTimer, discardedAt }: UndoCommand,
  now: number,
): TimerState {
  // The completed phase may be the discarded one, which would then be saved twice.
  if (timer.completedPhaseCount !== discardedTimer.completedPhaseCount) return timer;

  let { countdown } = discardedTimer;
  if (countdown && countdown.resumedAt !== null) {
    // The time between the discard and the undo is not study time.
    countdown = resumeCountdown(pauseCountdown(countdown, discardedAt), now);
  }
  return { ...discardedTimer, subjectId: timer.subjectId, countdown };
}

/** `timer` must be up to date: see `completePhases`. */
export function applyTimerCommand(
  timer: TimerState,
  command: TimerCommand,
  settings: TimerSettings,
  now: number,
): TimerState {
  const { countdown } = timer;
  const acknowledged = { ...timer, savedSessionCount: null };

  function replaceCountdown(newCountdown: Countdown | null): TimerState {
    return { ...acknowledged, countdown: newCountdown };
  }

  switch (command.type) {
    case 'start':
      return countdown
        ? replaceCountdown(resumeCountdown(countdown, now))
        : startPhase(acknowledged, settings, now);
    case 'pause':
      return countdown ? replaceCountdown(pauseCountdown(countdown, now)) : timer;
    case 'extend':
      return countdown ? replaceCountdown(extendCountdown(countdown)) : timer;
    case 'reset':
      return replaceCountdown(null);
    case 'skip': {
      const nextTimer = advancePhase(acknowledged, settings, 'skipped');
      const shouldStart = settings.autoStart && getTimerStatus(timer) === 'running';
      return shouldStart ? startPhase(nextTimer, settings, now) : nextTimer;
    }
    case 'selectSubject':
      return { ...timer, subjectId: command.subjectId };
    case 'undo':
      return undoDiscard(timer, command, now);
  }
}
