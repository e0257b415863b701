import { createLetterNotification } from '@/lib/letters/delivery';
import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import type { Preferences } from '@/lib/preferences/preference-schemas';
import type { Connection } from '@/services/interfaces/database';
import { listLettersToNotify } from '@/services/storage/queries/letters';

/** The `NotificationPlanner` for letters. */
export async function planLetterNotifications(
  connection: Connection,
  _preferences: Preferences,
  now: number,
): Promise<PlannedNotification[]> {
  return (await listLettersToNotify(connection, now)).map(createLetterNotification);
}
