import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';

import { FigureStrip } from '@/components/ui/FigureStrip';
import { usePreference } from '@/hooks/use-preference';
import { formatMinutes } from '@/lib/time/format-time';
import type { FocusSummary } from '@/services/storage/queries/focus-summary';

type Props = { summary: FocusSummary };

function describeGoal(totalMinutes: number, dailyGoalMin: number): string {
  if (dailyGoalMin === 0) return 'focused today';
  const goal = `${formatMinutes(dailyGoalMin)} goal`;
  return totalMinutes >= dailyGoalMin ? `${goal} met` : `of ${goal}`;
}

export function TodayFigures({ summary }: Props): ReactNode {
  const { sessionCount, totalMinutes, currentStreak } = summary;
  const { dailyGoalMin } = usePreference('timer');
  return (
    <FigureStrip
      figures={[
        {
          value: String(sessionCount),
          label: sessionCount === 1 ? 'session today' : 'sessions today',
        },
        { value: formatMinutes(totalMinutes), label: describeGoal(totalMinutes, dailyGoalMin) },
        {
          value: String(currentStreak),
          label: 'day streak',
          accentIcon: currentStreak > 0 ? Flame : undefined,
        },
      ]}
    />
  );
}
