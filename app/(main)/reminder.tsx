import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { ReminderPreview } from '@/components/reminder/ReminderPreview';
import { RemindersOffNotice } from '@/components/reminder/RemindersOffNotice';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepperRow } from '@/components/ui/StepperRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useServices } from '@/context/ServicesContext';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useNextReminder } from '@/hooks/reminder/use-next-reminder';
import { usePreference, useUpdatePreference } from '@/hooks/use-preference';
import { useToday } from '@/hooks/use-time';
import { HOUR_RANGE } from '@/lib/reminder/reminder-preference';
import { formatReminderHour, formatReminderTime } from '@/lib/reminder/reminder-schedule';
import { formatRelativeDate } from '@/lib/time/format-relative-date';
import { toLocalDate } from '@/lib/time/local-date';
import { saveReminder } from '@/services/use-cases/reminder';

const MINUTE_STEP = 5;
const MINUTE_STEPPER_RANGE = { min: 0, max: 60 - MINUTE_STEP };

const PERMISSION_REASON = {
  title: 'Get your daily reminder',
  message: 'Switchback needs to send notifications to remind you on days you haven’t studied yet.',
};

export default function ReminderRoute(): ReactNode {
  const uses24HourClock = useServices().locale.uses24HourClock();
  const today = useToday();
  const reminder = usePreference('reminder');
  const updateReminder = useUpdatePreference('reminder', saveReminder);
  const nextFireAt = useNextReminder(reminder);
  const { isDisabled, requestPermission } = useNotificationPermission();
  const timeText = formatReminderTime(reminder, uses24HourClock);
  const isScheduled = reminder.isEnabled && !isDisabled && nextFireAt !== null;

  function handleToggle(isEnabled: boolean): void {
    updateReminder({ isEnabled });
    if (isEnabled) void requestPermission(PERMISSION_REASON);
  }

  return (
    <Page title="Daily reminder">
      <ReminderPreview timeText={timeText} />
      <RowGroup footnote="It stays quiet on days you’ve already studied.">
        <ToggleRow
          icon={Bell}
          title="Remind me to study"
          subtitle={
            isScheduled
              ? `Next: ${formatRelativeDate(toLocalDate(nextFireAt), today)} at ${timeText}`
              : undefined
          }
          isOn={reminder.isEnabled}
          onChange={handleToggle}
        />
      </RowGroup>
      {reminder.isEnabled && (
        <>
          <RemindersOffNotice
            title="Notifications are off"
            message="This reminder can’t reach you until you allow them."
          />
          <RowGroup title="Time">
            <StepperRow
              title="Hour"
              value={reminder.hour}
              range={HOUR_RANGE}
              formatValue={(hour) => formatReminderHour(hour, uses24HourClock)}
              onChange={(hour) => updateReminder({ hour })}
            />
            <StepperRow
              title="Minute"
              value={reminder.minute}
              range={MINUTE_STEPPER_RANGE}
              step={MINUTE_STEP}
              formatValue={(minute) => String(minute).padStart(2, '0')}
              onChange={(minute) => updateReminder({ minute })}
            />
          </RowGroup>
        </>
      )}
    </Page>
  );
}
