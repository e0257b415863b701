import { completePhases } from '@/lib/timer/complete-phases';
import { applyTimerCommand, type TimerCommand } from '@/lib/timer/timer-commands';
import type { TimerSettings } from '@/lib/timer/timer-settings';
import { readTimer, writeTimer } from '@/services/storage/queries/timer';
import { sessions } from '@/services/storage/schema/sessions';
import type { Services } from '@/services/types';

import { awardAchievements } from './award-achievements';
import { syncNotifications } from './sync-notifications';

/**
 * In one transaction: saves a session for each work phase that has reached zero by `now`, awards
 * achievements, advances the timer, and then applies `command`. Resolves to the number of sessions
 * saved, without waiting for notifications to be scheduled.
 */
export async function updateTimer(
  services: Services,
  command: TimerCommand | null,
  now = services.clock.now(),
): Promise<number> {
  const settings = await services.preferences.read('timer');
  const sessionCount = await services.database.write(async (connection) => {
    const storedTimer = await readTimer(connection);
    const { timer, workPhaseEnds } = completePhases(storedTimer, settings, now);

    for (const { countdown, endedAt } of workPhaseEnds) {
      const { startedAt, localDate, localHour, localMinute, plannedMin, actualMin } = countdown;
      await connection.insert(sessions).values({
        id: services.createId(),
        subjectId: timer.subjectId,
        startedAt,
        endedAt,
        plannedMin,
        actualMin,
        localDate,
        localHour,
        localMinute,
      });
      await awardAchievements(connection, 'session', endedAt);
    }

    const nextTimer = command ? applyTimerCommand(timer, command, settings, now) : timer;
    if (nextTimer !== storedTimer) await writeTimer(connection, nextTimer);
    return workPhaseEnds.length;
  });
  void syncNotifications(services);
  return sessionCount;
}

/** The current phase keeps its length; the notifications of the phases after it move. */
export async function saveTimerSettings(
  services: Services,
  changes: Partial<TimerSettings>,
): Promise<void> {
  await services.preferences.update('timer', changes);
  void syncNotifications(services);
}
