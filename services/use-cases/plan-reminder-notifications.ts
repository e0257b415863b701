import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import type { Preferences } from '@/lib/preferences/preference-schemas';
import { createReminderNotifications } from '@/lib/reminder/reminder-schedule';
import { toLocalDate } from '@/lib/time/local-date';
import { getTimerStatus } from '@/lib/timer/timer-state';
import type { Connection } from '@/services/interfaces/database';
import { listStudyDatesFrom } from '@/services/storage/queries/reminder';
import { readTimer } from '@/services/storage/queries/timer';

/** The `NotificationPlanner` for the daily reminder. */
export async function planReminderNotifications(
  connection: Connection,
  { reminder }: Pick<Preferences, 'reminder'>,
  now: number,
): Promise<PlannedNotification[]> {
  if (!reminder.isEnabled) return [];
  const studyDates = await listStudyDatesFrom(connection, toLocalDate(now));
  // A session that ends in the background is stored only when the app next opens.
  const timer = await readTimer(connection);
  if (timer.countdown && timer.phase === 'work' && getTimerStatus(timer) === 'running') {
    studyDates.push(timer.countdown.localDate);
  }
  return createReminderNotifications(reminder, studyDates, now);
}
