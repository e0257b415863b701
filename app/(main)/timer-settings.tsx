import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { usePreference, useUpdatePreference } from '@/hooks/use-preference';
import { formatMinutes } from '@/lib/time/format-time';
import {
  DAILY_GOAL_STEP_MIN,
  DEFAULT_DAILY_GOAL_MIN,
  TIMER_PRESETS,
  TIMER_SETTING_RANGES,
} from '@/lib/timer/timer-settings';
import { saveTimerSettings } from '@/services/use-cases/timer';

const LENGTH_ROWS = [
  { field: 'workMin', title: 'Focus' },
  { field: 'shortMin', title: 'Short break' },
  { field: 'longMin', title: 'Long break' },
] as const;

const PRESET_SEGMENTS = TIMER_PRESETS.map(({ workMin, shortMin }, index) => ({
  value: index,
  label: `${workMin} / ${shortMin}`,
}));

export default function TimerSettingsRoute(): ReactNode {
  const settings = usePreference('timer');
  const updateSettings = useUpdatePreference('timer', saveTimerSettings);
  const { isDisabled, enableNotifications } = useNotificationPermission();
  const presetIndex = TIMER_PRESETS.findIndex(
    ({ workMin, shortMin }) => workMin === settings.workMin && shortMin === settings.shortMin,
  );
  const hasDailyGoal = settings.dailyGoalMin > 0;

  return (
    <Page title="Timer settings">
      <SegmentedControl
        label="Focus and break lengths"
        isLabelVisible
        segments={PRESET_SEGMENTS}
        value={presetIndex}
        onChange={(index) => updateSettings({ ...TIMER_PRESETS[index] })}
      />
      <RowGroup footnote="A session or break that has started keeps its length.">
        {LENGTH_ROWS.map(({ field, title }) => (
          <StepperRow
            key={field}
            title={title}
            value={settings[field]}
            range={TIMER_SETTING_RANGES[field]}
            formatValue={(minutes) => `${minutes} min`}
            onChange={(minutes) => updateSettings({ [field]: minutes })}
          />
        ))}
      </RowGroup>

      <RowGroup
        title="Cycle"
        footnote={
          settings.autoStart
            ? 'A long break ends each cycle. While Switchback is closed, the timer stops after it.'
            : 'A long break ends each cycle.'
        }
      >
        <StepperRow
          title="Sessions per cycle"
          value={settings.longEvery}
          range={TIMER_SETTING_RANGES.longEvery}
          formatValue={String}
          onChange={(longEvery) => updateSettings({ longEvery })}
        />
        <ToggleRow
          title="Auto-start"
          subtitle="Go straight to the next session or break"
          isOn={settings.autoStart}
          onChange={(autoStart) => updateSettings({ autoStart })}
        />
      </RowGroup>

      <RowGroup title="Goal">
        <ToggleRow
          title="Daily goal"
          isOn={hasDailyGoal}
          onChange={(isOn) => updateSettings({ dailyGoalMin: isOn ? DEFAULT_DAILY_GOAL_MIN : 0 })}
        />
        {hasDailyGoal && (
          <StepperRow
            title="Time each day"
            value={settings.dailyGoalMin}
            range={{ ...TIMER_SETTING_RANGES.dailyGoalMin, min: DAILY_GOAL_STEP_MIN }}
            step={DAILY_GOAL_STEP_MIN}
            formatValue={formatMinutes}
            onChange={(dailyGoalMin) => updateSettings({ dailyGoalMin })}
          />
        )}
      </RowGroup>

      {isDisabled && (
        <RowGroup title="Notifications">
          <ListRow
            icon={Bell}
            title="Turn on notifications"
            subtitle="Hear the timer with your phone locked"
            onPress={enableNotifications}
          />
        </RowGroup>
      )}
    </Page>
  );
}
