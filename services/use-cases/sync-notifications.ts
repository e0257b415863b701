import {
  type PlannedNotification,
  selectPendingNotifications,
} from '@/lib/notifications/planned-notification';
import type { Preferences } from '@/lib/preferences/preference-schemas';
import type { Connection } from '@/services/interfaces/database';
import type { Services } from '@/services/types';

import { planLetterNotifications } from './plan-letter-notifications';
import { planReminderNotifications } from './plan-reminder-notifications';
import { planTimerNotifications } from './plan-timer-notifications';

/** Derives one feature's upcoming notifications from stored data. */
export type NotificationPlanner = (
  connection: Connection,
  preferences: Preferences,
  now: number,
) => Promise<PlannedNotification[]>;

const NOTIFICATION_PLANNERS: NotificationPlanner[] = [
  planTimerNotifications,
  planLetterNotifications,
  planReminderNotifications,
];

async function rebuildNotifications({
  database,
  preferences,
  notifications,
  clock,
}: Services): Promise<void> {
  const storedPreferences = await preferences.readAll();
  // Handing the plan over inside the database queue keeps overlapping rebuilds in commit order.
  const { replacement } = await database.read(async (connection) => {
    const now = clock.now();
    const candidates: PlannedNotification[] = [];
    for (const planNotifications of NOTIFICATION_PLANNERS) {
      candidates.push(...(await planNotifications(connection, storedPreferences, now)));
    }
    return {
      replacement: notifications.replacePending(selectPendingNotifications(candidates, now)),
    };
  });
  await replacement;
}

/**
 * Rebuilds every pending notification from stored data. Call it after a commit that affects one,
 * never inside a transaction. It does not reject: the commit stands, and the next rebuild, at the
 * latest on foreground, repairs the schedule.
 */
export function syncNotifications(services: Services): Promise<void> {
  return rebuildNotifications(services).catch(console.error);
}
