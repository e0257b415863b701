import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { describePace } from '@/lib/import/describe-import';
import { DAILY_PACES, type DailyPace } from '@/lib/import/spread-due-dates';

type Props = { cardCount: number; pace: DailyPace; onChange: (pace: DailyPace) => void };

const PACE_SEGMENTS = DAILY_PACES.map((value) => ({
  value,
  label: value === 'all' ? 'All' : `${value} a day`,
}));

export function PaceField({ cardCount, pace, onChange }: Props): ReactNode {
  return (
    <>
      <SegmentedControl
        label="Start with"
        isLabelVisible
        segments={PACE_SEGMENTS}
        value={pace}
        onChange={onChange}
      />
      <AppText variant="caption" color="textSecondary" aria-live="polite">
        {describePace(cardCount, pace)}
      </AppText>
    </>
  );
}
