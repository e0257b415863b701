import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import { formatCount } from '@/lib/text/format-count';

import { listPhaseEnds } from './complete-phases';
import type { TimerSettings } from './timer-settings';
import { getPhaseLengthMin, PHASE_LABELS, type TimerState } from './timer-state';

export type PhaseEndMessage = { title: string; body: string };

/** Describes the end of the phase that led to `nextTimer`. */
export function describePhaseEnd(nextTimer: TimerState, settings: TimerSettings): PhaseEndMessage {
  const { phase, countdown } = nextTimer;
  const length = `${getPhaseLengthMin(nextTimer, settings)}-minute`;
  const name = phase === 'work' ? 'session' : PHASE_LABELS[phase].toLowerCase();
  return {
    title: phase === 'work' ? 'Break over' : 'Session complete',
    body: countdown ? `Your ${length} ${name} has started.` : `Time for your ${length} ${name}.`,
  };
}

export function describeSavedSessions(sessionCount: number): string {
  return `${sessionCount === 1 ? 'Session' : formatCount(sessionCount, 'session')} saved`;
}

/** Describes the completion that led to `timer`, which can span several phases with auto-start. */
export function describeCompletion(timer: TimerState, settings: TimerSettings): PhaseEndMessage {
  const message = describePhaseEnd(timer, settings);
  const sessionCount = timer.savedSessionCount ?? 0;
  const isSinglePhase = sessionCount === (timer.phase === 'work' ? 0 : 1);
  return isSinglePhase || sessionCount === 0
    ? message
    : { ...message, title: describeSavedSessions(sessionCount) };
}

/** One notification for each phase that ends if the user leaves the app now. */
export function createTimerNotifications(
  timer: TimerState,
  settings: TimerSettings,
): PlannedNotification[] {
  return listPhaseEnds(timer, settings, Infinity).map(({ endedAt, nextTimer }) => ({
    id: `timer-${endedAt}`,
    channel: 'timer',
    fireAt: endedAt,
    href: '/',
    ...describePhaseEnd(nextTimer, settings),
  }));
}
