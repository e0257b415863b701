import { useDataQuery } from '@/hooks/use-data-query';
import type { ReminderPreference } from '@/lib/reminder/reminder-preference';
import { planReminderNotifications } from '@/services/use-cases/plan-reminder-notifications';

/** When the reminder next fires, or null while it is off. */
export function useNextReminder(reminder: ReminderPreference): number | null {
  const { data } = useDataQuery({
    key: ['reminder', reminder],
    read: async (connection, now) => {
      const [nextReminder] = await planReminderNotifications(connection, { reminder }, now);
      return nextReminder?.fireAt ?? null;
    },
    getExpiry: (fireAt) => fireAt,
    keepsPreviousData: true,
  });
  return data ?? null;
}
