import type { ReminderPreference } from '@/lib/reminder/reminder-preference';
import type { Services } from '@/services/types';

import { syncNotifications } from './sync-notifications';

export async function saveReminder(
  services: Services,
  changes: Partial<ReminderPreference>,
): Promise<void> {
  await services.preferences.update('reminder', changes);
  await syncNotifications(services);
}
