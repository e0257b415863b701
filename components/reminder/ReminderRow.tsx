import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { usePreference } from '@/hooks/use-preference';
import { formatReminderTime } from '@/lib/reminder/reminder-schedule';

export function ReminderRow(): ReactNode {
  const { locale } = useServices();
  const reminder = usePreference('reminder');
  return (
    <ListRow
      icon={Bell}
      title="Daily reminder"
      value={reminder.isEnabled ? formatReminderTime(reminder, locale.uses24HourClock()) : 'Off'}
      onPress={() => router.navigate('/reminder')}
    />
  );
}
