import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import type { Preferences } from '@/lib/preferences/preference-schemas';
import { createTimerNotifications } from '@/lib/timer/timer-messages';
import type { Connection } from '@/services/interfaces/database';
import { readTimer } from '@/services/storage/queries/timer';

export async function planTimerNotifications(
  connection: Connection,
  preferences: Preferences,
): Promise<PlannedNotification[]> {
  return createTimerNotifications(await readTimer(connection), preferences.timer);
}
