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
